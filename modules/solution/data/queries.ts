import { useQuery } from '@tanstack/react-query';

import { useAccountScope } from '@/lib/account/accountScope';
import type { QuestionDetail } from '@/lib/api/generated';
import { createEvictableCopy, type LocalCopy } from '@/lib/sync/localCopy';
import { buildRefreshOptions, type StoredQuery } from '@/lib/sync/storedQuery';
import { useStoredQuery, type StoredQueryResult } from '@/lib/sync/useStoredQuery';

const PENDING_POLL_INTERVAL_MS = 2_000;

/** Every value stored under `question/<questionId>/…` is deleted with the question. */
export const QUESTION_KEY_ROOT = 'question';

const evictableCopy = createEvictableCopy<QuestionDetail>((question) => question.createdAt);

/** A ready solution never changes, so a stored one needs no refresh. */
const readySolutionCopy: LocalCopy<QuestionDetail> = {
  ...evictableCopy,
  async writeSnapshot(storage, key, snapshot, previousData) {
    if (snapshot.data.solution.status !== 'ready') return;
    await evictableCopy.writeSnapshot(storage, key, snapshot, previousData);
  },
};

export function buildQuestionQuery(questionId: string): StoredQuery<QuestionDetail> {
  return {
    queryKey: [QUESTION_KEY_ROOT, questionId, 'detail'],
    fetchData: async (api, { signal, previousData }) =>
      previousData?.solution.status === 'ready'
        ? previousData
        : api.getQuestion({ path: { questionId }, signal }),
    localCopy: readySolutionCopy,
    meta: { refetchOnEvents: ['solveProgressed', 'solutionFinished'] },
  };
}

export function useQuestionQuery(
  questionId: string,
  { enabled = true } = {},
): StoredQueryResult<QuestionDetail> {
  return useStoredQuery(buildQuestionQuery(questionId), { enabled, staleTime: 0 });
}

/** Refetches a pending solution, so that it also arrives with the live socket down. */
export function useSolutionPolling(questionId: string, enabled: boolean): void {
  useQuery({
    ...buildRefreshOptions(useAccountScope(), buildQuestionQuery(questionId)),
    enabled,
    refetchInterval: PENDING_POLL_INTERVAL_MS,
  });
}
