import type { HomeRead, PlanTaskRead, QuestRead, SyncAction } from '@/lib/api/generated';
import type { OutboxEntry } from '@/lib/sync/Outbox';

import { buildUsage } from './usage';

export function buildHome(overrides: Partial<HomeRead> = {}): HomeRead {
  return {
    quests: [],
    questDefinitions: [
      { kind: 'scan1', maxTarget: 1 },
      { kind: 'practice5', maxTarget: 5 },
      { kind: 'review10', maxTarget: 10 },
      { kind: 'paper1', maxTarget: 1 },
    ],
    streak: { current: 0, best: 0, recentDates: [] },
    usage: buildUsage(),
    dueCardCount: 0,
    plan: null,
    ...overrides,
  };
}

export function buildQuest(overrides: Partial<QuestRead> = {}): QuestRead {
  return {
    localDate: '2027-03-03',
    kind: 'review10',
    target: 10,
    progress: 0,
    completed: false,
    activityIds: [],
    ...overrides,
  };
}

export function buildTask(overrides: Partial<PlanTaskRead> = {}): PlanTaskRead {
  return {
    id: crypto.randomUUID(),
    day: 2,
    order: 0,
    kind: 'practice',
    topic: {
      id: 'fractions',
      subject: 'math',
      name: { en: 'Fractions', 'zh-Hans': '分数', 'zh-Hant': '分數' },
    },
    mastery: null,
    estMin: 10,
    done: false,
    ...overrides,
  };
}

export function buildOutboxEntry(id: string, action: SyncAction): OutboxEntry {
  return { id, sequence: 1, occurredAt: '2027-03-03T12:00:00Z', localDate: '2027-03-03', action };
}
