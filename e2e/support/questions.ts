import { randomUUID } from 'node:crypto';

import type { Subject } from '@/lib/api/generated';

import type { Student } from './student';

/** The solver declines this question, so the fake language model answers it. */
export const MODEL_QUESTION = 'A 2 kg block slides down a 30° slope. Find its acceleration.';

/** Solves a question as another device would, and returns its ID. */
export async function solveQuestion(
  student: Student,
  finalText: string,
  subject: Subject = 'math',
): Promise<string> {
  const questionId = randomUUID();
  await student.api.createSolution({ body: { questionId, finalText, subject } });
  return questionId;
}
