import { randomUUID } from 'node:crypto';

import type { PracticeItem, PracticeTopic } from '@/lib/api/generated';

export function buildTopic(overrides: Partial<PracticeTopic> = {}): PracticeTopic {
  return {
    id: 'fractions',
    subject: 'math',
    name: { en: 'Fractions', 'zh-Hans': '分数', 'zh-Hant': '分數' },
    mastery: null,
    itemCount: 40,
    reviewedItemCount: 0,
    ...overrides,
  };
}

export function buildPracticeItem(overrides: Partial<PracticeItem> = {}): PracticeItem {
  return {
    id: randomUUID(),
    topicId: 'fractions',
    origin: 'bank',
    verified: true,
    verificationMethod: 'automatic',
    prompt: 'What is half of 6?',
    answerType: 'number',
    answerKey: '3',
    displayAnswer: '$3$',
    choices: null,
    solutionSteps: [],
    unit: null,
    requiredForm: null,
    acceptedAnswers: [],
    mathText: null,
    ...overrides,
  };
}
