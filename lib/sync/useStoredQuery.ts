import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccountScope } from '@/lib/account/accountScope';

import type { OutboxEntry } from './Outbox';
import {
  applyNewerEntries,
  buildRefreshOptions,
  buildSnapshotOptions,
  type StoredQuery,
} from './storedQuery';

const NO_ENTRIES: OutboxEntry[] = [];

interface RefreshOptions {
  /** When false, only the local copy is read. */
  enabled?: boolean;
  refetchInterval?: number | false;
  staleTime?: number;
}

export interface StoredQueryResult<T> {
  /** The local copy, with every outbox entry that it does not yet include applied. */
  data: T | undefined;
  error: Error | null;
  isFetching: boolean;
  /** True while the refresh waits for a connection. */
  isPaused: boolean;
  refetch: () => void;
}

/** Returns the local copy at once, and refreshes it from the server. */
export function useStoredQuery<T>(
  query: StoredQuery<T>,
  options?: RefreshOptions,
): StoredQueryResult<T> {
  const scope = useAccountScope();
  const { data: snapshot, isPending: isReadingSnapshot } = useQuery(
    buildSnapshotOptions(scope, query),
  );
  const refresh = useQuery({ ...buildRefreshOptions(scope, query), ...options });

  const { applyEntry } = query;
  const entries = useStore(scope.outbox.store, (state) =>
    applyEntry ? state.entries : NO_ENTRIES,
  );
  const data = useMemo(
    () => (snapshot ? applyNewerEntries(snapshot, entries, applyEntry) : undefined),
    [applyEntry, entries, snapshot],
  );

  return {
    data,
    // Withheld while the snapshot loads, so that an error view never flashes before stored data.
    error: isReadingSnapshot ? null : refresh.error,
    isFetching: refresh.isFetching,
    isPaused: !isReadingSnapshot && refresh.isPaused,
    refetch: () => void refresh.refetch(),
  };
}
