import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccountScope, type AccountScope } from '@/lib/account/accountScope';
import type { PaperRead } from '@/lib/api/generated';
import { buildLocalQueryOptions } from '@/lib/storage/localQuery';
import { completePlanTask } from '@/modules/studyPlan/data/completion';

import { PaperRun } from './PaperRun';
import { storePaper } from './queries';
import { computeSubmittedAt, createClock, hasDeadlinePassed } from '../logic/deadline';
import { hasAnswer, markPaper } from '../logic/score';
import { isSubmissionOf } from '../logic/submission';

function isSubmissionQueued({ outbox }: AccountScope, { paper }: PaperRun): boolean {
  return outbox.store.getState().entries.some(({ action }) => isSubmissionOf(action, paper.id));
}

async function loadRun(scope: AccountScope): Promise<PaperRun | null> {
  const run = await PaperRun.loadFromStorage(scope.storage);
  if (run === null || !isSubmissionQueued(scope, run)) return run;
  // The app was killed between queuing the submission and deleting the run.
  await run.deleteFromStorage();
  return null;
}

function buildRunOptions(scope: AccountScope) {
  return buildLocalQueryOptions(['paper-run'], () => loadRun(scope));
}

/** Returns null when no paper is running on this phone, and undefined while that is being read. */
export function useActiveRun(): PaperRun | null | undefined {
  return useQuery(buildRunOptions(useAccountScope())).data;
}

export function useHasDeadlinePassed(run: PaperRun): boolean {
  return useStore(run.store, ({ clock }) => hasDeadlinePassed(run.paper, clock));
}

/** Stores a paper that has just arrived, and runs it if it is still open. */
export async function beginRun(scope: AccountScope, paper: PaperRead): Promise<void> {
  const clock = createClock(paper, new Date());
  await storePaper(scope, paper);
  if (paper.state !== 'inProgress' || hasDeadlinePassed(paper, clock)) return;
  const run = await PaperRun.createInStorage(scope.storage, paper, clock);
  scope.queryClient.setQueryData(buildRunOptions(scope).queryKey, run);
}

async function enqueueSubmission(scope: AccountScope, run: PaperRun): Promise<void> {
  const { paper } = run;
  const { clock, progress } = run.store.getState();
  const marks = markPaper(paper.items, progress.answers);
  const submittedAt = computeSubmittedAt(paper, clock);
  // The entry's date decides which day's quest is credited.
  await scope.outbox.enqueueAction(
    { kind: 'paper.submit', paperId: paper.id, submittedAt: submittedAt.toISOString(), ...marks },
    submittedAt,
  );
  if (hasAnswer(marks)) await completePlanTask(scope, { kind: 'paper' });
}

/** Marks the paper and queues its submission. Works offline. */
export function useSubmitRunMutation(run: PaperRun) {
  const scope = useAccountScope();
  return useMutation({
    // Serialises a manual submission with the automatic one at the deadline.
    scope: { id: 'paper-submission' },
    mutationFn: async () => {
      if (!isSubmissionQueued(scope, run)) await enqueueSubmission(scope, run);
      await run.deleteFromStorage();
      scope.queryClient.setQueryData(buildRunOptions(scope).queryKey, null);
    },
  });
}
