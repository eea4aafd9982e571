import MarkdownIt from 'markdown-it';
import type StateInline from 'markdown-it/lib/rules_inline/state_inline';
import type Token from 'markdown-it/lib/token';

import { convertLatex } from './latex';

/** markdown-it 10 parses very long input slowly (GHSA-6vfc-qv3f-vr6c). */
const MAX_SOURCE_LENGTH = 20_000;

const DISPLAY_MATH_PATTERN = /^\$\$((?:\\[^]|[^$\\])+)\$\$/;
const INLINE_MATH_PATTERNS = [
  // The lookaheads and the last character leave "$5 and $10" as text.
  /^\$(?!\s)((?:\\[^]|[^$\\])*(?:\\[^]|[^$\\\s]))\$(?!\d)/,
  // A language model sometimes pads the delimiters, uses \(…\), or omits them.
  /^\$ ((?:\\[^]|[^$\\])+) \$(?!\s?\d)/,
  /^\\\((.+?)\\\)/,
  /^(\\[a-zA-Z]{2,}(?:\{(?:[^{}]|\{[^{}]*\})*\})*)/,
];
const DANGLING_PUNCTUATION_PATTERN = /^(?:[.,;](?=\s|$)|[。，；])?\s*/;
const MARKUP_PATTERN = /[$\\*_`#\n]/;

export interface RichTextSegment {
  kind: 'text' | 'math';
  content: string;
}

function matchMath(source: string): { markup: string; latex: string; isDisplay: boolean } | null {
  for (const pattern of [DISPLAY_MATH_PATTERN, ...INLINE_MATH_PATTERNS]) {
    const [markup, latex] = pattern.exec(source) ?? [];
    if (markup && latex) return { markup, latex, isDisplay: pattern === DISPLAY_MATH_PATTERN };
  }
  return null;
}

function parseMath(state: StateInline, isSilent: boolean): boolean {
  const match = matchMath(state.src.slice(state.pos, state.posMax));
  if (!match) return false;
  state.pos += match.markup.length;
  if (isSilent) return true;

  const isBlock =
    !state.env.isSingleLine && (match.isDisplay || convertLatex(match.latex).isComplex);
  if (isBlock) {
    if (!state.pending && state.tokens.at(-1)?.type === 'softbreak') state.tokens.pop();
    state.pos += DANGLING_PUNCTUATION_PATTERN.exec(state.src.slice(state.pos))?.[0].length ?? 0;
  }
  state.push(isBlock ? 'displayMath' : 'inlineMath', '', 0).content = match.latex;
  return true;
}

/** Keeps the asterisks of "2*3*4", which Markdown would read as emphasis. */
function parseMultiplicationSign(state: StateInline, isSilent: boolean): boolean {
  if (state.pos === 0 || !/^[\w)]\*[\w(]/.test(state.src.slice(state.pos - 1, state.pos + 2)))
    return false;
  if (!isSilent) state.pending += '*';
  state.pos += 1;
  return true;
}

/** Rules are opt-in, so links, images and HTML stay plain text. */
export const richTextParser = new MarkdownIt('zero').enable([
  'backticks',
  'emphasis',
  'escape',
  'fence',
  'heading',
  'list',
  'newline',
]);
richTextParser.inline.ruler.before('escape', 'math', parseMath);
richTextParser.inline.ruler.before('emphasis', 'multiplicationSign', parseMultiplicationSign);

/** Puts each display formula on one line, where "- 3" cannot start a list. */
export function prepareRichText(text: string): string {
  return text
    .slice(0, MAX_SOURCE_LENGTH)
    .replace(/\\[^]|\$\$[^$]+\$\$/g, (match) => match.replace(/\s+/g, ' '));
}

function convertToken({ type, content, children }: Token): RichTextSegment[] {
  if (children) return [...children.flatMap(convertToken), { kind: 'text', content: ' ' }];
  if (type === 'inlineMath') return [{ kind: 'math', content }];
  return [{ kind: 'text', content: type.endsWith('break') ? ' ' : content }];
}

/** Flattens rich text to one line of alternating plain text and LaTeX. */
export function splitRichText(text: string): RichTextSegment[] {
  if (!MARKUP_PATTERN.test(text)) return [{ kind: 'text', content: text }];

  const segments: RichTextSegment[] = [];
  const tokens = richTextParser.parse(prepareRichText(text), { isSingleLine: true });
  for (const segment of tokens.flatMap(convertToken)) {
    const previous = segments.at(-1);
    if (previous?.kind === 'text' && segment.kind === 'text') previous.content += segment.content;
    else segments.push(segment);
  }
  return segments
    .map((segment, index) =>
      index === segments.length - 1 ? { ...segment, content: segment.content.trimEnd() } : segment,
    )
    .filter((segment) => segment.content !== '');
}

/** Returns rich text as one line of Unicode, for search and accessibility labels. */
export function convertToPlainText(text: string): string {
  return splitRichText(text)
    .map(({ kind, content }) => (kind === 'math' ? convertLatex(content).text : content))
    .join('');
}

/** Returns rich text that displays `text` literally. */
export function escapeRichText(text: string): string {
  return text.replace(/[\\`*_$#~+.-]/g, '\\$&');
}
