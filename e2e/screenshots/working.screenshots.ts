import { test } from '../support/camera';
import { API_URL } from '../support/environment';
import { expect } from '../support/fixtures';
import { solveQuestion } from '../support/questions';
import { checkLines, openWorking, requestSimilarItem } from '../support/working';

const QUESTION = 'Solve 3(x + 2) - 4 = x + 12';
const RESULT_LINES = {
  unsupported: ['3x + 6 - 4 = x + 12', '3x + 2 = (x + 12', 'x = 5'],
  unfinished: ['3x + 2 = x + 12', '2x = 10'],
  finished: ['3x + 2 = x + 12', '2x = 10', 'x = 10/2', '= 5'],
  mistake: ['3(x + 2) = x + 16', '3x + 2 = x + 16', '2x = 14', 'x = 7'],
};

test('working form', async ({ page, signIn, t, setOffline, pickGalleryImage, captureScreen }) => {
  await signIn();
  await openWorking(page, t, QUESTION);
  await captureScreen('working-empty');

  await page.getByRole('button', { name: t('working.form.scan'), exact: true }).click();
  await pickGalleryImage('3x + 2 = x + 12<br>2x = 10<br>x = 5');
  await page.getByRole('button', { name: t('scan.crop.confirm') }).click();
  await expect(page.getByRole('textbox', { name: t('working.form.label') })).toBeVisible();
  await captureScreen('working-scanned');

  await page.route(`${API_URL}/working-checks`, async (route) => {
    await captureScreen('working-loading');
    await route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  const responsePromise = page.waitForResponse(`${API_URL}/working-checks`);
  await checkLines(page, t, RESULT_LINES.finished);
  await responsePromise;
  await captureScreen('working-error');

  await setOffline(true);
  await expect(page.getByText(t('working.form.offline'))).toBeVisible();
  await captureScreen('working-offline');
});

test('working results', async ({ page, signIn, t, captureScreen }) => {
  const editButton = page.getByRole('button', { name: t('working.result.edit') });
  await signIn();
  await openWorking(page, t, QUESTION);
  for (const [index, [name, lines]] of Object.entries(RESULT_LINES).entries()) {
    if (index > 0) await editButton.click();
    await checkLines(page, t, lines);
    await expect(editButton).toBeVisible();
    await captureScreen(`working-${name}`);
  }
  await page.getByRole('button', { name: t('working.result.showCorrection') }).click();
  await captureScreen('working-correction');

  await openWorking(page, t, 'Differentiate x^3');
  await checkLines(page, t, ['3x^2']);
  await expect(editButton).toBeVisible();
  await captureScreen('working-out-of-range');
});

test('working quota', async ({ page, signIn, t, captureScreen }) => {
  await signIn({ usage: { scans: 3 } });
  await openWorking(page, t, QUESTION);
  await checkLines(page, t, RESULT_LINES.finished);
  await captureScreen('working-quota');
});

test('try it first', async ({ page, signIn, t, captureScreen }) => {
  async function checkAnswer(answer: string) {
    await page.getByRole('textbox', { name: t('practice.yourAnswer') }).fill(answer);
    await page.getByRole('button', { name: t('practice.checkAnswer') }).click();
  }
  await page.goto(`/solutions/${await solveQuestion(await signIn(), 'Solve x^2 - 2x = 3')}`);
  await page.getByRole('switch', { name: t('working.tryFirst.title') }).click();
  await captureScreen('try-first-empty');

  await page.getByRole('button', { name: t('working.tryFirst.showStep', { number: 1 }) }).click();
  await checkAnswer('x = 3');
  await captureScreen('try-first-mismatch');

  await checkAnswer('3, -1');
  await captureScreen('try-first-match');
});

test('similar question', async ({ page, signIn, t, setOffline, captureScreen }) => {
  const clickButton = (name: string) => page.getByRole('button', { name }).click();
  await page.goto(`/solutions/${await solveQuestion(await signIn(), 'Solve\n2x + 5 = 17')}`);
  await captureScreen('similar-entry', page.getByRole('button', { name: t('working.title') }));

  await requestSimilarItem(page, t('working.similar.action'));
  await captureScreen('similar-question');
  await page.getByRole('textbox', { name: t('practice.yourAnswer') }).fill('x = 98');
  await clickButton(t('practice.checkAnswer'));
  await captureScreen('similar-incorrect');

  await page.route(
    `${API_URL}/questions/*/similar`,
    async (route) => {
      await captureScreen('similar-loading');
      await route.fulfill({ response: await route.fetch(), json: { item: null } });
    },
    { times: 1 },
  );
  await requestSimilarItem(page, t('working.similar.next'));
  await captureScreen('similar-none');

  await setOffline(true);
  await clickButton(t('common.tryAgain'));
  await expect(page.getByText(t('components.offline.message'))).toBeVisible();
  await captureScreen('similar-offline');
});
