import { showErrorToast } from '@/components/Toast';
import { useQuotaGuard } from '@/modules/usage/ui/useQuotaGuard';
import { needsScan, type QuestionSource } from '@/modules/working/logic/draft';

import { useSubmitQuestionMutation } from '../data/submit';

/** Starts a solve, unless it needs a scan and none is left. Render `quotaSheet`. */
export function useSolveAction(onSubmitted: (questionId: string) => void) {
  const { guardAction, quotaSheet } = useQuotaGuard('scans');
  const submission = useSubmitQuestionMutation();

  function solveQuestion(question: QuestionSource) {
    const submitQuestion = () =>
      submission.mutate(question, {
        onSuccess: () => onSubmitted(question.questionId),
        onError: showErrorToast,
      });
    if (needsScan(question)) guardAction(submitQuestion);
    else submitQuestion();
  }

  return { solveQuestion, isSubmitting: submission.isPending || submission.isSuccess, quotaSheet };
}
