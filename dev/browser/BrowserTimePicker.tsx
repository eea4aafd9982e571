import { formatClockTime } from '@/lib/i18n/dates';
import type { TimePickerProps } from '@/lib/services/TimePicker';
import { useTheme } from '@/lib/theme/useTheme';
import { parse } from 'date-fns';

export function BrowserTimePicker({ label, value, onChange }: TimePickerProps) {
  const { scheme } = useTheme();
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={formatClockTime(value)}
      onChange={({ target }) => {
        if (target.value !== '') onChange(parse(target.value, 'HH:mm', value));
      }}
      className="mb-3 self-center rounded-tile bg-surfaceMuted px-4 py-2.5 text-text"
      style={{ colorScheme: scheme }}
    />
  );
}
