import { parseXml } from '@rgrove/parse-xml';
import katex, { type KatexOptions } from 'katex';

import { joinAtoms } from './atoms';
import { convertMathml, HIGHLIGHT_COLOR_NAME } from './mathml';
import { joinRuns, splitUnicodeMath, type MathRun } from './runs';

interface NativeMath {
  runs: MathRun[];
  text: string;
  /** True when one line of text represents the formula poorly, as with nested fractions. */
  isComplex: boolean;
  /** False when KaTeX cannot draw the formula. */
  isValid: boolean;
}

/** Beyond this many characters, the brackets that a/b needs make a formula hard to read. */
const MAX_INLINE_FRACTION_LENGTH = 28;
const FORMATTING_COMMAND_PATTERN =
  /\\(?:(?:begin|end)\{[^}]*\}|(?:hl|[dt]?frac|left|right|text[a-z]*|math[a-z]+|ce)(?![a-zA-Z]))/g;

function rejectUntrustedCommand({ command }: { command: string }): never {
  throw new Error(`Untrusted LaTeX command: ${command}`);
}

function buildParserOptions(): KatexOptions {
  return {
    output: 'mathml',
    displayMode: true,
    strict: 'ignore',
    // KaTeX would otherwise print the name of a command such as \href.
    trust: rejectUntrustedCommand,
    // A new object for each formula, because \gdef writes to it.
    macros: { '\\hl': `\\textcolor{${HIGHLIGHT_COLOR_NAME}}{#1}` },
  };
}

/** Escapes each bare "%", which would start a comment and hide the rest of the formula. */
export function escapePercentSigns(latex: string): string {
  return latex.replace(/\\[^]|%/g, (match) => (match === '%' ? '\\%' : match));
}

function collapseSpaces(runs: MathRun[]): MathRun[] {
  const collapsedRuns: MathRun[] = [];
  for (const run of runs) {
    const followsSpace = collapsedRuns.at(-1)?.text.endsWith(' ') ?? true;
    const text = followsSpace ? run.text.trimStart() : run.text;
    if (text !== '') collapsedRuns.push({ ...run, text });
  }
  return collapsedRuns;
}

function parseLatex(latex: string): NativeMath | null {
  try {
    const { root } = parseXml(
      katex.renderToString(escapePercentSigns(latex), buildParserOptions()),
    );
    const atoms = root ? convertMathml(root) : [];
    const runs = collapseSpaces(joinAtoms(atoms));
    const text = joinRuns(runs).trim();
    const isLong = text.length > MAX_INLINE_FRACTION_LENGTH;
    const isComplex = atoms.some((atom) => atom.isComplex || (isLong && atom.kind === 'fraction'));
    return { runs, text, isComplex, isValid: true };
  } catch {
    return null;
  }
}

/** Keeps the symbols, numbers and grouping of malformed LaTeX, without its markup. */
function stripMarkup(latex: string): string {
  return latex
    .replace(/(\\[dt]?frac\{(?:[^{}]|\{[^{}]*\})*\})(?=\{)/g, '$1/')
    .replace(FORMATTING_COMMAND_PATTERN, '')
    .replace(/\\sqrt/g, '√')
    .replace(/\\([a-zA-Z]+)/g, (command, name: string) => parseLatex(command)?.text ?? name)
    .replace(/\{([\d.]+|\w)\}/g, '$1')
    .replace(/\{/g, '(')
    .replace(/\}/g, ')')
    .replace(/[\\&$\s]+/g, ' ')
    .trim();
}

/** Converts LaTeX to one line of Unicode text, such as "(x² + 1)/2". */
export function convertLatex(latex: string): NativeMath {
  const math = parseLatex(latex);
  if (math) return math;
  const text = stripMarkup(latex);
  return { runs: splitUnicodeMath(text), text, isComplex: false, isValid: false };
}
