import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccountScope } from '@/lib/account/accountScope';
import { QUESTION_KEY_ROOT } from '@/modules/solution/data/queries';

import type { QuestionValues } from '../logic/questionForm';

/** The unsent text of a new question, or of an edit to `questionId`. */
export function useQuestionDraft(questionId: string | undefined) {
  const { storage } = useAccountScope();
  const key = questionId ? `${QUESTION_KEY_ROOT}/${questionId}/draft` : 'drafts/question';

  const { data: draft, isPending: isLoading } = useQuery({
    queryKey: ['question-draft', key],
    queryFn: async () => (await storage.readValue<QuestionValues>(key)) ?? null,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
  const { mutate: saveDraft, error: saveError } = useMutation({
    scope: { id: key },
    mutationFn: (values: QuestionValues | null) =>
      values ? storage.writeValue(key, values) : storage.deleteValues([key]),
  });
  return { draft, isLoading, saveDraft, saveError };
}
