import type { HomeRead } from '@/lib/api/generated';
import type { OutboxEntry } from '@/lib/sync/Outbox';
import type { StoredQuery } from '@/lib/sync/storedQuery';
import { useStoredQuery } from '@/lib/sync/useStoredQuery';
import { applyQuestEntry } from '@/modules/quests/logic/quests';
import { applyTaskAction } from '@/modules/studyPlan/logic/tasks';

function applyHomeEntry(home: HomeRead, entry: OutboxEntry): HomeRead {
  return {
    ...home,
    quests: applyQuestEntry(home.quests, entry),
    plan: home.plan && { ...home.plan, tasks: applyTaskAction(home.plan.tasks, entry.action) },
  };
}

export const homeQuery: StoredQuery<HomeRead> = {
  // Under the usage key, so that spending a quota and the midnight reset refetch Home too.
  queryKey: ['usage', 'home'],
  fetchData: (api, { signal }) => api.getHome({ signal }),
  applyEntry: applyHomeEntry,
  meta: {
    refetchAfterSync: true,
    refetchOnEvents: ['usageChanged', 'entitlementChanged', 'solutionFinished'],
  },
};

/** Returns the quests, streak, counters and study plan. */
export function useHomeQuery() {
  return useStoredQuery(homeQuery);
}
