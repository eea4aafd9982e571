import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';

import { SettingCard } from './SettingCard';
import { SETTING_RANGES, type PaperSettings } from '../logic/settings';

interface SliderFieldProps {
  control: Control<PaperSettings>;
  name: keyof typeof SETTING_RANGES;
  icon: IconName;
  label: string;
  unit?: string;
}

export function SliderField({ control, name, icon, label, unit }: SliderFieldProps) {
  const { field } = useController({ control, name });
  const summary = (
    <View aria-hidden className="flex-row items-baseline gap-1">
      <Text variant="title1">{field.value}</Text>
      {!!unit && (
        <Text variant="footnote" color="textMuted">
          {unit}
        </Text>
      )}
    </View>
  );
  return (
    <SettingCard icon={icon} title={label} summary={summary}>
      <Slider
        {...SETTING_RANGES[name]}
        label={label}
        value={field.value}
        formatValue={(value) => (unit ? `${value} ${unit}` : String(value))}
        onChange={field.onChange}
      />
    </SettingCard>
  );
}
