import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { InlineRichText } from '@/components/math/InlineRichText';
import { MathText } from '@/components/math/MathText';
import type { QuestionDetail, Step } from '@/lib/api/generated';
import { QuestionCard } from '@/modules/solution/ui/QuestionCard';
import { StepCard } from '@/modules/steps/ui/StepCard';
import { StepNumber } from '@/modules/steps/ui/StepNumber';

/** A summary of `step`, which opens the whole step and its question. */
export function PinnedStep({ question, step }: { question: QuestionDetail; step: Step }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const number = step.index + 1;

  return (
    <>
      <Card
        aria-expanded={isSheetVisible}
        className="min-h-12 flex-row items-center gap-2.5 rounded-control px-3 py-2"
        onPress={() => setIsSheetVisible(true)}
      >
        <StepNumber number={number} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <InlineRichText text={step.title} weight="semibold" numberOfLines={1} />
          {!!step.formula && <MathText latex={step.formula} numberOfLines={1} />}
        </View>
        <Icon name="chevron-down" size={16} color="textMuted" />
      </Card>
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('math.steps.number', { number })}
      >
        <QuestionCard question={question} />
        <StepCard step={step} />
      </BottomSheet>
    </>
  );
}
