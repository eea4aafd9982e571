import type { PracticeItem } from '@/lib/api/generated';

export type MarkingResult = 'correct' | 'incorrect' | 'invalid';

export type MarkableItem = Pick<PracticeItem, 'answerType' | 'answerKey' | 'prompt'> &
  Partial<Pick<PracticeItem, 'acceptedAnswers' | 'choices' | 'requiredForm' | 'unit'>>;

/** What an item asks of a value. `prompt` and `unit` are in normalised notation. */
export interface Question extends Pick<MarkableItem, 'prompt' | 'requiredForm'> {
  unit: string;
  currencies: RegExp[];
}
