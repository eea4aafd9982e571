import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/classNames';

import { Icon } from './Icon';
import { SelectablePressable } from './SelectablePressable';
import { SelectionLayer } from './SelectionLayer';

const SHAPE_CLASSES = { circle: 'rounded-full', square: 'rounded-lg' };

interface CheckMarkProps {
  isChecked: boolean;
  shape?: keyof typeof SHAPE_CLASSES;
}

/** The indicator alone, for a row that is itself the control. */
export function CheckMark({ isChecked, shape = 'circle' }: CheckMarkProps) {
  return (
    <View className={mergeClasses('h-6 w-6 border border-borderStrong', SHAPE_CLASSES[shape])}>
      <SelectionLayer
        isSelected={isChecked}
        className={mergeClasses('bg-primary', SHAPE_CLASSES[shape])}
      >
        <Icon name="checkmark" size={17} color="onPrimary" />
      </SelectionLayer>
    </View>
  );
}

export interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, isDisabled, onChange }: ToggleProps) {
  return (
    <SelectablePressable
      role="checkbox"
      aria-label={label}
      isSelected={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      className="-m-2.5 p-2.5"
    >
      <CheckMark isChecked={isChecked} shape="square" />
    </SelectablePressable>
  );
}
