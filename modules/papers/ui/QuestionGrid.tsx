import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { SelectablePressable } from '@/components/SelectablePressable';
import { Text } from '@/components/Text';
import { mergeClasses } from '@/lib/theme/classNames';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

import type { PaperProgress } from '../data/PaperRun';
import { isBlank } from '../logic/score';

/** A 44 pt target and its 6 pt gap. */
const MIN_COLUMN_WIDTH = 50;
const SHEET_GUTTERS_WIDTH = 34;

const CELL_APPEARANCES = {
  current: { className: 'border-text bg-text', color: 'background' },
  answered: { className: 'border-practiceSoft bg-practiceSoft', color: 'practice' },
  blank: { className: 'border-border bg-surface', color: 'textSecondary' },
} as const;

interface QuestionGridProps {
  progress: PaperProgress;
  onSelect: (itemIndex: number) => void;
}

function QuestionCell({ progress, index, onSelect }: QuestionGridProps & { index: number }) {
  const { t } = useTranslation();
  const isCurrent = index === progress.itemIndex;
  const isFlagged = progress.flaggedIndexes.includes(index);
  const status = isBlank(progress.answers[index] ?? '') ? 'blank' : 'answered';
  const { className, color } = CELL_APPEARANCES[isCurrent ? 'current' : status];
  const label = t(`papers.grid.cells.${status}`, { number: index + 1 });

  return (
    <SelectablePressable
      role="button"
      aria-label={isFlagged ? t('papers.grid.cells.flagged', { label }) : label}
      isSelected={isCurrent}
      onPress={() => onSelect(index)}
      className={mergeClasses('h-11 items-center justify-center rounded-tile border', className)}
    >
      <Text weight="semibold" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {index + 1}
      </Text>
      {isFlagged && (
        <View className="absolute -right-1.5 -top-1.5 h-5 w-5 items-center justify-center rounded-full border-2 border-surface bg-reward">
          <Icon name="flag" size={9} color="onReward" />
        </View>
      )}
    </SelectablePressable>
  );
}

export function QuestionGrid(props: QuestionGridProps) {
  const gridWidth = useWindowDimensions().width - SHEET_GUTTERS_WIDTH;
  const columnCount = Math.floor(gridWidth / MIN_COLUMN_WIDTH);
  const width = Math.floor(gridWidth / columnCount);
  return (
    <View className="-mx-[3px] flex-row flex-wrap pt-1">
      {props.progress.answers.map((_, index) => (
        <View key={index} className="p-[3px]" style={{ width }}>
          <QuestionCell {...props} index={index} />
        </View>
      ))}
    </View>
  );
}
