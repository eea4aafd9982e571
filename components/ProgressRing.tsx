import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/lib/theme/motion';
import type { ColorToken } from '@/lib/theme/tokens';
import { getScoreColor } from '@/lib/theme/tones';
import { useTheme } from '@/lib/theme/useTheme';

import { Text } from './Text';
import { buildProgressAccessibility, convertToPercent } from './progress';

const MIN_LARGE_RING_SIZE = 60;

type ProgressRingProps = PropsWithChildren<{
  /** From 0 to 1. */
  value: number;
  size?: number;
  strokeWidth?: number;
  /** Defaults to the score colour of `value`. */
  color?: ColorToken;
  /** Read by screen readers, with the percentage. */
  label?: string;
}>;

/** `children` replace the percentage at the centre. */
export function ProgressRing({
  value,
  size = 50,
  strokeWidth = Math.round(size / 10),
  color,
  label,
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const percent = convertToPercent(value);

  return (
    <View
      {...(label ? buildProgressAccessibility(label, percent) : undefined)}
      style={{ width: size, height: size }}
    >
      <AnimatedCircularProgress
        size={size}
        width={strokeWidth}
        fill={percent}
        rotation={0}
        lineCap="round"
        duration={isMotionReduced ? 0 : DURATIONS_MS.fill}
        tintColor={colors[color ?? getScoreColor(percent / 100)]}
        backgroundColor={colors.track}
      />
      <View className="absolute inset-0 items-center justify-center">
        {children ?? (
          <Text
            variant={size < MIN_LARGE_RING_SIZE ? 'caption' : 'body'}
            weight="bold"
            allowFontScaling={false}
          >
            {`${percent}%`}
          </Text>
        )}
      </View>
    </View>
  );
}
