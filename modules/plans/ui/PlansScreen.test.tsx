import { fireEvent, screen } from '@testing-library/react-native';

import type { Billing } from '@/lib/services/billing';
import { buildBilling, FREE_ENTITLEMENT, PLUS_ENTITLEMENT } from '@/tests/factories/plans';
import { mockEndpoint } from '@/tests/mockServer';
import { renderScreen } from '@/tests/renderScreen';

import { PlansScreen } from './PlansScreen';

const BUY_BUTTON = { name: 'Buy yearly · $69.99' };

async function buyYearlyPlan(purchase: Billing['purchase']) {
  await renderScreen(<PlansScreen />, { billing: buildBilling({ purchase }) });
  fireEvent.press(await screen.findByRole('button', BUY_BUTTON));
}

beforeEach(() => {
  mockEndpoint('get', '/entitlement', FREE_ENTITLEMENT);
});

test('a card shows the saving, the price and the weekly cost', async () => {
  await renderScreen(<PlansScreen />, { billing: buildBilling() });

  expect(await screen.findByRole('radio', { name: 'Monthly' })).toHaveTextContent(
    /Save 42%\$9\.99\$2\.30 a week/,
  );
});

test('without a store, the screen says that buying is unavailable', async () => {
  await renderScreen(<PlansScreen />);

  expect(await screen.findByText('Buying isn’t available')).toBeOnTheScreen();
});

test.each([
  ['Plus until 2 September 2027', PLUS_ENTITLEMENT, 200],
  ['Nothing to restore', FREE_ENTITLEMENT, 200],
  ['We couldn’t restore', null, 503],
])('without a store, Restore can end in "%s"', async (expectedText, entitlement, status) => {
  await renderScreen(<PlansScreen />);
  const restoreButton = await screen.findByRole('button', { name: 'Restore' });
  mockEndpoint('get', '/entitlement', entitlement, status);

  fireEvent.press(restoreButton);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Buy is busy until the store answers', async () => {
  await buyYearlyPlan(() => new Promise(() => {}));

  expect(await screen.findByRole('button', { ...BUY_BUTTON, busy: true })).toBeDisabled();
});

test('a cancelled purchase says that nothing was charged', async () => {
  await buyYearlyPlan(async () => 'cancelled');

  expect(await screen.findByText('You haven’t been charged.')).toBeOnTheScreen();
});

test('a failed purchase can be tried again', async () => {
  await buyYearlyPlan(() => Promise.reject(new Error('Declined')));

  await screen.findByText('The purchase didn’t go through');
  expect(screen.getByRole('button', BUY_BUTTON)).toBeEnabled();
});

test('a purchase that the server has not confirmed cannot be repeated', async () => {
  await buyYearlyPlan(async () => 'purchased');

  await screen.findByText('Turning on Plus');
  expect(screen.getByRole('button', BUY_BUTTON)).toBeDisabled();
});
