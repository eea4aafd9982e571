import { z } from 'zod';

import { zSolutionCreate } from '@/lib/api/generated/zod.gen';
import { cleanInputText } from '@/lib/inputText';

const { finalText: finalTextSchema, subject: subjectSchema } = zSolutionCreate.shape;

export const MIN_QUESTION_LENGTH = finalTextSchema.minLength ?? 0;
export const MAX_QUESTION_LENGTH = finalTextSchema.maxLength ?? Infinity;

export const questionFormSchema = z.object({
  finalText: z.string().overwrite(cleanInputText).pipe(finalTextSchema),
  subject: subjectSchema,
});

export type QuestionValues = z.infer<typeof questionFormSchema>;

export const EMPTY_QUESTION: QuestionValues = { finalText: '', subject: 'math' };
