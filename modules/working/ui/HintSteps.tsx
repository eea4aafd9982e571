import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { SolutionRead } from '@/lib/api/generated';
import { StepList } from '@/modules/steps/ui/StepList';

import { listHintSteps } from '../logic/hintSteps';

/** Reveals one step at a time, and stops before the one that gives the answer. */
export function HintSteps({ solution }: { solution: SolutionRead }) {
  const { t } = useTranslation();
  const [revealedCount, setRevealedCount] = useState(0);
  const steps = listHintSteps(solution);

  return (
    <>
      {revealedCount > 0 && <StepList steps={steps.slice(0, revealedCount)} />}
      {revealedCount < steps.length ? (
        <Button
          variant="soft"
          icon="bulb-outline"
          label={t('working.tryFirst.showStep', { number: revealedCount + 1 })}
          onPress={() => setRevealedCount(revealedCount + 1)}
        />
      ) : (
        <Banner tone="practice" icon="flag" message={t('working.tryFirst.lastStep')} />
      )}
    </>
  );
}
