import { z } from 'zod';

import { zEssayCreate } from '@/lib/api/generated/zod.gen';
import { cleanInputText } from '@/lib/inputText';

const { mode: modeSchema, prompt: promptSchema } = zEssayCreate.shape;
const draftSchema = zEssayCreate.shape.draft.unwrap().unwrap();
const cleanTextSchema = z.string().overwrite(cleanInputText);

export const MAX_LENGTHS = {
  prompt: promptSchema.maxLength ?? Infinity,
  draft: draftSchema.maxLength ?? Infinity,
};

export const essayFormSchema = z
  .object({
    mode: modeSchema,
    prompt: cleanTextSchema.pipe(promptSchema),
    draft: cleanTextSchema.pipe(draftSchema),
  })
  .refine(({ mode, draft }) => mode !== 'feedback' || draft !== '', { path: ['draft'] });

export type EssayValues = z.infer<typeof essayFormSchema>;
