import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { postDevRoute, type Student } from './student';

/** Gives the student a 12-day streak, two of today's quests, four due cards and a plan. */
export async function addSampleStudy({ token }: Student): Promise<void> {
  await postDevRoute('/sample-study', {}, token);
}

/** Grades `cardCount` cards on the open Review screen. */
export async function gradeCards(page: Page, t: TFunction, cardCount: number): Promise<void> {
  for (let index = 0; index < cardCount; index += 1) {
    await page.getByRole('button', { name: t('review.showAnswer') }).click();
    await page.getByRole('button', { name: t('review.grades.good') }).click();
  }
}

/** Presses a task's `handle` and drags it by `distanceY`, without releasing it. */
export async function startDrag(handle: Locator, distanceY: number): Promise<void> {
  const { mouse } = handle.page();
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2, Math.max(0, y + height / 2 + distanceY), { steps: 20 });
}
