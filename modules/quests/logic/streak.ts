import { differenceInCalendarDays, parseISO } from 'date-fns';

import type { StreakRead } from '@/lib/api/generated';

/** Returns `streak` as of `today`, with the `activeDates` that the server has not yet seen. */
export function projectStreak(
  streak: StreakRead,
  activeDates: string[],
  today: string,
): StreakRead {
  const extendedStreak = [...activeDates].sort().reduce(addActiveDate, streak);
  return countDaysSinceActive(extendedStreak, today) > 1
    ? { ...extendedStreak, current: 0 }
    : extendedStreak;
}

function addActiveDate(streak: StreakRead, localDate: string): StreakRead {
  const dayCount = countDaysSinceActive(streak, localDate);
  if (dayCount <= 0) return streak;
  const current = dayCount === 1 ? streak.current + 1 : 1;
  return {
    current,
    best: Math.max(streak.best, current),
    recentDates: [...streak.recentDates, localDate],
  };
}

function countDaysSinceActive({ recentDates }: StreakRead, localDate: string): number {
  const lastActiveDate = recentDates.at(-1);
  if (lastActiveDate === undefined) return Infinity;
  return differenceInCalendarDays(parseISO(localDate), parseISO(lastActiveDate));
}
