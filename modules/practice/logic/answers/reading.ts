import { convertCurrencySymbol } from './currency';
import { FUNCTION_NAME_PATTERN, normalizeNotation } from './notation';
import { removeDigitGrouping } from './quantity';
import { parseStatement, removeConnectives, type Statement } from './statement';
import type { MarkableItem } from './types';
import { parseUnit } from './unitNames';
import { convertWording, expandMagnitudes } from './wording';

interface AnswerKey extends Statement {
  /** The key in normalised notation. */
  text: string;
  /** The item's `prompt` in normalised notation. */
  prompt: string;
  /** The letters that are variables, and therefore not units, in an answer to this key. */
  variables: string;
  /** The item's `unit` in normalised notation, or "". */
  unit: string;
}

const BRACKETED_UNIT_PATTERN = /(?<=\d) ?\(([a-z\u4e00-\u9fff]+(?:\^[23])?)\)$/;
const INTERVAL_PATTERN = /(?:[a-z] ?∈ ?)?([[(])([^,]+),([^,]+?)([\])])(?= ?(?:$|∪|u|or|或))/g;
const UNMISTAKABLE_INTERVAL_PATTERN = /∞|^\[.*,|,.*\]$/;
const EULER_NUMBER_PATTERN = /(?<![a-z])e(?![a-z]|[-+]?\d)/;
/** A line break, or "=>" between two relations, where it is an arrow instead of ≥. */
const LINE_SEPARATOR_PATTERN = /[\r\n]+|(?<=[=<>][^,]*)[-=]>(?=[^,]*[=<>])/g;
const INTEGRAL_REQUEST = /integra|antiderivative|∫|\\int|[积積]分|(?:原|反[导導])函[数數]/;
const INTEGRATION_CONSTANT_PATTERN = /\+ ?([ck])$/;
const INFINITY_PATTERN = /∞|inf/;
const SLASH_SEPARATOR_PATTERN = /(?<==[^=]+)\/(?= ?[a-z] ?=)/g;
const SPOKEN_MIXED_NUMBER_PATTERN = /(?<=^-?\d+) and (?=\d+\/\d+$)/;
/** "1,75" may be a decimal or two answers, "a:12" a label, and "0.16 recurring" 1/6 or 16/99. */
const AMBIGUOUS_VALUE_PATTERN = /^[^(]*\d,\d|^[a-z] ?: ?-?[\d.]+$|recurring|repeating|循[环環]/;

export function parseAnswerKey({
  answerType,
  answerKey,
  prompt,
  unit,
}: MarkableItem): AnswerKey | undefined {
  const keyText = normalizeNotation(answerKey);
  const text = UNMISTAKABLE_INTERVAL_PATTERN.test(keyText)
    ? convertIntervals(keyText, 'x')
    : keyText;
  const isNumber = answerType === 'number';
  const variables = isNumber ? (EULER_NUMBER_PATTERN.exec(text)?.[0] ?? '') : listVariables(text);
  const statement = parseStatement(isNumber ? removeDigitGrouping(text, ',') : text, variables);
  return (
    statement && {
      ...statement,
      text,
      variables,
      prompt: normalizeNotation(prompt.replaceAll('\n', ';')),
      unit: normalizeNotation(unit ?? ''),
    }
  );
}

/** Parses a student's answer. The shape of `key` resolves notation with several meanings. */
export function parseAnswer(answer: string, key: AnswerKey): Statement | undefined {
  const text = normalizeAnswer(answer, key);

  if (key.parts.some((part) => part.kind === 'relation')) {
    return parseStatement(convertIntervals(text, key.variables.charAt(0)), key.variables);
  }
  if (key.parts.length > 1 || key.parts[0]?.kind === 'tuple') {
    return parseStatement(text.replace(SLASH_SEPARATOR_PATTERN, ','), key.variables);
  }
  const valueText = removeUnlistedUnit(text, key.unit).replace(SPOKEN_MIXED_NUMBER_PATTERN, ' ');
  const ungroupedText = removeDigitGrouping(valueText, ',');
  return AMBIGUOUS_VALUE_PATTERN.test(ungroupedText)
    ? undefined
    : parseStatement(ungroupedText, key.variables);
}

function normalizeAnswer(answer: string, key: AnswerKey): string {
  const singleLine = convertCurrencySymbol(answer.trim()).replace(LINE_SEPARATOR_PATTERN, ';');
  const notation = convertWording(normalizeNotation(singleLine));
  const text = expandMagnitudes(
    notation.replace(BRACKETED_UNIT_PATTERN, ' $1'),
    `${key.prompt} ${key.text} ${key.unit}`,
  );
  return INTEGRAL_REQUEST.test(key.prompt) ? normalizeIntegrationConstant(text, key) : text;
}

/** Replaces a final "+ c" or "+ k" with the key's constant, or removes it if the key has none. */
function normalizeIntegrationConstant(text: string, key: AnswerKey): string {
  const keyConstant = INTEGRATION_CONSTANT_PATTERN.exec(key.text)?.[0] ?? '';
  const isDefinite = key.variables.replaceAll('e', '') === '';
  return text.replace(INTEGRATION_CONSTANT_PATTERN, (term, letter: string) =>
    isDefinite || key.variables.includes(letter) ? term : keyConstant,
  );
}

/** Removes an item's own `unit` when it is one that `parseUnit` does not know, such as dB. */
function removeUnlistedUnit(text: string, unit: string): string {
  const isUnlisted = unit !== '' && text.endsWith(unit) && parseUnit(unit) === undefined;
  return isUnlisted ? text.slice(0, -unit.length) : text;
}

function listVariables(keyText: string): string {
  const valueText = keyText.replace(/(?<=[\w)]) ([a-z][\w^/]*)$/, (match, suffix: string) =>
    parseUnit(suffix) === undefined ? match : '',
  );
  return removeConnectives(valueText)
    .replace(FUNCTION_NAME_PATTERN, '')
    .replace(/[^a-z]/g, '');
}

/** Rewrites "[1, 3)" as "1<=x<3" and "(2, ∞)" as "2<x". */
function convertIntervals(text: string, variable: string): string {
  return text
    .replace(/(?<=[\])]) ?u ?(?=[[(].*,)/g, '∪')
    .replace(INTERVAL_PATTERN, (_, opening, lower: string, upper: string, closing) =>
      [
        INFINITY_PATTERN.test(lower) ? '' : `${lower}${opening === '[' ? '<=' : '<'}`,
        variable,
        INFINITY_PATTERN.test(upper) ? '' : `${closing === ']' ? '<=' : '<'}${upper}`,
      ].join(''),
    );
}
