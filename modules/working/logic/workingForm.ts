import { z } from 'zod';

import { zWorkingLines } from '@/lib/api/generated/zod.gen';
import { cleanInputText } from '@/lib/inputText';

const linesSchema = zWorkingLines.shape.stepLines;

export const MAX_LINE_COUNT = z.toJSONSchema(linesSchema).maxItems;
export const MAX_LINE_LENGTH = linesSchema.element.maxLength;

export function splitLines(text: string): string[] {
  return text
    .split(/[\r\n]/)
    .map(cleanInputText)
    .filter(Boolean);
}

export const workingFormSchema = z.object({
  text: z.string().superRefine((text, context) => {
    const issue = linesSchema.safeParse(splitLines(text)).error?.issues[0];
    if (issue === undefined) return;
    const listMessage = issue.code === 'too_small' ? 'empty' : 'tooManyLines';
    context.addIssue(issue.path.length > 0 ? 'lineTooLong' : listMessage);
  }),
});
