import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { MODEL_QUESTION, solveQuestion } from '../support/questions';

const QUESTION = 'Solve by factorising.\nx^2 - 2x = 3';
const CHINESE_QUESTION = '用因式分解法解方程式。\nx^2 - 2x = 3';

test('type and solve', async ({ page, signIn, t, appLocale, setOffline, captureScreen }) => {
  const solveButton = page.getByRole('button', { name: t('ask.solve'), exact: true });
  await signIn({ usage: { scans: 1 } });
  await page.goto('/type');
  await expect(solveButton).toBeVisible();
  await captureScreen('type-empty');

  await page.getByRole('textbox').fill('7×8');
  await solveButton.click();
  await captureScreen('type-error');

  await page.getByRole('textbox').fill(appLocale === 'en' ? QUESTION : CHINESE_QUESTION);
  await expect(page.getByRole('math', { name: /x²/ })).toBeVisible();
  await captureScreen('type-filled');

  await setOffline(true);
  await expect(page.getByText(t('ask.offline'))).toBeVisible();
  await captureScreen('type-offline');
  await setOffline(false);

  await page.route(
    `${API_URL}/solutions`,
    async (route) => {
      await captureScreen('solution-solving');
      await setOffline(true);
      await route.abort();
    },
    { times: 1 },
  );
  await solveButton.click();
  await expect(page.getByText(t('solution.unsolved.offline.message'))).toBeVisible();
  await captureScreen('solution-offline');

  await setOffline(false);
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('solution.finalAnswer'))).toBeVisible();
  await captureScreen('solution-steps');

  await captureScreen('solution-answer', page.getByText(t('solution.reminders.solver')));

  await page.getByRole('button', { name: t('solution.menu') }).click();
  await captureScreen('solution-menu');
});

test('uncertain, failed and missing', async ({ page, signIn, t, captureScreen }) => {
  const student = await signIn();
  const uncertainId = await solveQuestion(student, `${MODEL_QUESTION} [invalid visual]`, 'physics');
  await page.goto(`/solutions/${uncertainId}`);
  await expect(page.getByText(t('solution.uncertain.title'))).toBeVisible();
  await captureScreen('solution-uncertain');
  await captureScreen('solution-uncertain-answer', page.getByText(t('solution.reminders.model')));

  await page.goto(`/solutions/${await solveQuestion(student, `${MODEL_QUESTION} [fail]`)}`);
  await expect(page.getByText(t('solution.charges.free'))).toBeVisible();
  await captureScreen('solution-failed');

  await page.goto(`/solutions/${crypto.randomUUID()}`);
  await expect(page.getByText(t('solution.missing.title'))).toBeVisible();
  await captureScreen('solution-missing');
});

test('long question and long answer', async ({ page, signIn, t, captureScreen }) => {
  const student = await signIn();
  await page.goto(`/solutions/${await solveQuestion(student, `${MODEL_QUESTION} `.repeat(9))}`);
  await captureScreen('solution-long-question', page.getByText(t('math.question.expand')));

  const questionId = await solveQuestion(student, 'Expand (2x + 3y - 1)(4x^2 - 5xy + 2)');
  await page.goto(`/solutions/${questionId}`);
  await captureScreen('solution-long-answer', page.getByText(t('solution.reminders.solver')));
});

test('quota', async ({ page, signIn, t, captureScreen }) => {
  const student = await signIn({ usage: { scans: 2 } });
  const failedId = await solveQuestion(student, `${MODEL_QUESTION} [fail]`);
  await solveQuestion(student, QUESTION);
  await page.goto(`/solutions/${failedId}`);
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByRole('button', { name: t('usage.seePlans') })).toBeVisible();
  await captureScreen('solution-quota');
});
