import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

export const DURATIONS_MS = {
  press: 100,
  flash: 120,
  select: 150,
  enter: 240,
  stagger: 60,
  flip: 300,
  fill: 500,
  stroke: 600,
};

export const EASE_OUT = Easing.out(Easing.cubic);

/** Returns a shared value that eases to `target`. With reduced motion it jumps there. */
export function useTimedValue(
  target: number,
  durationMs: number,
  initialValue = target,
): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration: durationMs, easing: EASE_OUT }));
  }, [durationMs, target, value]);
  return value;
}
