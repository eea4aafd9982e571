import { z } from 'zod';

import { zTutorMessageCreate } from '@/lib/api/generated/zod.gen';
import { cleanQuestionText } from '@/modules/ask/logic/questionForm';

const textSchema = zTutorMessageCreate.shape.text;

export const MAX_MESSAGE_LENGTH = textSchema.maxLength ?? Infinity;

export const messageFormSchema = z.object({
  text: z.string().overwrite(cleanQuestionText).pipe(textSchema),
});
