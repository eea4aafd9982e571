import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addHours, startOfTomorrow } from 'date-fns';

import { mockEndpoint } from '@/tests/mockServer';
import { renderScreen } from '@/tests/renderScreen';

import { SignInScreen } from './SignInScreen';

async function submitEmail(email: string) {
  const view = await renderScreen(<SignInScreen />);
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  return view;
}

test('only a configured provider has a button', async () => {
  mockEndpoint('get', '/auth/providers', { providers: ['google'] });

  await renderScreen(<SignInScreen />);

  expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
  expect(screen.queryByText('Continue with Apple')).toBeNull();
});

test('a code is requested in the display language', async () => {
  const requests = mockEndpoint('post', '/auth/code', null, 204);

  const { getPathname } = await submitEmail('mia@example.com');

  await waitFor(() => expect(getPathname()).toMatch(/^\/code/));
  expect(await requests[0]?.json()).toEqual({ email: 'mia@example.com', locale: 'en' });
});

test('an incomplete address is named below the field', async () => {
  await submitEmail('mia@');

  expect(await screen.findByText('Enter a full e-mail address.')).toBeOnTheScreen();
});

test('a mail outage is explained and keeps the address', async () => {
  mockEndpoint('post', '/auth/code', { code: 'mail_unavailable', message: '' }, 503);

  await submitEmail('mia@example.com');

  expect(await screen.findByText(/We can’t send e-mail right now/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('mia@example.com');
});

test('a rate limit that ends tomorrow says so', async () => {
  const resetAt = addHours(startOfTomorrow(), 9).toISOString();
  mockEndpoint('post', '/auth/code', { code: 'rate_limited', message: '', resetAt }, 429);

  await submitEmail('mia@example.com');

  expect(await screen.findByText(/try again tomorrow at 09:00/)).toBeOnTheScreen();
});
