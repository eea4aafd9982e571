import { useLocalValue } from '@/lib/storage/localValue';
import { QUESTION_KEY_ROOT } from '@/modules/solution/data/queries';

import type { QuestionValues } from '../logic/questionForm';

/** The unsent text of a new question, or of an edit to `questionId`. */
export function useQuestionDraft(questionId: string | undefined) {
  const key = questionId ? `${QUESTION_KEY_ROOT}/${questionId}/draft` : 'drafts/question';
  return useLocalValue<QuestionValues | null>({ key, defaultValue: null });
}
