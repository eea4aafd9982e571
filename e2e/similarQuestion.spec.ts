import { expect, test } from './support/fixtures';
import { solveQuestion } from './support/questions';
import { requestSimilarItem } from './support/working';

test('a similar question is free and marked at once, and a miss offers a card', async ({
  page,
  signIn,
}) => {
  const student = await signIn({ usage: { scans: 2 } });
  await page.goto(`/solutions/${await solveQuestion(student, 'Solve x^2 - 5x + 6 = 0')}`);

  const item = await requestSimilarItem(page, 'Try a similar question');
  await page.getByRole('textbox', { name: 'Your answer' }).fill(item.answerKey);
  await page.getByRole('button', { name: 'Check answer' }).click();
  await expect(page.getByRole('heading', { name: 'Correct' })).toBeVisible();
  await expect(page.getByText('Set each factor to zero').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Make review card' })).toBeHidden();

  await requestSimilarItem(page, 'Try another');
  await page.getByRole('textbox', { name: 'Your answer' }).fill('x = 987');
  await page.getByRole('button', { name: 'Check answer' }).click();
  await page.getByRole('button', { name: 'Make review card' }).click();

  await expect.poll(async () => (await student.api.listCardChanges()).items).toHaveLength(1);
  expect((await student.api.getUsage()).scans.used).toBe(3);
});
