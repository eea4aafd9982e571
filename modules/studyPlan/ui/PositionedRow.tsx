import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { DURATIONS_MS, EASE_OUT, useTimedValue } from '@/lib/theme/motion';

const DRAGGED_SCALE_DELTA = 0.02;
const DRAGGED_ROTATION_DEGREES = -1;
const MOVE_TIMING = { duration: DURATIONS_MS.enter, easing: EASE_OUT };

interface PositionedRowProps {
  offset: number;
  /** While true, the drag sets the animated offset that `children` receives. */
  isDragged: boolean;
  onHeightChange: (height: number) => void;
  children: (animatedOffset: SharedValue<number>) => ReactNode;
}

/** A row that slides to `offset`, so that a drag reorders rows without remounting them. */
export function PositionedRow({ offset, isDragged, onHeightChange, children }: PositionedRowProps) {
  const animatedOffset = useSharedValue(offset);
  const isMotionReduced = useReducedMotion();
  const dragProgress = useTimedValue(Number(isDragged && !isMotionReduced), DURATIONS_MS.select);
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateY: animatedOffset.get() },
      { scale: 1 + dragProgress.get() * DRAGGED_SCALE_DELTA },
      { rotate: `${dragProgress.get() * DRAGGED_ROTATION_DEGREES}deg` },
    ],
  }));

  useEffect(() => {
    if (!isDragged) animatedOffset.set(withTiming(offset, MOVE_TIMING));
  }, [animatedOffset, isDragged, offset]);

  return (
    <Animated.View
      style={[styles.row, isDragged && styles.dragged, style]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      {children(animatedOffset)}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0 },
  dragged: { zIndex: 1 },
});
