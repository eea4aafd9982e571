import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/classNames';
import { TONES, type Tone } from '@/lib/theme/tones';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';
import { useTheme } from '@/lib/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Fills the badge with the tone's strong colour. */
  isSolid?: boolean;
  className?: string;
  'aria-label'?: string;
}

export function Badge({
  label,
  tone = 'primary',
  icon,
  isSolid = false,
  className,
  'aria-label': accessibleLabel,
}: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const color = isSolid ? 'onPrimary' : foreground;

  return (
    <View
      className={mergeClasses(
        'min-h-6 flex-row items-center gap-1 rounded-full px-2.5 py-0.5',
        className,
      )}
      style={{ backgroundColor: colors[isSolid ? foreground : background] }}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text
        aria-label={accessibleLabel}
        variant="caption"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
