import type { SyncAction } from '@/lib/api/generated';
import { buildCard } from '@/tests/factories/review';

import { applyCardEntry } from './cardChanges';

const card = buildCard();
const cardId = card.id;

function buildEntry(action: SyncAction) {
  return {
    id: action.kind,
    sequence: 1,
    occurredAt: '2027-03-01T10:00:00Z',
    localDate: '2027-03-01',
    action,
  };
}

const creation = buildEntry({
  kind: 'card.create',
  cardId,
  front: 'Q',
  back: 'A',
  sourceQuestionId: null,
  schedule: card,
});
const grade = buildEntry({
  kind: 'card.grade',
  cardId,
  grade: 'good',
  schedule: { ...card, intervalDays: 2.5 },
});
const undo = buildEntry({
  kind: 'card.undoGrade',
  cardId,
  reviewId: grade.id,
  previousProgress: card,
});

test('entries that the data already includes change nothing', () => {
  const cards = [creation, grade].reduce(applyCardEntry, []);

  expect([creation, grade].reduce(applyCardEntry, cards)).toMatchObject([{ intervalDays: 2.5 }]);
});

test('an undo restores the schedule', () => {
  expect([grade, undo].reduce(applyCardEntry, [card])).toMatchObject([{ intervalDays: 1 }]);
});

test('a later grade from another device survives a grade and its undo', () => {
  const gradedCard = buildCard({ intervalDays: 3.25, lastReviewedAt: '2027-03-01T11:00:00Z' });

  expect([grade, undo].reduce(applyCardEntry, [gradedCard])).toMatchObject([
    { intervalDays: 3.25 },
  ]);
});

test('a grade does not restore a card that another device deleted', () => {
  expect(applyCardEntry([], grade)).toEqual([]);
});
