import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { mergeClasses } from '@/lib/theme/classNames';
import { useTheme } from '@/lib/theme/useTheme';

import { ListGroup } from './ListGroup';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.55;

/** A pulsing block; `className` gives its size and radius. */
export function Skeleton({ className }: { className?: string }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View className={mergeClasses('h-4 overflow-hidden rounded-tile', className)}>
      <Animated.View style={[{ flex: 1, backgroundColor: colors.track }, pulseStyle]} />
    </View>
  );
}

/** Presents the skeletons inside it to screen readers as one "Loading" element. */
export function SkeletonGroup({ className, children }: PropsWithChildren<{ className?: string }>) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-busy
      role="progressbar"
      aria-label={t('components.loading')}
      className={mergeClasses('gap-3', className)}
    >
      {children}
    </View>
  );
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 p-4">
          <Skeleton className="h-10 w-10" />
          <View className="flex-1 gap-2">
            <Skeleton className="w-3/4" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}
