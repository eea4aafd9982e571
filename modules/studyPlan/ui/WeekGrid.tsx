import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { PlanTaskRead, StudyPlanRead } from '@/lib/api/generated';
import { formatDate } from '@/lib/i18n/dates';
import { mergeClasses } from '@/lib/theme/classNames';
import { TONES } from '@/lib/theme/tones';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';
import { useTheme } from '@/lib/theme/useTheme';
import { ACTIVITIES } from '@/modules/home/ui/activities';
import { useLocale } from '@/state/preferences';

import { listDayTasks, sumMinutes } from '../logic/tasks';
import { DAYS, getDayDate } from '../logic/week';

function TaskCell({ task }: { task: PlanTaskRead }) {
  const { colors } = useTheme();
  const { icon, tone } = ACTIVITIES[task.kind];
  const { foreground, background } = TONES[task.done ? 'neutral' : tone];
  return (
    <View
      className="h-8 flex-row items-center justify-center gap-0.5 rounded-[10px]"
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={task.done ? 'checkmark' : icon} size={13} color={foreground} />
      <Text
        variant="caption"
        weight="semibold"
        color={foreground}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {task.estMin}
      </Text>
    </View>
  );
}

interface DayColumnProps {
  date: Date;
  tasks: PlanTaskRead[];
  isToday: boolean;
  isPast: boolean;
  onPress: () => void;
}

function DayColumn({ date, tasks, isToday, isPast, onPress }: DayColumnProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const day = formatDate(date, 'weekdayDayMonth', locale);

  return (
    <PressableScale
      aria-label={t('studyPlan.dayLabel', { day, ...sumMinutes(tasks) })}
      disabled={isPast && tasks.length === 0}
      onPress={onPress}
      className={mergeClasses('flex-1 gap-1 rounded-[13px] p-[3px] pt-1', isToday && 'bg-primary')}
    >
      <View className="items-center">
        <Text
          variant="caption"
          color={isToday ? 'onPrimary' : 'textMuted'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {formatDate(date, 'weekdayShort', locale)}
        </Text>
        <Text
          variant="headline"
          color={isToday ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {date.getDate()}
        </Text>
      </View>
      {tasks.map((task) => (
        <TaskCell key={task.id} task={task} />
      ))}
    </PressableScale>
  );
}

interface WeekGridProps {
  plan: StudyPlanRead;
  today: number;
  onSelectDay: (day: number) => void;
  onEditSettings: () => void;
}

export function WeekGrid({ plan, today, onSelectDay, onEditSettings }: WeekGridProps) {
  const { weekStart, tasks, settings } = plan;
  const { t } = useTranslation();
  const locale = useLocale();
  const minutes = sumMinutes(tasks);
  const formatDay = (day: number) => formatDate(getDayDate(weekStart, day), 'dayMonth', locale);

  return (
    <Card className="gap-2 p-2 pt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-2">
        <Text weight="semibold">
          {t('studyPlan.weekRange', { start: formatDay(0), end: formatDay(DAYS.length - 1) })}
        </Text>
        <View className="grow flex-row items-center justify-end gap-2">
          <ProgressBar
            value={minutes.done / Math.max(1, minutes.total)}
            className="h-1.5 min-w-6 max-w-14 grow"
          />
          <Text variant="caption" color="textMuted">
            {t('studyPlan.weekProgress', minutes)}
          </Text>
        </View>
      </View>
      <View className="flex-row items-start">
        {DAYS.map((day) => (
          <DayColumn
            key={day}
            date={getDayDate(weekStart, day)}
            tasks={listDayTasks(tasks, day)}
            isToday={day === today}
            isPast={day < today}
            onPress={() => onSelectDay(day)}
          />
        ))}
      </View>
      <Button
        variant="text"
        size="small"
        icon="options"
        trailingIcon="chevron-forward"
        label={t('studyPlan.settings.summary', {
          count: settings.topicIds.length,
          minutes: settings.dailyMinutes,
        })}
        onPress={onEditSettings}
        className="-mx-2 -mb-2 rounded-none border-t border-border"
      />
    </Card>
  );
}
