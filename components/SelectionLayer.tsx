import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { mergeClasses } from '@/lib/theme/classNames';
import { DURATIONS_MS, useTimedValue } from '@/lib/theme/motion';

type SelectionLayerProps = PropsWithChildren<{ isSelected: boolean; className: string }>;

/** The selected look of a control, which fades in over the parent and its 1 pt border. */
export function SelectionLayer({ isSelected, className, children }: SelectionLayerProps) {
  const opacity = useTimedValue(isSelected ? 1 : 0, DURATIONS_MS.select);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.layer, fadeStyle]}>
      <View className={mergeClasses('flex-1 items-center justify-center', className)}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: -1, right: -1, bottom: -1, left: -1, pointerEvents: 'none' },
});
