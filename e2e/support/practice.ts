import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { PracticeItem, PracticeItemList } from '@/lib/api/generated';

import { pressButton } from './controls';

const SET_SIZE = 5;

/** Starts a set from the open source sheet, and returns the items that the server sent. */
export async function startSet(page: Page, t: TFunction): Promise<PracticeItem[]> {
  const responsePromise = page.waitForResponse(/\/practice\/(ai-sets|topics\/.+\/items)/);
  await page.getByRole('button', { name: t('practice.source.start', { count: SET_SIZE }) }).click();
  return ((await (await responsePromise).json()) as PracticeItemList).items;
}

/** Selects or types the item's key, or a wrong answer. */
export async function enterAnswer(page: Page, t: TFunction, item: PracticeItem, isCorrect = true) {
  if (item.answerType === 'choice') {
    const keyIndex = 'ABCD'.indexOf(item.answerKey);
    const options = page
      .getByRole('radiogroup', { name: t('practice.yourAnswer') })
      .getByRole('radio');
    await options.nth(isCorrect ? keyIndex : Number(keyIndex === 0)).click();
  } else {
    const field = page.getByRole('textbox', { name: t('practice.yourAnswer') });
    await field.fill(isCorrect ? item.answerKey : '987/13');
  }
}

/** Starts a set from the open source sheet, and answers it correctly as far as its summary. */
export async function completeSet(page: Page, t: TFunction): Promise<void> {
  const items = (await startSet(page, t)).slice(0, SET_SIZE);
  for (const item of items) {
    await enterAnswer(page, t, item);
    await pressButton(page, t('practice.checkAnswer'));
    await pressButton(
      page,
      t(item === items.at(-1) ? 'practice.seeResults' : 'practice.nextQuestion'),
    );
  }
}
