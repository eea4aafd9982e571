import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { TabHeader } from '@/components/Header';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ListSkeleton, Skeleton } from '@/components/Skeleton';
import { useNow } from '@/lib/useNow';
import { useHomeQuery } from '@/modules/home/data/queries';
import { DATE_CHECK_INTERVAL_MS } from '@/modules/quests/data/useQuestDay';

import { RegenerateButton } from './RegenerateButton';
import { WeekPlan } from './WeekPlan';
import { getDayIndex, hasWeekEnded } from '../logic/week';

function openPlanSettings() {
  router.navigate('/plan-settings');
}

/** What is shown while there is no plan for this week. */
function MissingPlan({ query }: { query: ReturnType<typeof useHomeQuery> }) {
  const { t } = useTranslation();

  if (query.data === undefined) {
    return (
      <QueryFallback query={query}>
        <Skeleton className="h-[200px] rounded-card" />
        <ListSkeleton />
      </QueryFallback>
    );
  }
  if (query.data.plan === null) {
    return (
      <EmptyState
        illustration="steps"
        title={t('studyPlan.settings.title')}
        message={t('studyPlan.settings.message')}
        action={{
          icon: 'calendar',
          label: t('studyPlan.settings.start'),
          onPress: openPlanSettings,
        }}
      />
    );
  }
  return (
    <EmptyState
      illustration="steps"
      title={t('studyPlan.newWeek.title')}
      message={t('studyPlan.newWeek.message')}
      action={{
        icon: 'refresh',
        label: t('common.tryAgain'),
        isLoading: query.isFetching,
        onPress: query.refetch,
      }}
    />
  );
}

export function StudyPlanScreen() {
  const { t } = useTranslation();
  const now = useNow(DATE_CHECK_INTERVAL_MS);
  const query = useHomeQuery();
  const plan = query.data?.plan;

  if (!plan || hasWeekEnded(plan.weekStart, now)) {
    return (
      <Screen header={<TabHeader title={t('studyPlan.title')} />}>
        <MissingPlan query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      header={<TabHeader title={t('studyPlan.title')} actions={<RegenerateButton />} />}
      isScrollable={false}
    >
      <WeekPlan
        plan={plan}
        today={getDayIndex(plan.weekStart, now)}
        onEditSettings={openPlanSettings}
      />
    </Screen>
  );
}
