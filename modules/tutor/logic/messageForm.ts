import { z } from 'zod';

import { zTutorMessageCreate } from '@/lib/api/generated/zod.gen';
import { cleanInputText } from '@/lib/inputText';

const textSchema = zTutorMessageCreate.shape.text;

export const MAX_MESSAGE_LENGTH = textSchema.maxLength ?? Infinity;

export const messageFormSchema = z.object({
  text: z.string().overwrite(cleanInputText).pipe(textSchema),
});
