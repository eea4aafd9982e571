import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { getErrorMessage } from '@/lib/api/errors';
import { useQuotaGuard } from '@/modules/usage/ui/useQuotaGuard';
import { needsScan, type QuestionSource } from '@/modules/working/logic/draft';

import { useSubmitQuestionMutation } from '../data/submit';

/** Starts a solve, unless it needs a scan and none is left. Render `quotaSheet`. */
export function useSolveAction(onSubmitted: (questionId: string) => void) {
  const { t } = useTranslation();
  const { guardAction, quotaSheet } = useQuotaGuard('scans');
  const submission = useSubmitQuestionMutation();

  function solveQuestion(question: QuestionSource) {
    const submitQuestion = () =>
      submission.mutate(question, {
        onSuccess: () => onSubmitted(question.questionId),
        onError: (error) => showToast({ message: getErrorMessage(error, t), isError: true }),
      });
    if (needsScan(question)) guardAction(submitQuestion);
    else submitQuestion();
  }

  return { solveQuestion, isSubmitting: submission.isPending || submission.isSuccess, quotaSheet };
}
