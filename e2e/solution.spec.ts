import type { Page } from '@playwright/test';

import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { MODEL_QUESTION, solveQuestion } from './support/questions';

async function submitQuestion(page: Page, text: string) {
  await page.goto('/type');
  await page.getByRole('textbox', { name: 'Your question' }).fill(text);
  await page.getByRole('button', { name: 'Solve' }).click();
}

test('a draft is previewed and survives a restart', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/type');
  await page.getByRole('radio', { name: 'Physics' }).click();
  await page.getByRole('textbox').fill('x^2=49');
  await expect(page.getByRole('math', { name: 'x² = 49' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('textbox')).toHaveValue('x^2=49');
  await expect(page.getByRole('radio', { name: 'Physics' })).toBeChecked();
});

test(
  'an uncertain solution shows the banner above its steps',
  { tag: '@acceptance' },
  async ({ page, signIn }) => {
    const questionId = await solveQuestion(await signIn(), MODEL_QUESTION, 'physics');

    await page.goto(`/solutions/${questionId}`);

    const banner = page.getByRole('alert').filter({ hasText: 'I’m not sure about this one' });
    await expect(banner).toBeInViewport();
    const firstStep = page.getByRole('heading', { name: 'find the force' });
    expect((await banner.boundingBox())!.y).toBeLessThan((await firstStep.boundingBox())!.y);
    await expect(page.getByText('Please verify')).toBeVisible();
  },
);

test(
  'an invalid visual shows "Diagram unavailable" and other steps render',
  { tag: '@acceptance' },
  async ({ page, signIn }) => {
    await signIn();

    await submitQuestion(page, `${MODEL_QUESTION} [invalid visual]`);

    await expect(page.getByText('Diagram unavailable')).toHaveCount(1);
    await expect(page.getByRole('button', { name: 'Ask about this step' })).toHaveCount(2);
    await expect(page.getByRole('img', { name: 'Speed against time' })).toBeVisible();
  },
);

test('a long question starts collapsed, which keeps the banner on screen', async ({
  page,
  signIn,
}) => {
  const questionId = await solveQuestion(await signIn(), `${MODEL_QUESTION} `.repeat(30));
  await page.goto(`/solutions/${questionId}`);
  const banner = page.getByText('I’m not sure about this one');
  await expect(banner).toBeInViewport();

  await page.getByRole('button', { name: 'Show the whole question' }).click();

  await expect(banner).not.toBeInViewport();
});

test('a failed solve uses no scan, and Retry solves it', async ({ page, signIn }) => {
  const student = await signIn();
  await submitQuestion(page, `${MODEL_QUESTION} [fail once] ${student.account.id}`);
  await expect(page.getByText('No scan was used')).toBeVisible();
  expect((await student.api.getUsage()).scans.used).toBe(0);

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('heading', { name: 'Final answer' })).toBeVisible();
  expect((await student.api.getUsage()).scans.used).toBe(1);
});

test('a failed question can be edited and solved', async ({ page, signIn }) => {
  await signIn();
  await submitQuestion(page, 'Solve 3x = 12 [fail]');
  await page.getByRole('button', { name: 'Edit question' }).click();
  await expect(page.getByRole('textbox')).toHaveValue('Solve 3x = 12 [fail]');

  await page.getByRole('textbox').fill('Solve 3x = 12');
  await page.getByRole('button', { name: 'Solve' }).click();

  await expect(page.getByRole('math', { name: 'x = 4', exact: true }).last()).toBeVisible();
});

test('a solve that the app was closed during appears in History', async ({ page, signIn }) => {
  const student = await signIn();
  await submitQuestion(page, `${MODEL_QUESTION} [slow]`);
  await expect.poll(async () => (await student.api.getUsage()).scans.used).toBe(1);

  await page.goto('/history');
  await page.getByRole('button', { name: /block slides/ }).click();

  await expect(page.getByRole('heading', { name: 'Final answer' })).toBeVisible();
});

test('a solution whose response is lost still arrives, for one scan', async ({ page, signIn }) => {
  const student = await signIn();
  await page.route(`${API_URL}/solutions`, async (route) => {
    await route.fetch();
    await route.abort();
  });

  await submitQuestion(page, '2x+5=7');

  await expect(page.getByText('Checked', { exact: true })).toBeVisible();
  expect((await student.api.getUsage()).scans.used).toBe(1);
});

test('a question that never reached the server can be retried after a restart', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.route(`${API_URL}/solutions`, (route) => route.abort(), { times: 1 });
  await submitQuestion(page, 'Solve 2x+5=7');
  await expect(page.getByRole('heading', { name: 'The steps didn’t arrive' })).toBeVisible();

  await page.goto('/history');
  await page.getByRole('button', { name: /Solve.*Retry/ }).click();
  await page.getByRole('button', { name: 'Retry', exact: true }).click();

  await expect(page.getByText('Checked', { exact: true })).toBeVisible();
});

test('Practise opens the practice sources for the topic of the question', async ({
  page,
  signIn,
}) => {
  await page.goto(`/solutions/${await solveQuestion(await signIn(), '2x+5=7')}`);

  await page.getByRole('button', { name: 'Practise', exact: true }).click();

  await expect(page.getByRole('dialog').getByText('Linear equations')).toBeVisible();
});
