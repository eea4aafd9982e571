import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { useServices } from '@/lib/services/services';

import { AccountScopeContext, loadAccountScope, type AccountScope } from './accountScope';

type AccountProviderProps = PropsWithChildren<{ accountId: string; token: string }>;

/** Loads one session's AccountScope. Give it the token as `key`, so that no scope is reused. */
export function AccountProvider({ accountId, token, children }: AccountProviderProps) {
  const { api } = useServices();
  const [scope, setScope] = useState<AccountScope>();
  const [loadError, setLoadError] = useState<Error>();

  useEffect(() => {
    loadAccountScope(api, accountId, token).then(setScope, setLoadError);
  }, [api, accountId, token]);

  if (loadError) throw loadError;
  if (scope === undefined) return null;
  return (
    <AccountScopeContext value={scope}>
      <QueryClientProvider client={scope.queryClient}>{children}</QueryClientProvider>
    </AccountScopeContext>
  );
}
