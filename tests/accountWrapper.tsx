import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import { AccountScopeContext, loadAccountScope } from '@/lib/account/accountScope';
import { ServicesContext, type Services } from '@/lib/services/services';
import { startSession } from '@/state/session';

import { buildAccount } from './factories/account';
import { buildServices } from './factories/services';

const TOKEN = 'test-token';

/** Signs in and returns a provider wrapper. A second call is a cold start on the same storage. */
export async function createAccountWrapper(serviceOverrides?: Partial<Services>) {
  const services = buildServices(serviceOverrides);
  const account = buildAccount();
  await startSession(services.tokenStorage, TOKEN, account);
  const scope = await loadAccountScope(services.api, account.id, TOKEN);

  function AccountWrapper({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <AccountScopeContext value={scope}>
          <QueryClientProvider client={scope.queryClient}>{children}</QueryClientProvider>
        </AccountScopeContext>
      </ServicesContext>
    );
  }

  return { wrapper: AccountWrapper, scope, services };
}
