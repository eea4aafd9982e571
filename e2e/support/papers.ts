import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { PaperRead, PaperSummary, PracticeItem } from '@/lib/api/generated';

import { pressButton } from './controls';
import { API_URL } from './environment';
import { enterAnswer } from './practice';
import type { Student } from './student';

/** Preselects a 15-minute paper of 10 questions. */
export const SETUP_PATH = '/papers/new?topicIds=fractions,linear-equations&durationMin=15';

/** Starts a paper from the open setup screen, and returns it once the runner shows. */
export async function startPaper(page: Page, t: TFunction): Promise<PaperRead> {
  const responsePromise = page.waitForResponse(`${API_URL}/papers`);
  await page.getByRole('button', { name: t('papers.setup.start') }).click();
  const paper = (await (await responsePromise).json()) as PaperRead;
  await page.getByRole('checkbox', { name: t('papers.runner.flag') }).waitFor();
  return paper;
}

/** Answers consecutive questions, starting with the open one. */
export async function answerItems(
  page: Page,
  t: TFunction,
  items: PracticeItem[],
  isCorrect = true,
): Promise<void> {
  for (const item of items) {
    await enterAnswer(page, t, item, isCorrect);
    await page.getByRole('button', { name: t('practice.nextQuestion') }).click();
  }
}

export async function submitPaper(page: Page, t: TFunction): Promise<void> {
  await pressButton(page, t('papers.runner.submit'));
  await pressButton(page.getByRole('dialog'), t('papers.submit.confirm'));
}

export async function fetchPapers({ api }: Student): Promise<PaperSummary[]> {
  return (await api.listPaperChanges()).items;
}
