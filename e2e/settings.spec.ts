import type { Page } from '@playwright/test';

import { readScheduledReminder } from './support/account';
import { expect, test } from './support/fixtures';
import type { Student } from './support/student';

async function expectSessionRemoved(page: Page, { account, api, token }: Student) {
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect([account.id, account.email, token].filter((value) => storedText.includes(value))).toEqual(
    [],
  );
  await expect(api.getAccount()).rejects.toMatchObject({ code: 'unauthorized' });
}

test('a language change applies at once and is saved to the account', async ({ page, signIn }) => {
  const { api } = await signIn();
  await page.goto('/settings');

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Traditional Chinese' }).click();

  await expect(page.getByRole('heading', { name: '設定', exact: true })).toBeVisible();
  await expect.poll(() => api.getAccount()).toMatchObject({ locale: 'zh-Hant' });
});

test('the privacy policy opens from the server', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/settings');
  const popup = page.waitForEvent('popup');

  await page.getByRole('link', { name: 'Privacy Policy' }).click();

  await expect((await popup).getByRole('heading', { name: 'What we keep' })).toBeVisible();
});

test('the reminder time is scheduled and saved to the account', async ({ page, signIn }) => {
  const { api } = await signIn();
  await page.goto('/settings');

  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await page.getByRole('button', { name: 'Reminder time' }).click();
  await page.getByLabel('Reminder time').fill('07:45');

  await expect.poll(() => readScheduledReminder(page)).toMatchObject({ hour: 7, minute: 45 });
  await expect.poll(() => api.getAccount()).toMatchObject({ reminderTime: '07:45' });
});

test('sign-out revokes the token, clears the phone and cancels the reminder', async ({
  page,
  signIn,
}) => {
  const student = await signIn();
  await student.api.updateAccount({ body: { reminderTime: '18:30' } });
  await page.goto('/settings');
  await expect.poll(() => readScheduledReminder(page)).not.toBeNull();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expectSessionRemoved(page, student);
  await expect.poll(() => readScheduledReminder(page)).toBeNull();
});

test('deletion asks first, then ends the session and clears the phone', async ({
  page,
  signIn,
}) => {
  const student = await signIn();
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Delete my account and data' }).click();
  await expect(page.getByText('This doesn’t cancel a Plus subscription.')).toBeVisible();

  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expectSessionRemoved(page, student);
});
