import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/classNames';

import { CheckMark } from './Checkbox';
import { SelectablePressable } from './SelectablePressable';
import { SelectionLayer } from './SelectionLayer';
import { Text } from './Text';

type RadioCardProps = PropsWithChildren<{
  title?: string;
  description?: string;
  leading?: ReactNode;
  indicatorPosition?: 'start' | 'end';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  className?: string;
  'aria-label'?: string;
}>;

/** `children` go below the title and description, or replace them. */
export function RadioCard({
  title,
  description,
  leading,
  indicatorPosition = 'end',
  isSelected,
  isDisabled = false,
  className,
  children,
  ...pressableProps
}: RadioCardProps) {
  return (
    <SelectablePressable
      {...pressableProps}
      role="radio"
      isSelected={isSelected}
      disabled={isDisabled}
      className={mergeClasses(
        'min-h-[52px] flex-row gap-3 rounded-card border border-border px-3.5',
        description ? 'items-start py-3.5' : 'items-center py-2.5',
        isDisabled ? 'bg-surfaceMuted' : 'bg-surface',
        className,
      )}
    >
      <SelectionLayer isSelected={isSelected} className="rounded-card border-2 border-primary" />
      {indicatorPosition === 'start' && <CheckMark isChecked={isSelected} />}
      {leading}
      <View className="flex-1 gap-1">
        {!!title && (
          <Text
            variant={description ? 'headline' : 'button'}
            color={isDisabled ? 'textMuted' : 'text'}
          >
            {title}
          </Text>
        )}
        {!!description && (
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
        )}
        {children}
      </View>
      {indicatorPosition === 'end' && <CheckMark isChecked={isSelected} />}
    </SelectablePressable>
  );
}
