import { Add, Log, Pow, Rational, Var } from '@khanacademy/kas';

import type { AnswerForm } from '@/lib/api/generated';

import { areClose, computeConstantRatio } from './equivalence';
import {
  getBase,
  getNumericExponent,
  isBracket,
  isDivisor,
  isNumber,
  listFactors,
  listNodes,
  listTerms,
  type Expression,
} from './expression';
import { isAnyNumeral, isNumeral, listNumbers } from './numerals';
import type { Quantity } from './quantity';
import { countPendingOperations, countReducibleNodes, isAsSimple } from './simplicity';
import type { Question } from './types';

interface FormRule {
  /** The values of an item's `requiredForm` that ask for the form. */
  requiredBy?: AnswerForm[];
  /** Matches a normalised prompt that asks for the form, in any of the three languages. */
  request: RegExp;
  isMet: (answer: Quantity, key: Quantity) => boolean;
}

export const SIMPLEST_FORM_REQUEST =
  /simplif|simplest|lowest terms|reduce\b|like terms|in the form|化[简簡]|[简簡]化|最[简簡]|[约約]分|同[类類][项項]/;

export const PRIME_FACTOR_REQUEST = /prime|[质質素]因?[数數]|標準分解/;

/** Regular expression sources for the numbers from 1 upwards. */
const DIGIT_COUNT_SOURCES = ['1|one|一', '2|two|[二两兩]', '3|three|三', '4|four|四'];

