import { convertToPlainText, splitRichText, type RichTextSegment } from './richText';

const MAX_CONNECTIVE_LENGTH = 12;
const MAX_SINGLE_LINE_LENGTH = 24;
const MAX_FORMULA_COUNT = 4;

function convertSegment({ kind, content }: RichTextSegment): string {
  if (kind === 'math') return `{${content}}`;
  const [leadingSpace, trailingSpace] = [/^\s/, /\s$/].map((pattern) =>
    pattern.test(content) ? '\\;' : '',
  );
  return `${leadingSpace}\\text{${content.trim().replace(/[$%&#_{}]/g, '\\$&')}}${trailingSpace}`;
}

/** Returns an answer such as "$x = 3$ or $x = -1$" as lines of LaTeX, or null for a sentence. */
export function buildAnswerLines(text: string): string[] | null {
  const segments = splitRichText(text);
  const formulaCount = segments.filter(({ kind }) => kind === 'math').length;
  const hasSentence = segments.some(
    ({ kind, content }) =>
      kind === 'text' && (content.length > MAX_CONNECTIVE_LENGTH || /[\\^~]/.test(content)),
  );
  if (formulaCount === 0 || formulaCount > MAX_FORMULA_COUNT || hasSentence) return null;

  const fitsOneLine = convertToPlainText(text).length <= MAX_SINGLE_LINE_LENGTH;
  const firstFormulaIndex = segments.findIndex(({ kind }) => kind === 'math');
  const lines = [''];
  segments.forEach((segment, index) => {
    if (!fitsOneLine && segment.kind === 'math' && index > firstFormulaIndex) lines.push('');
    lines[lines.length - 1] += convertSegment(segment);
  });
  return lines;
}
