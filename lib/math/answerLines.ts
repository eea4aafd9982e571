import { convertLatex } from './latex';
import { convertToPlainText, splitRichText, type RichTextSegment } from './richText';

const MAX_CONNECTIVE_LENGTH = 12;
const MAX_SINGLE_LINE_LENGTH = 24;
const MAX_FORMULA_COUNT = 4;
const MAX_UNWRAPPED_LENGTH = 36;
const STACKED_LATEX_PATTERN = /\\(?:[dt]?frac|begin)/;

/** A display formula scrolls sideways, which would hide the last terms of a long answer. */
function needsWrapping({ kind, content }: RichTextSegment): boolean {
  return (
    kind === 'math' &&
    !STACKED_LATEX_PATTERN.test(content) &&
    convertLatex(content).text.length > MAX_UNWRAPPED_LENGTH
  );
}

function convertSegment({ kind, content }: RichTextSegment): string {
  if (kind === 'math') return `{${content}}`;
  const [leadingSpace, trailingSpace] = [/^\s/, /\s$/].map((pattern) =>
    pattern.test(content) ? '\\;' : '',
  );
  return `${leadingSpace}\\text{${content.trim().replace(/[$%&#_{}]/g, '\\$&')}}${trailingSpace}`;
}

/** Returns an answer such as "$x = 3$ or $x = -1$" as lines of LaTeX, or null if it must wrap. */
export function buildAnswerLines(text: string): string[] | null {
  const segments = splitRichText(text);
  const formulaCount = segments.filter(({ kind }) => kind === 'math').length;
  const hasSentence = segments.some(
    ({ kind, content }) =>
      kind === 'text' && (content.length > MAX_CONNECTIVE_LENGTH || /[\\^~]/.test(content)),
  );
  if (formulaCount === 0 || formulaCount > MAX_FORMULA_COUNT || hasSentence) return null;
  if (segments.some(needsWrapping)) return null;

  const fitsOneLine = convertToPlainText(text).length <= MAX_SINGLE_LINE_LENGTH;
  const firstFormulaIndex = segments.findIndex(({ kind }) => kind === 'math');
  const lines = [''];
  segments.forEach((segment, index) => {
    if (!fitsOneLine && segment.kind === 'math' && index > firstFormulaIndex) lines.push('');
    lines[lines.length - 1] += convertSegment(segment);
  });
  return lines;
}
