import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { TutorBubble } from './Bubbles';

const DOT_DELAYS_MS = [0, 160, 320];
const PULSE_TIMING = { duration: 480 };
const DIM_OPACITY = 0.3;

function PulsingDot({ delayMs }: { delayMs: number }) {
  const opacity = useSharedValue(DIM_OPACITY);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(1, PULSE_TIMING), -1, true)));
  }, [delayMs, opacity]);

  return (
    <Animated.View style={style}>
      <View className="h-2 w-2 rounded-full bg-primary" />
    </Animated.View>
  );
}

export function TypingIndicator() {
  const { t } = useTranslation();
  return (
    <TutorBubble>
      <View
        accessible
        role="progressbar"
        aria-label={t('tutor.typing')}
        className="h-5 flex-row items-center gap-1.5"
      >
        {DOT_DELAYS_MS.map((delayMs) => (
          <PulsingDot key={delayMs} delayMs={delayMs} />
        ))}
      </View>
    </TutorBubble>
  );
}
