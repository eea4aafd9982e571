import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/components/SectionHeading';
import type { StudyPlanRead } from '@/lib/api/generated';

import { useDayFormatter } from './useDayFormatter';
import { listDayTasks, sumMinutes } from '../logic/tasks';

interface DayHeadingProps {
  plan: StudyPlanRead;
  day: number;
  today: number;
}

export function DayHeading({ plan, day, today }: DayHeadingProps) {
  const { t } = useTranslation();
  const formatDay = useDayFormatter(plan.weekStart, today);
  const { done, total } = sumMinutes(listDayTasks(plan.tasks, day));

  function describeMinutes(): string {
    if (total === 0) return t('studyPlan.dayEmpty');
    if (done === total) return t('studyPlan.dayDone');
    return t(day === today || done > 0 ? 'studyPlan.minutesToGo' : 'studyPlan.minutes', {
      count: total - done,
    });
  }

  return (
    <SectionHeading
      title={day < today ? t('studyPlan.pastDay', { day: formatDay(day) }) : formatDay(day)}
      detail={describeMinutes()}
      className="pb-2.5 pt-2.5"
    />
  );
}
