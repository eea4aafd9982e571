import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/Header';
import { AppMark } from '@/components/Illustration';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { formatDate } from '@/lib/i18n/dates';
import { useIsCompactWidth } from '@/lib/useIsCompactWidth';
import { useNow } from '@/lib/useNow';
import { ResumePaperCard } from '@/modules/papers/ui/ResumePaperCard';
import { DATE_CHECK_INTERVAL_MS, useQuestDay } from '@/modules/quests/data/useQuestDay';
import { QuestsCard } from '@/modules/quests/ui/QuestsCard';
import { StreakButton } from '@/modules/quests/ui/StreakButton';
import { useDueCardCount } from '@/modules/review/data/queries';
import { NextTaskCard } from '@/modules/studyPlan/ui/NextTaskCard';
import { applyDailyReset } from '@/modules/usage/logic/quota';
import { useQuotaGuard } from '@/modules/usage/ui/useQuotaGuard';
import { useLocale } from '@/state/preferences';

import { ActivityTiles } from './ActivityTiles';
import { AskCard } from './AskCard';
import { ACTIVITIES, type ActivityName } from './activities';
import { useHomeQuery } from '../data/queries';
import { getDayPeriod } from '../logic/greeting';

export function HomeScreen() {
  const { t } = useTranslation();
  const locale = useLocale();
  const isCompact = useIsCompactWidth();
  const now = useNow(DATE_CHECK_INTERVAL_MS);
  const query = useHomeQuery();
  const home = query.data;
  const questDay = useQuestDay();
  // The downloaded cards also reflect offline grades and the passing of time.
  const dueCardCount = useDueCardCount() ?? home?.dueCardCount ?? 0;
  const { guardAction, quotaSheet } = useQuotaGuard('scans');

  function openActivity(activity: ActivityName) {
    const openRoute = () => router.navigate(ACTIVITIES[activity].href);
    if (activity === 'scan') guardAction(openRoute);
    else openRoute();
  }

  const header = (
    <TabHeader
      caption={formatDate(now, 'weekdayDayMonth', locale)}
      title={t(`home.greetings.${getDayPeriod(now)}`)}
      leading={!isCompact && <AppMark />}
      actions={questDay && <StreakButton questDay={questDay} />}
    />
  );

  return (
    <Screen header={header}>
      {home && <OfflineBanner message={t('home.offline')} />}
      <ResumePaperCard />
      <AskCard
        usage={home && applyDailyReset(home.usage, now)}
        onScan={() => openActivity('scan')}
        onType={() => guardAction(() => router.navigate('/type'))}
      />
      <ActivityTiles dueCardCount={dueCardCount} onOpenActivity={openActivity} />
      {home && questDay ? (
        <>
          <NextTaskCard plan={home.plan} now={now} />
          <QuestsCard quests={questDay.quests} onOpenActivity={openActivity} />
        </>
      ) : (
        <QueryFallback query={query}>
          <Skeleton className="h-[76px] rounded-card" />
          <Skeleton className="h-[150px] rounded-card" />
        </QueryFallback>
      )}
      {quotaSheet}
    </Screen>
  );
}
