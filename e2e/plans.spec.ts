import { chooseFakeStoreOption, reportOrder } from './support/account';
import { expect, test } from './support/fixtures';

test(
  'Restore on a new device shows Plus until the original expiry',
  { tag: '@acceptance' },
  async ({ page, signIn }) => {
    await reportOrder(await signIn(), 'active');
    await page.goto('/plans');

    await page.getByRole('button', { name: 'Restore' }).click();

    await expect(page.getByText('Purchase restored')).toBeVisible();
    await expect(page.getByText('Plus until 2 September 2099')).toBeVisible();
  },
);

test('buying a plan raises the daily limits', async ({ page, signIn }) => {
  const { api } = await signIn();
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Get Plus' }).click();

  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.getByRole('button', { name: 'Buy monthly · $9.99' }).click();

  await expect(page.getByText('Welcome to Plus')).toBeVisible();
  await expect(page.getByText('100 of 100')).toBeVisible();
  expect(await api.getEntitlement()).toMatchObject({ tier: 'plus', plan: 'month' });
});

for (const [status, expectedTitle, expectedTier] of [
  ['grace', 'There’s a problem with your payment', 'plus'],
  ['cancelled', 'Your plan won’t renew', 'plus'],
  ['expired', 'Your Plus has ended', 'free'],
  ['refunded', 'Your Plus has ended', 'free'],
] as const) {
  test(`store status "${status}" leaves the ${expectedTier} tier`, async ({ page, signIn }) => {
    const { api } = await signIn();
    await page.goto('/plans');
    await page.getByRole('button', { name: 'Buy yearly' }).click();
    await expect(page.getByText('Welcome to Plus')).toBeVisible();

    await chooseFakeStoreOption(page, status);

    await expect(page.getByText(expectedTitle)).toBeVisible();
    expect((await api.getUsage()).tier).toBe(expectedTier);
  });
}

test('Restore moves an order only after its account is deleted', async ({ page, signIn }) => {
  const buyer = await signIn();
  await page.goto('/plans');
  await page.getByRole('button', { name: 'Buy yearly' }).click();
  await expect(page.getByText('Welcome to Plus')).toBeVisible();
  await signIn();
  await page.reload();
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByText('Plus is on another account')).toBeVisible();

  await buyer.api.deleteAccount();
  await page.getByRole('button', { name: 'Restore' }).click();

  await expect(page.getByText('Purchase restored')).toBeVisible();
});
