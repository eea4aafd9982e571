import {
  buildEmail,
  chooseFakeStoreOption,
  denyReminderPermission,
  reportOrder,
} from '../support/account';
import { pressButton } from '../support/controls';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';

test('onboarding', async ({ page, t, captureScreen, setOffline }) => {
  async function captureState(name: string, expectedText: string) {
    await page.getByText(expectedText).waitFor();
    await captureScreen(name);
  }

  await page.goto('/');
  await captureState('welcome', t('onboarding.welcome.title'));
  await pressButton(page, t('onboarding.welcome.start'));
  await captureState('honesty', t('onboarding.honesty.title'));
  await pressButton(page, t('onboarding.honesty.accept'));
  await captureState('sign-in', t('onboarding.signIn.google'));

  await page.getByRole('textbox').fill('mia.chen@');
  await pressButton(page, t('onboarding.signIn.sendCode'));
  await captureState('sign-in-invalid', t('onboarding.errors.invalidEmail'));
  await page.getByRole('textbox').fill(buildEmail());
  await setOffline(true);
  await pressButton(page, t('onboarding.signIn.sendCode'));
  await captureState('sign-in-offline', t('errors.offline'));
  await setOffline(false);
  await pressButton(page, t('onboarding.signIn.sendCode'));

  const codeInput = page.getByLabel(t('onboarding.code.label'));
  await codeInput.fill('4827');
  await captureScreen('code');
  for (const [code, message] of [
    ['code_incorrect', t('onboarding.errors.codeIncorrect')],
    ['code_expired', t('onboarding.errors.codeExpired')],
    ['code_locked', t('onboarding.errors.codeLocked')],
  ] as const) {
    await page.route(`${API_URL}/auth/verify`, (route) =>
      route.fulfill({ status: 400, json: { code, message } }),
    );
    await codeInput.fill('482719');
    await codeInput.press('Enter');
    await captureState(code.replace('_', '-'), message);
  }
  await pressButton(page, t('onboarding.code.resend'));
  await captureState('code-resent', t('onboarding.code.resent'));
});

test('settings', async ({ page, t, signIn, captureScreen, setOffline }) => {
  async function captureModal(name: string, rowTitle: string) {
    await page.getByRole('button', { name: rowTitle }).click();
    await page.getByRole('dialog').waitFor();
    await captureScreen(name);
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  await signIn();
  await page.goto('/settings');
  await page.getByRole('switch').click();
  await captureScreen('settings');
  await captureModal('settings-language', t('settings.language'));
  await captureModal('settings-appearance', t('settings.appearance.title'));
  await captureModal('settings-honesty', t('settings.honesty'));
  await captureModal('settings-delete', t('settings.deletion.action'));

  await setOffline(true);
  await page.getByRole('button', { name: t('settings.reminder.time') }).click();
  await page.getByLabel(t('settings.reminder.time')).fill('07:45');
  await captureScreen('settings-offline');
  await captureModal('settings-sign-out-unsent', t('settings.signOut.action'));

  await setOffline(false);
  await denyReminderPermission(page);
  await page.reload();
  await page.getByRole('switch').click();
  await captureScreen('settings-reminder-denied');
});

test('plans', async ({ page, t, signIn, captureScreen, setOffline }) => {
  const buyButton = page.getByRole('button', { name: t('plans.periods.year.buy', { price: '' }) });
  const restoreButton = page.getByRole('button', { name: t('plans.restore') });
  async function captureState(name: string, expectedText: string) {
    await page.getByText(expectedText, { exact: true }).waitFor();
    await captureScreen(`plans-${name}`);
  }

  const student = await signIn();
  await page.route(`${API_URL}/entitlement`, () => {});
  await page.goto('/plans');
  await page.addStyleTag({ content: '[aria-label="Fake store"] { opacity: 0 !important }' });
  await captureState('loading', t('plans.tagline'));
  await captureState('error', t('errors.timeout'));
  await page.unroute(`${API_URL}/entitlement`);
  await page.getByRole('button', { name: t('common.retry') }).click();
  await captureState('offers', t('plans.noFreeTrial'));

  await restoreButton.click();
  await captureState('nothing-to-restore', t('plans.notices.nothingToRestore.title'));
  await chooseFakeStoreOption(page, 'TWD');
  await chooseFakeStoreOption(page, 'cancel');
  await buyButton.click();
  await captureState('purchase-cancelled', t('plans.notices.purchaseCancelled.title'));
  await chooseFakeStoreOption(page, 'JPY');
  await chooseFakeStoreOption(page, 'failure');
  await buyButton.click();
  await captureState('purchase-failed', t('plans.notices.purchaseFailed.title'));

  await reportOrder(student, 'active');
  await page.getByText(t('plans.activeTagline')).waitFor();
  await restoreButton.click();
  await captureState('restored', t('plans.notices.restored.title'));
  for (const status of ['grace', 'cancelled', 'expired'] as const) {
    await reportOrder(student, status);
    await captureState(status, t(`plans.notices.${status}.title`));
  }
  await chooseFakeStoreOption(page, 'unavailable');
  await captureState('unavailable', t('plans.unavailable.title'));
  await chooseFakeStoreOption(page, 'success');
  await setOffline(true);
  await captureState('offline', t('plans.offline'));
  await setOffline(false);
  await page.route(`${API_URL}/dev/billing/orders`, () => {});
  await buyButton.click();
  await captureScreen('plans-buying');
});

test('crash', async ({ page, t, signIn, captureScreen }) => {
  const { account } = await signIn();
  // An outbox that is not JSON makes the signed-in layout throw.
  await page.addInitScript(
    (key) => localStorage.setItem(key, '{'),
    `v1/${account.id}/outbox/sent-sequence`,
  );
  await page.goto('/');
  await page.getByText(t('settings.crash.message')).waitFor();
  await page.addStyleTag({ content: 'body > :not(#root) { display: none !important }' });
  await captureScreen('crash');
});
