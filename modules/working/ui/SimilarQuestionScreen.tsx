import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useQuestionQuery } from '@/modules/solution/data/queries';
import { useLocale } from '@/state/preferences';

import { SimilarItemScreen } from './SimilarItemScreen';
import { useSimilarQuestionQuery } from '../data/similar';

export function SimilarQuestionScreen({ questionId }: { questionId: string }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [roundIndex, setRoundIndex] = useState(0);
  const query = useSimilarQuestionQuery(questionId, roundIndex);
  const { topicId, topicName } = useQuestionQuery(questionId).data ?? {};
  const startNextRound = () => setRoundIndex(roundIndex + 1);
  const header = (
    <Header
      title={t('working.similar.title')}
      actions={<Badge label={t('working.similar.free')} />}
    />
  );

  if (query.data === undefined) {
    return (
      <Screen header={header}>
        <QueryFallback query={query}>
          <Skeleton className="h-40 rounded-card" />
          <Skeleton className="mt-6 h-14 rounded-control" />
        </QueryFallback>
      </Screen>
    );
  }
  if (query.data.item === null) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="search"
          title={t('working.similar.none.title')}
          message={t('working.similar.none.message')}
          action={{
            label: t('working.similar.none.action'),
            onPress: () => router.dismissTo(topicId ? `/practice?topicId=${topicId}` : '/practice'),
          }}
          secondaryAction={{ label: t('common.tryAgain'), onPress: startNextRound }}
        />
      </Screen>
    );
  }
  return (
    <SimilarItemScreen
      header={header}
      item={query.data.item}
      caption={topicName?.[locale] ?? t('ask.subjects.math')}
      onNext={startNextRound}
    />
  );
}
