import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccountScope } from '@/lib/account/accountScope';

import { getUnsentEntries } from './Outbox';

async function refetchSyncedQueries(queryClient: QueryClient): Promise<void> {
  const filters: QueryFilters = { predicate: (query) => query.meta?.refetchAfterSync === true };
  // Invalidation alone joins a query's first fetch, whose response may predate the sync.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Sends the outbox whenever it has unsent entries, then refetches the queries that they affect. */
export function useOutboxFlush(): void {
  const { outbox } = useAccountScope();
  const queryClient = useQueryClient();
  const newestUnsentId = useStore(outbox.store, (state) => getUnsentEntries(state).at(-1)?.id);

  // As a query, the flush pauses offline, resumes on reconnection and retries with backoff.
  useQuery({
    queryKey: ['outbox-flush', newestUnsentId],
    queryFn: () => outbox.flushEntries().then(() => null),
    enabled: newestUnsentId !== undefined,
    retry: true,
    gcTime: 0,
  });

  useEffect(
    () =>
      outbox.store.subscribe((state, previousState) => {
        if (state.sentSequence !== previousState.sentSequence)
          void refetchSyncedQueries(queryClient);
      }),
    [outbox, queryClient],
  );
}
