import { ActivityIndicator } from 'react-native';

import { mergeClasses } from '@/lib/theme/classNames';
import type { ColorToken } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

const MIN_TARGET_SIZE = 44;

const VARIANTS = {
  outline: { className: 'border border-border bg-surface', color: 'text' },
  primary: { className: 'bg-primary', color: 'onPrimary' },
  soft: { className: 'bg-primarySoft', color: 'primary' },
  muted: { className: 'bg-border', color: 'text' },
  plain: { className: '', color: 'text' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface IconButtonProps extends Omit<PressableScaleProps, 'children' | 'disabled' | 'style'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  size?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'outline',
  color = VARIANTS[variant].color,
  size = 40,
  isLoading = false,
  isDisabled = false,
  className,
  ...pressableProps
}: IconButtonProps) {
  const { colors } = useTheme();
  const iconColor = isDisabled ? 'borderStrong' : color;
  return (
    <PressableScale
      {...pressableProps}
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={Math.max(0, (MIN_TARGET_SIZE - size) / 2)}
      className={mergeClasses(
        'items-center justify-center rounded-full',
        VARIANTS[variant].className,
        isDisabled && variant !== 'plain' && 'bg-surfaceMuted',
        className,
      )}
      style={{ width: size, height: size }}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[iconColor]} />
      ) : (
        <Icon name={icon} size={Math.round(size / 2)} color={iconColor} />
      )}
    </PressableScale>
  );
}
