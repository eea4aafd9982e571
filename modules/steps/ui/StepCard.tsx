import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FadeInView } from '@/components/FadeInView';
import { Icon } from '@/components/Icon';
import { Formula } from '@/components/math/Formula';
import { InlineRichText } from '@/components/math/InlineRichText';
import { RichText } from '@/components/math/RichText';
import type { Step } from '@/lib/api/generated';

const BODY_FORMULA_SIZE = 18;

function Rationale({ text }: { text: string }) {
  return (
    <FadeInView riseDistance={-4}>
      <View aria-live="polite" className="flex-row gap-2 rounded-tile bg-primarySoft p-3">
        <Icon name="bulb" size={17} color="primary" />
        <RichText
          text={text}
          variant="footnote"
          formulaSize={BODY_FORMULA_SIZE}
          className="flex-1"
        />
      </View>
    </FadeInView>
  );
}

interface StepCardProps {
  step: Step;
  onAskAboutStep?: (stepIndex: number) => void;
}

export function StepCard({ step, onAskAboutStep }: StepCardProps) {
  const { t } = useTranslation();
  const [isRationaleOpen, setIsRationaleOpen] = useState(false);

  return (
    <Card className="gap-2 p-3.5">
      <View className="gap-1">
        <InlineRichText role="heading" text={step.title} variant="headline" />
        {!!step.body && (
          <RichText text={step.body} color="textSecondary" formulaSize={BODY_FORMULA_SIZE} />
        )}
      </View>
      {!!step.formula && <Formula latex={step.formula} isBoxed />}
      {(!!step.rationale || onAskAboutStep) && (
        <View className="-mb-2 -mt-1 flex-row flex-wrap items-center justify-between gap-x-2">
          {onAskAboutStep && (
            <Button
              variant="text"
              size="small"
              icon="chatbubble-ellipses-outline"
              label={t('math.steps.ask')}
              onPress={() => onAskAboutStep(step.index)}
              className="px-0"
            />
          )}
          {!!step.rationale && (
            <Button
              variant="text"
              size="small"
              trailingIcon={isRationaleOpen ? 'chevron-up' : 'chevron-down'}
              label={t('math.steps.why')}
              aria-expanded={isRationaleOpen}
              onPress={() => setIsRationaleOpen(!isRationaleOpen)}
              className="px-0"
            />
          )}
        </View>
      )}
      {isRationaleOpen && !!step.rationale && <Rationale text={step.rationale} />}
    </Card>
  );
}
