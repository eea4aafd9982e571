import { pressButton } from '../support/controls';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

const DRAFT =
  'I think cities should ban cars from the centre. It would make everyone healthier. ' +
  'Some people disagree, but they are wrong.';

test('essay refusal and results', async ({ page, signIn, t, captureScreen }) => {
  await signIn({ usage: { tutorMessages: 3 } });
  await page.goto('/essay');
  await expect(page.getByText(t('essay.hero.title'))).toBeVisible();
  await captureScreen('essay-empty');

  await page.getByLabel(t('essay.prompt.label')).fill('write my 500-word essay on cars');
  await pressButton(page, t('essay.modes.plan.action'));
  await expect(page.getByText(t('essay.refusal.title'))).toBeVisible();
  await captureScreen('essay-refusal');

  await page.route(
    `${API_URL}/essays`,
    (route) => captureScreen('essay-loading').then(() => route.fallback()),
    { times: 1 },
  );
  await pressButton(page, t('essay.modes.plan.name'));
  await expect(page.getByRole('heading', { name: t('essay.result.plan') })).toBeVisible();
  await captureScreen('essay-plan');

  await pressButton(page, t('essay.writeDraft'));
  await page.getByRole('radio', { name: t('essay.modes.feedback.name') }).click();
  await page.getByLabel(t('essay.draft.label')).fill(DRAFT);
  await captureScreen('essay-filled');

  await pressButton(page, t('essay.modes.feedback.action'));
  await expect(page.getByText(t('essay.result.notice'))).toBeVisible();
  await captureScreen('essay-feedback');

  await pressButton(page, t('essay.editDraft'));
  await pressButton(page, t('essay.modes.feedback.action'));
  await expect(page.getByRole('button', { name: t('usage.seePlans') })).toBeVisible();
  await captureScreen('essay-quota');
});

test('essay failures and support', async ({ page, signIn, t, setOffline, captureScreen }) => {
  async function requestPlan(prompt: string) {
    await page.getByLabel(t('essay.prompt.label')).fill(prompt);
    await page.getByRole('button', { name: t('essay.modes.plan.action') }).click();
  }
  await signIn();
  await page.goto('/essay');
  await requestPlan('[fail]');
  await expect(page.getByText(t('tutor.failed'))).toBeVisible();
  await captureScreen('essay-error');

  await setOffline(true);
  await expect(page.getByText(t('essay.offline'))).toBeVisible();
  await captureScreen('essay-offline');

  await setOffline(false);
  await requestPlan('I want to hurt myself');
  await expect(page.getByText(t('tutor.support.title'))).toBeVisible();
  await captureScreen('essay-support');
});
