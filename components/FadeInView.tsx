import { useEffect, type PropsWithChildren } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS, EASE_OUT } from '@/lib/theme/motion';

const MAX_STAGGER_INDEX = 8;
const FADE_TIMING = {
  duration: DURATIONS_MS.enter,
  easing: EASE_OUT,
  reduceMotion: ReduceMotion.Never,
};

type FadeInViewProps = PropsWithChildren<{
  /** The index in a list whose items enter one after another. */
  staggerIndex?: number;
  riseDistance?: number;
}>;

/** Fades in and rises on mount. With reduced motion it only fades. */
export function FadeInView({ staggerIndex = 0, riseDistance = 12, children }: FadeInViewProps) {
  const startOffset = useReducedMotion() ? 0 : riseDistance;
  const progress = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * startOffset }],
  }));

  useEffect(() => {
    const delayMs = Math.min(staggerIndex, MAX_STAGGER_INDEX) * DURATIONS_MS.stagger;
    progress.set(withDelay(delayMs, withTiming(1, FADE_TIMING), ReduceMotion.Never));
  }, [progress, staggerIndex]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
