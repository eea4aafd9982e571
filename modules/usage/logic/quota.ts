import { differenceInMinutes, isBefore } from 'date-fns';

import type { UsageRead } from '@/lib/api/generated';

export type QuotaName = Exclude<keyof UsageRead, 'tier' | 'resetAt'>;

export function getRemainingCount(usage: UsageRead, quota: QuotaName): number {
  // `used` exceeds `limit` when Plus expires during the day.
  return Math.max(0, usage[quota].limit - usage[quota].used);
}

/** Zeroes the counters once `resetAt` has passed, so that a stored copy cannot block a new day. */
export function applyDailyReset(usage: UsageRead, now: Date): UsageRead {
  if (isBefore(now, usage.resetAt)) return usage;
  return {
    ...usage,
    scans: { ...usage.scans, used: 0 },
    tutorMessages: { ...usage.tutorMessages, used: 0 },
    papers: { ...usage.papers, used: 0 },
    aiSets: { ...usage.aiSets, used: 0 },
  };
}

export function getTimeUntilReset(resetAt: string, now: Date): { hours: number; minutes: number } {
  const totalMinutes = Math.max(1, differenceInMinutes(resetAt, now, { roundingMethod: 'ceil' }));
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}

export function isQuotaSpent(usage: UsageRead, quota: QuotaName, now: Date): boolean {
  return getRemainingCount(applyDailyReset(usage, now), quota) === 0;
}
