import { Abs } from '@khanacademy/kas';

import { isConstant, listNodes, type Expression } from './expression';

// KAS.compare samples with Math.random, so these fixed values replace it.
const SAMPLE_VALUES = [
  0.37, 1.63, 2.91, 0.83, 4.27, 13.19, 107.3, -0.59, -2.33, 1.21, -7.43, -1.47, -31.7,
];
const MIN_SAMPLE_COUNT = 2;
const CONSTANT_TOLERANCE = 1e-14;
const SAMPLE_TOLERANCE = 1e-9;

type SamplePair = [key: number, answer: number];

export function areClose(left: number, right: number, tolerance = SAMPLE_TOLERANCE): boolean {
  const difference = Math.abs(left - right);
  return difference <= tolerance * Math.min(Math.abs(left), Math.abs(right));
}

/** False for an expression such as 2/0 that has no real value anywhere. */
export function hasRealValue(expression: Expression): boolean {
  return evaluateAtSamples(expression, expression.getVars()).some(Number.isFinite);
}

export function areEquivalent(key: Expression, answer: Expression): boolean {
  if (isConstant(key) && isConstant(answer)) {
    return areClose(key.eval(), answer.eval(), CONSTANT_TOLERANCE);
  }
  const pairs = listSamplePairs(key, answer);
  return pairs.length >= MIN_SAMPLE_COUNT && pairs.every(([left, right]) => areClose(left, right));
}

/** Returns the non-zero constant `answer / key`, or undefined when the quotient varies. */
export function computeConstantRatio(key: Expression, answer: Expression): number | undefined {
  const [ratio, ...otherRatios] = listSamplePairs(key, answer).map(([left, right]) => right / left);
  if (!ratio || otherRatios.length === 0) return undefined;
  return otherRatios.every((other) => areClose(ratio, other)) ? ratio : undefined;
}

function listSamplePairs(key: Expression, answer: Expression): SamplePair[] {
  const variables = [...new Set<string>([...key.getVars(), ...answer.getVars()])];
  const answerValues = evaluateAtSamples(answer, variables);
  // 2 ln(x) counts as ln(x^2), but a key with |x| is about negative values too.
  const requiresWholeDomain = listNodes(key).some((node) => node instanceof Abs);
  return evaluateAtSamples(key, variables)
    .map((keyValue, index): SamplePair => [keyValue, answerValues[index] ?? NaN])
    .filter(
      ([left, right]) => Number.isFinite(left) && (requiresWholeDomain || !Number.isNaN(right)),
    );
}

function evaluateAtSamples(expression: Expression, variables: string[]): number[] {
  return SAMPLE_VALUES.map((_, sampleIndex) => {
    // Each variable walks the list with its own stride, so that no two stay in step.
    const bindings = variables.map((variable, index) => [
      variable,
      SAMPLE_VALUES[(sampleIndex * (index + 1) + index) % SAMPLE_VALUES.length]! * (1 + index / 7),
    ]);
    return expression.eval(Object.fromEntries(bindings));
  });
}
