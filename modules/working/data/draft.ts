import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';

import { useAccountScope, type AccountScope } from '@/lib/account/accountScope';
import { updateLocalValue, useLocalValue, type LocalValue } from '@/lib/storage/localValue';

import {
  advanceStage,
  getContentKey,
  openDraft,
  type QuestionContent,
  type QuestionSource,
  type WorkingDraft,
  type WorkingSource,
} from '../logic/draft';

const WORKING_DRAFT: LocalValue<WorkingDraft | null> = {
  key: 'drafts/working',
  defaultValue: null,
};

export function useWorkingDraft() {
  return useLocalValue(WORKING_DRAFT);
}

export function markQuestionChecked(scope: AccountScope, questionId: string): Promise<void> {
  return updateLocalValue(scope, WORKING_DRAFT, (draft) =>
    advanceStage(draft, questionId, { from: 'new', to: 'checked' }),
  );
}

export function markQuestionSolved(scope: AccountScope, questionId: string): Promise<void> {
  return updateLocalValue(scope, WORKING_DRAFT, (draft) =>
    advanceStage(draft, questionId, { from: 'checked', to: 'solved' }),
  );
}

/** Returns a function that opens Check my working for a question or a practice item. */
export function useOpenWorking(): (source: WorkingSource) => void {
  const scope = useAccountScope();
  return useMutation({
    mutationFn: (source: WorkingSource) =>
      updateLocalValue(scope, WORKING_DRAFT, (draft) => openDraft(draft, source)),
    // The draft is in memory even when storage is full.
    onSettled: () => router.navigate('/working'),
  }).mutate;
}

/**
 * Returns a function that gives a form's content its question ID. The same content keeps its ID,
 * so neither a double tap nor a solve after a check uses a second scan.
 */
export function useQuestionSource(): (content: QuestionContent) => QuestionSource {
  const source = useWorkingDraft().value?.source;
  const [questionIds] = useState(() => new Map<string, string>());

  return (content) => {
    const key = getContentKey(content);
    const known = source?.kind === 'question' && getContentKey(source) === key ? source : undefined;
    // A solved question may since have been deleted, so only this form may reuse its ID.
    const checkedId = known?.stage === 'checked' ? known.questionId : undefined;
    const questionId = questionIds.get(key) ?? checkedId ?? randomUUID();
    questionIds.set(key, questionId);
    if (known?.questionId === questionId) return known;
    return { ...content, kind: 'question', questionId, stage: 'new' };
  };
}
