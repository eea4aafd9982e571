import { useMutation } from '@tanstack/react-query';

import { useAccountScope, type AccountScope } from '@/lib/account/accountScope';
import type { StudyPlanSettings } from '@/lib/api/generated';
import { saveStoredData } from '@/lib/sync/storedQuery';
import { homeQuery } from '@/modules/home/data/queries';

async function rebuildPlan(scope: AccountScope, sendRequest: () => Promise<unknown>) {
  // The server keeps only the finished tasks that it knows of, so unsent ticks go first.
  await scope.outbox.flushEntries();
  await sendRequest();
  await saveStoredData(scope, homeQuery, await scope.api.getHome());
}

export function useSavePlanMutation() {
  const scope = useAccountScope();
  return useMutation({
    mutationFn: (body: StudyPlanSettings) =>
      rebuildPlan(scope, () => scope.api.saveStudyPlan({ body })),
  });
}

export function useRegeneratePlanMutation() {
  const scope = useAccountScope();
  return useMutation({
    mutationFn: () => rebuildPlan(scope, () => scope.api.regenerateStudyPlan()),
  });
}
