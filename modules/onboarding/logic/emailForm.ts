import { z } from 'zod';

import { zCodeRequest } from '@/lib/api/generated/zod.gen';

const INVISIBLE_CHARACTER_PATTERN = /[\s\p{Cf}]/gu;

function normalizeEmail(text: string): string {
  return (
    text
      .normalize('NFKC')
      // A Chinese keyboard types the ideographic full stop, which NFKC leaves unchanged.
      .replaceAll('。', '.')
      .replace(INVISIBLE_CHARACTER_PATTERN, '')
      .toLowerCase()
  );
}

export const emailFormSchema = z.object({
  email: z.string().transform(normalizeEmail).pipe(zCodeRequest.shape.email),
});
