import { useMemo, useState } from 'react';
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
import { convertToPlainText } from '@/lib/math/richText';
import { parseVisual } from '@/modules/visuals/logic/parseVisual';
import { Diagram } from '@/modules/visuals/ui/Diagram';
import { VisualFallback } from '@/modules/visuals/ui/VisualFallback';
import { WhiteboardButton } from '@/modules/visuals/ui/WhiteboardButton';

const BODY_FORMULA_SIZE = 18;

function Rationale({ text }: { text: string }) {
  return (
    <FadeInView riseDistance={-4}>
      <View aria-live="polite" className="mt-1 flex-row gap-2 rounded-tile bg-primarySoft p-3">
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

function StepText({ step: { title, body, rationale } }: { step: Step }) {
  const { t } = useTranslation();
  const [isRationaleOpen, setIsRationaleOpen] = useState(false);

  return (
    <View className="gap-1">
      <View className="flex-row items-start gap-2">
        <InlineRichText role="heading" text={title} variant="headline" className="flex-1" />
        {!!rationale && (
          <Button
            variant="text"
            size="small"
            trailingIcon={isRationaleOpen ? 'chevron-up' : 'chevron-down'}
            label={t('math.steps.why')}
            aria-expanded={isRationaleOpen}
            onPress={() => setIsRationaleOpen(!isRationaleOpen)}
            className="-my-[11px] px-0"
          />
        )}
      </View>
      {!!body && <RichText text={body} color="textSecondary" formulaSize={BODY_FORMULA_SIZE} />}
      {isRationaleOpen && !!rationale && <Rationale text={rationale} />}
    </View>
  );
}

interface StepCardProps {
  step: Step;
  onAskAboutStep?: (stepIndex: number) => void;
}

export function StepCard({ step, onAskAboutStep }: StepCardProps) {
  const { t } = useTranslation();
  const visual = useMemo(() => step.visual && parseVisual(step.visual), [step.visual]);
  const hasWhiteboard = visual?.kind === 'whiteboard';

  return (
    <Card className="gap-2 p-3.5">
      <StepText step={step} />
      {!!step.formula && <Formula latex={step.formula} isBoxed />}
      {step.visual && !visual && <VisualFallback />}
      {visual && !hasWhiteboard && <Diagram visual={visual} />}
      {(hasWhiteboard || onAskAboutStep) && (
        <View className="-mb-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
          {onAskAboutStep && (
            <Button
              variant="text"
              size="small"
              icon="chatbubble-ellipses-outline"
              label={t('math.steps.ask')}
              onPress={() => onAskAboutStep(step.index)}
              className="-my-1.5 px-0"
            />
          )}
          {hasWhiteboard && (
            <WhiteboardButton
              spec={visual.spec}
              subtitle={`${t('math.steps.number', { number: step.index + 1 })} · ${convertToPlainText(step.title)}`}
            />
          )}
        </View>
      )}
    </Card>
  );
}
