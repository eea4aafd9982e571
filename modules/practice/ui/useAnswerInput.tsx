import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MathKeyRow } from '@/components/MathKeyRow';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { Formula } from '@/components/math/Formula';
import { useMathInput } from '@/components/useMathInput';

import { ChoiceList } from './ChoiceList';
import { formatAnswerPreview } from '../logic/answerPreview';
import type { MarkableItem, MarkingResult } from '../logic/answers/types';
import { MAX_ANSWER_LENGTH } from '../logic/marking';

const PREVIEW_FONT_SIZE = 18;

interface AnswerInputOptions {
  item: MarkableItem;
  /** The typed text, or the selected choice's letter. */
  value: string;
  onChange: (value: string) => void;
  /** "invalid" shows a message; the other results mark the input and make it read-only. */
  result?: MarkingResult;
  /** Called for the keyboard's return key. */
  onSubmit?: () => void;
}

function AnswerPreview({ item, value }: Pick<AnswerInputOptions, 'item' | 'value'>) {
  const { t } = useTranslation();
  const latex = formatAnswerPreview(item, value);
  if (latex === undefined) return null;
  return (
    <View className="min-h-14 flex-row items-center gap-3 rounded-tile bg-surfaceMuted px-3.5 py-1.5">
      <Text variant="caption" color="textMuted">
        {t('practice.readAs')}
      </Text>
      <Formula
        latex={latex}
        fontSize={PREVIEW_FONT_SIZE}
        align="left"
        className="flex-1 justify-center"
      />
    </View>
  );
}

/** Returns an item's options or text field, and the maths keys for the Footer's `accessory`. */
export function useAnswerInput({ item, value, onChange, result, onSubmit }: AnswerInputOptions) {
  const { t } = useTranslation();
  const { inputProps, insertKey } = useMathInput(value, (text) =>
    onChange(text.slice(0, MAX_ANSWER_LENGTH)),
  );
  const mark = result === 'invalid' ? undefined : result;

  if (item.answerType === 'choice') {
    const answerInput = (
      <ChoiceList
        choices={item.choices ?? []}
        value={value}
        correctLetter={mark && item.answerKey}
        onChange={onChange}
      />
    );
    return { answerInput, mathKeyRow: undefined };
  }

  const answerInput = (
    <View className="gap-2 pt-1">
      <TextField
        {...inputProps}
        label={t('practice.yourAnswer')}
        placeholder={t(`practice.placeholders.${item.answerType}`)}
        error={result === 'invalid' ? t(`practice.unreadable.${item.answerType}`) : undefined}
        mark={mark}
        editable={mark === undefined}
        returnKeyType="done"
        inputClassName="min-h-14 text-[20px]"
        trailing={!mark && !!item.unit && <Text color="textSecondary">{item.unit}</Text>}
        onSubmitEditing={onSubmit}
      />
      {!mark && <AnswerPreview item={item} value={value} />}
    </View>
  );
  const hasMathKeys = !mark && item.answerType !== 'text';
  return {
    answerInput,
    mathKeyRow: hasMathKeys ? <MathKeyRow onKeyPress={insertKey} /> : undefined,
  };
}
