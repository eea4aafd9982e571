import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { mergeClasses } from '@/lib/theme/classNames';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

import { FieldError } from './FieldError';
import { Text } from './Text';

interface CodeInputProps extends Pick<
  TextInputProps,
  'autoFocus' | 'editable' | 'onSubmitEditing'
> {
  /** Read by screen readers. */
  label: string;
  value: string;
  /** Receives ASCII digits only, whatever was typed or pasted. */
  onChangeText: (code: string) => void;
  length?: number;
  error?: string;
  ref?: Ref<TextInput>;
}

interface DigitBoxProps {
  digit: string | undefined;
  isActive: boolean;
  isInvalid: boolean;
}

function DigitBox({ digit, isActive, isInvalid }: DigitBoxProps) {
  return (
    <View
      className={mergeClasses(
        'h-[60px] flex-1 items-center justify-center rounded-control border border-borderStrong bg-surface',
        isActive && 'border-2 border-primary',
        isInvalid && 'border-danger',
      )}
    >
      {digit !== undefined && (
        <Text variant="title1" weight="bold" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {digit}
        </Text>
      )}
      {digit === undefined && isActive && <View className="h-[26px] w-0.5 bg-primary" />}
    </View>
  );
}

/** One invisible input over a row of boxes, so that paste and one-time-code autofill work. */
export function CodeInput({
  label,
  value,
  onChangeText,
  length = 6,
  error,
  ...inputProps
}: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, length - 1);

  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length }, (_, index) => (
            <DigitBox
              key={index}
              digit={value[index]}
              isActive={isFocused && index === activeIndex}
              isInvalid={Boolean(error)}
            />
          ))}
        </View>
        <TextInput
          {...inputProps}
          aria-label={label}
          value={value}
          onChangeText={(text) =>
            onChangeText(text.normalize('NFKC').replace(/\D/g, '').slice(0, length))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          // iOS delivers no touches to a view with an opacity of 0.01 or less.
          className="absolute inset-0 text-transparent opacity-[0.02] web:outline-none"
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
