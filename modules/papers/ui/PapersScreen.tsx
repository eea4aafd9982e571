import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { ListSkeleton, Skeleton } from '@/components/Skeleton';

import { PaperRow } from './PaperRow';
import { PaperStatistics } from './PaperStatistics';
import { PapersHero } from './PapersHero';
import { ResumePaperCard } from './ResumePaperCard';
import { useActiveRun } from '../data/activeRun';
import { usePapersQuery } from '../data/queries';

export function PapersScreen() {
  const { t } = useTranslation();
  const query = usePapersQuery();
  const runningPaperId = useActiveRun()?.paper.id;
  const papers = query.data?.filter(({ id }) => id !== runningPaperId) ?? [];

  const listHeader = (
    <View className="gap-3 px-4 pb-3 pt-1">
      {query.data && <OfflineBanner message={t('papers.offline')} />}
      <PapersHero />
      <ResumePaperCard />
      <PaperStatistics papers={papers} />
      {papers.length > 0 && <SectionHeading title={t('papers.list.past')} />}
    </View>
  );
  const emptyView = query.data ? (
    <EmptyState
      illustration="steps"
      title={t('papers.list.empty.title')}
      message={t('papers.list.empty.message')}
      className="px-4"
    />
  ) : (
    <QueryFallback query={query} className="px-4">
      <Skeleton className="h-[68px] rounded-card" />
      <ListSkeleton />
    </QueryFallback>
  );

  return (
    <Screen header={<Header title={t('papers.list.title')} />} isScrollable={false}>
      <FlashList
        data={papers}
        keyExtractor={(paper) => paper.id}
        renderItem={({ item, index }) => (
          <PaperRow paper={item} isFirst={index === 0} isLast={index === papers.length - 1} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyView}
        ListFooterComponent={<View className="h-16" />}
      />
    </Screen>
  );
}
