import type { CardRead } from '@/lib/api/generated';

export function buildCard(overrides: Partial<CardRead> = {}): CardRead {
  return {
    id: '6f1c2a9e-3b7d-4e58-8a10-5c4d2e7f9b01',
    front: 'What is 6 × 7?',
    back: 'Forty-two',
    sourceQuestionId: null,
    ease: 2.5,
    intervalDays: 1,
    repetitions: 0,
    lapses: 0,
    dueAt: '2020-01-01T00:00:00Z',
    createdAt: '2020-01-01T00:00:00Z',
    lastReviewId: null,
    lastReviewedAt: null,
    ...overrides,
  };
}
