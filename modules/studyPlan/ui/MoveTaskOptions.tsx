import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import type { PlanTaskRead, StudyPlanRead } from '@/lib/api/generated';

import { useDayFormatter } from './useDayFormatter';
import { useTaskText } from './useTaskText';
import { listDayTasks, type TaskPosition } from '../logic/tasks';
import { DAYS } from '../logic/week';

const STEPS = [
  { direction: 'up', indexDelta: -1 },
  { direction: 'down', indexDelta: 1 },
] as const;

interface MoveTaskOptionsProps {
  plan: StudyPlanRead;
  task: PlanTaskRead;
  today: number;
  onMove: (position: TaskPosition) => void;
}

/** The moves that a drag offers, as buttons. */
export function MoveTaskOptions({ plan, task, today, onMove }: MoveTaskOptionsProps) {
  const { t } = useTranslation();
  const { title } = useTaskText(task);
  const formatDay = useDayFormatter(plan.weekStart, today);
  const dayTasks = listDayTasks(plan.tasks, task.day);
  const index = dayTasks.indexOf(task);
  const otherDays = DAYS.filter((day) => day >= today && day !== task.day);

  function moveTask(position: TaskPosition) {
    onMove(position);
    AccessibilityInfo.announceForAccessibility(
      t('studyPlan.move.done', { day: formatDay(position.day), position: position.index + 1 }),
    );
  }

  return (
    <>
      <Text role="heading" variant="title2">
        {t('studyPlan.move.title', { task: title })}
      </Text>
      <View className="flex-row gap-2">
        {STEPS.map(({ direction, indexDelta }) => (
          <Button
            key={direction}
            variant="outline"
            size="medium"
            icon={`arrow-${direction}`}
            label={t(`studyPlan.move.${direction}`)}
            isDisabled={dayTasks[index + indexDelta] === undefined}
            onPress={() => moveTask({ day: task.day, index: index + indexDelta })}
            className="flex-1 px-2"
          />
        ))}
      </View>
      {otherDays.length > 0 && (
        <SectionHeading variant="overline" title={t('studyPlan.move.toDay')} />
      )}
      <View className="flex-row flex-wrap gap-2">
        {otherDays.map((day) => (
          <Chip
            key={day}
            label={formatDay(day)}
            onPress={() => moveTask({ day, index: listDayTasks(plan.tasks, day).length })}
          />
        ))}
      </View>
    </>
  );
}
