import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildAccount } from '@/tests/factories/account';
import { buildTokenStorage } from '@/tests/factories/services';

import { restoreSession, startSession, useSessionStore } from './session';

beforeEach(async () => {
  await useSessionStore.setState({ account: null, token: null });
});

test('a stored session is restored', async () => {
  await useSessionStore.setState({ account: buildAccount() });

  await restoreSession(buildTokenStorage('secret-token'));

  expect(useSessionStore.getState().token).toBe('secret-token');
});

test('a reinstall discards the token left in the keychain', async () => {
  const tokenStorage = buildTokenStorage('secret-token');

  await restoreSession(tokenStorage);

  expect(await tokenStorage.readToken()).toBeNull();
});

test('the token is not written to AsyncStorage', async () => {
  await startSession(buildTokenStorage(), 'secret-token', buildAccount());

  expect(await AsyncStorage.getItem('session')).not.toContain('secret-token');
});
