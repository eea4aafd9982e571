import { Abs, Add, Int, Log, Mul, Pow, Rational, Trig, Var } from '@khanacademy/kas';

import { areClose, computeConstantRatio } from './equivalence';
import {
  getBase,
  getNumericExponent,
  isBracket,
  isConstant,
  isDivisor,
  isNumber,
  listFactors,
  listNodes,
  listTerms,
  type Expression,
} from './expression';

const MAX_SQUARE_FACTOR_ROOT = 1_000;

/** Counts operations that are written but not carried out, as in 2 * 3, x + x or sqrt(16). */
export function countPendingOperations(expression: Expression): number {
  return sumValues(listNodes(expression).map(countNodeOperations));
}

/** True when `answer` leaves no more to collect, cancel or take out of a root than `key` does. */
export function isAsSimple(answer: Expression, key: Expression): boolean {
  return [countPendingOperations, countReducibleNodes, computeDenominatorDegree].every(
    (measure) => measure(answer) <= measure(key),
  );
}

function countNodeOperations(node: Expression): number {
  if (node instanceof Add) {
    const terms = listTerms(node);
    const bracketedTerms = terms.filter((term) => listFactors(term).some(isBracket));
    const zeroTerms = terms.filter((term) =>
      listFactors(term).some((factor) => factor.print() === '0'),
    );
    return countRepeats(terms.map(describeLikeTerm)) + bracketedTerms.length + zeroTerms.length;
  }
  if (node instanceof Mul) {
    const factors = listFactors(node).filter((factor) => factor.print() !== '-1');
    return countRepeats(factors.map(describeLikeFactor));
  }
  if (node instanceof Pow) return Number(isPendingPower(node));
  const isFunction = node instanceof Log || node instanceof Trig || node instanceof Abs;
  return Number(isFunction && isConstant(node));
}

function isPendingPower(power: Pow): boolean {
  const isWholeExponent = Number.isInteger(getNumericExponent(power));
  if (isNumber(power.base) && isConstant(power)) {
    return isWholeExponent || isRationalRoot(power);
  }
  return isWholeExponent && (power.base instanceof Mul || power.base instanceof Pow);
}

function isRationalRoot(root: Pow): boolean {
  const { n, d } = (root.base as Rational).asRational();
  const exponent = Math.abs(root.exp.eval());
  return [n, d]
    .map((part) => Math.abs(part) ** exponent)
    .every((value) => areClose(value, Math.round(value)));
}

function describeLikeTerm(term: Expression): string {
  return listFactors(term)
    .filter((factor) => !isNumber(factor))
    .map((factor) => factor.normalize().print())
    .sort()
    .join('*');
}

function describeLikeFactor(factor: Expression): string {
  if (isNumber(factor)) return 'number';
  const base = getBase(factor);
  const isSurd = isNumber(base) && Math.abs(getNumericExponent(factor)) === 0.5;
  return isSurd ? 'surd' : base.normalize().print();
}

/** Counts fractions that cancel and roots that contain a square. */
export function countReducibleNodes(expression: Expression): number {
  return listNodes(expression).filter((node) => hasCommonFactor(node) || hasSquareFactor(node))
    .length;
}

function hasCommonFactor(node: Expression): boolean {
  const factors = listFactors(node);
  const numerators = factors.filter((factor) => !isDivisor(factor));
  const denominators = factors.filter(isDivisor).map(getBase);
  const integerDenominators = factors.map((factor) => (factor instanceof Rational ? factor.d : 1));
  const commonContent = computeGcd(
    multiplyValues(numerators.map(computeContent)),
    multiplyValues([...integerDenominators, ...denominators.map(computeContent)]),
  );
  const isOverOne =
    node instanceof Rational && !(node instanceof Int) && node.print().endsWith('/1');
  const cancelsBracket = denominators.some(
    (denominator) =>
      !isConstant(denominator) &&
      numerators.some((numerator) => computeConstantRatio(denominator, getBase(numerator))),
  );
  return commonContent > 1 || isOverOne || cancelsBracket;
}

function hasSquareFactor(node: Expression): boolean {
  if (Math.abs(getNumericExponent(node)) !== 0.5) return false;
  const radicand = computeContent(getBase(node));
  for (let root = 2; root <= MAX_SQUARE_FACTOR_ROOT && root ** 2 <= radicand; root += 1) {
    if (radicand % root ** 2 === 0) return true;
  }
  return false;
}

/** Returns the greatest integer that divides every coefficient of `expression`. */
function computeContent(expression: Expression): number {
  if (expression instanceof Rational) return Math.abs(expression.n);
  if (expression instanceof Mul) return multiplyValues(expression.terms.map(computeContent));
  if (expression instanceof Add) return expression.terms.map(computeContent).reduce(computeGcd);
  return 1;
}

function computeDenominatorDegree(expression: Expression): number {
  const divisors = listTerms(expression).flatMap(listFactors).filter(isDivisor);
  const degreesByBase = new Map<string, number>();
  for (const divisor of divisors) {
    const base = describeLikeFactor(divisor);
    degreesByBase.set(base, Math.max(degreesByBase.get(base) ?? 0, computeDegree(divisor)));
  }
  return sumValues([...degreesByBase.values()]);
}

function computeDegree(expression: Expression): number {
  if (expression instanceof Var) return 1;
  if (expression instanceof Pow) {
    return computeDegree(getBase(expression)) * Math.abs(getNumericExponent(expression) || 1);
  }
  const degrees = expression.exprArgs().map(computeDegree);
  return expression instanceof Mul ? sumValues(degrees) : Math.max(0, ...degrees);
}

function computeGcd(left: number, right: number): number {
  return right > 0 ? computeGcd(right, left % right) : left;
}

function countRepeats(descriptions: string[]): number {
  return descriptions.length - new Set(descriptions).size;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function multiplyValues(values: number[]): number {
  return values.reduce((product, value) => product * value, 1);
}
