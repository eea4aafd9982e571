import { ActivityIndicator, View } from 'react-native';

import { mergeClasses } from '@/lib/theme/classNames';
import { SHADOWS, type ColorToken } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  soft: { className: 'bg-primarySoft', color: 'primary' },
  outline: { className: 'border border-border bg-surface', color: 'text' },
  text: { className: 'min-h-11 px-2', color: 'primary' },
  danger: { className: 'bg-danger', color: 'surface' },
} satisfies Record<string, { className: string; color: ColorToken }>;

const SIZES = {
  large: {
    className: 'min-h-[52px] rounded-control px-4 py-2',
    textVariant: 'button',
    iconSize: 20,
    hitSlop: 0,
  },
  medium: {
    className: 'min-h-11 rounded-[14px] px-3.5 py-1.5',
    textVariant: 'body',
    iconSize: 18,
    hitSlop: 0,
  },
  small: {
    className: 'min-h-8 rounded-full px-3 py-1',
    textVariant: 'footnote',
    iconSize: 15,
    hitSlop: 6,
  },
} as const;

export interface ButtonProps extends Omit<PressableScaleProps, 'children' | 'disabled' | 'style'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  className,
  ...pressableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { textVariant, iconSize, hitSlop } = SIZES[size];
  const color = isDisabled ? 'textMuted' : VARIANTS[variant].color;
  const hasShadow = variant === 'primary' && size === 'large' && !isDisabled;

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      hitSlop={hitSlop}
      {...pressableProps}
      disabled={isDisabled || isLoading}
      className={mergeClasses(
        'items-center justify-center',
        SIZES[size].className,
        VARIANTS[variant].className,
        isDisabled && variant !== 'text' && 'bg-surfaceMuted',
        className,
      )}
      style={hasShadow && SHADOWS.button}
    >
      {/* The label stays in the layout while loading, so that the button keeps its size. */}
      <View
        className={mergeClasses(
          'max-w-full flex-row items-center',
          size === 'small' ? 'gap-1.5' : 'gap-2',
          isLoading && 'opacity-0',
        )}
      >
        {icon && <Icon name={icon} size={iconSize} color={color} />}
        <Text variant={textVariant} weight="semibold" color={color} className="shrink text-center">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
      </View>
      {isLoading && (
        <View aria-hidden className="absolute inset-0 items-center justify-center">
          <ActivityIndicator color={colors[color]} />
        </View>
      )}
    </PressableScale>
  );
}
