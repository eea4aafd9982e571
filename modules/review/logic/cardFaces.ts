import type { Step } from '@/lib/api/generated';

const MAX_FORMULA_COUNT = 3;
const WORKING_PATTERN = /(?:\n\n\$\$[^$]+\$\$)+\s*$/;
const FINAL_FORMULA_PATTERN = /^([^$]*)\$([^$]+)\$[.。]?$/;

/** Returns the answer, followed by the first lines of the working as display formulas. */
export function buildCardBack(answer: string, steps: readonly Step[]): string {
  const formulas = steps.flatMap(({ formula }) => (formula ? `$$${formula}$$` : []));
  return [answer, ...formulas.slice(0, MAX_FORMULA_COUNT)].join('\n\n');
}

/** The inverse of `buildCardBack`. Both parts are rich text, and `working` may be empty. */
export function splitCardBack(back: string): { answer: string; working: string } {
  const answer = back.replace(WORKING_PATTERN, '');
  return { answer, working: back.slice(answer.length).trim() };
}

/** Makes the formula in "Solve $2x = 6$." a display formula. */
export function buildCardFront(question: string): string {
  return question.includes('\\$')
    ? question
    : question.replace(FINAL_FORMULA_PATTERN, (_, instruction: string, latex: string) =>
        `${instruction.trim()}\n\n$$${latex}$$`.trim(),
      );
}
