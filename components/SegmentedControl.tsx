import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { SelectablePressable } from './SelectablePressable';
import { SelectionLayer } from './SelectionLayer';
import { Text } from './Text';

const MIN_WIDTH_PER_ICON_OPTION = 120;

interface SegmentedControlProps<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: T; label: string; icon?: IconName }[];
  value: T;
  onChange: (value: T) => void;
}

export function SegmentedControl<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<T>) {
  const { width, fontScale } = useWindowDimensions();
  const showsIcons = width / fontScale / options.length >= MIN_WIDTH_PER_ICON_OPTION;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-control bg-track p-[5px]"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SelectablePressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            isSelected={isSelected}
            hitSlop={{ top: 5, bottom: 5 }}
            onPress={() => onChange(option.value)}
            className="min-h-[38px] grow flex-row items-center justify-center gap-1.5 px-2"
          >
            <SelectionLayer isSelected={isSelected} className="rounded-tile bg-surface" />
            {showsIcons && option.icon && (
              <Icon name={option.icon} size={17} color={isSelected ? 'primary' : 'textSecondary'} />
            )}
            <Text weight="semibold" color={isSelected ? 'text' : 'textSecondary'}>
              {option.label}
            </Text>
          </SelectablePressable>
        );
      })}
    </View>
  );
}
