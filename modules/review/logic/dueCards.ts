import { sort } from 'd3-array';
import { isAfter, isSameDay } from 'date-fns';

import type { CardRead } from '@/lib/api/generated';

export function isCardDue(card: CardRead, now: Date): boolean {
  // A new card's dueAt may be later than a `now` that was read before the card was made.
  return card.lastReviewedAt === null || !isAfter(card.dueAt, now);
}

export function sortByDueTime(cards: CardRead[]): CardRead[] {
  return sort(
    cards,
    (card) => Date.parse(card.dueAt),
    (card) => card.id,
  );
}

export function listDueCards(cards: CardRead[], now: Date): CardRead[] {
  return sortByDueTime(cards.filter((card) => isCardDue(card, now)));
}

/** Returns the earliest due time, and the number of cards that are due on that local date. */
export function findNextDue(cards: CardRead[]): { dueAt: string; cardCount: number } | undefined {
  const dueAt = sortByDueTime(cards)[0]?.dueAt;
  if (dueAt === undefined) return undefined;
  return { dueAt, cardCount: cards.filter((card) => isSameDay(card.dueAt, dueAt)).length };
}
