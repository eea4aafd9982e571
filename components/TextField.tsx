import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { mergeClasses } from '@/lib/theme/classNames';
import { useTypeface } from '@/lib/theme/fonts';
import { getFontStyle, MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useTheme } from '@/lib/theme/useTheme';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// A 1 pt border has 1 pt of padding, so that the text stays still when the border thickens.
const STATES = {
  idle: { className: 'border border-borderStrong bg-surface p-px', iconColor: 'textMuted' },
  readOnly: { className: 'border border-border bg-surfaceMuted p-px', iconColor: 'textMuted' },
  focused: { className: 'border-2 border-primary bg-surface', iconColor: 'primary' },
  invalid: { className: 'border-2 border-danger bg-surface', iconColor: 'danger' },
  correct: { className: 'border-2 border-primary bg-primarySoft', iconColor: 'primary' },
  incorrect: { className: 'border-2 border-danger bg-dangerSoft', iconColor: 'danger' },
} as const;

const MARK_ICONS = { correct: 'checkmark-circle', incorrect: 'close-circle' } as const;

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers. */
  isLabelHidden?: boolean;
  /** Muted text opposite the label, such as "Optional". */
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  /** Tints a marked answer. */
  mark?: keyof typeof MARK_ICONS;
  /** Classes of the outlined box; `className` styles the whole field. */
  boxClassName?: string;
  /** Classes of the input, such as its minimum and maximum height. */
  inputClassName?: string;
  ref?: Ref<TextInput>;
}

function getFieldState(
  { mark, error, editable }: Pick<TextFieldProps, 'mark' | 'error' | 'editable'>,
  isFocused: boolean,
) {
  if (mark) return STATES[mark];
  if (error) return STATES.invalid;
  if (editable === false) return STATES.readOnly;
  return isFocused ? STATES.focused : STATES.idle;
}

function FieldLabel({ label, hint }: Pick<TextFieldProps, 'label' | 'hint'>) {
  return (
    <View className="flex-row items-center justify-between gap-2 px-1">
      <Text variant="footnote" weight="semibold" color="textSecondary" className="shrink">
        {label}
      </Text>
      {!!hint && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  // The server counts code points, not UTF-16 units.
  const count = Array.from(text).length;
  return (
    <Text variant="caption" color={count > limit ? 'danger' : 'textMuted'}>
      {`${count.toLocaleString('en')} / ${limit.toLocaleString('en')}`}
    </Text>
  );
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  trailing,
  characterLimit,
  mark,
  className,
  boxClassName,
  inputClassName,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const typeface = useTypeface();
  const [isFocused, setIsFocused] = useState(false);
  const state = getFieldState({ mark, error, editable: inputProps.editable }, isFocused);

  return (
    <View className={mergeClasses('gap-1.5', className)}>
      {!isLabelHidden && <FieldLabel label={label} hint={hint} />}
      <View className={mergeClasses('rounded-control', state.className, boxClassName)}>
        <View className="flex-row items-center gap-2.5 px-3.5">
          {icon && <Icon name={icon} color={state.iconColor} />}
          <TextInput
            aria-label={label}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            selectionColor={colors.accent}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            {...inputProps}
            className={mergeClasses(
              'min-w-0 flex-1 px-0 py-3 text-[16px] text-text web:outline-none',
              inputProps.multiline ? 'min-h-[120px] leading-[24px]' : 'min-h-12',
              inputClassName,
            )}
            style={[getFontStyle(typeface, 'regular'), style]}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
          />
          {mark && <Icon name={MARK_ICONS[mark]} size={24} color={state.iconColor} />}
          {trailing}
        </View>
        {characterLimit !== undefined && (
          <View className="items-end px-3.5 pb-2">
            <CharacterCounter text={inputProps.value ?? ''} limit={characterLimit} />
          </View>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}
