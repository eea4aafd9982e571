import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import type { PlanTaskRead, StudyPlanRead } from '@/lib/api/generated';
import { ACTIVITIES } from '@/modules/home/ui/activities';
import { MasteryRing } from '@/modules/practice/ui/MasteryRing';

import { useDayFormatter } from './useDayFormatter';
import { useTaskActions } from './useTaskActions';
import { useTaskText } from './useTaskText';
import { findNextTask } from '../logic/tasks';
import { getDayIndex, hasWeekEnded } from '../logic/week';

const LEADING_SIZE = 50;
const STATUS_ICONS = { missing: 'calendar', ended: 'calendar', finished: 'trophy' } as const;

interface LinkCardProps {
  leading: ReactNode;
  caption: string;
  title: string;
  detail: string;
  onPress: () => void;
}

function LinkCard({ leading, caption, title, detail, onPress }: LinkCardProps) {
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3 px-3.5 py-2.5">
      {leading}
      <View className="flex-1">
        <Text variant="caption" weight="semibold" color="primary">
          {caption}
        </Text>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </View>
      <View className="h-10 w-10 items-center justify-center rounded-full bg-primarySoft">
        <Icon name="arrow-forward" color="primary" />
      </View>
    </Card>
  );
}

function PlanStatusCard({ status }: { status: keyof typeof STATUS_ICONS }) {
  const { t } = useTranslation();
  return (
    <LinkCard
      leading={<IconTile icon={STATUS_ICONS[status]} size={LEADING_SIZE} />}
      caption={t('studyPlan.title')}
      title={t(`studyPlan.next.${status}.title`)}
      detail={t(`studyPlan.next.${status}.detail`)}
      onPress={() => router.navigate('/plan')}
    />
  );
}

interface TaskCardProps {
  plan: StudyPlanRead;
  task: PlanTaskRead;
  today: number;
}

function TaskCard({ plan, task, today }: TaskCardProps) {
  const { t } = useTranslation();
  const { openTask } = useTaskActions(plan);
  const taskText = useTaskText(task);
  const formatDay = useDayFormatter(plan.weekStart, today);
  const { icon, tone } = ACTIVITIES[task.kind];
  const otherDayKey = task.day < today ? 'missedCaption' : 'laterCaption';

  return (
    <LinkCard
      {...taskText}
      leading={
        task.mastery === null ? (
          <IconTile icon={icon} tone={tone} size={LEADING_SIZE} />
        ) : (
          <MasteryRing mastery={task.mastery} size={LEADING_SIZE} />
        )
      }
      caption={
        task.day === today
          ? t('studyPlan.next.caption')
          : t(`studyPlan.next.${otherDayKey}`, { day: formatDay(task.day) })
      }
      onPress={() => openTask(task)}
    />
  );
}

/** Opens the next task, or the Plan tab when there is none. */
export function NextTaskCard({ plan, now }: { plan: StudyPlanRead | null; now: Date }) {
  if (plan === null) return <PlanStatusCard status="missing" />;
  if (hasWeekEnded(plan.weekStart, now)) return <PlanStatusCard status="ended" />;

  const today = getDayIndex(plan.weekStart, now);
  const task = findNextTask(plan.tasks, today);
  if (task === undefined) return <PlanStatusCard status="finished" />;
  return <TaskCard plan={plan} task={task} today={today} />;
}
