import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { mergeClasses } from '@/lib/theme/classNames';

import { Icon, type IconName } from './Icon';
import { SelectablePressable } from './SelectablePressable';
import { SelectionLayer } from './SelectionLayer';
import { Text } from './Text';

const HIT_SLOP = 4;

const SELECTED_CLASSES = {
  primary: 'rounded-full border border-primary bg-primarySoft',
  warning: 'rounded-full bg-warningSoft',
};

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  /** Defaults to "radio" when `isSelected` is given, and to "button" otherwise. */
  role?: 'button' | 'checkbox' | 'radio';
  /** The colour when selected. */
  tone?: keyof typeof SELECTED_CLASSES;
  isDisabled?: boolean;
  onPress: () => void;
  className?: string;
}

export function Chip({
  label,
  icon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'radio',
  tone = 'primary',
  isDisabled = false,
  onPress,
  className,
}: ChipProps) {
  const unselectedColor = isDisabled ? 'textMuted' : 'textSecondary';
  const color = isSelected ? tone : unselectedColor;
  return (
    <SelectablePressable
      role={role}
      aria-label={label}
      isSelected={isSelected}
      disabled={isDisabled}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      className={mergeClasses(
        'min-h-9 max-w-full flex-row items-center gap-1.5 rounded-full border border-border px-3 py-1',
        isDisabled ? 'bg-surfaceMuted' : 'bg-surface',
        className,
      )}
    >
      <SelectionLayer isSelected={isSelected ?? false} className={SELECTED_CLASSES[tone]} />
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="footnote" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </SelectablePressable>
  );
}

/** One row of chips that scrolls sideways through the screen's 16 pt gutters. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 -my-1 shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-4 py-1"
    >
      {children}
    </ScrollView>
  );
}
