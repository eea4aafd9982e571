import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import type { QuestionDetail } from '@/lib/api/generated';
import { usePreferencesStore } from '@/state/preferences';

import { HintSteps } from './HintSteps';
import { TryFirstSwitch } from './TryFirstSwitch';
import { useMarkedAnswer } from './useMarkedAnswer';

/** While `isSolutionHidden`, `content` and `footer` replace the solution and its footer. */
export function useTryFirst(question: QuestionDetail | undefined) {
  const { t } = useTranslation();
  const isEnabled = usePreferencesStore((preferences) => preferences.isTryFirstEnabled);
  const [isRevealed, setIsRevealed] = useState(false);
  const { answerInput, mathKeyRow, result, clearAnswer, checkButtonProps } = useMarkedAnswer(
    {
      answerType: 'expression',
      answerKey: question?.solution.finalAnswer ?? '',
      prompt: question?.richText ?? '',
    },
    { allowsRetry: true },
  );
  const isSolutionHidden = isEnabled && !isRevealed && result !== 'correct';

  function setIsEnabled(isTryFirstEnabled: boolean) {
    usePreferencesStore.setState({ isTryFirstEnabled });
    setIsRevealed(false);
    clearAnswer();
  }

  const author = question?.solution.modelVersion === 'solver' ? 'solver' : 'model';
  const content = (
    <>
      <TryFirstSwitch isChecked={isEnabled} onChange={setIsEnabled} />
      {result === 'correct' && (
        <Banner
          tone="primary"
          title={t('working.tryFirst.match.title')}
          message={t('working.tryFirst.match.message')}
        />
      )}
      {question && isSolutionHidden && (
        <>
          {answerInput}
          {result === 'incorrect' && (
            <Banner icon="refresh" message={t(`working.tryFirst.mismatch.${author}`)} />
          )}
          <HintSteps solution={question.solution} />
        </>
      )}
    </>
  );
  const footer = (
    <Footer accessory={mathKeyRow} className="flex-row">
      <Button
        variant="outline"
        label={t('working.tryFirst.showAll')}
        onPress={() => setIsRevealed(true)}
      />
      <Button {...checkButtonProps} className="flex-1" />
    </Footer>
  );
  return { isSolutionHidden, content, footer };
}
