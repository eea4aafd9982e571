import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Api } from '@/lib/api/generated';
import { createQueryClient } from '@/lib/api/queryClient';
import { AccountStorage } from '@/lib/storage/AccountStorage';
import { Outbox } from '@/lib/sync/Outbox';

/** Everything that holds one session's data. Another account gets new instances of each. */
export interface AccountScope {
  api: Api;
  outbox: Outbox;
  queryClient: QueryClient;
  storage: AccountStorage;
}

export async function loadAccountScope(
  api: Api,
  accountId: string,
  token: string,
): Promise<AccountScope> {
  const storage = new AccountStorage(accountId);
  const outbox = await Outbox.loadFromStorage(storage, async (entries) => {
    // The fixed token keeps a flush that outlives its session out of the next user's account.
    const { results } = await api.syncEntries({ body: { entries }, auth: token });
    return results;
  });
  return { api, outbox, queryClient: createQueryClient(), storage };
}

export const AccountScopeContext = createContext<AccountScope | null>(null);

export function useAccountScope(): AccountScope {
  const scope = use(AccountScopeContext);
  if (scope === null) throw new Error('useAccountScope requires an AccountProvider ancestor');
  return scope;
}
