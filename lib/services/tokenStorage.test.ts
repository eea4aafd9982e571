import { secureTokenStorage } from './tokenStorage';

// Only the native module is replaced, so expo-secure-store's own key validation still runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map<string, string>();
  return {
    getValueWithKeyAsync: async (key: string) => values.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => values.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => values.delete(key),
  };
});

test('a written token is read back from the keychain', async () => {
  await secureTokenStorage.writeToken('token-1');

  expect(await secureTokenStorage.readToken()).toBe('token-1');
});

test('a deleted token is gone from the keychain', async () => {
  await secureTokenStorage.writeToken('token-1');

  await secureTokenStorage.deleteToken();

  expect(await secureTokenStorage.readToken()).toBeNull();
});
