import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { DURATIONS_MS, useTimedValue } from '@/lib/theme/motion';

const PERSPECTIVE = 1_200;
const EDGE_ON_DEGREES = 90;

type CardStackProps = PropsWithChildren<{ cardCount: number; isFlipped: boolean }>;

/** The current card above the edges of the next two. On mount it turns over, or else fades in. */
export function CardStack({ cardCount, isFlipped, children }: CardStackProps) {
  const progress = useTimedValue(1, DURATIONS_MS.flip, 0);
  const entranceStyle = useAnimatedStyle(() => {
    const rotateY = `${(1 - progress.get()) * EDGE_ON_DEGREES}deg`;
    return isFlipped
      ? { transform: [{ perspective: PERSPECTIVE }, { rotateY }] }
      : { opacity: progress.get() };
  });

  return (
    <View className="grow">
      <Animated.View style={[{ flexGrow: 1 }, entranceStyle]}>{children}</Animated.View>
      {cardCount > 1 && <View className="mx-5 h-2.5 rounded-b-card bg-reviewAccent/25" />}
      {cardCount > 2 && <View className="mx-9 h-2.5 rounded-b-card bg-reviewAccent/10" />}
    </View>
  );
}
