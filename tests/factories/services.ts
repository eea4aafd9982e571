import { createSessionApi } from '@/lib/api/sessionApi';
import { unavailableBilling } from '@/lib/services/billing';
import { nativeServices } from '@/lib/services/nativeServices';
import type { Services } from '@/lib/services/services';
import type { TokenStorage } from '@/lib/services/tokenStorage';
import { API_URL } from '@/tests/mockServer';

export function buildTokenStorage(initialToken: string | null = null): TokenStorage {
  let storedToken = initialToken;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}

export function buildServices(overrides: Partial<Services> = {}): Services {
  const tokenStorage = overrides.tokenStorage ?? buildTokenStorage();
  return {
    ...nativeServices,
    apiUrl: API_URL,
    api: createSessionApi(API_URL, tokenStorage),
    billing: unavailableBilling,
    reportError: jest.fn(),
    tokenStorage,
    ...overrides,
  };
}
