import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { DURATIONS_MS, useTimedValue } from '@/lib/theme/motion';

import type { ToggleProps } from './Checkbox';
import { SelectablePressable } from './SelectablePressable';
import { SelectionLayer } from './SelectionLayer';

const THUMB_TRAVEL = 20;
const HIT_SLOP = 7;

export function Switch({ label, isChecked, isDisabled, onChange }: ToggleProps) {
  const thumbOffset = useTimedValue(isChecked ? THUMB_TRAVEL : 0, DURATIONS_MS.select);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbOffset.get() }] }));

  return (
    <SelectablePressable
      role="switch"
      aria-label={label}
      isSelected={isChecked}
      disabled={isDisabled}
      hitSlop={HIT_SLOP}
      onPress={() => onChange(!isChecked)}
      className="h-[30px] w-[50px] flex-row items-center rounded-full border border-borderStrong bg-borderStrong px-0.5"
    >
      <SelectionLayer isSelected={isChecked} className="rounded-full bg-primary" />
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </Animated.View>
    </SelectablePressable>
  );
}
