import { Add, Int, Mul, Var } from '@khanacademy/kas';

import { listCurrencies } from './currency';
import { areClose, areEquivalent, computeConstantRatio } from './equivalence';
import { isConstant, type Expression } from './expression';
import { SIMPLEST_FORM_REQUEST } from './forms';
import { parseAnswer, parseAnswerKey } from './reading';
import {
  isValuePart,
  type Part,
  type RatioPart,
  type RelationPart,
  type Statement,
  type TuplePart,
  type ValuePart,
} from './statement';
import type { MarkableItem, Question, MarkingResult } from './types';
import { getProportion, matchesValue } from './valueMatching';

const ORDER_REQUEST = /(?<!any )order|scending|next \w+ terms|排[列序]|[从從由][小大]到|依[次序]/;
const SOLVE_REQUEST = /solve|方程/;
const SUBJECT_REQUEST = /subject|solve|in terms of|\bform\b|rearrange|表示|形式|斜截式|一般式/;

/** Returns undefined when the item's key is not mathematics. */
export function markMath(item: MarkableItem, answerText: string): MarkingResult | undefined {
  const key = parseAnswerKey(item);
  if (key === undefined) return undefined;
  const answer = parseAnswer(answerText, key);
  if (answer === undefined) return 'invalid';
  const question = {
    prompt: key.prompt,
    requiredForm: item.requiredForm,
    unit: key.unit,
    currencies: listCurrencies(item),
  };
  return matchesStatement(key, answer, question) ? 'correct' : markWorking(key, answer, question);
}

/**
 * Marks working that ends in a result. A right result after steps that are not verified here, as in
 * "2x = -8, x = -4", is invalid, so that the student types the result alone.
 */
function markWorking(key: Statement, answer: Statement, question: Question): MarkingResult {
  const { parts, connective } = answer;
  for (const [index, part] of parts.slice(0, -1).entries()) {
    const laterParts = parts.slice(index + 1);
    if (!isWorkingStep(part, laterParts)) break;
    if (!matchesStatement(key, { parts: laterParts, connective }, question)) continue;
    const isVerified = parts
      .slice(0, index + 1)
      .every((step) => step.kind === 'relation' && isTrueCalculation(step));
    return isVerified && connective !== 'or' ? 'correct' : 'invalid';
  }
  return 'incorrect';
}

/** False for a part that is an answer of its own, such as another value or a solved inequality. */
function isWorkingStep(part: Part, laterParts: Part[]): boolean {
  if (part.kind === 'relation') {
    const isSolved = [part.left, part.right].some(({ expression }) => expression instanceof Var);
    return part.operator === '=' || !isSolved;
  }
  return (
    part.kind === 'value' &&
    laterParts
      .filter(isValuePart)
      .some(({ value }) => areEquivalent(value.expression, part.value.expression))
  );
}

function matchesStatement(key: Statement, answer: Statement, question: Question): boolean {
  const isMatch = (keyPart: Part, answerPart: Part) => matchesPart(keyPart, answerPart, question);
  const answerParts: Part[] =
    key.parts[0]?.kind === 'tuple' && answer.connective !== 'or' && answer.parts.every(isValuePart)
      ? [{ kind: 'tuple', members: answer.parts }]
      : answer.parts;

  // "x = 1 and x = 2" lists solutions, but "and" and "or" differ between inequalities.
  const hasWrongConnective =
    key.parts.some((part) => part.kind === 'relation') &&
    key.connective !== undefined &&
    (answer.connective ?? key.connective) !== key.connective;
  if (hasWrongConnective) return false;
  if (ORDER_REQUEST.test(question.prompt)) return matchesPairwise(key.parts, answerParts, isMatch);
  return (
    key.parts.every((keyPart) => answerParts.some((part) => isMatch(keyPart, part))) &&
    answerParts.every((part) => key.parts.some((keyPart) => isMatch(keyPart, part)))
  );
}

function matchesPart(key: Part, answer: Part, question: Question): boolean {
  if (key.kind === 'tuple') return answer.kind === 'tuple' && matchesTuple(key, answer, question);
  if (key.kind === 'ratio') return answer.kind === 'ratio' && matchesRatio(key, answer, question);
  if (key.kind === 'value' && answer.kind === 'value' && matchesName(key, answer, question)) {
    return matchesValue(key.value, answer.value, question);
  }
  if (key.kind === 'value' && answer.kind === 'relation' && isTrueCalculation(answer)) {
    return matchesValue(key.value, answer.right, question);
  }
  const keyRelation = convertToRelation(key);
  const answerRelation = convertToRelation(answer);
  return (
    !!keyRelation && !!answerRelation && matchesRelation(keyRelation, answerRelation, question)
  );
}

