import type { SolutionRead, Step } from '@/lib/api/generated';
import { splitRichText } from '@/lib/math/richText';

const LAYOUT_PATTERN = /\\(?:hl|left|right|[,; ])|[{}\s]/g;
const SEPARATOR_PATTERN = /\\text\{[^}]*\}|\\(?:q?quad|approx|le|ge|\\)(?![a-z])|[=<>,]/;
const INTERVAL_PATTERN = /^[[(].*,.*[\])]$/;
const SUFFIX_PATTERN = / \+ C$|\\approx.*/;

/** Returns the sides and list items of `latex`, without layout or highlights. */
function listValues(latex: string): string[] {
  return latex.split(SEPARATOR_PATTERN).map((value) => value.replace(LAYOUT_PATTERN, ''));
}

function listFormulas(richText: string): string[] {
  return splitRichText(richText).flatMap(({ kind, content }) => (kind === 'math' ? content : []));
}

/** Returns what a step would write for `latex`: an interval's bounds, or its exact part. */
function listResults(latex: string): string[] {
  const compactLatex = latex.replace(LAYOUT_PATTERN, '');
  if (INTERVAL_PATTERN.test(compactLatex)) return compactLatex.split(/[[\](),]/).filter(Boolean);
  return [listValues(latex.replace(SUFFIX_PATTERN, '')).join('=')];
}

function statesAnswer(step: Step, finalAnswer: string): boolean {
  const text = `${step.title} ${step.body}`;
  const results = listFormulas(finalAnswer).flatMap(listResults);
  const formulas = [
    step.formula ?? '',
    ...listFormulas(text).filter((latex) => latex.includes('=')),
  ];
  return (
    text.includes(finalAnswer) ||
    formulas.some((latex) => {
      const values = listValues(latex);
      // The second reading drops the middle of a chain, so that "x = 6/2 = 3" states "x = 3".
      const readings = `=${values.join('=')}= =${values[0]}=${values.at(-1)}=`;
      return results.some((result) => readings.includes(`=${result}=`));
    })
  );
}

/** Returns the steps before the one that reaches the answer, without diagrams, which may plot it. */
export function listHintSteps({
  steps,
  finalAnswer,
}: Pick<SolutionRead, 'steps' | 'finalAnswer'>): Step[] {
  const lastWorkedStep = steps.filter(({ visual }) => visual === null).at(-1) ?? steps.at(-1);
  const answerIndex = steps.findIndex((step) => statesAnswer(step, finalAnswer));
  const endIndex = answerIndex >= 0 ? answerIndex : (lastWorkedStep?.index ?? 0);
  return steps.slice(0, endIndex).map((step) => ({ ...step, visual: null }));
}
