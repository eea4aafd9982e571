import NativeSlider from '@react-native-community/slider';
import { View } from 'react-native';

import { playHaptic } from '@/lib/theme/haptics';

import { Text } from './Text';

const THUMB_SIZE = 28;
const TARGET_HEIGHT = 44;

interface SliderProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Formats the two end captions, and the value for screen readers. */
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Slider({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: SliderProps) {
  return (
    <View>
      <View className="justify-center">
        {/* The native track has a fixed thickness, so it is transparent and drawn here. */}
        <View className="absolute inset-x-0 h-2 flex-row overflow-hidden rounded-full bg-track">
          <View
            className="bg-accent"
            style={{ flexGrow: value - min, flexBasis: THUMB_SIZE / 2 }}
          />
          <View style={{ flexGrow: max - value, flexBasis: THUMB_SIZE / 2 }} />
        </View>
        <NativeSlider
          accessibilityLabel={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={formatValue(value)}
          // Only core components convert the aria-* props to native ones.
          accessibilityValue={{ text: formatValue(value) }}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbImage={require('@/assets/slider-thumb.png')}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          style={{ height: TARGET_HEIGHT }}
          onValueChange={(nextValue) => {
            if (nextValue === value) return;
            playHaptic('selection');
            onChange(nextValue);
          }}
        />
      </View>
      <View aria-hidden className="flex-row justify-between">
        {[min, max].map((bound) => (
          <Text key={bound} variant="caption" color="textMuted">
            {formatValue(bound)}
          </Text>
        ))}
      </View>
    </View>
  );
}
