import { format, type Locale as DateLocale } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { zhCN } from 'date-fns/locale/zh-CN';
import { zhTW } from 'date-fns/locale/zh-TW';

import type { Locale } from '@/lib/api/generated';

const DATE_LOCALES: Record<Locale, DateLocale> = {
  en: enGB,
  'zh-Hans': zhCN,
  'zh-Hant': zhTW,
};

const DATE_PATTERNS = {
  dayMonth: { en: 'd MMM', zh: 'M月d日' },
  dayMonthYear: { en: 'd MMMM yyyy', zh: 'yyyy年M月d日' },
  weekday: { en: 'EEEE', zh: 'EEEE' },
  weekdayShort: { en: 'EEE', zh: 'EEE' },
  weekdayDayMonth: { en: 'EEEE d MMMM', zh: 'M月d日 EEEE' },
};

export function formatDate(
  date: Date | string,
  style: keyof typeof DATE_PATTERNS,
  locale: Locale,
): string {
  const pattern = DATE_PATTERNS[style][locale === 'en' ? 'en' : 'zh'];
  return format(date, pattern, { locale: DATE_LOCALES[locale] });
}

export function formatClockTime(date: Date | string): string {
  return format(date, 'HH:mm');
}

/** Returns the calendar date of `date` in the phone's time zone, as the API writes dates. */
export function formatLocalDate(date: Date | string): string {
  return format(date, 'yyyy-MM-dd');
}

export function splitSeconds(totalSeconds: number): { minutes: number; seconds: number } {
  return { minutes: Math.floor(totalSeconds / 60), seconds: totalSeconds % 60 };
}

/** Writes 65 as "1:05". */
export function formatCountdown(totalSeconds: number): string {
  const { minutes, seconds } = splitSeconds(totalSeconds);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}
