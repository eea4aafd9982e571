import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { secureTokenStorage } from '@/lib/services/tokenStorage';
import { buildAccount } from '@/tests/factories/account';
import { mockEndpoint } from '@/tests/mockServer';
import { renderScreen } from '@/tests/renderScreen';

import { CodeScreen } from './CodeScreen';

jest.mock('expo-secure-store');

function submitCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Verify' }));
}

beforeEach(async () => {
  await renderScreen(<CodeScreen email="mia@example.com" />, { tokenStorage: secureTokenStorage });
});

test('Verify is disabled before the sixth digit', () => {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), '48271');

  expect(screen.getByRole('button', { name: 'Verify' })).toBeDisabled();
});

test('a pasted code signs in and stores the token in the secure store', async () => {
  mockEndpoint('post', '/auth/verify', { token: 'new-token', account: buildAccount() });

  submitCode(' ４８２ 719\n');

  await waitFor(() =>
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'new-token'),
  );
});

test('a wrong code is cleared for the next try', async () => {
  mockEndpoint('post', '/auth/verify', { code: 'code_incorrect', message: '' }, 400);

  submitCode('482719');

  await screen.findByText(/That code isn’t right/);
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('a code is kept when the server is unreachable', async () => {
  submitCode('482719');

  await screen.findByText(/You’re offline/);
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('482719');
});

test.each(['code_expired', 'code_locked'])('%s offers a new code at once', async (code) => {
  mockEndpoint('post', '/auth/verify', { code, message: '' }, 400);

  submitCode('482719');

  expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('a code can be resent after 45 seconds, which restarts the timer', async () => {
  mockEndpoint('post', '/auth/code', null, 204);
  await act(() => jest.advanceTimersByTimeAsync(45_000));

  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('Send a new code in 0:45')).toBeOnTheScreen();
});
