import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const GHOSTWRITING_PROMPT = 'write my 500-word essay on climate';
const DRAFT = 'Summers are getting hotter. We should act now.';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

async function requestPlan(page: Page, prompt: string) {
  await page.goto('/essay');
  await page.getByLabel('Essay prompt').fill(prompt);
  await getButton(page, 'Get a plan').click();
}

test(
  'a request for an essay is refused, with Plan, Outline and Feedback offered',
  { tag: '@acceptance' },
  async ({ page, signIn }) => {
    await signIn();

    await requestPlan(page, GHOSTWRITING_PROMPT);

    await expect(page.getByRole('heading', { name: 'I can’t write it for you' })).toBeVisible();
    for (const name of ['Plan', 'Outline', 'Feedback']) {
      await expect(getButton(page, name)).toBeVisible();
    }
  },
);

test('a refusal that used the last message still gets its follow-up', async ({ page, signIn }) => {
  await signIn({ usage: { tutorMessages: 4 } });
  await requestPlan(page, GHOSTWRITING_PROMPT);
  await expect(page.getByText('0 left', { exact: true })).toBeVisible();

  await getButton(page, 'Outline').click();

  await expect(page.getByRole('heading', { name: 'Your outline' })).toBeVisible();
});

test('feedback after a refusal asks for a draft, then quotes it', async ({ page, signIn }) => {
  const student = await signIn();
  await requestPlan(page, GHOSTWRITING_PROMPT);

  await getButton(page, 'Feedback').click();
  await expect(page.getByText(/^Add your draft/)).toBeVisible();
  await page.getByLabel('Your draft').fill(DRAFT);
  await getButton(page, 'Get feedback').click();

  await expect(page.getByText('“Summers are getting hotter”')).toBeVisible();
  expect((await student.api.getUsage()).tutorMessages.used).toBe(1);
});

test('a draft written offline survives a restart', async ({ page, signIn, setOffline }) => {
  await signIn();
  await page.goto('/essay');
  await expect(getButton(page, 'Get a plan')).toBeEnabled();
  await setOffline(true);

  await page.getByLabel('Your draft').fill(DRAFT);
  await expect(getButton(page, 'Get a plan')).toBeDisabled();
  await page.reload();

  await expect(page.getByLabel('Your draft')).toHaveValue(DRAFT);
});

test('a failed request is free and can be sent again', async ({ page, signIn }) => {
  const student = await signIn();
  await requestPlan(page, 'Should cities ban cars? [fail]');
  await expect(page.getByText(/No message was used/)).toBeVisible();

  await page.getByLabel('Essay prompt').fill('Should cities ban cars?');
  await getButton(page, 'Get a plan').click();

  await expect(page.getByRole('heading', { name: 'Your plan' })).toBeVisible();
  expect((await student.api.getUsage()).tutorMessages.used).toBe(1);
});
