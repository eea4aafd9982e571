import { Add, Const, Eq, Float, Mul, parse, Pow, Rational } from '@khanacademy/kas';

/** KAS does not export its base class. */
export type Expression = Pow['base'];

const MAX_EXPONENT_NODE_COUNT = 9;

export function parseExpression(text: string): Expression | undefined {
  if (text.trim() === '') return undefined;
  const expression: Expression | undefined = parse(text).expr;
  if (expression === undefined || expression instanceof Eq) return undefined;
  return listNodes(expression).some(isCostlyPower) ? undefined : expression;
}

/** KAS expands the exponent of a negative base symbolically, which can take unbounded time. */
function isCostlyPower(node: Expression): boolean {
  if (!(node instanceof Pow) || node.base instanceof Const) return false;
  if (isNumber(node.base) && node.base.eval() > 0) return false;
  const exponentNodes = listNodes(node.exp);
  return (
    exponentNodes.length > MAX_EXPONENT_NODE_COUNT ||
    exponentNodes.some((child) => child instanceof Pow && getNumericExponent(child) !== -1)
  );
}

/** Returns `expression` and all of its descendants. */
export function listNodes(expression: Expression): Expression[] {
  return [expression, ...expression.exprArgs().flatMap(listNodes)];
}

export function listTerms(expression: Expression): Expression[] {
  return expression instanceof Add ? expression.terms.flatMap(listTerms) : [expression];
}

export function listFactors(expression: Expression): Expression[] {
  return expression instanceof Mul ? expression.terms.flatMap(listFactors) : [expression];
}

export function getBase(factor: Expression): Expression {
  return factor instanceof Pow ? getBase(factor.base) : factor;
}

/** Returns 1 for a factor that is not a power, and NaN for a variable exponent. */
export function getNumericExponent(factor: Expression): number {
  if (!(factor instanceof Pow)) return 1;
  const isNumeric = listFactors(factor.exp).every(isNumber);
  return isNumeric ? factor.exp.eval() * getNumericExponent(factor.base) : NaN;
}

export function isNumber(expression: Expression): boolean {
  return expression instanceof Rational || expression instanceof Float;
}

export function isConstant(expression: Expression): boolean {
  return expression.getVars().length === 0;
}

/** KAS represents division by anything except an integer as a negative power. */
export function isDivisor(factor: Expression): boolean {
  return getNumericExponent(factor) < 0;
}

/** True for a sum, or a whole power of one, that could be multiplied out. */
export function isBracket(factor: Expression): boolean {
  const exponent = getNumericExponent(factor);
  return getBase(factor) instanceof Add && Number.isInteger(exponent) && exponent > 0;
}
