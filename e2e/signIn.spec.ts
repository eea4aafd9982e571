import type { Page } from '@playwright/test';

import { buildEmail, fetchSignInCode, requestCode, submitCode } from './support/account';
import { expect, test } from './support/fixtures';

async function openProviderPopup(page: Page, provider: string) {
  await page.goto('/sign-in');
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: `Continue with ${provider}` }).click();
  return popup;
}

async function expectSignedInAs(page: Page, email: string) {
  await expect(page).toHaveURL('/');
  await page.goto('/settings');
  await expect(page.getByText(email)).toBeVisible();
}

test('a new student signs in by e-mail from Welcome', async ({ page }) => {
  const email = buildEmail();
  await page.goto('/');
  await page.getByRole('button', { name: 'Get started' }).click();
  await expect(page.getByText('Follow your school’s rules')).toBeVisible();
  await page.getByRole('button', { name: 'I understand' }).click();

  await requestCode(page, ` ${email.toUpperCase()} `);
  await submitCode(page, `${await fetchSignInCode(email)} is your Stepwell code`);

  await expectSignedInAs(page, email);
});

test('a locked code is replaced by a new one', async ({ page }) => {
  const email = buildEmail();
  await page.goto('/sign-in');
  await requestCode(page, email);
  const wrongCode = (await fetchSignInCode(email)) === '000000' ? '111111' : '000000';
  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    await submitCode(page, wrongCode);
    await expect(page.getByRole('alert')).toBeVisible();
  }
  await expect(page.getByRole('alert')).toContainText('too many wrong tries');

  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('We sent a new code.')).toBeVisible();
  await submitCode(page, await fetchSignInCode(email));

  await expectSignedInAs(page, email);
});

for (const provider of ['Apple', 'Google']) {
  test(`a student signs in with ${provider}`, async ({ page }) => {
    const email = buildEmail();
    const popup = await openProviderPopup(page, provider);

    await popup.getByRole('textbox').fill(email);
    await popup.getByRole('button', { name: 'Sign in' }).click();

    await expectSignedInAs(page, email);
  });
}

test('closing the provider’s page returns to sign-in without an error', async ({ page }) => {
  const popup = await openProviderPopup(page, 'Google');

  await popup.close();

  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a 401 signs the student out', async ({ page, signIn }) => {
  const { api } = await signIn();
  await api.revokeSession();

  await page.goto('/settings');

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
});
