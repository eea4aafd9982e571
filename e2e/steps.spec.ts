import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { solveQuestion } from './support/questions';

const QUADRATIC_QUESTION = 'Solve by factorising: x^2 - 2x = 3';

test('a quadratic is graphed with its roots labelled', async ({ page, signIn }) => {
  const questionId = await solveQuestion(await signIn(), QUADRATIC_QUESTION);

  await page.goto(`/solutions/${questionId}`);

  await expect(page.getByRole('img').getByText('(−1, 0)')).toBeVisible();
  await expect(page.getByRole('img').getByText('(3, 0)')).toBeVisible();
});

test('the whiteboard draws a frame at each step and closes again', async ({ page, signIn }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const questionId = await solveQuestion(await signIn(), 'Factorise x^2 - 2x - 3');
  await page.goto(`/solutions/${questionId}`);
  await page.getByRole('button', { name: 'Whiteboard' }).click();
  const board = page.getByRole('dialog', { name: 'Whiteboard' }).getByRole('img').first();
  await expect(board).not.toContainText('−3x');

  await page.getByRole('button', { name: 'Next frame' }).click();
  await expect(board.getByText('−3x')).toBeVisible();

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(board).toBeHidden();
});

test('formula text is drawn by KaTeX and never runs as script', async ({ page, signIn }) => {
  const formula =
    '</script><script>top.document.title="injected"</script>");top.document.title="injected";("';
  const questionId = await solveQuestion(await signIn(), 'Solve 2x = 6');
  await page.route(`${API_URL}/questions/${questionId}`, async (route) => {
    const response = await route.fetch();
    const json = JSON.parse(await response.text(), (key, value) =>
      key === 'formula' ? formula : value,
    );
    await route.fulfill({ response, json });
  });

  await page.goto(`/solutions/${questionId}`);

  const frame = page.getByRole('math', { name: 'injected' }).first().frameLocator('iframe');
  await expect(frame.locator('.katex')).toContainText('injected');
  await expect(page).not.toHaveTitle('injected');
});
