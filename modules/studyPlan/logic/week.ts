import { addDays, differenceInCalendarDays, parseISO } from 'date-fns';

export const DAYS = [0, 1, 2, 3, 4, 5, 6];

export function getDayDate(weekStart: string, day: number): Date {
  return addDays(parseISO(weekStart), day);
}

/** Returns the days since `weekStart`, which is outside DAYS if `now` is in another week. */
export function getDayIndex(weekStart: string, now: Date): number {
  return differenceInCalendarDays(now, parseISO(weekStart));
}

export function hasWeekEnded(weekStart: string, now: Date): boolean {
  return getDayIndex(weekStart, now) >= DAYS.length;
}
