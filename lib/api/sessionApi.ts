import type { TokenStorage } from '@/lib/services/tokenStorage';
import { endSession, useSessionStore } from '@/state/session';

import { checkConnection } from './connectivity';
import { createApi } from './createApi';
import type { Api } from './generated';

/** Builds the client that sends the current session's token and signs out on a 401. */
export function createSessionApi(baseUrl: string, tokenStorage: TokenStorage): Api {
  return createApi({
    baseUrl,
    getToken: () => useSessionStore.getState().token,
    onUnauthorized: () => void endSession(tokenStorage),
    onUnreachable: () => void checkConnection(),
  });
}
