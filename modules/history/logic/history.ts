import { isSameDay } from 'date-fns';

import type { QuestionSummary, SolutionStatus } from '@/lib/api/generated';

export interface HistoryItem extends Omit<QuestionSummary, 'status'> {
  /** "unconfirmed" means that the question was submitted and no response has arrived. */
  status: SolutionStatus | 'unconfirmed';
}

export type HistoryRow =
  | { kind: 'heading'; key: 'today' | 'earlier' }
  | { kind: 'question'; key: string; item: HistoryItem; isFirst: boolean; isLast: boolean };

/** Returns the feed's questions and the submissions that it lacks, newest first. */
export function mergeHistory(
  records: QuestionSummary[],
  submissions: HistoryItem[],
): HistoryItem[] {
  const itemsById = new Map([...submissions, ...records].map((item) => [item.id, item]));
  return [...itemsById.values()].sort((left, right) => (left.createdAt < right.createdAt ? 1 : -1));
}

/** `items` must be sorted newest first. */
export function buildHistoryRows(items: HistoryItem[], now: Date): HistoryRow[] {
  const earlierIndex = items.findIndex((item) => !isSameDay(item.createdAt, now));
  const todayCount = earlierIndex === -1 ? items.length : earlierIndex;
  return [
    ...buildSection('today', items.slice(0, todayCount)),
    ...buildSection('earlier', items.slice(todayCount)),
  ];
}

function buildSection(key: 'today' | 'earlier', items: HistoryItem[]): HistoryRow[] {
  if (items.length === 0) return [];
  const rows = items.map((item, index): HistoryRow => ({
    kind: 'question',
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [{ kind: 'heading', key }, ...rows];
}
