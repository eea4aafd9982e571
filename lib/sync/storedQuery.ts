import { queryOptions, type QueryMeta } from '@tanstack/react-query';

import type { AccountScope } from '@/lib/account/accountScope';
import type { Api } from '@/lib/api/generated';

import type { OutboxEntry } from './Outbox';
import { createDocumentCopy, type LocalCopy, type Snapshot } from './localCopy';

/** Server data that is also kept on the phone, so that it opens offline from a cold start. */
export interface StoredQuery<T> {
  /** Joined with "/", it is also the storage key. */
  queryKey: readonly string[];
  fetchData(api: Api, context: { signal: AbortSignal; previousData: T | undefined }): Promise<T>;
  /**
   * Shows an outbox entry's effect until a later fetch includes it. After a lost response the
   * data may already include the entry, so applying it again must be harmless.
   */
  applyEntry?: (data: T, entry: OutboxEntry) => T;
  localCopy?: LocalCopy<T>;
  meta?: QueryMeta;
}

function getStorageKey(query: Pick<StoredQuery<unknown>, 'queryKey'>): string {
  return query.queryKey.join('/');
}

function getLocalCopy<T>(query: StoredQuery<T>): LocalCopy<T> {
  return query.localCopy ?? createDocumentCopy();
}

/** Options of the query that mirrors the stored snapshot; its data is null when none is stored. */
export function buildSnapshotOptions<T>({ storage }: AccountScope, query: StoredQuery<T>) {
  return queryOptions({
    queryKey: ['snapshot', ...query.queryKey],
    queryFn: async () =>
      (await getLocalCopy(query).readSnapshot(storage, getStorageKey(query))) ?? null,
    networkMode: 'always',
    staleTime: 'static',
  });
}

/** Options of the query that fetches from the server and replaces the stored snapshot. */
export function buildRefreshOptions<T>(scope: AccountScope, query: StoredQuery<T>) {
  return queryOptions({
    queryKey: query.queryKey,
    queryFn: async ({ signal }) => {
      const previousData = await readStoredData(scope, query);
      // Read before the request: entries acknowledged during it may be missing from the response.
      const { sentSequence } = scope.outbox.store.getState();
      const data = await query.fetchData(scope.api, { signal, previousData });
      await saveSnapshot(scope, query, { data, sentSequence }, previousData);
      return data;
    },
    meta: query.meta,
    structuralSharing: false,
  });
}

/** Returns the stored server data, without outbox entries applied. */
export async function readStoredData<T>(
  scope: AccountScope,
  query: StoredQuery<T>,
): Promise<T | undefined> {
  const snapshot = await scope.queryClient.ensureQueryData(buildSnapshotOptions(scope, query));
  return snapshot?.data;
}

/** Stores server data that arrived another way, such as in a mutation's response. */
export async function saveStoredData<T>(
  scope: AccountScope,
  query: StoredQuery<T>,
  data: T,
): Promise<void> {
  // A refresh that started earlier would overwrite `data` with an older response.
  await scope.queryClient.cancelQueries({ queryKey: query.queryKey, exact: true });
  const { sentSequence } = scope.outbox.store.getState();
  await saveSnapshot(scope, query, { data, sentSequence }, await readStoredData(scope, query));
  scope.queryClient.setQueryData(query.queryKey, data);
}

async function saveSnapshot<T>(
  scope: AccountScope,
  query: StoredQuery<T>,
  snapshot: Snapshot<T>,
  previousData: T | undefined,
): Promise<void> {
  await getLocalCopy(query).writeSnapshot(
    scope.storage,
    getStorageKey(query),
    snapshot,
    previousData,
  );
  scope.queryClient.setQueryData(buildSnapshotOptions(scope, query).queryKey, snapshot);
}
