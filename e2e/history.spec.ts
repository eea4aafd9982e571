import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { solveQuestion } from './support/questions';

async function listStorageKeys(page: Page, questionId: string): Promise<string[]> {
  const keys = await page.evaluate(() => Object.keys(localStorage));
  return keys.filter((key) => key.includes(questionId));
}

test('a solution from another device can be found and read offline after a restart', async ({
  page,
  signIn,
  setOffline,
}) => {
  const student = await signIn();
  const questionId = await solveQuestion(student, 'Solve 2x+5=7');
  await solveQuestion(student, 'Expand (x+4)(x-2)');
  await page.goto('/');
  await expect.poll(() => listStorageKeys(page, `${questionId}/detail`)).not.toEqual([]);
  await setOffline(true);

  await page.goto('/history');
  await page.getByRole('searchbox').fill('2x + 5');
  await expect(page.getByText('1 result')).toBeVisible();
  await page.getByRole('button', { name: /^Solve/ }).click();

  await expect(page.getByRole('math', { name: 'x = 1', exact: true }).last()).toBeVisible();
});

test('a question swiped away offline is deleted on reconnection', async ({
  page,
  signIn,
  setOffline,
}) => {
  const student = await signIn();
  const questionId = await solveQuestion(student, 'Solve 2x+5=7');
  await page.goto('/history');
  const row = page.getByRole('button', { name: /^Solve/ });
  await expect(row).toBeVisible();
  await setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();

  await row.hover();
  const { y, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(40, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await page.getByText('Delete', { exact: true }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('heading', { name: 'No questions yet' })).toBeVisible();
  await setOffline(false);

  await expect
    .poll(async () => (await student.api.listQuestions()).deletedIds)
    .toEqual([questionId]);
});

test('deleting from the Solution menu removes the question from the phone', async ({
  page,
  signIn,
}) => {
  const questionId = await solveQuestion(await signIn(), 'Solve 2x+5=7');
  await page.goto('/history');
  await page.getByRole('button', { name: /^Solve/ }).click();
  await expect(page.getByRole('heading', { name: 'Final answer' })).toBeVisible();

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Delete question' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'No questions yet' })).toBeVisible();
  await expect.poll(() => listStorageKeys(page, questionId)).toEqual([]);
});
