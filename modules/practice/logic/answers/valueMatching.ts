import { Mul, Rational } from '@khanacademy/kas';

import { areEquivalent } from './equivalence';
import { isConstant, listTerms, type Expression } from './expression';
import { isCalculated, listRequiredForms, PRIME_FACTOR_REQUEST } from './forms';
import { FUNCTION_NAME_PATTERN } from './notation';
import { isAnyNumeral, isNumeral, listNumbers } from './numerals';
import { parseQuantity, type Quantity } from './quantity';
import { countReducibleNodes } from './simplicity';
import type { Question } from './types';
import { parseUnit } from './unitNames';
import { isSuffixAccepted } from './units';

const PERCENTAGE_REQUEST =
  /percentage|(?:what|a|the|in|to|many) per ?cent|(?:in|what|多少|[几幾(?_]) ?%|百分(?:之[几幾多]|[比数數率])|[质質]量分[数數]/;
const PROPORTION_REQUEST = /(?:as|to) a (?:decimal|fraction)|[成为為用](?:最[简簡])?[小分][数數]/;
const PROSE_PATTERN = /\b[a-z]{2,}\b|[^\w\s+\-*/÷^(){}[\]|.\\]|\.(?!\d)/g;

/** True when `answer` equals `key`, with a fitting unit, in the requested form. */
export function matchesValue(key: Quantity, answer: Quantity, question: Question): boolean {
  const { prompt, unit } = question;
  const forms = listRequiredForms(question, key);

  if (isPercentage(answer) !== isPercentage(key) && !requestsPercentage(question)) {
    const isSameProportion = areEquivalent(getProportion(key), getProportion(answer));
    const allowsAnyNumeral = forms.every(({ isMet }) => isMet === isCalculated);
    if (isSameProportion) return allowsAnyNumeral && isAnyNumeral(answer);
    if (isPercentage(answer)) return false;
  }
  return (
    areEquivalent(key.expression, answer.expression) &&
    (isPercentage(answer) || isSuffixAccepted(answer.suffix, key.suffix || unit, question)) &&
    forms.every(({ isMet }) => isMet(answer, key)) &&
    isEvaluated(key, answer, prompt) &&
    !repeatsQuestion(key, answer, prompt)
  );
}

function requestsPercentage({ prompt, unit }: Question): boolean {
  if (unit !== '') return unit === '%';
  return PERCENTAGE_REQUEST.test(prompt) && !PROPORTION_REQUEST.test(prompt);
}

function isPercentage({ suffix }: Quantity): boolean {
  return suffix !== '' && parseUnit(suffix) === '%';
}

export function getProportion(quantity: Quantity): Expression {
  const { expression } = quantity;
  return isPercentage(quantity) ? new Mul(expression, new Rational(1, 100)) : expression;
}

/** A numeric answer must be a result, not a calculation that leads to it. */
function isEvaluated(key: Quantity, answer: Quantity, prompt: string): boolean {
  if (!isConstant(key.expression)) return true;
  if (isAnyNumeral(answer)) {
    return !answer.text.includes('÷') || countReducibleNodes(answer.expression) === 0;
  }
  if (isAnyNumeral(key) || !isConstant(answer.expression)) return false;
  return PRIME_FACTOR_REQUEST.test(prompt) || isCalculated(answer, key);
}

/** True when `answer` is an expression from the prompt, in any order of terms, and `key` is not. */
function repeatsQuestion(key: Quantity, answer: Quantity, prompt: string): boolean {
  if (isNumeral(answer, 'decimal')) return false;
  const isFinishedNumeral =
    isAnyNumeral(answer) &&
    !answer.text.includes('÷') &&
    countReducibleNodes(answer.expression) === 0;
  if (hasSameText(answer, key) || (!isAnyNumeral(answer) && hasSameLayout(answer, key))) {
    return false;
  }

  const quantities = listPromptQuantities(prompt, answer.expression.getVars().join(''));
  // A fraction among other data may be the answer by coincidence.
  return isFinishedNumeral
    ? listNumbers(prompt).length === listNumbers(answer.text).length &&
        quantities.some((quantity) => hasSameText(answer, quantity))
    : quantities.some((quantity) => hasSameLayout(answer, quantity));
}

function listPromptQuantities(prompt: string, variables: string): Quantity[] {
  const isMath = (word: string) =>
    [...word.replace(FUNCTION_NAME_PATTERN, '')].every((letter) => variables.includes(letter));
  return prompt
    .replace(PROSE_PATTERN, (word) => (isMath(word) ? word : '\n'))
    .split('\n')
    .flatMap((text) => parseQuantity(text.trim(), variables) ?? []);
}

function hasSameText(left: Quantity, right: Quantity): boolean {
  return left.text.replace(/[ ()]/g, '') === right.text.replace(/[ ()]/g, '');
}

function hasSameLayout(left: Quantity, right: Quantity): boolean {
  return describeLayout(left.expression) === describeLayout(right.expression);
}

function describeLayout(expression: Expression): string {
  return listTerms(expression)
    .map((term) => term.normalize().print())
    .sort()
    .join('+');
}
