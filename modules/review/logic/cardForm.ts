import { z } from 'zod';

import type { CardRead } from '@/lib/api/generated';
import { zEditCardAction } from '@/lib/api/generated/zod.gen';
import { cleanInputText } from '@/lib/inputText';

import { applyTextEdit } from './editableText';

export type CardFaces = Pick<CardRead, 'front' | 'back'>;

/** Parses the editable text of both faces into rich text. */
export function buildCardFormSchema(originalFaces: CardFaces) {
  const buildFaceSchema = (name: keyof CardFaces) =>
    z
      .string()
      .overwrite((text) => applyTextEdit(originalFaces[name], cleanInputText(text)))
      .pipe(zEditCardAction.shape[name]);
  return z.object({ front: buildFaceSchema('front'), back: buildFaceSchema('back') });
}
