import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccountScope } from '@/lib/account/accountScope';
import type { QuestionSummary } from '@/lib/api/generated';
import { createCollectionCopy, fetchCollection, type Collection } from '@/lib/sync/collection';
import type { StoredQuery } from '@/lib/sync/storedQuery';
import { useStoredQuery, type StoredQueryResult } from '@/lib/sync/useStoredQuery';

import { deleteSubmission, useSubmissionsQuery } from './submissions';
import { mergeHistory, type HistoryItem } from '../logic/history';

export const questionFeedQuery: StoredQuery<Collection<QuestionSummary>> = {
  queryKey: ['questions'],
  fetchData: (api, { signal, previousData }) =>
    fetchCollection(previousData, (cursor) => api.listQuestions({ query: { cursor }, signal })),
  applyEntry: (collection, { action }) =>
    action.kind === 'question.delete'
      ? { ...collection, records: collection.records.filter(({ id }) => id !== action.questionId) }
      : collection,
  localCopy: createCollectionCopy(),
  meta: { refetchAfterSync: true, refetchOnEvents: ['solveProgressed', 'solutionFinished'] },
};

/** Every question, newest first. */
export function useHistoryQuery(): StoredQueryResult<HistoryItem[]> {
  const feed = useStoredQuery(questionFeedQuery);
  const { data: submissions } = useSubmissionsQuery();
  const records = feed.data?.records;
  const data = useMemo(
    () =>
      submissions && (records || submissions.length > 0)
        ? mergeHistory(records ?? [], submissions)
        : undefined,
    [records, submissions],
  );
  return { ...feed, data };
}

export function useDeleteQuestionMutation() {
  const scope = useAccountScope();
  return useMutation({
    mutationFn: async (questionId: string) => {
      await scope.outbox.enqueueAction({ kind: 'question.delete', questionId });
      await deleteSubmission(scope, questionId);
    },
  });
}