const FORM_RULES: FormRule[] = [
  ...DIGIT_COUNT_SOURCES.map((source, index) => buildRoundingRule(source, index + 1)),
  { requiredBy: ['simplified', 'fraction'], request: SIMPLEST_FORM_REQUEST, isMet: isSimplified },
  {
    requiredBy: ['expanded'],
    request:
      /expand|multiply|(?:remove|without) (?:the )?(?:brackets|parenth)|展[开開]|乘[开開]|去括[号號]/,
    isMet: isExpanded,
  },
  { requiredBy: ['factored'], request: /factor|as a product|因式|分解/, isMet: isFactored },
  { request: /calculate|work out|[计計]算/, isMet: isCalculated },
  { request: PRIME_FACTOR_REQUEST, isMet: hasSameBases },
  {
    requiredBy: ['fraction'],
    request: /(?:as a|to a|simplest) fraction|[成为為用以简簡]分[数數式]/,
    isMet: (answer) => isSingleFraction(answer) || isMixedNumber(answer),
  },
  {
    request: /(?:single|one|improper) fraction|[假个個一]分[数數式]|通分/,
    isMet: isSingleFraction,
  },
  { request: /mixed (?:number|fraction)|[带帶]分[数數]/, isMet: isMixedNumber },
  {
    requiredBy: ['decimal'],
    request:
      /decimal|ordinary|whole number|integer|小[数數]|整[数數]|原[数數]|一般[数數]|普通[数數]/,
    isMet: (answer) => isNumeral(answer, 'decimal'),
  },
  {
    request: /standard (?:index )?form|scientific|科[学學][记記计計][数數号號]/,
    isMet: isStandardForm,
  },
  {
    request:
      /(?:single|as a) power|(?:index|exponent(?:ial)?) (?:form|notation)|(?:[幂冪]|指[数數]|[乘次]方)的?形式|一[个個][幂冪]|[单單]一的?(?:[幂冪]|次方|乘方)/,
    isMet: isIndexForm,
  },
  {
    request: /positive (?:ind|exponent|power)|negative (?:ind|exponent)|正(?:整[数數])?指[数數]/,
    isMet: ({ text }) => !/\^ ?[({]? ?-/.test(text),
  },
  { request: /rationali[sz]e|有理化/, isMet: hasRationalDenominator },
  {
    request: /complet\w+ (?:the )?square|vertex form|in the form|配方|[顶頂][点點]式|的形式/,
    isMet: ({ expression }) => countNodes(expression, (node) => node instanceof Var) <= 1,
  },
  {
    request: /single log|(?:一[个個]|[单單]一)[对對][数數]/,
    isMet: ({ expression }) => expression instanceof Log,
  },
];

/**
 * Lists the forms that the question asks for. A form that `key` itself lacks is only mentioned, like
 * the decimal in "Write the decimal 0.75 as a fraction".
 */
export function listRequiredForms({ prompt, requiredForm }: Question, key: Quantity): FormRule[] {
  return FORM_RULES.filter(
    ({ requiredBy, request }) =>
      requiredBy?.some((form) => form === requiredForm) || request.test(prompt),
  ).filter(({ isMet }) => isMet(key, key));
}

function buildRoundingRule(countSource: string, digitCount: number): FormRule {
  const count = `(?:${countSource})`;
  return {
    request: new RegExp(
      `to ${count} ?(?:decimal|d\\.?p)|(?:保留|小[数數][点點]?[后後]?第?)${count}位`,
    ),
    isMet: ({ text }) => /\.(\d+)/.exec(text)?.[1]?.length === digitCount,
  };
}

function isSimplified(answer: Quantity, key: Quantity): boolean {
  if (!isAnyNumeral(answer)) return isAsSimple(answer.expression, key.expression);
  if (isNumeral(key, 'fraction') && isNumeral(answer, 'decimal')) return false;
  const isImproperMixedNumber = isNumeral(answer, 'mixedNumber') && !isMixedNumber(answer);
  return !isImproperMixedNumber && countReducibleNodes(answer.expression) === 0;
}

export function isCalculated(answer: Quantity, key: Quantity): boolean {
  return (
    isAnyNumeral(answer) ||
    countPendingOperations(answer.expression) <= countPendingOperations(key.expression)
  );
}

function isExpanded(answer: Quantity, key: Quantity): boolean {
  if (isAnyNumeral(answer)) return true;
  const hasBracket = listTerms(answer.expression).flatMap(listFactors).some(isBracket);
  return !hasBracket && isAsSimple(answer.expression, key.expression);
}

/** Every bracket must be one of the key's brackets, apart from its sign. */
function isFactored(answer: Quantity, key: Quantity): boolean {
  const keyBases = listBases(key.expression);
  return listBases(answer.expression)
    .filter((base) => base instanceof Add && !isAnyNumeral(answer))
    .every((sum) =>
      keyBases.some(
        (keyBase) =>
          areClose(Math.abs(computeConstantRatio(keyBase, sum) ?? 0), 1) &&
          isAsSimple(sum, keyBase),
      ),
    );
}

function hasSameBases(answer: Quantity, key: Quantity): boolean {
  if (isAnyNumeral(key)) return true;
  const keyBases = listBases(key.expression).map((base) => base.print());
  return listBases(answer.expression).every((base) => keyBases.includes(base.print()));
}

function isSingleFraction(answer: Quantity): boolean {
  if (isAnyNumeral(answer)) return isNumeral(answer, 'fraction');
  const factors = listFactors(answer.expression);
  const isFraction = (node: Expression) =>
    isDivisor(node) || (node instanceof Rational && node.d !== 1);
  const nestedNodes = factors
    .map(getBase)
    .filter((base) => !isNumber(base))
    .flatMap(listNodes);
  return factors.some(isFraction) && !nestedNodes.some(isFraction);
}

function isMixedNumber(answer: Quantity): boolean {
  const [wholePart = 0, numerator = 0, denominator = 0] = listNumbers(answer.text);
  return isNumeral(answer, 'mixedNumber') && wholePart > 0 && numerator < denominator;
}

function isStandardForm(answer: Quantity): boolean {
  const [mantissa = 0] = listNumbers(answer.text);
  return isNumeral(answer, 'scientific') && mantissa >= 1 && mantissa < 10;
}

function isIndexForm({ expression }: Quantity, key: Quantity): boolean {
  return (
    listFactors(expression).some((factor) => factor instanceof Pow) &&
    countPendingOperations(expression) <= countPendingOperations(key.expression)
  );
}

function hasRationalDenominator({ expression }: Quantity): boolean {
  return listNodes(expression)
    .filter(isDivisor)
    .flatMap(listNodes)
    .every((node) => Number.isInteger(getNumericExponent(node)));
}

function listBases(expression: Expression): Expression[] {
  return listFactors(expression).flatMap((factor) =>
    factor instanceof Pow ? listBases(factor.base) : [factor],
  );
}

function countNodes(expression: Expression, predicate: (node: Expression) => boolean): number {
  return listNodes(expression).filter(predicate).length;
}
