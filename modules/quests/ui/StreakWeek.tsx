import { eachDayOfInterval, endOfISOWeek, parseISO, startOfISOWeek } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatDate, formatLocalDate } from '@/lib/i18n/dates';
import { mergeClasses } from '@/lib/theme/classNames';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';
import { useLocale } from '@/state/preferences';

import type { QuestDay } from '../logic/quests';

interface StreakDayProps {
  date: Date;
  isToday: boolean;
  isActive: boolean;
}

function StreakDay({ date, isToday, isActive }: StreakDayProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const day = formatDate(date, 'weekday', locale);

  return (
    <View
      accessible
      role="img"
      aria-label={isActive ? t('quests.streak.activeDay', { day }) : day}
      className="items-center gap-1.5"
    >
      <Text
        variant="caption"
        weight={isToday ? 'bold' : 'medium'}
        color={isToday ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {formatDate(date, 'weekdayShort', locale)}
      </Text>
      <View
        className={mergeClasses(
          'h-9 w-9 items-center justify-center rounded-full bg-surfaceMuted',
          isToday && 'border-2 border-reward',
          isActive && (isToday ? 'bg-reward' : 'bg-highlightSoft'),
        )}
      >
        {isActive && (
          <Icon name={isToday ? 'flame' : 'checkmark'} color={isToday ? 'onReward' : 'highlight'} />
        )}
      </View>
    </View>
  );
}

/** Monday to Sunday, with a mark on each day that has a completed quest. */
export function StreakWeek({ questDay: { localDate, streak } }: { questDay: QuestDay }) {
  const today = parseISO(localDate);
  const dates = eachDayOfInterval({ start: startOfISOWeek(today), end: endOfISOWeek(today) });
  return (
    <View className="flex-row justify-between py-2">
      {dates.map((date) => (
        <StreakDay
          key={date.getDay()}
          date={date}
          isToday={formatLocalDate(date) === localDate}
          isActive={streak.recentDates.includes(formatLocalDate(date))}
        />
      ))}
    </View>
  );
}
