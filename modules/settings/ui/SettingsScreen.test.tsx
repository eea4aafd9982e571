import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { nativeLocalFiles } from '@/lib/services/localFiles';
import { secureTokenStorage } from '@/lib/services/tokenStorage';
import { usePreferencesStore } from '@/state/preferences';
import { mockEndpoint } from '@/tests/mockServer';
import { renderScreen } from '@/tests/renderScreen';

import { SettingsScreen } from './SettingsScreen';

jest.mock('expo-secure-store');

const deleteCachedPhotos = jest.fn(async () => {});

async function renderWithUnsentWork() {
  const { scope } = await renderScreen(<SettingsScreen />, {
    localFiles: { ...nativeLocalFiles, deleteCachedPhotos },
    tokenStorage: secureTokenStorage,
  });
  await act(() => scope.outbox.enqueueAction({ kind: 'account.update', locale: 'en' }));
  return scope.storage;
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function waitForSignOut() {
  await waitFor(() => expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session-token'));
}

beforeEach(() => jest.clearAllMocks());

test('the chosen appearance is stored', async () => {
  await renderScreen(<SettingsScreen />);
  await pressButton('Appearance');

  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(usePreferencesStore.getState().appearance).toBe('dark');
});

test('sign-out warns about unsent work', async () => {
  await renderWithUnsentWork();

  await pressButton('Sign out');

  expect(await screen.findByText(/^1 change hasn’t been sent yet/)).toBeOnTheScreen();
});

test('sign-out clears the phone even when the server is unreachable', async () => {
  const storage = await renderWithUnsentWork();

  await pressButton('Sign out');
  await pressButton('Sign out anyway');

  await waitForSignOut();
  expect(await storage.listKeys('')).toEqual([]);
});

test('deletion clears stored data and cached photos', async () => {
  mockEndpoint('delete', '/account', null, 202);
  const storage = await renderWithUnsentWork();

  await pressButton('Delete my account and data');
  await pressButton('Delete everything');

  await waitForSignOut();
  expect(await storage.listKeys('')).toEqual([]);
  expect(deleteCachedPhotos).toHaveBeenCalledTimes(1);
});

test('a failed deletion is shown and keeps the stored data', async () => {
  const storage = await renderWithUnsentWork();

  await pressButton('Delete my account and data');
  await pressButton('Delete everything');

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(await storage.listKeys('')).toHaveLength(1);
});