/** True for working that ends in its result, such as "6 * 7 = 42". */
function isTrueCalculation({ left, operator, right }: RelationPart): boolean {
  return (
    operator === '=' &&
    (areEquivalent(left.expression, right.expression) ||
      areEquivalent(getProportion(left), getProportion(right)))
  );
}

function matchesName(key: ValuePart, { name }: ValuePart, question: Question): boolean {
  if (name === undefined) return true;
  if (key.name !== undefined) return name === key.name;
  if (key.value.expression.getVars().includes(name)) return false;
  const isEquationGiven = SOLVE_REQUEST.test(question.prompt) && question.prompt.includes('=');
  return !isEquationGiven || new RegExp(`(?<![a-z])${name}(?![a-z])`).test(question.prompt);
}

function matchesTuple(key: TuplePart, answer: TuplePart, question: Question): boolean {
  const isNamed = answer.members.every(({ name }) => name !== undefined);
  const arrangeMembers = ({ members }: TuplePart) =>
    isNamed
      ? [...members].sort((left, right) => (left.name ?? '').localeCompare(right.name ?? ''))
      : members;
  const names = answer.members.flatMap(({ name }) => name ?? []);
  return (
    new Set(names).size === names.length &&
    matchesPairwise(arrangeMembers(key), arrangeMembers(answer), (keyMember, member) =>
      matchesPart(keyMember, member, question),
    )
  );
}

function matchesRatio(key: RatioPart, answer: RatioPart, question: Question): boolean {
  if (
    matchesPairwise(key.terms, answer.terms, (left, right) => matchesValue(left, right, question))
  ) {
    return true;
  }
  const answerText = answer.terms.map(({ text }) => text).join(':');
  if (SIMPLEST_FORM_REQUEST.test(question.prompt) || isQuoted(answerText, question.prompt))
    return false;
  const scales = key.terms.map(({ expression }, index) => {
    const term = answer.terms[index];
    return (term && computeConstantRatio(expression, term.expression)) ?? NaN;
  });
  return (
    key.terms.length === answer.terms.length && areClose(Math.min(...scales), Math.max(...scales))
  );
}

function matchesRelation(key: RelationPart, answer: RelationPart, question: Question): boolean {
  const orientations = [answer, swapSides(answer)].filter(
    ({ operator }) => operator === key.operator,
  );
  const hasSameSides = orientations.some(
    ({ left, right }) =>
      matchesValue(key.left, left, question) && matchesValue(key.right, right, question),
  );
  if (hasSameSides) return true;

  // "2x > 6" is equivalent to "x > 3", but it is not solved.
  const sides = [key.left.expression, key.right.expression];
  const isSolved = sides.some((side) => side instanceof Var) && sides.some(isConstant);
  const answerText = answer.left.text + answer.operator + answer.right.text;
  if (isSolved || isQuoted(answerText, question.prompt)) return false;
  return orientations.some((relation) => {
    const scale = computeConstantRatio(subtractSides(key), subtractSides(relation));
    const keepsLayout =
      isConstant(key.right.expression) &&
      (areEquivalent(key.right.expression, relation.right.expression) ||
        computeConstantRatio(key.left.expression, relation.left.expression) !== undefined);
    if (scale === undefined || (SUBJECT_REQUEST.test(question.prompt) && !keepsLayout))
      return false;
    return scale > 0 || !/[<>]/.test(key.operator);
  });
}

function convertToRelation(part: Part): RelationPart | undefined {
  if (part.kind === 'relation') return part;
  if (part.kind !== 'value' || part.name === undefined) return undefined;
  const left = { text: part.name, expression: new Var(part.name), suffix: '' };
  return { kind: 'relation', left, operator: '=', right: part.value };
}

function swapSides({ left, operator, right }: RelationPart): RelationPart {
  const mirroredOperator = operator.replace(/[<>]/, (sign) => (sign === '<' ? '>' : '<'));
  return { kind: 'relation', left: right, operator: mirroredOperator, right: left };
}

function subtractSides({ left, right }: RelationPart): Expression {
  return new Add(left.expression, new Mul(new Int(-1), right.expression));
}

function isQuoted(text: string, prompt: string): boolean {
  return prompt.replaceAll(' ', '').includes(text.replaceAll(' ', ''));
}

function matchesPairwise<T>(keys: T[], answers: T[], isMatch: (key: T, answer: T) => boolean) {
  return (
    keys.length === answers.length && keys.every((key, index) => isMatch(key, answers[index]!))
  );
}
