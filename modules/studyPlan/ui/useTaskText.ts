import { useTranslation } from 'react-i18next';

import type { PlanTaskRead } from '@/lib/api/generated';
import { useLocale } from '@/state/preferences';

export function useTaskText({ kind, topic, estMin }: PlanTaskRead) {
  const { t } = useTranslation();
  const locale = useLocale();
  return {
    title: topic?.name[locale] ?? t(`studyPlan.taskTitles.${kind}`),
    detail: t(`studyPlan.taskDetails.${kind}`, { count: estMin }),
  };
}
