import { randomUUID } from 'node:crypto';

import type { PaperRead } from '@/lib/api/generated';

import { buildPracticeItem } from './practice';

const STARTED_AT = '2027-03-03T12:00:00Z';

/** A 15-minute paper that has just started, with ten fractions items whose keys are 3. */
export function buildPaper(overrides: Partial<PaperRead> = {}): PaperRead {
  return {
    id: randomUUID(),
    topicIds: ['fractions'],
    questionCount: 10,
    durationMin: 15,
    startedAt: STARTED_AT,
    serverTime: STARTED_AT,
    submittedAt: null,
    state: 'inProgress',
    scoreByTopic: [],
    items: Array.from({ length: 10 }, () => buildPracticeItem()),
    answers: [],
    ...overrides,
  };
}

export function buildSubmittedPaper(correct: number, startedAt = STARTED_AT): PaperRead {
  return buildPaper({
    state: 'submitted',
    startedAt,
    submittedAt: startedAt,
    scoreByTopic: [{ topicId: 'fractions', correct, total: 10 }],
  });
}
