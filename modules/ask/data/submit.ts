import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAccountScope } from '@/lib/account/accountScope';
import { saveSubmission } from '@/modules/history/data/submissions';
import type { HistoryItem } from '@/modules/history/logic/history';
import { useSolveMutation } from '@/modules/solution/data/solve';

import { buildPreviewOptions } from './preview';
import { escapeRichText, type QuestionValues } from '../logic/questionForm';

/** Stores a question on the phone and starts its solve. It resolves to the ID without waiting. */
export function useSubmitQuestionMutation(scanId: string | null) {
  const scope = useAccountScope();
  const solve = useSolveMutation();
  // One ID per form, so that a double tap repeats a request instead of using a second scan.
  const [questionId] = useState(() => randomUUID());

  return useMutation({
    mutationFn: async (values: QuestionValues) => {
      const previewKey = buildPreviewOptions(scope.api, values.finalText).queryKey;
      const submission: HistoryItem = {
        ...values,
        id: questionId,
        scanId,
        source: scanId === null ? 'typed' : 'photo',
        richText: scope.queryClient.getQueryData(previewKey) ?? escapeRichText(values.finalText),
        topicId: null,
        createdAt: new Date().toISOString(),
        status: 'unconfirmed',
        uncertain: false,
      };
      await saveSubmission(scope, submission);
      solve.mutate(submission);
      return questionId;
    },
  });
}
