import { abbreviateUnits, parseUnit, UNIT_SOURCE } from './unitNames';

const REQUEST_SOURCE =
  '\\b(?:in|into|to|how many|nearest) |多少|[几幾以用成]|[单單]位[:为為是]?| \\(';
// "a" is the ampere only at the end of a clause.
const REQUESTED_UNIT_PATTERN = new RegExp(`(?:${REQUEST_SOURCE}) *(?!a[ )])(${UNIT_SOURCE})`, 'g');
const STATED_UNIT_PATTERN = new RegExp(`\\d *(${UNIT_SOURCE})`, 'g');
// Beside an operator, as in "3m + 2", a single letter is a variable.
const ALGEBRAIC_TERM_PATTERN = /\d[a-z](?:\^\d)? ?[-+=]|[-+] ?\d+[a-z]\b/g;
const COUNTED_NOUN_PATTERN =
  /how many(?! (?:more )?(?:are|were|is|do|does|did|will|can|has|have)\b)((?: [a-z]+){1,3})|(?:多少|[几幾])([\u4e00-\u9fff]+)/;
const GENERIC_NOUN_PATTERN = /^(?:(?:dollar|pound|euro|(?:square )?unit)s?|yuan|[元块塊个個])$/;
const MAGNITUDE_PATTERN = /^(?:hundred|thousand|[mb]illion|dozen|[十百千万萬亿億])/;

/** Units that a question implies without naming them, such as the newton from kg and m/s². */
const DERIVED_UNITS = ['n', 'j', 'w', 'pa', 'v', 'a', 'ω', 'c', 'hz', 'mol', 'm/s^2'];
const SPEED_REQUEST = /(?:find|what is|calculate) \w+ (?:average )?speed|速[度率][是为為]多少/;
const LENGTH_UNIT_PATTERN = /^([kdcm]?m|mi|ft|inch)(\^[23])?$/;
const LENGTH_POWERS: [quantity: RegExp, power: string][] = [
  [/area|面[积積]/g, '^2'],
  [/volume|[体體容][积積]/g, '^3'],
  [/perimeter|circumference|周[长長]/g, ''],
];

/** Decides whether the `suffix` after a student's value fits the normalised `prompt`. */
export function isSuffixAccepted(suffix: string, keySuffix: string, prompt: string): boolean {
  if (suffix === '' || suffix === keySuffix) return true;
  const unit = parseUnit(suffix);
  if (unit === undefined) return isCountedNoun(suffix, prompt);

  const abbreviatedPrompt = abbreviateUnits(prompt);
  const expectedUnit =
    parseUnit(keySuffix) ?? listCaptures(abbreviatedPrompt, REQUESTED_UNIT_PATTERN).at(-1);
  return expectedUnit === undefined
    ? isImpliedUnit(unit, abbreviatedPrompt)
    : isSameUnit(unit, expectedUnit);
}

function isSameUnit(unit: string, expectedUnit: string): boolean {
  const [actual, expected] = [unit, expectedUnit].map((symbol) =>
    symbol.replace('cm^3', 'ml').replace('dm^3', 'l'),
  );
  // The molar symbol M is indistinguishable from the metre once it is lower-cased.
  return actual === expected || (actual === 'm' && expected === 'mol/l');
}

function isImpliedUnit(unit: string, prompt: string): boolean {
  if (unit === '°') return /°|angle|temperature|[角度∠]|sin|cos|tan/.test(prompt);
  const statedSymbols = listCaptures(
    prompt.replace(ALGEBRAIC_TERM_PATTERN, ' '),
    STATED_UNIT_PATTERN,
  ).flatMap(listSymbols);
  if (statedSymbols.length === 0) return false;
  if (SPEED_REQUEST.test(prompt) && !unit.includes('/')) return false;
  if (DERIVED_UNITS.includes(unit)) return true;
  const isStated = listSymbols(unit).every((symbol) => statedSymbols.includes(symbol));
  return isStated && hasRequestedPower(unit, prompt);
}

/** Rejects cm for an area and cm² for a perimeter. */
function hasRequestedPower(unit: string, prompt: string): boolean {
  const lengthUnit = LENGTH_UNIT_PATTERN.exec(unit);
  if (lengthUnit === null) return true;
  // A quantity followed by its value is given, not requested.
  const requestedPowers = LENGTH_POWERS.filter(([quantity]) =>
    prompt
      .split(quantity)
      .slice(1)
      .some((rest) => !/^ ?(?:of|is|=|[是为為])? ?\d|^ of (?:[a-z]+ ){1,3}is \d/.test(rest)),
  ).map(([, power]) => power);
  return requestedPowers.length === 0 || requestedPowers.includes(lengthUnit[2] ?? '');
}

function isCountedNoun(noun: string, prompt: string): boolean {
  if (GENERIC_NOUN_PATTERN.test(noun)) return true;
  const [, englishNouns, chineseNouns] = COUNTED_NOUN_PATTERN.exec(prompt) ?? [];
  if (chineseNouns !== undefined) return chineseNouns.includes(noun.charAt(0));
  if (englishNouns === undefined && MAGNITUDE_PATTERN.test(noun)) return false;
  const stem = noun.replace(/ .*/, '').replace(/(?:ies|es|s|y)$/, '');
  return (englishNouns ?? prompt).includes(stem);
}

function listSymbols(unit: string): string[] {
  return unit.replace(/\^\d/g, '').split('/');
}

function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}
