import { addMilliseconds, differenceInMilliseconds, minutesToMilliseconds } from 'date-fns';

import type { PaperRead, PaperSummary } from '@/lib/api/generated';

const WARNING_SECONDS = 300;
const CRITICAL_SECONDS = 60;

type PaperTiming = Pick<PaperSummary, 'startedAt' | 'durationMin'>;

export interface PaperClock {
  /** Server time minus phone time. */
  offsetMs: number;
  /** The greatest time since `startedAt` seen so far. It may exceed the duration. */
  elapsedMs: number;
}

type Urgency = 'normal' | 'warning' | 'critical';

/** `receivedAt` is the phone's time when the response with `serverTime` arrived. */
export function createClock(
  { startedAt, serverTime }: Pick<PaperRead, 'startedAt' | 'serverTime'>,
  receivedAt: Date,
): PaperClock {
  return {
    offsetMs: differenceInMilliseconds(serverTime, receivedAt),
    elapsedMs: Math.max(0, differenceInMilliseconds(serverTime, startedAt)),
  };
}

/**
 * A phone clock that was set back changes `offsetMs`, so the countdown neither rises nor stalls.
 * One that was set forward is indistinguishable from a sleeping phone, and counts as elapsed time.
 */
export function advanceClock(paper: PaperTiming, clock: PaperClock, now: Date): PaperClock {
  const phoneElapsedMs = differenceInMilliseconds(now, paper.startedAt);
  const elapsedMs = Math.max(clock.elapsedMs, phoneElapsedMs + clock.offsetMs);
  return { offsetMs: elapsedMs - phoneElapsedMs, elapsedMs };
}

/** Negative before the deadline. */
export function computeOverdueMs(paper: PaperTiming, clock: PaperClock): number {
  return clock.elapsedMs - minutesToMilliseconds(paper.durationMin);
}

export function computeRemainingSeconds(paper: PaperTiming, clock: PaperClock): number {
  return Math.max(0, Math.ceil(-computeOverdueMs(paper, clock) / 1000));
}

export function hasDeadlinePassed(paper: PaperTiming, clock: PaperClock): boolean {
  return computeOverdueMs(paper, clock) >= 0;
}

/** Returns the current server time, or the deadline if that has passed. */
export function computeSubmittedAt(paper: PaperTiming, clock: PaperClock): Date {
  const usedMs = Math.min(clock.elapsedMs, minutesToMilliseconds(paper.durationMin));
  return addMilliseconds(paper.startedAt, usedMs);
}

export function computeTimeUsed({ startedAt, submittedAt, durationMin }: PaperSummary) {
  const minutes =
    differenceInMilliseconds(submittedAt ?? startedAt, startedAt) / minutesToMilliseconds(1);
  return { usedMinutes: Math.ceil(minutes), isTimedOut: minutes >= durationMin };
}

export function getUrgency(remainingSeconds: number): Urgency {
  if (remainingSeconds <= CRITICAL_SECONDS) return 'critical';
  return remainingSeconds <= WARNING_SECONDS ? 'warning' : 'normal';
}
