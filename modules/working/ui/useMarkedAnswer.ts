import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MarkableItem, MarkingResult } from '@/modules/practice/logic/answers/types';
import { markAnswer } from '@/modules/practice/logic/marking';
import { signalResult } from '@/modules/practice/ui/signalResult';
import { useAnswerInput } from '@/modules/practice/ui/useAnswerInput';

/** An answer that is marked on the phone and not recorded. With `allowsRetry`, a miss stays editable. */
export function useMarkedAnswer(item: MarkableItem, { allowsRetry = false } = {}) {
  const { t } = useTranslation();
  const [{ answer, result }, setAttempt] = useState<{ answer: string; result?: MarkingResult }>({
    answer: '',
  });
  const input = useAnswerInput({
    item,
    value: answer,
    result: allowsRetry && result === 'incorrect' ? undefined : result,
    onChange: (text) => setAttempt({ answer: text }),
    onSubmit: checkAnswer,
  });

  function checkAnswer() {
    const newResult = markAnswer(item, answer);
    setAttempt({ answer, result: newResult });
    signalResult(newResult, t);
  }

  return {
    ...input,
    result,
    clearAnswer: () => setAttempt({ answer: '' }),
    checkButtonProps: {
      label: t('practice.checkAnswer'),
      isDisabled: answer.trim() === '',
      onPress: checkAnswer,
    },
  };
}
