import type { ItemOrigin, Locale, PracticeItem, PracticeTopic } from '@/lib/api/generated';

export const SET_SIZE = 5;

export interface MarkedAnswer {
  answer: string;
  correct: boolean;
}

export interface PracticeSet {
  id: string;
  /** The topic as it was when the set started. */
  topic: PracticeTopic;
  origin: ItemOrigin;
  /** The language of `items`. */
  locale: Locale;
  items: PracticeItem[];
  /** The answers so far, in the order of `items`. */
  answers: MarkedAnswer[];
  /** The unchecked answer to the next question when the set was closed. */
  draft: string;
}

export function isSetFinished({ items, answers }: PracticeSet): boolean {
  return answers.length === items.length;
}

/** Takes the next set's items and moves them to the end, so that the queue never runs out. */
export function rotateQueue<T>(queue: T[]): { items: T[]; nextQueue: T[] } {
  const items = queue.slice(0, SET_SIZE);
  return { items, nextQueue: [...queue.slice(SET_SIZE), ...items] };
}
