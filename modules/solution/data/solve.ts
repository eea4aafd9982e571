import { useMutation, useMutationState } from '@tanstack/react-query';

import { useAccountScope, type AccountScope } from '@/lib/account/accountScope';
import type { SolutionCreate } from '@/lib/api/generated';
import { saveStoredData } from '@/lib/sync/storedQuery';
import { questionFeedQuery } from '@/modules/history/data/queries';
import { readSubmissions, saveSubmission } from '@/modules/history/data/submissions';
import type { HistoryItem } from '@/modules/history/logic/history';
import { useInvalidateUsage } from '@/modules/usage/data/queries';

import { buildQuestionQuery } from './queries';

const SOLVE_MUTATION_KEY = ['solve'];

export type SolvableQuestion = Pick<HistoryItem, 'id' | 'finalText' | 'subject' | 'scanId'>;

async function solveQuestion(
  scope: AccountScope,
  { id, finalText, subject, scanId }: SolvableQuestion,
): Promise<void> {
  const body: SolutionCreate = { questionId: id, finalText, subject, scanId };
  const { question, ...solution } = await scope.api.createSolution({ body });
  await saveStoredData(scope, buildQuestionQuery(id), { ...question, solution });

  const submissions = await readSubmissions(scope);
  if (submissions.some((submission) => submission.id === id)) {
    const { status, uncertain } = solution;
    await saveSubmission(scope, { ...question, status, uncertain });
  }
}

/** Solves or retries a question. The request continues after its screen closes. */
export function useSolveMutation() {
  const scope = useAccountScope();
  const invalidateUsage = useInvalidateUsage();
  return useMutation({
    mutationKey: SOLVE_MUTATION_KEY,
    mutationFn: (question: SolvableQuestion) => solveQuestion(scope, question),
    onSettled: () => {
      invalidateUsage();
      void scope.queryClient.invalidateQueries({ queryKey: questionFeedQuery.queryKey });
    },
  });
}

/** The state of the latest solve request for `questionId`, whichever screen sent it. */
export function useSolveState(questionId: string): { isSolving: boolean; error: Error | null } {
  const latestState = useMutationState({ filters: { mutationKey: SOLVE_MUTATION_KEY } })
    .filter(({ variables }) => (variables as SolvableQuestion | undefined)?.id === questionId)
    .at(-1);
  return { isSolving: latestState?.status === 'pending', error: latestState?.error ?? null };
}
