import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';

import { ReviewSession } from './ReviewSession';
import { useCardsQuery } from '../data/queries';

export function ReviewScreen() {
  const { t } = useTranslation();
  const query = useCardsQuery();

  if (query.data !== undefined) return <ReviewSession cards={query.data} />;
  return (
    <Screen header={<Header title={t('review.title')} />}>
      <QueryFallback query={query} className="grow">
        <Skeleton className="grow rounded-hero" />
        <Skeleton className="mt-12 h-[52px] rounded-control" />
      </QueryFallback>
    </Screen>
  );
}
