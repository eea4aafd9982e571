import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS, EASE_OUT } from '@/lib/theme/motion';

const PRESSED_SCALE_DELTA = 0.03;
const PRESSED_OPACITY_DELTA = 0.3;
const PRESS_TIMING = { duration: DURATIONS_MS.press, easing: EASE_OUT };

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
}

// NativeWind resolves className only on core components, so it has to reach this inner element.
function StyledPressable(props: PressableProps) {
  return <Pressable {...props} />;
}

const AnimatedPressable = Animated.createAnimatedComponent(StyledPressable);

/** A button that shrinks while pressed, or dims with reduced motion. */
export function PressableScale({ style, ...pressableProps }: PressableScaleProps) {
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: 1 - pressProgress.get() * PRESSED_OPACITY_DELTA }
      : { transform: [{ scale: 1 - pressProgress.get() * PRESSED_SCALE_DELTA }] },
  );

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      style={[style, pressStyle]}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
    />
  );
}
