import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

export interface TimePickerProps {
  /** Read by screen readers. */
  label: string;
  value: Date;
  onChange: (value: Date) => void;
  /** Called when a picker that is a dialog closes itself. */
  onClose: () => void;
}

function TimeDialog({ value, onChange, onClose }: TimePickerProps) {
  // The declarative API reopens the dialog on each render, which resets the student's selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value,
      onValueChange: (_event, pickedValue) => {
        onChange(pickedValue);
        onClose();
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function TimeWheel({ label, value, onChange }: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      accessibilityLabel={label}
      value={value}
      onValueChange={(_event, pickedValue) => onChange(pickedValue)}
      style={{ alignSelf: 'center' }}
    />
  );
}

export const NativeTimePicker = Platform.OS === 'android' ? TimeDialog : TimeWheel;
