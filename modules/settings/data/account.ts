import { useMutation } from '@tanstack/react-query';

import { useAccountScope } from '@/lib/account/accountScope';
import type { AccountRead } from '@/lib/api/generated';
import { useServices } from '@/lib/services/services';
import type { StoredQuery } from '@/lib/sync/storedQuery';
import { useStoredQuery } from '@/lib/sync/useStoredQuery';
import { endSession, useSessionStore } from '@/state/session';

const accountQuery: StoredQuery<AccountRead> = {
  queryKey: ['account'],
  fetchData: (api, { signal }) => api.getAccount({ signal }),
  applyEntry: (account, { action }) =>
    action.kind === 'account.update' && action.reminderTime !== undefined
      ? { ...account, reminderTime: action.reminderTime }
      : account,
};

/** Returns the account as last fetched, or as it was at sign-in until the first fetch. */
export function useAccount(): AccountRead | null {
  const signInAccount = useSessionStore((session) => session.account);
  return useStoredQuery(accountQuery).data ?? signInAccount;
}

function useClearDevice(): () => Promise<void> {
  const { localFiles, reportError, tokenStorage } = useServices();
  const { storage } = useAccountScope();
  return async () => {
    // The token is already revoked, so a storage failure must not keep the student signed in.
    await storage.destroyAllValues().catch(reportError);
    await localFiles.deleteCachedPhotos().catch(reportError);
    await endSession(tokenStorage);
  };
}

export function useSignOutMutation() {
  const { api } = useServices();
  const clearDevice = useClearDevice();
  return useMutation({
    mutationFn: async () => {
      // Signing out of a shared phone must work offline. The discarded token then expires unused.
      await Promise.allSettled([api.revokeSession()]);
      await clearDevice();
    },
  });
}

/** `onDeleted` runs after the signed-in screens have unmounted. */
export function useDeleteAccountMutation(onDeleted: () => void) {
  const { api } = useServices();
  const clearDevice = useClearDevice();
  return useMutation({
    mutationFn: async () => {
      await api.deleteAccount();
      await clearDevice();
    },
    onSuccess: onDeleted,
  });
}
