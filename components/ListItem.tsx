import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { mergeClasses } from '@/lib/theme/classNames';
import type { Tone } from '@/lib/theme/tones';
import { useHasLargeText } from '@/lib/useHasLargeText';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';
import { Text, type TextProps } from './Text';

interface ListItemProps extends AccessibilityProps {
  title: ReactNode;
  subtitle?: ReactNode;
  /** Shown in an IconTile of `tone`. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Muted text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  /** Defaults to a chevron on a pressable row; null removes it. */
  trailingIcon?: IconName | null;
  isDestructive?: boolean;
  onPress?: () => void;
  className?: string;
}

/** Styles a string, and leaves an element as it is. */
function TextSlot({ children, ...textProps }: TextProps) {
  return typeof children === 'string' ? <Text {...textProps}>{children}</Text> : children;
}

export function ListItem({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  trailingIcon = onPress ? 'chevron-forward' : null,
  isDestructive = false,
  className,
  ...accessibilityProps
}: ListItemProps) {
  const isValueBelowTitle = useHasLargeText();
  const rowProps = {
    ...accessibilityProps,
    className: mergeClasses('min-h-[52px] flex-row items-center gap-3 px-4 py-2.5', className),
  };
  const content = (
    <>
      {icon && (
        <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} size={subtitle ? 40 : 32} />
      )}
      {leading}
      <View className="flex-1">
        <TextSlot
          weight={subtitle ? 'semibold' : 'medium'}
          color={isDestructive ? 'danger' : 'text'}
        >
          {title}
        </TextSlot>
        <TextSlot variant="footnote" color="textMuted">
          {subtitle}
        </TextSlot>
        {!!value && isValueBelowTitle && <Text color="textMuted">{value}</Text>}
      </View>
      {!!value && !isValueBelowTitle && (
        <Text color="textMuted" className="max-w-[40%] text-right">
          {value}
        </Text>
      )}
      {trailing}
      {trailingIcon && (
        <View className="-ml-1">
          <Icon name={trailingIcon} size={18} color="textMuted" />
        </View>
      )}
    </>
  );

  if (!onPress) return <View {...rowProps}>{content}</View>;
  return (
    <PressableScale {...rowProps} onPress={() => onPress()}>
      {content}
    </PressableScale>
  );
}
