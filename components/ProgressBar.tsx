import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { mergeClasses } from '@/lib/theme/classNames';
import { DURATIONS_MS, useTimedValue } from '@/lib/theme/motion';
import { RADII, type ColorToken } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

import { buildProgressAccessibility, convertToPercent } from './progress';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  color?: ColorToken;
  /** Without a label, the bar is decorative and hidden from screen readers. */
  label?: string;
  className?: string;
}

export function ProgressBar({ value, color = 'accent', label, className }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = convertToPercent(value);
  const animatedPercent = useTimedValue(percent, DURATIONS_MS.fill, 0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  return (
    <View
      {...(label ? buildProgressAccessibility(label, percent) : { 'aria-hidden': true })}
      className={mergeClasses('h-2 overflow-hidden rounded-full bg-track', className)}
    >
      <Animated.View
        style={[
          { height: '100%', borderRadius: RADII.tile, backgroundColor: colors[color] },
          widthStyle,
        ]}
      />
    </View>
  );
}
