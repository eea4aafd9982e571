import { queryOptions, useQuery } from '@tanstack/react-query';

import { useAccountScope, type AccountScope } from '@/lib/account/accountScope';

import type { HistoryItem } from '../logic/history';

const KEY_PREFIX = 'submissions/';

function buildSubmissionsOptions({ storage }: AccountScope) {
  return queryOptions({
    queryKey: ['submissions'],
    queryFn: async () =>
      (await storage.readEntries<HistoryItem>(KEY_PREFIX)).map(([, submission]) => submission),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
  });
}

/** Questions submitted on this phone that the change feed has not delivered yet. */
export function useSubmissionsQuery() {
  return useQuery(buildSubmissionsOptions(useAccountScope()));
}

export function readSubmissions(scope: AccountScope): Promise<HistoryItem[]> {
  return scope.queryClient.ensureQueryData(buildSubmissionsOptions(scope));
}

export async function saveSubmission(scope: AccountScope, submission: HistoryItem): Promise<void> {
  await scope.storage.writeValue(KEY_PREFIX + submission.id, submission);
  await replaceCachedSubmission(scope, submission.id, [submission]);
}

export async function deleteSubmission(scope: AccountScope, questionId: string): Promise<void> {
  await scope.storage.deleteValues([KEY_PREFIX + questionId]);
  await replaceCachedSubmission(scope, questionId, []);
}

async function replaceCachedSubmission(
  scope: AccountScope,
  questionId: string,
  replacement: HistoryItem[],
): Promise<void> {
  // A first read that is still running would overwrite this change.
  await readSubmissions(scope);
  scope.queryClient.setQueryData(buildSubmissionsOptions(scope).queryKey, (submissions = []) => [
    ...submissions.filter(({ id }) => id !== questionId),
    ...replacement,
  ]);
}
