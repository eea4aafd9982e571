import { parse } from 'date-fns';

export const DEFAULT_REMINDER_TIME = '18:30';

// A date without a daylight saving change, so that every clock time exists on it.
const REFERENCE_DATE = new Date(2027, 0, 15);

export function parseReminderTime(reminderTime: string): Date {
  return parse(reminderTime, 'HH:mm', REFERENCE_DATE);
}
