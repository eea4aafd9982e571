import { View } from 'react-native';

import { Formula } from '@/components/math/Formula';
import { InlineRichText } from '@/components/math/InlineRichText';
import { RichText } from '@/components/math/RichText';
import type { Step } from '@/lib/api/generated';

import { StepNumber } from './StepNumber';

const FORMULA_SIZE = 19;

/** Each step's title and formula, or its sentence where it has no formula. */
export function CompactStepList({ steps }: { steps: readonly Step[] }) {
  return (
    <View className="gap-3 rounded-control bg-surfaceMuted p-3.5">
      {steps.map((step) => (
        <View key={step.index} className="flex-row gap-2.5">
          <StepNumber number={step.index + 1} size={22} />
          <View className="flex-1 gap-1">
            <InlineRichText text={step.title} weight="semibold" />
            {step.formula ? (
              <Formula latex={step.formula} fontSize={FORMULA_SIZE} align="left" />
            ) : (
              <RichText text={step.body} color="textSecondary" formulaSize={FORMULA_SIZE} />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
