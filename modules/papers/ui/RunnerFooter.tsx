import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';

import type { PaperRun } from '../data/PaperRun';
import { countAnswered } from '../logic/score';

interface RunnerFooterProps {
  run: PaperRun;
  mathKeyRow: ReactNode;
  onOpenGrid: () => void;
  onNext: () => void;
}

export function RunnerFooter({ run, mathKeyRow, onOpenGrid, onNext }: RunnerFooterProps) {
  const { t } = useTranslation();
  const { answers, itemIndex } = useStore(run.store, (state) => state.progress);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const answeredCount = countAnswered(answers);
  const isLastItem = itemIndex === answers.length - 1;

  return (
    <Footer variant={isKeyboardVisible ? 'bar' : 'panel'} accessory={mathKeyRow}>
      {!isKeyboardVisible && (
        <PressableScale
          className="-mt-3 min-h-11 flex-row items-center gap-2 px-1"
          onPress={onOpenGrid}
        >
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="headline">{t('papers.grid.title')}</Text>
            <Text variant="footnote" weight="medium" color="textMuted">
              {t('papers.answeredOfTotal', { answeredCount, total: answers.length })}
            </Text>
          </View>
          <Icon name="chevron-up" color="textSecondary" />
        </PressableScale>
      )}
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          label={t('papers.runner.previous')}
          isDisabled={itemIndex === 0}
          className="min-w-[30%]"
          onPress={() => run.selectItem(itemIndex - 1)}
        />
        <Button
          label={t(isLastItem ? 'papers.runner.finish' : 'practice.nextQuestion')}
          className="flex-1"
          onPress={onNext}
        />
      </View>
    </Footer>
  );
}
