import { applyReplacements, type Replacement } from './notation';

/** Words before an answer of any type, such as "the answer is" and 所以. */
const LEAD_IN_PATTERN =
  /^(?:(?:(?:(?:the|my) )?answer(?: is|'s)?|(?:ans|it'?s|it is|i think)\b|∴|所以|因此|答案?[是为為]?)[\s:,]*)+/;

const SENTENCE_REPLACEMENTS: Replacement[] = [
  [/^["“「](.*)["”」]$/, '$1'],
  [
    /^(?:about|解得?|大?[约約]|[一总總]?共有?|每(?:[人个個天秒]|小[时時]|分[钟鐘])有?|[还還]剩下?) ?:? ?/,
    '',
  ],
  [/^([a-z]|[a-z ]{4,})(?: is (?!(?:greater|more|less|not|at)\b)| ?[是为為])/, '$1='],
  [/ ?(?:to |\()\d+ ?(?:d\.?p|s\.?f)\.?\)?$/, ''],
  [/(?<![.=]) ?[.。?]$/, ''],
  [/ (?:long|wide|high|tall)$/, ''],
  [/(?<=.)(?:\b(?:so|then|therefore)\b|所以|解得|[∴→⇒])/g, ';'],
];

const OPERATOR_REPLACEMENTS: Replacement[] = [
  [/(?:is )?(?:greater|more) than or equal to|大[于於]或?等[于於]|不小[于於]/g, '>='],
  [/(?:is )?less than or equal to|小[于於]或?等[于於]|不大[于於]/g, '<='],
  [/(?:is )?(?:greater|more) than|大[于於]/g, '>'],
  [/(?:is )?less than|小[于於]/g, '<'],
  [/\bequals\b/g, '='],
  [/\b(?:minus|negative) /g, '-'],
  [/^(\d+) (?:over|out of|in) (\d+)$/, '$1/$2'],
  [/百分之([\d.]+)/g, '$1%'],
  [/(?<=(?:^|[^a-z])[a-z]|\))(?: squared|的?平方)/g, '^2'],
  [/ to the power (?:of )?(-?\d+)|的(-?\d+)次方/g, '^$1$2'],
  [/(?<![a-z] ?)(?:square )?root ?(?:of )?(\d+)/g, 'sqrt($1)'],
  // Chinese keyboards offer this character, which looks like π.
  [/兀/g, ' pi '],
];

const MAGNITUDE_EXPONENTS: [source: string, exponent: number][] = [
  ['thousand', 3],
  ['[万萬]', 4],
  ['million', 6],
  ['[亿億]', 8],
  ['billion', 9],
];

/** Rewrites "1.2 million" in digits, unless `itemText` uses the word, which makes it a unit. */
export function expandMagnitudes(text: string, itemText: string): string {
  return MAGNITUDE_EXPONENTS.filter(([source]) => !new RegExp(source).test(itemText)).reduce(
    (current, [source, exponent]) =>
      current.replace(new RegExp(`(\\d*\\.?\\d+) ?${source}(?!\\w)`), (_, mantissa) =>
        String(Number(`${mantissa}e${exponent}`)),
      ),
    text,
  );
}

export function removeLeadIn(text: string): string {
  return text.replace(LEAD_IN_PATTERN, '');
}

/** Rewrites the words in a student's normalised answer as notation. */
export function convertWording(text: string): string {
  return applyReplacements(removeLeadIn(text), [
    ...SENTENCE_REPLACEMENTS,
    ...OPERATOR_REPLACEMENTS,
  ]);
}
