export interface TextSelection {
  start: number;
  end: number;
}

export interface MathInsertion {
  /** Inserted before the cursor. */
  before: string;
  /** Inserted after the cursor. A key that has it wraps the selection instead of replacing it. */
  after?: string;
}

export const MATH_KEYS = [
  { name: 'x', symbol: 'x', before: 'x' },
  { name: 'square', symbol: 'x²', before: '^2' },
  { name: 'squareRoot', symbol: '√x', before: '√(', after: ')' },
  { name: 'fraction', symbol: 'a/b', before: '/' },
  { name: 'brackets', symbol: '( )', before: '(', after: ')' },
  { name: 'equals', symbol: '=', before: '=' },
  { name: 'lessOrEqual', symbol: '≤', before: '≤' },
  { name: 'pi', symbol: 'π', before: 'π' },
  { name: 'plus', symbol: '+', before: '+' },
  { name: 'minus', symbol: '−', before: '-' },
  { name: 'times', symbol: '×', before: '×' },
  { name: 'divide', symbol: '÷', before: '÷' },
  { name: 'power', symbol: 'xⁿ', before: '^' },
  { name: 'less', symbol: '<', before: '<' },
  { name: 'greater', symbol: '>', before: '>' },
  { name: 'greaterOrEqual', symbol: '≥', before: '≥' },
  { name: 'absoluteValue', symbol: '|x|', before: '|', after: '|' },
  { name: 'degrees', symbol: '°', before: '°' },
] as const;

/** Returns `text` with the key inserted at `selection`, and the cursor's index in the result. */
export function applyInsertion(
  text: string,
  selection: TextSelection,
  { before, after = '' }: MathInsertion,
): { text: string; cursorIndex: number } {
  // Android reports a selection that was dragged backwards with start > end.
  const start = Math.min(selection.start, selection.end);
  const end = Math.max(selection.start, selection.end);
  const wrappedText = after ? text.slice(start, end) : '';
  const head = text.slice(0, start) + before + wrappedText;
  return {
    text: head + after + text.slice(end),
    cursorIndex: head.length + (wrappedText ? after.length : 0),
  };
}

/** Undoes iOS Smart Punctuation, which turns the second "-" of "5--3" and the first into "—". */
export function restoreDoubleMinus(previousText: string, text: string): string {
  if (text.length !== previousText.length) return text;
  return text.replace(/—/g, (dash, index: number) => (previousText[index] === '-' ? '--' : dash));
}
