import { sum } from 'd3-array';

import { SCRIPT_CHARACTERS } from '@/lib/math/scripts';
import type { ColorToken } from '@/lib/theme/tokens';

import type { Box, Point } from './vectors';

export interface LabelStyle {
  font: 'medium' | 'bold' | 'math';
  fontSize: number;
  color: ColorToken;
  background?: ColorToken;
}

export interface Label extends LabelStyle {
  text: string;
  box: Box;
}

const LINE_HEIGHT_EM = 1.3;
const BACKGROUND_PADDING_X = 7;
const BACKGROUND_PADDING_Y = 3;
const DEFAULT_CHARACTER_WIDTH_EM = 1;

/** Upper estimates in em, because native text cannot be measured before it is drawn. */
const CHARACTER_WIDTHS: { pattern: RegExp; sans: number; serif: number }[] = [
  { pattern: /[ .,:;'’!|]/, sans: 0.3, serif: 0.28 },
  { pattern: /[()[\]fijlrtI]/, sans: 0.39, serif: 0.42 },
  { pattern: new RegExp(`[/${SCRIPT_CHARACTERS}]`), sans: 0.47, serif: 0.5 },
  { pattern: /[mwMW%]/, sans: 0.96, serif: 0.92 },
  { pattern: /\d/, sans: 0.67, serif: 0.51 },
  { pattern: /[a-zα-ω?]/, sans: 0.62, serif: 0.58 },
  { pattern: /[A-Z+−\-=×÷±<>≤≥≠≈√]/, sans: 0.74, serif: 0.8 },
];

export function measureLabel(text: string, { font, fontSize, background }: LabelStyle) {
  const widthEm = sum(text, (character) => {
    const widths = CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character));
    return widths?.[font === 'math' ? 'serif' : 'sans'] ?? DEFAULT_CHARACTER_WIDTH_EM;
  });
  return {
    width: widthEm * fontSize + (background ? 2 * BACKGROUND_PADDING_X : 0),
    height: fontSize * LINE_HEIGHT_EM + (background ? 2 * BACKGROUND_PADDING_Y : 0),
  };
}

/** Returns `style` with the font reduced as far as `text` needs to fit in `maxWidth`. */
export function fitLabelStyle(text: string, style: LabelStyle, maxWidth: number): LabelStyle {
  const padding = measureLabel('', style).width;
  const scale = (maxWidth - padding) / (measureLabel(text, style).width - padding);
  return scale < 1 ? { ...style, fontSize: style.fontSize * scale } : style;
}

export function buildLabel(text: string, style: LabelStyle, [centerX, centerY]: Point): Label {
  const { width, height } = measureLabel(text, style);
  return {
    ...style,
    text,
    box: { left: centerX - width / 2, top: centerY - height / 2, width, height },
  };
}

export function formatTick(value: number): string {
  return String(Number(value.toPrecision(12))).replace(/-/g, '−');
}
