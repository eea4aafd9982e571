import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SelectablePressable } from '@/components/SelectablePressable';
import { SelectionLayer } from '@/components/SelectionLayer';
import { Text } from '@/components/Text';
import { InlineRichText } from '@/components/math/InlineRichText';
import { convertToPlainText } from '@/lib/math/richText';
import { mergeClasses } from '@/lib/theme/classNames';
import { useHasLargeText } from '@/lib/useHasLargeText';

import { MarkIcon } from './MarkIcon';
import { getChoiceLetter } from '../logic/answers/choiceAnswer';

const MATH_FONT_SIZE = 20;
/** Choices up to this many characters fit two to a row. */
const MAX_SHORT_CHOICE_LENGTH = 5;

const OPTION_STYLES = {
  selected: { layer: 'border-practice bg-practiceSoft', tile: 'bg-practice' },
  correct: { layer: 'border-primary bg-primarySoft', tile: 'bg-primary' },
  incorrect: { layer: 'border-danger bg-dangerSoft', tile: 'bg-danger' },
};

interface ChoiceListProps {
  choices: string[];
  /** The selected letter, or "". */
  value: string;
  onChange: (letter: string) => void;
  /** When given, the options are marked and read-only. */
  correctLetter?: string;
}

interface AnswerOptionProps extends Omit<ChoiceListProps, 'choices'> {
  letter: string;
  text: string;
  className: string;
}

function AnswerOption({
  letter,
  text,
  value,
  correctLetter,
  onChange,
  className,
}: AnswerOptionProps) {
  const isMarked = correctLetter !== undefined;
  const isCorrect = letter === correctLetter;
  const isHighlighted = letter === value || isCorrect;
  const mark = isCorrect ? 'correct' : 'incorrect';
  const styles = OPTION_STYLES[isMarked ? mark : 'selected'];

  return (
    <SelectablePressable
      role="radio"
      isSelected={letter === value}
      disabled={isMarked}
      onPress={() => onChange(letter)}
      className={mergeClasses(
        'min-h-[58px] grow flex-row items-center gap-3 rounded-control border border-border bg-surface px-3 py-2',
        className,
      )}
    >
      <SelectionLayer
        isSelected={isHighlighted}
        className={mergeClasses('rounded-control border-2', styles.layer)}
      />
      <View
        className={mergeClasses(
          'min-h-[30px] min-w-[30px] items-center justify-center rounded-[10px]',
          isHighlighted ? styles.tile : 'bg-surfaceMuted',
        )}
      >
        <Text variant="footnote" weight="bold" color={isHighlighted ? 'surface' : 'textSecondary'}>
          {letter}
        </Text>
      </View>
      <InlineRichText text={text} fontSize={MATH_FONT_SIZE} className="flex-1" />
      {isMarked && isHighlighted && <MarkIcon isCorrect={isCorrect} />}
    </SelectablePressable>
  );
}

export function ChoiceList({ choices, ...optionProps }: ChoiceListProps) {
  const { t } = useTranslation();
  const isGrid =
    !useHasLargeText() &&
    choices.every((text) => convertToPlainText(text).length <= MAX_SHORT_CHOICE_LENGTH);
  return (
    <View
      role="radiogroup"
      aria-label={t('practice.yourAnswer')}
      className="flex-row flex-wrap gap-2"
    >
      {choices.map((text, index) => (
        <AnswerOption
          key={index}
          {...optionProps}
          letter={getChoiceLetter(index)}
          text={text}
          className={isGrid ? 'w-2/5 min-w-[160px]' : 'w-full'}
        />
      ))}
    </View>
  );
}
