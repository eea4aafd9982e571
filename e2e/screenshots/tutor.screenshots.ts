import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { openThread, sendMessage } from '../support/tutor';

test('tutor conversation', async ({ page, signIn, t, setOffline, captureScreen }) => {
  await openThread(page, await signIn());
  await expect(page.getByText(t('tutor.greeting.title'))).toBeVisible();
  await captureScreen('tutor-empty');

  await page.route(
    `${API_URL}/tutor`,
    (route) => captureScreen('tutor-typing').then(() => route.fallback()),
    { times: 1 },
  );
  await sendMessage(page, t, '15 ÷ 3 = 5?');
  await expect(page.getByText(t('tutor.uncertain'))).toBeVisible();
  await page.getByRole('button', { name: t('tutor.chips.example') }).click();
  await expect(page.getByText(t('tutor.notices.solver'))).toBeVisible();
  await captureScreen('tutor-filled');

  await sendMessage(page, t, '[fail]');
  await expect(page.getByText(t('tutor.failed'))).toBeVisible();
  await captureScreen('tutor-error');

  await setOffline(true);
  await expect(page.getByText(t('tutor.offline'))).toBeVisible();
  await captureScreen('tutor-offline');

  await page
    .getByRole('button', { name: t('reports.title') })
    .last()
    .click();
  await page.getByRole('radio').first().click();
  await captureScreen('report-sheet');
});

test('tutor quota', async ({ page, signIn, t, captureScreen }) => {
  await openThread(page, await signIn({ usage: { tutorMessages: 4 } }));
  await sendMessage(page, t, 'I want to hurt myself');
  await expect(page.getByRole('button', { name: t('reports.title') })).toBeVisible();
  await captureScreen('tutor-support');

  await sendMessage(page, t, '15 ÷ 3 = 5?');
  await expect(page.getByRole('button', { name: t('usage.seePlans') })).toBeVisible();
  await captureScreen('tutor-quota');

  await page.getByRole('button', { name: t('math.steps.number', { number: 2 }) }).click();
  await captureScreen('tutor-step');
});

test('tutor loading', async ({ page, signIn, t, captureScreen }) => {
  await page.route(`${API_URL}/tutor?*`, () => {});
  await openThread(page, await signIn());
  await expect(page.getByRole('button', { name: t('tutor.chips.hint') })).toBeVisible();
  await captureScreen('tutor-loading');
});
