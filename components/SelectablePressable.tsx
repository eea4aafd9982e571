import { playHaptic } from '@/lib/theme/haptics';

import { PressableScale, type PressableScaleProps } from './PressableScale';

interface SelectablePressableProps extends Omit<PressableScaleProps, 'onPress'> {
  role: 'button' | 'checkbox' | 'radio' | 'switch';
  isSelected: boolean | undefined;
  onPress: () => void;
}

/** A PressableScale that exposes its checked state and plays the selection haptic. */
export function SelectablePressable({
  isSelected,
  onPress,
  ...pressableProps
}: SelectablePressableProps) {
  return (
    <PressableScale
      {...pressableProps}
      {...(pressableProps.role === 'button'
        ? { 'aria-selected': isSelected }
        : { 'aria-checked': isSelected })}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    />
  );
}
