import { convertLatex } from '@/lib/math/latex';
import {
  convertToPlainText,
  escapeRichText,
  prepareRichText,
  splitRichText,
} from '@/lib/math/richText';
import { convertToScript } from '@/lib/math/scripts';

const LIST_MARKER_PATTERN = /^\s*(?:\d+[.)]|[-+*]) /;
const WHOLE_POWER_PATTERN = /\^(\d+)(?!\.?\d)/g;
/** Beside one of these, a formula's text is only part of a longer word or number. */
const TERM_END_PATTERN = /[\w.)]$/;
const TERM_START_PATTERN = /^(?:[\w(^]|\.\d)/;

function splitLines(richText: string): string[] {
  return prepareRichText(richText).split('\n');
}

function convertLine(line: string): string {
  const marker = LIST_MARKER_PATTERN.exec(line)?.[0] ?? '';
  return marker + convertToPlainText(line.slice(marker.length));
}

/** Returns a card face without markup, such as "Solve x² = 4". */
export function convertToEditableText(richText: string): string {
  return splitLines(richText).map(convertLine).join('\n');
}

function formatTypedText(text: string): string {
  return escapeRichText(
    text.replace(
      WHOLE_POWER_PATTERN,
      (power, digits: string) => convertToScript(digits, 'superscript') ?? power,
    ),
  );
}

/** Returns `text` as rich text, with the LaTeX of each of `formulas` that it still contains. */
function restoreFormulas(text: string, formulas: string[]): string {
  for (const latex of formulas) {
    const formulaText = convertLatex(latex).text;
    const index = formulaText === '' ? -1 : text.indexOf(formulaText);
    const [before, after] = [text.slice(0, index), text.slice(index + formulaText.length)];
    if (index < 0 || TERM_END_PATTERN.test(before) || TERM_START_PATTERN.test(after)) continue;
    const otherFormulas = formulas.filter((other) => other !== latex);
    return `${restoreFormulas(before, otherFormulas)}\\(${latex}\\)${restoreFormulas(after, otherFormulas)}`;
  }
  return formatTypedText(text);
}

/** The inverse of `convertToEditableText`: what the edit left unchanged keeps its markup. */
export function applyTextEdit(originalRichText: string, editedText: string): string {
  const originalLines = new Map(
    splitLines(originalRichText).map((line) => [convertLine(line), line]),
  );
  const formulas = splitRichText(originalRichText)
    .flatMap(({ kind, content }) => (kind === 'math' ? content : []))
    .sort((left, right) => right.length - left.length);
  return editedText
    .split('\n')
    .map((line) => originalLines.get(line) ?? restoreFormulas(line, formulas))
    .join('\n');
}
