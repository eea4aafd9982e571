import { compareDesc } from 'date-fns';
import { useMemo } from 'react';

import type { AccountScope } from '@/lib/account/accountScope';
import type { PaperRead, PaperSummary } from '@/lib/api/generated';
import { zPaperSummary } from '@/lib/api/generated/zod.gen';
import type { OutboxEntry } from '@/lib/sync/Outbox';
import { createCollectionCopy, fetchCollection, type Collection } from '@/lib/sync/collection';
import { createEvictableCopy } from '@/lib/sync/localCopy';
import { readStoredData, saveStoredData, type StoredQuery } from '@/lib/sync/storedQuery';
import { useStoredQuery, type StoredQueryResult } from '@/lib/sync/useStoredQuery';

import { applyPaperAction, applySummaryAction } from '../logic/submission';

function applyListEntry(papers: Collection<PaperSummary>, { action }: OutboxEntry) {
  if (action.kind !== 'paper.submit') return papers;
  return { ...papers, records: papers.records.map((paper) => applySummaryAction(paper, action)) };
}

const papersQuery: StoredQuery<Collection<PaperSummary>> = {
  queryKey: ['papers'],
  fetchData: (api, { signal, previousData }) =>
    fetchCollection(previousData, (cursor) => api.listPaperChanges({ query: { cursor }, signal })),
  applyEntry: applyListEntry,
  localCopy: createCollectionCopy(),
  meta: { refetchAfterSync: true },
};

/** Returns every paper, newest first. */
export function usePapersQuery(): StoredQueryResult<PaperSummary[]> {
  const query = useStoredQuery(papersQuery);
  const records = query.data?.records;
  const data = useMemo(
    () => records?.slice().sort((left, right) => compareDesc(left.startedAt, right.startedAt)),
    [records],
  );
  return { ...query, data };
}

export function invalidatePapers({ queryClient }: AccountScope): void {
  void queryClient.invalidateQueries({ queryKey: papersQuery.queryKey });
}

function buildPaperQuery(paperId: string): StoredQuery<PaperRead> {
  return {
    queryKey: ['paper', paperId],
    fetchData: (api, { signal }) => api.getPaper({ path: { paperId }, signal }),
    applyEntry: (paper, { action }) => applyPaperAction(paper, action),
    localCopy: createEvictableCopy((paper) => paper.startedAt),
    meta: { refetchAfterSync: true },
  };
}

export function usePaperQuery(paperId: string): StoredQueryResult<PaperRead> {
  return useStoredQuery(useMemo(() => buildPaperQuery(paperId), [paperId]));
}

/** Stores a downloaded paper, so that its results and its list row need no connection. */
export async function storePaper(scope: AccountScope, paper: PaperRead): Promise<void> {
  await saveStoredData(scope, buildPaperQuery(paper.id), paper);

  const { records = [], cursor = 0 } = (await readStoredData(scope, papersQuery)) ?? {};
  const otherRecords = records.filter(({ id }) => id !== paper.id);
  const papers = { cursor, records: [...otherRecords, zPaperSummary.parse(paper)] };
  // The new snapshot counts as including every sent entry, which the stored one may not.
  const { entries } = scope.outbox.store.getState();
  await saveStoredData(scope, papersQuery, entries.reduce(applyListEntry, papers));
  invalidatePapers(scope);
}
