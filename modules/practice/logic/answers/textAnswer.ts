import { convertToSimplified } from './chineseScript';
import { normalizeCharacters } from './notation';
import type { MarkableItem, MarkingResult } from './types';
import { removeLeadIn } from './wording';

const INFINITELY_MANY_PATTERN =
  /^(?:infinite(?:lymany)?(?:solutions)?|有?[无無](?:[数數]|[穷窮限]多?)[个個组組]?解)$/;
const ALL_REALS_PATTERN =
  /^(?:allreal(?:number)?s|(?:全[体體]|所有|任意|一切)[实實][数數]|-(?:∞|\\infty)\+?(?:∞|\\infty))$/;
const SINGLE_EQUATION_REQUEST = /^(?:solve|解方程)[^=]*=[^=]*$/;
/** Each pattern matches the wordings of one conclusion, after `normalizeText`. */
const CONCLUSION_PATTERNS = [
  /^(?:no(?:real)?(?:solution|soln|root|answer)s?|none|impossible|∅|\{\}|(?:[此原该該]?方程式?)?(?:[无無]|[没沒]有)(?:[实實][数數]?)?[解根])$/,
  INFINITELY_MANY_PATTERN,
  ALL_REALS_PATTERN,
  /^(?:(?:slopeis)?undefined|notdefined|[无無]意[义義]|未定[义義]|(?:斜率)?不存在)$/,
  /^(?:prime|(?:prime)?(?:it)?(?:doesno?t|cannot|cant)(?:be)?factor\w*|(?:不能|[无無]法)(?:因式)?分解(?:因式)?)$/,
];
const SYNONYM_PATTERNS = [
  ...CONCLUSION_PATTERNS,
  /^(?:parallel(?:lines?)?|(?:互相)?平行线?)$/,
  /^(?:perpendicular(?:lines?)?|(?:互相)?垂直)$/,
  /^(?:y|ye(?:s|ah|p)(?:it(?:is|does))?|true|[✓✔]|是的?|[对對]|正[确確])$/,
  /^(?:n|no(?:pe)?(?:it(?:is|does)no?t)?|false|[✗✘]|不是|否|不[对對]|[错錯][误誤]?)$/,
];
const ENGLISH_LEAD_IN_PATTERN =
  /^(?:(?:it|there|they)(?:'s|'re| is| are| has) )?(?:called )?(?:(?:an?|the) )?/;
const CHINESE_LEAD_IN_PATTERN = /^它?(?:是|叫[做作]?|[称稱][为為])(?=..)/;
/** Nouns that an answer may repeat from the prompt, as in "isosceles triangle". */
const CATEGORY_PATTERN = /(?:triangle|angle|number|line|correlation|circuit)s?$|三角形$|角$/;
const IGNORED_CHARACTER_PATTERN = /[\s,;!?'"“”。、「」『』()$]|\.(?!\d)|(?<=[a-z])-(?=[a-z])/g;

/** True for wording such as "no solution", which can answer a numeric question. */
export function isConclusion(text: string): boolean {
  const normalizedText = normalizeText(text);
  return CONCLUSION_PATTERNS.some((pattern) => pattern.test(normalizedText));
}

export function markText({ answerKey, prompt }: MarkableItem, answerText: string): MarkingResult {
  const key = normalizeText(answerKey);
  const answer = normalizeText(answerText);
  if (answer === '') return 'invalid';

  const promptText = normalizeCharacters(prompt);
  const removeCategory = (text: string) =>
    text.replace(CATEGORY_PATTERN, (noun) => (promptText.includes(noun) ? '' : noun));
  const isMatch =
    [answer, removeCategory(answer)].includes(key) ||
    answer === removeCategory(key) ||
    (INFINITELY_MANY_PATTERN.test(key) &&
      ALL_REALS_PATTERN.test(answer) &&
      SINGLE_EQUATION_REQUEST.test(promptText)) ||
    SYNONYM_PATTERNS.some((pattern) => pattern.test(key) && pattern.test(answer));
  return isMatch ? 'correct' : 'incorrect';
}

export function normalizeText(text: string): string {
  const foldedText = convertToSimplified(normalizeCharacters(text));
  return removeLeadIn(foldedText.trim().replace(/\s+/g, ' '))
    .replace(ENGLISH_LEAD_IN_PATTERN, '')
    .replace(CHINESE_LEAD_IN_PATTERN, '')
    .replace(IGNORED_CHARACTER_PATTERN, '');
}
