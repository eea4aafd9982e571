import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FadeInView } from '@/components/FadeInView';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { InlineRichText } from '@/components/math/InlineRichText';
import type { PracticeItem, Step } from '@/lib/api/generated';
import { SHADOWS } from '@/lib/theme/tokens';
import { CompactStepList } from '@/modules/steps/ui/CompactStepList';

import { MARK_STYLES } from './MarkIcon';

const SLIDE_DISTANCE = 80;

type FeedbackPanelProps = PropsWithChildren<{
  item: Pick<PracticeItem, 'answerType' | 'answerKey' | 'displayAnswer' | 'solutionSteps'>;
  isCorrect: boolean;
  headingAction?: ReactNode;
  /** Shown below the steps. */
  stepsAction?: ReactNode;
}>;

/** The panel draws no diagrams, so a step that consists of one would refer to nothing. */
function omitDiagramSteps(steps: Step[]): Step[] {
  return steps
    .filter(({ formula, visual }) => formula !== null || visual === null)
    .map((step, index) => ({ ...step, index }));
}

/** The mark and the short steps. `children` are small buttons, above steps of any length. */
export function FeedbackPanel({
  item,
  isCorrect,
  headingAction,
  stepsAction,
  children,
}: FeedbackPanelProps) {
  const { t } = useTranslation();
  const mark = isCorrect ? 'correct' : 'incorrect';
  const { icon, tone } = MARK_STYLES[mark];
  const answer = item.answerType === 'choice' ? item.answerKey : item.displayAnswer;

  return (
    <FadeInView riseDistance={SLIDE_DISTANCE}>
      <View className="gap-3.5 rounded-t-sheet bg-surface px-4 pb-3 pt-5" style={SHADOWS.panel}>
        <View className="flex-row items-center gap-3">
          <IconTile icon={icon} tone={tone} size={44} />
          <View className="flex-1">
            <Text role="heading" variant="title2" color={tone}>
              {t(`practice.feedback.${mark}.title`)}
            </Text>
            <InlineRichText
              text={t(`practice.feedback.${mark}.message`, { answer })}
              color="textSecondary"
            />
          </View>
          {headingAction}
        </View>
        {children && (
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-3">{children}</View>
        )}
        <CompactStepList steps={omitDiagramSteps(item.solutionSteps)} />
        {stepsAction}
      </View>
    </FadeInView>
  );
}
