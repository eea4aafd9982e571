import { normalizeCharacters } from './notation';
import type { MarkableItem } from './types';

const SYMBOL_NAMES: Record<string, string> = {
  '£': 'pounds',
  $: 'dollars',
  '¢': 'cents',
  '€': 'euros',
  '¥': 'yuan',
};
const FINAL_AMOUNT_PATTERN = /(?:nt|hk|us)?([£$€¥]) ?([\d.,]*\d)\.?$|(\d) ?([£$¢€¥])$/i;
const LATEX_DELIMITERS_PATTERN = /\$.*\$/;

/** One pattern for each currency. 元 and 块 name both the yuan and the dollar. */
const CURRENCY_PATTERNS = [
  /£|pounds?|gbp|英[镑鎊]/,
  /\dp\b|pence|便士/,
  /\$|dollars?|usd|(?<![万萬亿億])美?元|[块塊][钱錢]?/,
  /¢|\dc\b|^c$|\bcents?\b|美分/,
  /€|euros?|[欧歐]元/,
  /¥|yuan|rmb|(?<![万萬亿億])元|[块塊][钱錢]?/,
];
/** A request for one currency, or for a count or percentage, which is in no currency. */
const REQUEST_PATTERN =
  /\b(?:in|into|to) (?:pounds|pence|dollars|cents|euros)|percentage|what per ?cent|百分之[几幾多]|how many(?: \S+){1,2}|(?:多少|[几幾])[万萬亿億个個本支件张張人名角]/;

/** Rewrites "£4.50" as "4.50 pounds", because `normalizeNotation` removes currency symbols. */
export function convertCurrencySymbol(answer: string): string {
  const text = answer.replace(/[＄￠￡￥]/g, normalizeCharacters);
  if (LATEX_DELIMITERS_PATTERN.test(text)) return answer;
  return text.replace(
    FINAL_AMOUNT_PATTERN,
    (_, prefix, amount, lastDigit, suffix) =>
      `${amount ?? lastDigit} ${SYMBOL_NAMES[prefix ?? suffix]}`,
  );
}

/** Lists the currencies that an answer to the item may name. */
export function listCurrencies({ answerKey, prompt, unit }: MarkableItem): RegExp[] {
  const promptText = normalizeCharacters(prompt);
  const request = REQUEST_PATTERN.exec(promptText)?.[0] ?? promptText;
  const text = normalizeCharacters(`${answerKey} ${unit || request}`);
  return CURRENCY_PATTERNS.filter((pattern) => pattern.test(text));
}

/** True when the whole of `suffix` names one of `currencies`. */
export function isCurrencyName(suffix: string, currencies = CURRENCY_PATTERNS): boolean {
  return currencies.some((pattern) => pattern.exec(suffix)?.[0] === suffix);
}
