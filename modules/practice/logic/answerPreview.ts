import { isNumeral } from './answers/numerals';
import type { Quantity } from './answers/quantity';
import { parseAnswer, parseAnswerKey } from './answers/reading';
import { isValuePart } from './answers/statement';
import type { MarkableItem } from './answers/types';
import { MAX_ANSWER_LENGTH } from './marking';

const TWO_DIMENSIONAL_PATTERN = /[/^]|sqrt|frac/;

/** Returns LaTeX that shows how marking reads the fractions, powers and roots in `answer`. */
export function formatAnswerPreview(item: MarkableItem, answer: string): string | undefined {
  if (item.answerType === 'text' || answer.length > MAX_ANSWER_LENGTH) return undefined;
  const key = parseAnswerKey(item);
  const parts = key && parseAnswer(answer, key)?.parts;
  if (!parts?.every(isValuePart)) return undefined;

  const values = parts.map((part) => part.value);
  if (!values.some(({ text }) => TWO_DIMENSIONAL_PATTERN.test(text))) return undefined;
  return values.map(formatLatex).join(',\\ ');
}

function formatLatex(value: Quantity): string {
  return isNumeral(value, 'mixedNumber')
    ? value.text.replace(/ (\d+) ?\/ ?(\d+)/, '\\frac{$1}{$2}')
    : value.expression.tex();
}
