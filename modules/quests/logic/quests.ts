import type { HomeRead, QuestKind, QuestRead, StreakRead, SyncAction } from '@/lib/api/generated';
import type { OutboxEntry } from '@/lib/sync/Outbox';
import { hasAnswer } from '@/modules/papers/logic/score';

import { projectStreak } from './streak';

type QuestOverview = Pick<HomeRead, 'quests' | 'questDefinitions' | 'streak'>;

export interface QuestDay {
  localDate: string;
  quests: QuestRead[];
  streak: StreakRead;
}

function getCreditedKind(action: SyncAction): QuestKind | undefined {
  switch (action.kind) {
    case 'attempt.create':
      return 'practice5';
    case 'card.grade':
      return 'review10';
    case 'paper.submit':
      return hasAnswer(action) ? 'paper1' : undefined;
    default:
      return undefined;
  }
}

function getQuest(quests: QuestRead[], localDate: string, kind: QuestKind): QuestRead {
  const quest = quests.find((other) => other.localDate === localDate && other.kind === kind);
  return quest ?? { localDate, kind, target: 0, progress: 0, completed: false, activityIds: [] };
}

/** Adds `entry` to, or removes an undone one from, `activityIds`. Repeating it is harmless. */
export function applyQuestEntry(quests: QuestRead[], entry: OutboxEntry): QuestRead[] {
  const { action } = entry;
  if (action.kind === 'card.undoGrade') {
    return quests.map((quest) => removeActivity(quest, action.reviewId));
  }

  const kind = getCreditedKind(action);
  if (kind === undefined) return quests;
  const quest = getQuest(quests, entry.localDate, kind);
  if (quest.completed || quest.activityIds.includes(entry.id)) return quests;
  return [
    ...quests.filter((other) => other !== quest),
    { ...quest, activityIds: [...quest.activityIds, entry.id] },
  ];
}

function removeActivity(quest: QuestRead, activityId: string): QuestRead {
  if (!quest.activityIds.includes(activityId)) return quest;
  const activityIds = quest.activityIds.filter((id) => id !== activityId);
  return { ...quest, activityIds, completed: false };
}

/**
 * Returns the quests and streak that the server will report on `today` once the outbox is sent.
 * `countDueCards` counts the ungraded cards due by the end of a date, if they are downloaded.
 */
export function projectQuestDay(
  { quests, questDefinitions, streak }: QuestOverview,
  today: string,
  countDueCards: (localDate: string) => number | undefined,
): QuestDay {
  function projectQuests(localDate: string): QuestRead[] {
    return questDefinitions
      .map(({ kind, maxTarget }) => {
        const quest = getQuest(quests, localDate, kind);
        if (quest.completed) return quest;
        const availableCount =
          kind === 'review10' ? countReviewableCards(quest, countDueCards(localDate)) : Infinity;
        const target = Math.min(maxTarget, availableCount);
        const progress = Math.min(target, quest.activityIds.length);
        return { ...quest, target, progress, completed: progress === target };
      })
      .filter(({ target }) => target > 0);
  }

  const activeDates = [...new Set(quests.map(({ localDate }) => localDate))].filter((localDate) =>
    projectQuests(localDate).some(({ completed }) => completed),
  );
  return {
    localDate: today,
    quests: projectQuests(today),
    streak: projectStreak(streak, activeDates, today),
  };
}

function countReviewableCards(quest: QuestRead, dueCardCount: number | undefined): number {
  if (dueCardCount === undefined) return quest.target;
  const localCount = quest.activityIds.length + dueCardCount;
  // Cards made on another device may be missing here, which alone must not complete the quest.
  const hasUnsentGrades = quest.activityIds.length !== quest.progress;
  return hasUnsentGrades ? localCount : Math.max(localCount, quest.target);
}

export function countQuests(quests: QuestRead[]): { done: number; total: number } {
  return { done: quests.filter(({ completed }) => completed).length, total: quests.length };
}
