import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { checkConnection } from '@/lib/api/connectivity';
import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';

import { EmptyState } from './EmptyState';
import { ListSkeleton, SkeletonGroup } from './Skeleton';

type QueryFallbackProps = PropsWithChildren<{
  /** The result of `useQuery` or `useStoredQuery`. */
  query: { error: Error | null; isFetching: boolean; isPaused: boolean; refetch: () => unknown };
  className?: string;
}>;

/** The offline, error or pending state of a query without data. `children` are its skeleton. */
export function QueryFallback({ query, className, children }: QueryFallbackProps) {
  const { t } = useTranslation();
  const retryAction = {
    icon: 'refresh',
    isLoading: query.isFetching,
    onPress: () => {
      void checkConnection();
      query.refetch();
    },
  } as const;

  if (query.isPaused || hasErrorCode(query.error, 'offline')) {
    return (
      <EmptyState
        illustration="offline"
        title={t('components.offline.title')}
        message={t('components.offline.message')}
        action={{ ...retryAction, label: t('common.tryAgain') }}
        className={className}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        illustration="error"
        title={t('components.loadFailed')}
        message={getErrorMessage(query.error, t)}
        action={{ ...retryAction, label: t('common.retry') }}
        className={className}
      />
    );
  }
  return <SkeletonGroup className={className}>{children ?? <ListSkeleton />}</SkeletonGroup>;
}
