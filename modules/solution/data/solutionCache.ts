import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccountScope, type AccountScope } from '@/lib/account/accountScope';
import { useIsOnline } from '@/lib/api/connectivity';
import type { QuestionSummary } from '@/lib/api/generated';
import { saveStoredData } from '@/lib/sync/storedQuery';
import { useStoredQuery } from '@/lib/sync/useStoredQuery';
import { questionFeedQuery } from '@/modules/history/data/queries';
import { deleteSubmission, readSubmissions } from '@/modules/history/data/submissions';
import { mergeHistory } from '@/modules/history/logic/history';

import { buildQuestionQuery, QUESTION_KEY_ROOT } from './queries';

const DOWNLOADED_SOLUTION_COUNT = 30;

/** Deletes submissions that the feed has delivered, and all data of questions that are gone. */
export async function pruneLocalData(
  scope: AccountScope,
  records: QuestionSummary[],
): Promise<void> {
  // Listed first: a question that is submitted after this has no key in the list.
  const keys = await scope.storage.listKeys(`${QUESTION_KEY_ROOT}/`);
  const submissionIds = (await readSubmissions(scope)).map(({ id }) => id);
  const recordIds = new Set(records.map(({ id }) => id));

  await scope.storage.deleteValues(
    keys.filter((key) => {
      const [, questionId = ''] = key.split('/');
      return !recordIds.has(questionId) && !submissionIds.includes(questionId);
    }),
  );
  for (const id of submissionIds) if (recordIds.has(id)) await deleteSubmission(scope, id);
}

/** Downloads the newest solutions that the phone lacks, such as those made on another device. */
export async function downloadRecentSolutions(
  scope: AccountScope,
  records: QuestionSummary[],
): Promise<void> {
  const storedKeys = new Set(await scope.storage.listKeys(`${QUESTION_KEY_ROOT}/`));
  const recentItems = mergeHistory(records, [])
    .filter(({ status }) => status === 'ready')
    .slice(0, DOWNLOADED_SOLUTION_COUNT);

  for (const { id: questionId } of recentItems) {
    const query = buildQuestionQuery(questionId);
    if (storedKeys.has(query.queryKey.join('/'))) continue;
    await saveStoredData(scope, query, await scope.api.getQuestion({ path: { questionId } }));
  }
}

/** Keeps the stored solutions in step with History. A failed run is repeated at the next change. */
export function useSolutionCacheSync(): void {
  const scope = useAccountScope();
  const isOnline = useIsOnline();
  const records = useStoredQuery(questionFeedQuery).data?.records;
  const { mutate: pruneData } = useMutation({
    scope: { id: 'solution-pruning' },
    mutationFn: (currentRecords: QuestionSummary[]) => pruneLocalData(scope, currentRecords),
  });
  const { mutate: downloadSolutions } = useMutation({
    scope: { id: 'solution-download' },
    mutationFn: (currentRecords: QuestionSummary[]) =>
      downloadRecentSolutions(scope, currentRecords),
  });

  useEffect(() => {
    if (records === undefined) return;
    pruneData(records);
    if (isOnline) downloadSolutions(records);
  }, [downloadSolutions, isOnline, pruneData, records]);
}
