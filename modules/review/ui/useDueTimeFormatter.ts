import { differenceInCalendarDays, isSameYear } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { formatClockTime, formatDate } from '@/lib/i18n/dates';
import { useLocale } from '@/state/preferences';

/** Returns a function that writes a future due time as "Tomorrow at 09:30". */
export function useDueTimeFormatter(now: Date): (dueAt: string) => string {
  const { t } = useTranslation();
  const locale = useLocale();

  return (dueAt) => {
    const time = formatClockTime(dueAt);
    const dayCount = differenceInCalendarDays(dueAt, now);
    if (dayCount === 0) return t('review.dueAt.today', { time });
    if (dayCount === 1) return t('review.dueAt.tomorrow', { time });
    const dateStyle = isSameYear(dueAt, now) ? 'weekdayDayMonth' : 'dayMonthYear';
    return t('review.dueAt.date', { date: formatDate(dueAt, dateStyle, locale), time });
  };
}
