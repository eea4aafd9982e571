import { useMutation } from '@tanstack/react-query';

import { useAccountScope } from '@/lib/account/accountScope';
import { escapeRichText } from '@/lib/math/richText';
import { saveSubmission } from '@/modules/history/data/submissions';
import type { HistoryItem } from '@/modules/history/logic/history';
import { useSolveMutation } from '@/modules/solution/data/solve';
import { markQuestionSolved } from '@/modules/working/data/draft';
import type { QuestionSource } from '@/modules/working/logic/draft';

import { buildPreviewOptions } from './preview';

/** Stores a question on the phone and starts its solve. It does not wait for the result. */
export function useSubmitQuestionMutation() {
  const scope = useAccountScope();
  const solve = useSolveMutation();

  return useMutation({
    mutationFn: async ({ questionId, finalText, subject, scanId, stage }: QuestionSource) => {
      const previewKey = buildPreviewOptions(scope.api, finalText).queryKey;
      const submission: HistoryItem = {
        id: questionId,
        finalText,
        subject,
        scanId,
        source: scanId === null ? 'typed' : 'photo',
        richText: scope.queryClient.getQueryData(previewKey) ?? escapeRichText(finalText),
        topicId: null,
        createdAt: new Date().toISOString(),
        status: 'unconfirmed',
        uncertain: false,
      };
      await saveSubmission(scope, submission);
      if (stage === 'checked') await markQuestionSolved(scope, questionId);
      solve.mutate(submission);
    },
  });
}
