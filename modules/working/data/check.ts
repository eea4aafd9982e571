import { useMutation } from '@tanstack/react-query';

import { useAccountScope } from '@/lib/account/accountScope';
import type { Api, WorkingCheck } from '@/lib/api/generated';
import { useInvalidateUsage } from '@/modules/usage/data/queries';

import { markQuestionChecked } from './draft';
import type { WorkingSource } from '../logic/draft';

function requestCheck(api: Api, source: WorkingSource, stepLines: string[]): Promise<WorkingCheck> {
  if (source.kind === 'item') {
    return api.checkItemWorking({ path: { itemId: source.itemId }, body: { stepLines } });
  }
  const { questionId, finalText, subject, scanId } = source;
  return api.checkQuestionWorking({ body: { questionId, finalText, subject, scanId, stepLines } });
}

export function useCheckMutation(source: WorkingSource) {
  const scope = useAccountScope();
  const invalidateUsage = useInvalidateUsage();
  // A separate mutation, so that full storage cannot hide a result that has been paid for.
  const { mutate: recordCharge } = useMutation({
    mutationFn: (questionId: string) => markQuestionChecked(scope, questionId),
    onSettled: () => invalidateUsage(),
  });
  return useMutation({
    mutationFn: (stepLines: string[]) => requestCheck(scope.api, source, stepLines),
    onSuccess: ({ status }) => {
      if (source.kind === 'question' && status !== 'unsupported') recordCharge(source.questionId);
    },
  });
}
