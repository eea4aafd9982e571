import { hasRealValue } from './equivalence';
import { parseExpression, type Expression } from './expression';
import { FUNCTION_NAME_PATTERN } from './notation';
import { parseUnit } from './unitNames';

/** One value, such as "1 3/4", "2x + 1" or "28 cm". */
export interface Quantity {
  /** The value as written, in normalised notation and without its suffix. */
  text: string;
  expression: Expression;
  /** The unit or noun after the value, or "". */
  suffix: string;
}

const MIXED_NUMBER_PATTERN = /(?<![\d.^/])(\d+) (\d+) ?\/ ?(\d+)(?![\d.^])/g;
const SUFFIX_START_PATTERN = /(?<=[\d)} ]|pi)[a-z°%ω\u4e00-\u9fff]/g;
const NOUN_PATTERN = /^(?:[a-z]{3,}(?: [a-z]+)*|[\u4e00-\u9fff]+)$/;
/** Abbreviations that are read only after a value. In a prompt, most are variables or words. */
const SUFFIX_NAMES = new Map([
  ['p', 'pence'],
  ['t', 'tonnes'],
  ['in', 'inches'],
  ['wks', 'weeks'],
  ['yrs', 'years'],
]);
// KAS would read "1 2", "1.2.3", "x2" and the recurring decimal "0.(3)" as products.
const AMBIGUOUS_PATTERN = /(?<!_\d*)[\d.] [\d.]|\.\d*\.|[a-z]\d|\.\d*\(\d+\)$/;

/** Parses normalised `text`. `variables` holds the letters that the answer key uses. */
export function parseQuantity(text: string, variables: string): Quantity | undefined {
  const suffixIndex = findSuffixIndex(text, variables);
  const valueText = normalizeNumbers(text.slice(0, suffixIndex).trim(), variables);
  const explicitText = valueText.replace(MIXED_NUMBER_PATTERN, '($1+$2/$3)');
  if (isUnreadable(explicitText, variables)) return undefined;

  const expression = parseExpression(explicitText);
  if (expression === undefined || !hasRealValue(expression)) return undefined;
  const suffix = text.slice(suffixIndex).trim();
  return { text: valueText, expression, suffix: SUFFIX_NAMES.get(suffix) ?? suffix };
}

function findSuffixIndex(text: string, variables: string): number {
  const suffixStart = [...text.matchAll(SUFFIX_START_PATTERN)].find(({ index }) => {
    const suffix = text.slice(index).trim();
    if (/^\s*$|[-+*/÷^(]\s*$/.test(text.slice(0, index))) return false;
    const isUnit = SUFFIX_NAMES.has(suffix) || parseUnit(suffix) !== undefined;
    if (isUnit) return !usesOnlyVariables(suffix, variables);
    const letters = suffix.replace(FUNCTION_NAME_PATTERN, '');
    return NOUN_PATTERN.test(suffix) && !usesOnlyVariables(letters, variables);
  });
  return suffixStart?.index ?? text.length;
}

function usesOnlyVariables(text: string, variables: string): boolean {
  return [...text.replace(/[\d^/* -]/g, '')].every((letter) => variables.includes(letter));
}

function normalizeNumbers(text: string, variables: string): string {
  const ungrouped = removeDigitGrouping(text, ' ')
    .replace(/^\+ ?/, '')
    .replace(/(?<!sqrt)\[([^\]]*)\]/g, '($1)');
  const withTimes = variables.includes('x')
    ? ungrouped
    : ungrouped.replace(/(\d) ?x ?(?=\d)/g, '$1*');
  return variables.includes('e') ? withTimes : withTimes.replace(/(\d)e\+?(-?\d+)$/, '$1*10^$2');
}

/** Rewrites "12,500" or "12 500" as "12500". */
export function removeDigitGrouping(text: string, separator: ',' | ' '): string {
  // After a space, "100/" starts the fraction of a mixed number.
  const end = separator === ' ' ? '(?![\\d/])' : '(?!\\d)';
  const groupedNumber = new RegExp(`(?<![\\d.])[1-9]\\d{0,2}(?:${separator}\\d{3})+${end}`, 'g');
  return text.replace(groupedNumber, (number) => number.replaceAll(separator, ''));
}

function isUnreadable(text: string, variables: string): boolean {
  const symbols = text.replace(FUNCTION_NAME_PATTERN, '#');
  // One unexpected letter is a wrong variable; several in a row are a word.
  const isWord = (letters: string) =>
    [...letters].filter((letter) => !variables.includes(letter)).length > 1;
  return AMBIGUOUS_PATTERN.test(symbols) || symbols.split(/[^a-z]/).some(isWord);
}
