import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { PracticeItem } from '@/lib/api/generated';

import { expect, test } from './support/fixtures';
import { enterAnswer, startSet } from './support/practice';

const SOURCE_SHEET_PATH = '/practice?topicId=fractions';

async function answerCorrectly(page: Page, t: TFunction, items: PracticeItem[]) {
  for (const item of items) {
    await enterAnswer(page, t, item);
    await page.getByRole('button', { name: 'Check answer' }).click();
    await expect(page.getByRole('heading', { name: 'Correct' })).toBeVisible();
    await page.getByRole('button', { name: /Next question|See results/ }).click();
  }
}

test('a bank set is marked, makes a card from a miss and raises mastery', async ({
  page,
  signIn,
  t,
}) => {
  await signIn();
  await page.goto('/practice');
  await page.getByRole('button', { name: /^Fractions Not started/ }).click();
  const items = await startSet(page, t);

  await enterAnswer(page, t, items[0]!, false);
  await page.getByRole('button', { name: 'Check answer' }).click();
  await page.getByRole('button', { name: 'Make review card' }).click();
  await expect(page.getByRole('button', { name: 'Card saved' })).toBeVisible();
  await page.getByRole('button', { name: 'Next question' }).click();
  await answerCorrectly(page, t, items.slice(1, 5));

  await expect(page.getByRole('heading', { name: '4 out of 5. Nice work!' })).toBeVisible();
  await expect(page.getByText('From 0% to 69%')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('heading', { name: 'Fractions' })).toBeVisible();
});

test('a set resumes offline after a restart, has a next set and syncs later', async ({
  page,
  signIn,
  setOffline,
  t,
}) => {
  const { api } = await signIn();
  await page.goto(SOURCE_SHEET_PATH);
  const items = await startSet(page, t);
  await setOffline(true);
  await answerCorrectly(page, t, items.slice(0, 2));

  await page.goto(SOURCE_SHEET_PATH);
  await page.getByRole('button', { name: 'Continue from question 3' }).click();
  await answerCorrectly(page, t, items.slice(2, 5));
  await expect(page.getByText('Mastery updates when you’re back online.')).toBeVisible();
  await page.getByRole('button', { name: 'Practise 5 more' }).click();
  await answerCorrectly(page, t, items.slice(5, 6));
  await setOffline(false);

  await expect
    .poll(
      async () =>
        (await api.listPracticeTopics()).topics.find(({ id }) => id === 'fractions')?.mastery ?? 0,
    )
    .toBeCloseTo(0.937);
});

test('an AI set is labelled on every question and stops at the daily cap', async ({
  page,
  signIn,
  t,
}) => {
  await signIn({ usage: { aiSets: 2 } });
  await page.goto(SOURCE_SHEET_PATH);
  await page.getByRole('radio', { name: 'AI-generated' }).click();

  for (const item of await startSet(page, t)) {
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByText('AI – check answers')).toHaveCount(1);
    await answerCorrectly(page, t, [item]);
  }
  await page.getByRole('button', { name: 'Practise 5 more' }).click();

  await expect(page.getByText('That’s all 3 AI sets for today')).toBeVisible();
});
