import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { SimilarItem } from '@/lib/api/generated';

/** Types a question and opens Check my working for it. */
export async function openWorking(page: Page, t: TFunction, question: string) {
  await page.goto('/type');
  await page.getByRole('textbox', { name: t('ask.questionLabel') }).fill(question);
  await page.getByRole('button', { name: t('working.title') }).click();
}

export async function checkLines(page: Page, t: TFunction, lines: string[]) {
  await page.getByRole('textbox', { name: t('working.form.label') }).fill(lines.join('\n'));
  await page.getByRole('button', { name: t('working.form.check') }).click();
}

/** Presses a button that requests a similar question, and returns the item that the server sent. */
export async function requestSimilarItem(page: Page, buttonName: string): Promise<SimilarItem> {
  const responsePromise = page.waitForResponse(/\/questions\/.+\/similar/);
  await page.getByRole('button', { name: buttonName }).click();
  return ((await (await responsePromise).json()) as { item: SimilarItem }).item;
}
