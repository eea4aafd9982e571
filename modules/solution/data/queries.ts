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
    if (snapshot.data.solution.status === 'ready') {
      await evictableCopy.writeSnapshot(storage, key, snapshot, previousData);
    }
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

/** A question and its solution. A pending one is polled, in case the live socket is down. */
export function useQuestionQuery(
  questionId: string,
  { enabled = true } = {},
): StoredQueryResult<QuestionDetail> {
  const storedQuery = buildQuestionQuery(questionId);
  const result = useStoredQuery(storedQuery, { enabled, staleTime: 0 });
  useQuery({
    ...buildRefreshOptions(useAccountScope(), storedQuery),
    enabled: enabled && result.data?.solution.status === 'pending',
    refetchInterval: PENDING_POLL_INTERVAL_MS,
  });
  return result;
}
