import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { useIsCompactHeight } from '@/lib/useIsCompactHeight';

import type { PaperRun } from '../data/PaperRun';
import { countAnswered } from '../logic/score';

interface RunnerFooterProps {
  run: PaperRun;
  mathKeyRow: ReactNode;
  onOpenGrid: () => void;
  onNext: () => void;
}

function GridRow({ answers, onPress }: { answers: string[]; onPress: () => void }) {
  const { t } = useTranslation();
  const answeredCount = countAnswered(answers);
  return (
    <PressableScale className="-mt-3 min-h-11 flex-row items-center gap-2 px-1" onPress={onPress}>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="headline">{t('papers.grid.title')}</Text>
        <Text variant="footnote" weight="medium" color="textMuted">
          {t('papers.answeredOfTotal', { answeredCount, total: answers.length })}
        </Text>
      </View>
      <Icon name="chevron-up" color="textSecondary" />
    </PressableScale>
  );
}

/** Shrinks to one row when the keyboard, a short screen or large text leaves little height. */
export function RunnerFooter({ run, mathKeyRow, onOpenGrid, onNext }: RunnerFooterProps) {
  const { t } = useTranslation();
  const { answers, itemIndex } = useStore(run.store, (state) => state.progress);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isCompact = useIsCompactHeight() || isKeyboardVisible;
  const isLastItem = itemIndex === answers.length - 1;

  return (
    <Footer variant={isCompact ? 'bar' : 'panel'} accessory={mathKeyRow}>
      {!isCompact && <GridRow answers={answers} onPress={onOpenGrid} />}
      <View className="flex-row items-center gap-2">
        {isCompact && (
          <IconButton
            icon="apps"
            label={t('papers.grid.title')}
            size={52}
            className="rounded-control"
            onPress={onOpenGrid}
          />
        )}
        <Button
          variant="outline"
          label={t('papers.runner.previous')}
          isDisabled={itemIndex === 0}
          className="grow"
          onPress={() => run.selectItem(itemIndex - 1)}
        />
        <Button
          label={t(isLastItem ? 'papers.runner.finish' : 'practice.nextQuestion')}
          className="shrink grow-[3] basis-[140px] px-2"
          onPress={onNext}
        />
      </View>
    </Footer>
  );
}
