import { SCRIPT_CHARACTERS } from './scripts';

/** A stretch of native maths text in one font. `prose` is the font of the surrounding text. */
export interface MathRun {
  text: string;
  font: 'upright' | 'italic' | 'script' | 'prose';
  isHighlighted?: boolean;
  /** Marks a subscript that Unicode has no characters for. */
  isSmall?: boolean;
}

const TOKEN_PATTERN = new RegExp(`([A-Za-z]+|[α-ω]|[${SCRIPT_CHARACTERS}]+|[\\u2E80-\\uFFEF]+)`);
const UPRIGHT_WORD_PATTERN =
  /^(?:[A-Za-z]{4,}|[A-Z][a-z]+|sin|cos|tan|log|ln|[ckm]m|kg|or|and|of|to|is|in|no|not|yes|sum)$/;
const MAX_UNBROKEN_LENGTH = 18;
const UNIT_PREFIX_PATTERN = /\d $/;

export function joinRuns(runs: readonly MathRun[]): string {
  return runs.map((run) => run.text).join('');
}

/** Makes the spaces of a short formula non-breaking, so that "x = 3" stays on one line. */
export function preventShortWrap(runs: MathRun[]): MathRun[] {
  if (joinRuns(runs).length > MAX_UNBROKEN_LENGTH) return runs;
  return runs.map((run) => ({ ...run, text: run.text.replace(/ /g, '\u00A0') }));
}

/** Joins neighbours that look the same, so that fewer native spans are needed. */
export function mergeRuns(runs: readonly MathRun[]): MathRun[] {
  const mergedRuns: MathRun[] = [];
  for (const run of runs) {
    const last = mergedRuns.at(-1);
    const isSameStyle =
      last?.font === run.font &&
      !last.isHighlighted === !run.isHighlighted &&
      last.isSmall === run.isSmall;
    if (isSameStyle) last.text += run.text;
    else mergedRuns.push({ ...run });
  }
  return mergedRuns;
}

function chooseFont(token: string, previousToken: string): MathRun['font'] {
  if (SCRIPT_CHARACTERS.includes(token.charAt(0))) return 'script';
  if (/^[\u2E80-\uFFEF]/.test(token)) return 'prose';
  if (/^[α-ω]/.test(token)) return 'italic';
  const isVariable =
    /^[A-Za-z]/.test(token) &&
    !UPRIGHT_WORD_PATTERN.test(token) &&
    !UNIT_PREFIX_PATTERN.test(previousToken);
  return isVariable ? 'italic' : 'upright';
}

/** Splits plain Unicode maths, such as "3x² cm", so that only its variables are italic. */
export function splitUnicodeMath(text: string): MathRun[] {
  const tokens = text.split(TOKEN_PATTERN).filter(Boolean);
  return tokens.map((token, index) => ({
    text: token,
    font: chooseFont(token, tokens[index - 1] ?? ''),
  }));
}
