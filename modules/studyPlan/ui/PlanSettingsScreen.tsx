import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useHomeQuery } from '@/modules/home/data/queries';
import { useTopicsQuery } from '@/modules/practice/data/topics';

import { PlanSettingsForm } from './PlanSettingsForm';

export function PlanSettingsScreen() {
  const { t } = useTranslation();
  const homeQuery = useHomeQuery();
  const topicsQuery = useTopicsQuery();

  if (homeQuery.data && topicsQuery.data) {
    return (
      <PlanSettingsForm topics={topicsQuery.data} savedSettings={homeQuery.data.plan?.settings} />
    );
  }
  return (
    <Screen header={<Header title={t('studyPlan.settings.edit')} />}>
      <QueryFallback query={homeQuery.data ? topicsQuery : homeQuery}>
        <Skeleton className="h-[116px] rounded-card" />
        <Skeleton className="h-72 rounded-card" />
      </QueryFallback>
    </Screen>
  );
}
