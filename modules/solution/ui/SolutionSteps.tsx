import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { FadeInView } from '@/components/FadeInView';
import { Note } from '@/components/Note';
import { RichText } from '@/components/math/RichText';
import type { SolutionRead } from '@/lib/api/generated';
import { playHaptic } from '@/lib/theme/haptics';
import { StepList } from '@/modules/steps/ui/StepList';

import { AnswerCard } from './AnswerCard';

export function SolutionSteps({ solution }: { solution: SolutionRead }) {
  const { t } = useTranslation();
  const author = solution.modelVersion === 'solver' ? 'solver' : 'model';

  useEffect(() => playHaptic('light'), []);

  return (
    <>
      {solution.uncertain && (
        <Banner title={t('solution.uncertain.title')}>
          <RichText
            text={[solution.uncertaintyNote, t('solution.uncertain.advice')].join(' ').trim()}
            variant="footnote"
            color="warning"
          />
        </Banner>
      )}
      <StepList
        steps={solution.steps}
        onAskAboutStep={(stepIndex) =>
          router.navigate(`/tutor/${solution.questionId}?stepIndex=${stepIndex}`)
        }
      />
      <FadeInView staggerIndex={solution.steps.length}>
        <AnswerCard solution={solution} />
      </FadeInView>
      <Note>{t(`solution.reminders.${author}`)}</Note>
    </>
  );
}
