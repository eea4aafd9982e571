import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { TabHeader } from '@/components/Header';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ListSkeleton, Skeleton } from '@/components/Skeleton';
import { useQuotaGuard } from '@/modules/usage/ui/useQuotaGuard';

import { DeleteQuestionDialog } from './DeleteQuestionDialog';
import { QuestionList } from './QuestionList';
import { useHistoryQuery } from '../data/queries';

function EmptyHistory() {
  const { t } = useTranslation();
  const { guardAction, quotaSheet } = useQuotaGuard('scans');
  return (
    <>
      <EmptyState
        illustration="steps"
        title={t('history.empty.title')}
        message={t('history.empty.message')}
        action={{
          icon: 'camera',
          label: t('history.empty.scan'),
          onPress: () => guardAction(() => router.navigate('/scan')),
        }}
        secondaryAction={{
          label: t('history.empty.type'),
          onPress: () => guardAction(() => router.navigate('/type')),
        }}
      />
      {quotaSheet}
    </>
  );
}

export function HistoryScreen() {
  const { t } = useTranslation();
  const query = useHistoryQuery();
  const [deletionId, setDeletionId] = useState<string>();
  const items = query.data;

  function renderContent() {
    if (items === undefined) {
      return (
        <QueryFallback query={query}>
          <Skeleton className="h-[52px] rounded-control" />
          <Skeleton className="my-1.5 w-20" />
          <ListSkeleton rowCount={5} />
        </QueryFallback>
      );
    }
    if (items.length === 0) return <EmptyHistory />;
    return <QuestionList items={items} onDelete={setDeletionId} />;
  }

  return (
    <>
      <Screen header={<TabHeader title={t('history.title')} />} isScrollable={!items?.length}>
        {renderContent()}
      </Screen>
      <DeleteQuestionDialog questionId={deletionId} onClose={() => setDeletionId(undefined)} />
    </>
  );
}
