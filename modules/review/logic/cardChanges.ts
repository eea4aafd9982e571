import { isAfter } from 'date-fns';

import type { CardRead } from '@/lib/api/generated';
import type { OutboxEntry } from '@/lib/sync/Outbox';

/** Returns `cards` as the server will have them after `entry`. Repeating an entry is harmless. */
export function applyCardEntry(cards: CardRead[], entry: OutboxEntry): CardRead[] {
  const { action } = entry;
  if (!('cardId' in action)) return cards;
  const card = cards.find(({ id }) => id === action.cardId);
  const changedCard = card ? changeCard(card, entry) : createCard(entry);
  const otherCards = cards.filter((other) => other !== card);
  return changedCard ? [...otherCards, changedCard] : otherCards;
}

function createCard({ action, occurredAt }: OutboxEntry): CardRead | undefined {
  if (action.kind !== 'card.create') return undefined;
  return {
    ...action.schedule,
    id: action.cardId,
    front: action.front,
    back: action.back,
    sourceQuestionId: action.sourceQuestionId,
    createdAt: occurredAt,
    lastReviewId: null,
    lastReviewedAt: null,
  };
}

function changeCard(card: CardRead, { id, action, occurredAt }: OutboxEntry): CardRead | undefined {
  switch (action.kind) {
    case 'card.edit':
      return { ...card, front: action.front, back: action.back };
    case 'card.delete':
      return undefined;
    case 'card.grade':
      if (card.lastReviewedAt !== null && isAfter(card.lastReviewedAt, occurredAt)) return card;
      return { ...card, ...action.schedule, lastReviewId: id, lastReviewedAt: occurredAt };
    case 'card.undoGrade':
      return card.lastReviewId === action.reviewId ? { ...card, ...action.previousProgress } : card;
    default:
      return card;
  }
}
