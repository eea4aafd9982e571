import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { solveQuestion } from './questions';
import type { Student } from './student';

/** Opens the thread of step 2 of a new question, and returns the question's ID. */
export async function openThread(page: Page, student: Student): Promise<string> {
  const questionId = await solveQuestion(student, 'Solve 3x + 5 = 20');
  await page.goto(`/tutor/${questionId}?stepIndex=1`);
  return questionId;
}

export async function sendMessage(page: Page, t: TFunction, text: string): Promise<void> {
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: t('tutor.send'), exact: true }).click();
}
