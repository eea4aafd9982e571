import type { TutorReply } from '@/lib/api/generated';

import { QUESTION_ID } from './questions';

export function buildTutorReply(userMessage: { id: string; text: string }): TutorReply {
  const sharedFields = {
    questionId: QUESTION_ID,
    stepIndex: 0,
    uncertain: false,
    createdAt: '2027-03-03T12:00:00Z',
  };
  return {
    ...sharedFields,
    id: '0b8f2f5c-3c0e-4f57-8d0b-6f1f6f0f9a11',
    role: 'tutor',
    text: 'It undoes the addition.',
    source: 'model',
    remainingCount: 4,
    userMessage: { ...sharedFields, ...userMessage, role: 'user' },
  };
}
