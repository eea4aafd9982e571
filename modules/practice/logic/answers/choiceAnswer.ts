import { normalizeCharacters } from './notation';
import { normalizeText } from './textAnswer';
import type { MarkableItem, MarkingResult } from './types';
import { removeLeadIn } from './wording';

const CHOICE_LETTERS = 'ABCDEFGH';
const OPTION_WORD_PATTERN = /^(?:option|choice|我?[选選][项項择擇]?)[\s:]*/;
/** A letter, optionally followed by the text of its option. */
const LETTER_PATTERN = /^[([【]?\s*([a-h])(?:[\s)\]】.。:、,]+(.*))?$/;
const PROMPT_OPTION_PATTERN = /(?<![A-Za-z])\(?[A-H][.):、]/;

export function getChoiceLetter(index: number): string {
  return CHOICE_LETTERS.charAt(index);
}

/** The key and the answer may each be an option's letter or its text. */
export function markChoice(
  { answerKey, choices, prompt }: MarkableItem,
  answer: string,
): MarkingResult {
  const optionTexts = choices ?? prompt.normalize('NFKC').split(PROMPT_OPTION_PATTERN).slice(1);
  const options = optionTexts.map(normalizeText);
  const answerIndex = findOptionIndex(answer, options);
  if (answerIndex < 0) {
    return normalizeText(answer) === normalizeText(answerKey) ? 'correct' : 'invalid';
  }
  return answerIndex === findOptionIndex(answerKey, options) ? 'correct' : 'incorrect';
}

/** Returns -1 unless `text` names exactly one option. */
function findOptionIndex(text: string, options: string[]): number {
  const choiceText = removeLeadIn(normalizeCharacters(text).trim()).replace(
    OPTION_WORD_PATTERN,
    '',
  );
  const [, letter, optionText] = LETTER_PATTERN.exec(choiceText) ?? [];
  if (letter !== undefined) {
    const index = CHOICE_LETTERS.indexOf(letter.toUpperCase());
    if (!optionText || normalizeText(optionText) === options[index]) return index;
  }
  return options.indexOf(normalizeText(choiceText));
}
