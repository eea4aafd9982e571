import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footer } from '@/components/Footer';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Screen } from '@/components/Screen';
import { checkConnection } from '@/lib/api/connectivity';
import { useUnsentCount } from '@/lib/sync/useUnsentCount';
import { useSavedTopicIds } from '@/modules/practice/data/savedItems';
import { useDueCardCount } from '@/modules/review/data/queries';

/** Offers what still works without a connection. */
export function OfflineScreen({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const dueCardCount = useDueCardCount() ?? 0;
  const savedTopicCount = useSavedTopicIds().length;
  const unsentCount = useUnsentCount();
  const connectionCheck = useMutation({ mutationFn: checkConnection });

  return (
    <Screen
      header={header}
      footer={
        <Footer>
          <Button
            icon="refresh"
            label={t('common.tryAgain')}
            isLoading={connectionCheck.isPending}
            onPress={() => connectionCheck.mutate()}
          />
        </Footer>
      }
    >
      <EmptyState
        illustration="offline"
        title={t('components.offline.title')}
        message={t('offline.message')}
      >
        <ListGroup>
          <ListItem
            icon="layers"
            tone="review"
            title={t('offline.review')}
            subtitle={t('offline.dueCount', { total: dueCardCount })}
            onPress={() => router.replace('/review')}
          />
          <ListItem
            icon="barbell"
            tone="practice"
            title={t('offline.practice')}
            subtitle={t('offline.savedCount', { total: savedTopicCount })}
            onPress={() => router.dismissTo('/practice')}
          />
          <ListItem
            icon="time"
            title={t('history.title')}
            subtitle={t('offline.historyDetail')}
            onPress={() => router.dismissTo('/history')}
          />
        </ListGroup>
        {unsentCount > 0 && (
          <Banner
            icon="cloud-upload-outline"
            title={t('components.offline.unsent', { count: unsentCount })}
            message={t('offline.syncLater')}
            className="-mt-2"
          />
        )}
      </EmptyState>
    </Screen>
  );
}
