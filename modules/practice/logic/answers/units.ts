import { convertToSimplified } from './chineseScript';
import { isCurrencyName } from './currency';
import type { Question } from './types';
import { abbreviateUnits, parseUnit, UNIT_SOURCE } from './unitNames';

const REQUEST_SOURCE =
  '\\b(?:in|into|(?<!from [a-z] )to|how many|nearest) |多少|[几幾以用成]|[单單]位[:为為是]?| \\(';
// "a" is the ampere only at the end of a clause, and "(m, 0)" is a point.
const REQUESTED_UNIT_PATTERN = new RegExp(
  `(?:${REQUEST_SOURCE}) *(?!a[ )]|[a-z], ?[-\\d][^()]*\\))(${UNIT_SOURCE})`,
  'g',
);
// A unit is stated after a number, or in a rate such as "walls/h" or "walls an hour".
const RATE_SOURCE = '(?:^|[a-z]{3}|[,\\u4e00-\\u9fff])/|\\b(?:an?|each|every) ';
const STATED_UNIT_PATTERN = new RegExp(`(?:\\d|${RATE_SOURCE}) *(${UNIT_SOURCE})`, 'g');
// Beside an operator, as in "3m + 2", a single letter is a variable.
const ALGEBRAIC_TERM_PATTERN = /\d[a-z](?:\^\d)? ?[-+=]|[-+] ?\d+[a-z]\b/g;
const COUNTED_NOUN_PATTERN =
  /(?:how many(?! (?:more )?(?:are|were|is|do|does|did|will|can|has|have)\b)|convert [\d.,]+ [a-z]+ (?:to|into))((?: [a-z]+){1,3})|(?:多少|[几幾])([\u4e00-\u9fff]+)/;
const GENERIC_NOUN_PATTERN = /^(?:(?:square )?units?|[个個])$/;
const PEOPLE_PATTERN = /student|pupil|child|adult|boy|girl|worker|player|passenger/;
const MEASURE_WORD_SYNONYMS = [/^[人名位]/, /^[支枝]/, /^[辆台部]/];
const APPROXIMATION_PATTERN = /(?:多|以[上下]|左右)$/;
const CELSIUS_PATTERN = /° ?c\b|celsius|[摄攝]氏/;
const TEMPERATURE_PATTERN = /temperature|[温溫]/;
const MAGNITUDE_PATTERN = /^(?:hundred|thousand|[mb]illion|dozen|[十百千万萬亿億])/;

/** Units that a question implies without naming them, such as the newton from kg and m/s². */
const DERIVED_UNITS = ['n', 'j', 'w', 'pa', 'v', 'a', 'ω', 'c', 'hz', 'mol', 'm/s^2'];
const SPEED_REQUEST = /(?:find|what is|calculate) \w+ (?:average )?speed|速[度率][是为為]多少/;
/** 每小时行多少千米 and 时速是多少千米 name km, and accept km/h too. */
const RATE_REQUEST = /(?:(?<![a-z])\/(h|min|s)|[时時]速)[^\d,]*(?:多少|[几幾])/;
const LENGTH_UNIT_PATTERN = /^([kdcm]?m|mi|ft|inch)(\^[23])?$/;
const LENGTH_POWERS: [quantity: RegExp, power: string][] = [
  [/area|面[积積]/g, '^2'],
  [/volume|[体體容][积積]/g, '^3'],
  [/perimeter|circumference|周[长長]/g, ''],
];

/** Decides whether the `suffix` after a student's value fits `question`. */
export function isSuffixAccepted(suffix: string, keySuffix: string, question: Question): boolean {
  const { prompt, currencies } = question;
  if (suffix === '' || suffix === keySuffix) return true;
  if (isCurrencyName(suffix, currencies)) return true;
  if (CELSIUS_PATTERN.test(suffix) && !mentionsTemperature(`${prompt} ${keySuffix}`)) return false;

  const unit = suffix === 'c' && CELSIUS_PATTERN.test(prompt) ? '°' : parseUnit(suffix);
  const abbreviatedPrompt = abbreviateUnits(prompt);
  const expectedUnit =
    parseUnit(keySuffix) ?? listCaptures(abbreviatedPrompt, REQUESTED_UNIT_PATTERN).at(-1);
  if (unit === undefined) return isCountedNoun(suffix, prompt, expectedUnit);
  if (expectedUnit !== undefined) {
    const rate = RATE_REQUEST.exec(abbreviatedPrompt);
    return (
      isSameUnit(unit, expectedUnit) || (!!rate && unit === `${expectedUnit}/${rate[1] ?? 'h'}`)
    );
  }

  const [, englishNouns] = COUNTED_NOUN_PATTERN.exec(prompt) ?? [];
  return englishNouns === undefined
    ? isImpliedUnit(unit, abbreviatedPrompt)
    : abbreviateUnits(englishNouns).split(' ').includes(unit);
}

function mentionsTemperature(text: string): boolean {
  return CELSIUS_PATTERN.test(text) || TEMPERATURE_PATTERN.test(text);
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

function isCountedNoun(noun: string, prompt: string, expectedUnit: string | undefined): boolean {
  if (isCurrencyName(noun) || APPROXIMATION_PATTERN.test(noun)) return false;
  if (GENERIC_NOUN_PATTERN.test(noun) && expectedUnit === undefined) return true;
  const [, englishNouns, chineseNouns] = COUNTED_NOUN_PATTERN.exec(prompt) ?? [];
  const stem = convertToSimplified(noun.replace(/ .*/, '').replace(/(?:ies|es|s|y)$/, ''));
  if (englishNouns !== undefined) {
    return englishNouns.includes(stem) || (noun === 'people' && PEOPLE_PATTERN.test(englishNouns));
  }
  if (chineseNouns !== undefined)
    return matchesMeasureWord(stem, convertToSimplified(chineseNouns));
  if (expectedUnit !== undefined || MAGNITUDE_PATTERN.test(noun)) return false;
  return convertToSimplified(prompt).includes(stem);
}

function matchesMeasureWord(noun: string, requestedNouns: string): boolean {
  return (
    requestedNouns.includes(noun.charAt(0)) ||
    MEASURE_WORD_SYNONYMS.some((pattern) => pattern.test(noun) && pattern.test(requestedNouns))
  );
}

function listSymbols(unit: string): string[] {
  return unit.replace(/\^\d/g, '').split('/');
}

function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}
