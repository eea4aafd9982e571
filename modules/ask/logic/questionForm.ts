import { z } from 'zod';

import { zSolutionCreate } from '@/lib/api/generated/zod.gen';

const { finalText: finalTextSchema, subject: subjectSchema } = zSolutionCreate.shape;

export const MIN_QUESTION_LENGTH = finalTextSchema.minLength ?? 0;
export const MAX_QUESTION_LENGTH = finalTextSchema.maxLength ?? Infinity;

/** Removes what the server removes before it applies the length limits. */
export function cleanQuestionText(text: string): string {
  return text
    .replace(/[\0\u200b\u2060\ufeff]/g, '')
    .replace(/\r\n/g, '\n')
    .trim();
}

export const questionFormSchema = z.object({
  finalText: z.string().overwrite(cleanQuestionText).pipe(finalTextSchema),
  subject: subjectSchema,
});

export type QuestionValues = z.infer<typeof questionFormSchema>;

export const EMPTY_QUESTION: QuestionValues = { finalText: '', subject: 'math' };

/** Returns rich text that displays `text` literally. */
export function escapeRichText(text: string): string {
  return text.replace(/[\\`*_$#~+.-]/g, '\\$&');
}
