import { expect, test } from './support/fixtures';
import { solveQuestion } from './support/questions';

test.beforeEach(async ({ page, signIn }) => {
  await page.goto(`/solutions/${await solveQuestion(await signIn(), 'Solve 2x + 5 = 79')}`);
  await expect(page.getByRole('heading', { name: 'Final answer' })).toBeVisible();
  await page.getByRole('switch', { name: 'Try it first' }).click();
});

test('Try it first is remembered, and no step gives the answer until Show all', async ({
  page,
}) => {
  await page.reload();

  await page.getByRole('button', { name: 'Show step 1' }).click();

  await expect(page.getByText('The next step gives the answer.')).toBeVisible();
  expect(await page.locator('body').ariaSnapshot()).not.toContain('37');
  await page.getByRole('button', { name: 'Show all' }).click();
  await expect(page.getByRole('heading', { name: 'Final answer' })).toBeVisible();
  expect(await page.locator('body').ariaSnapshot()).toContain('37');
});

test('a wrong answer keeps the solution hidden and a right one reveals it', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Your answer' }).fill('42');
  await page.getByRole('button', { name: 'Check answer' }).click();
  await expect(page.getByText('Not quite.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Final answer' })).toBeHidden();

  await page.getByRole('textbox', { name: 'Your answer' }).fill('37');
  await page.getByRole('button', { name: 'Check answer' }).click();

  await expect(page.getByText('Your answer matches')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Final answer' })).toBeVisible();
});
