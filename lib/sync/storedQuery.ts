import { queryOptions, type QueryMeta } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';

import type { AccountScope } from '@/lib/account/accountScope';
import type { Api } from '@/lib/api/generated';
import { attemptWrite } from '@/lib/storage/errors';
import { buildLocalQueryOptions } from '@/lib/storage/localQuery';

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

interface CachedSnapshot<T> extends Snapshot<T> {
  /** Present while storage is too full for this snapshot: the older data that it still holds. */
  outdatedCopy?: { data: T | undefined };
}

// A write stores only its difference from the previous one, so two must not overlap.
const snapshotMutex = new Mutex();

function getStorageKey(query: Pick<StoredQuery<unknown>, 'queryKey'>): string {
  return query.queryKey.join('/');
}

function getLocalCopy<T>(query: StoredQuery<T>): LocalCopy<T> {
  return query.localCopy ?? createDocumentCopy();
}

/** Options of the query that mirrors the stored snapshot; its data is null when none is stored. */
export function buildSnapshotOptions<T>({ storage }: AccountScope, query: StoredQuery<T>) {
  return buildLocalQueryOptions<CachedSnapshot<T> | null>(
    ['snapshot', ...query.queryKey],
    async () => (await getLocalCopy(query).readSnapshot(storage, getStorageKey(query))) ?? null,
  );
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
      if (!signal.aborted) await saveSnapshot(scope, query, { data, sentSequence });
      return data;
    },
    meta: query.meta,
    structuralSharing: false,
  });
}

function readSnapshot<T>(scope: AccountScope, query: StoredQuery<T>) {
  return scope.queryClient.ensureQueryData(buildSnapshotOptions(scope, query));
}

/** Returns the stored server data, without outbox entries applied. */
export async function readStoredData<T>(
  scope: AccountScope,
  query: StoredQuery<T>,
): Promise<T | undefined> {
  return (await readSnapshot(scope, query))?.data;
}

/** Returns `snapshot.data` with every outbox entry that it does not yet include applied. */
export function applyNewerEntries<T>(
  snapshot: Snapshot<T>,
  entries: OutboxEntry[],
  applyEntry: StoredQuery<T>['applyEntry'],
): T {
  if (!applyEntry) return snapshot.data;
  return entries
    .filter((entry) => entry.sequence > snapshot.sentSequence)
    .reduce((data, entry) => applyEntry(data, entry), snapshot.data);
}

/** Returns what `useStoredQuery` shows, without a request. */
export async function readCurrentData<T>(
  scope: AccountScope,
  query: StoredQuery<T>,
): Promise<T | undefined> {
  const snapshot = await readSnapshot(scope, query);
  if (snapshot === null) return undefined;
  return applyNewerEntries(snapshot, scope.outbox.store.getState().entries, query.applyEntry);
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
  await saveSnapshot(scope, query, { data, sentSequence });
  scope.queryClient.setQueryData(query.queryKey, data);
}

function saveSnapshot<T>(
  scope: AccountScope,
  query: StoredQuery<T>,
  snapshot: Snapshot<T>,
): Promise<void> {
  return snapshotMutex.runExclusive(async () => {
    const previous = await readSnapshot(scope, query);
    const storedData = (previous?.outdatedCopy ?? previous)?.data;
    // The server keeps this data, so full storage must not stop it from being shown.
    const isStored = await attemptWrite(
      getLocalCopy(query).writeSnapshot(scope.storage, getStorageKey(query), snapshot, storedData),
    );
    scope.queryClient.setQueryData(
      buildSnapshotOptions(scope, query).queryKey,
      isStored ? snapshot : { ...snapshot, outdatedCopy: { data: storedData } },
    );
  });
}
