import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MarkableItem, Verdict } from '@/modules/practice/logic/answers/types';
import { markAnswer } from '@/modules/practice/logic/marking';
import { signalVerdict } from '@/modules/practice/ui/signalVerdict';
import { useAnswerInput } from '@/modules/practice/ui/useAnswerInput';

/** An answer that is marked on the phone and not recorded. With `allowsRetry`, a miss stays editable. */
export function useMarkedAnswer(item: MarkableItem, { allowsRetry = false } = {}) {
  const { t } = useTranslation();
  const [{ answer, verdict }, setAttempt] = useState<{ answer: string; verdict?: Verdict }>({
    answer: '',
  });
  const input = useAnswerInput({
    item,
    value: answer,
    verdict: allowsRetry && verdict === 'incorrect' ? undefined : verdict,
    onChange: (text) => setAttempt({ answer: text }),
    onSubmit: checkAnswer,
  });

  function checkAnswer() {
    const newVerdict = markAnswer(item, answer);
    setAttempt({ answer, verdict: newVerdict });
    signalVerdict(newVerdict, t);
  }

  return {
    ...input,
    verdict,
    clearAnswer: () => setAttempt({ answer: '' }),
    checkButtonProps: {
      label: t('practice.checkAnswer'),
      isDisabled: answer.trim() === '',
      onPress: checkAnswer,
    },
  };
}
