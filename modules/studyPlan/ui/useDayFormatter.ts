import { useTranslation } from 'react-i18next';

import { formatDate } from '@/lib/i18n/dates';
import { useLocale } from '@/state/preferences';

import { getDayDate } from '../logic/week';

/** Returns a function that names a day of the plan: "Today" or its weekday. */
export function useDayFormatter(weekStart: string, today: number): (day: number) => string {
  const { t } = useTranslation();
  const locale = useLocale();
  return (day) =>
    day === today
      ? t('studyPlan.today')
      : formatDate(getDayDate(weekStart, day), 'weekday', locale);
}
