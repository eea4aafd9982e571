import type { PracticeTopic } from '@/lib/api/generated';
import type { StoredQuery } from '@/lib/sync/storedQuery';
import { useStoredQuery } from '@/lib/sync/useStoredQuery';

const topicsQuery: StoredQuery<PracticeTopic[]> = {
  queryKey: ['practice-topics'],
  fetchData: async (api, { signal }) => (await api.listPracticeTopics({ signal })).topics,
  meta: { refetchAfterSync: true },
};

/** Returns every topic in teaching order, with the student's mastery. */
export function useTopicsQuery() {
  return useStoredQuery(topicsQuery);
}
