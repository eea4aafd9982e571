import { View } from 'react-native';

import { FadeInView } from '@/components/FadeInView';
import type { Step } from '@/lib/api/generated';

import { StepCard } from './StepCard';
import { StepRow } from './StepRow';

interface StepListProps {
  steps: readonly Step[];
  /** Adds "Ask about this step" to each card. */
  onAskAboutStep?: (stepIndex: number) => void;
}

export function StepList({ steps, onAskAboutStep }: StepListProps) {
  return (
    <View className="gap-3">
      {steps.map((step, index) => (
        <FadeInView key={step.index} staggerIndex={index}>
          <StepRow number={step.index + 1} isLast={index === steps.length - 1}>
            <StepCard step={step} onAskAboutStep={onAskAboutStep} />
          </StepRow>
        </FadeInView>
      ))}
    </View>
  );
}
