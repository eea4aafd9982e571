import { markChoice } from './answers/choiceAnswer';
import { markMath } from './answers/mathAnswer';
import { isConclusion, markText } from './answers/textAnswer';
import type { MarkableItem, MarkingResult } from './answers/types';

export const MAX_ANSWER_LENGTH = 200;

// A letter followed by a digit is a chemical formula such as H2O, in which order matters.
const MATH_TEXT_PATTERN = /^(?!.*[a-z][\d₀-₉]).*\d/i;

/** Marks `answer`. "invalid" means that it could not be read, so the student may try again. */
export function markAnswer(item: MarkableItem, answer: string): MarkingResult {
  if (answer.length > MAX_ANSWER_LENGTH) return 'invalid';
  if (item.answerType === 'choice') return markChoice(item, answer);

  const answerKeys = [item.answerKey, ...(item.acceptedAnswers ?? [])];
  const results = answerKeys.map((answerKey) => markTypedAnswer({ ...item, answerKey }, answer));
  if (results.includes('correct')) return 'correct';
  return results.includes('incorrect') ? 'incorrect' : 'invalid';
}

function markTypedAnswer(item: MarkableItem, answer: string): MarkingResult {
  if (item.answerType === 'text') {
    const isEqualMath =
      MATH_TEXT_PATTERN.test(item.answerKey) && markMath(item, answer) === 'correct';
    return isEqualMath ? 'correct' : markText(item, answer);
  }
  if (isConclusion(item.answerKey) || isConclusion(answer)) return markText(item, answer);
  return markMath(item, answer) ?? markText(item, answer);
}
