import type { Reminders } from '@/lib/services/reminders';

import { REMINDER_KEY, REMINDER_PERMISSION_KEY } from './storageKeys';

async function hasPermission(): Promise<boolean> {
  return localStorage.getItem(REMINDER_PERMISSION_KEY) !== 'denied';
}

/** Records the schedule in localStorage. It never shows a notification. */
export const browserReminders: Reminders = {
  hasPermission,
  requestPermission: hasPermission,
  scheduleReminder: async (reminder) =>
    localStorage.setItem(REMINDER_KEY, JSON.stringify(reminder)),
  cancelReminder: async () => localStorage.removeItem(REMINDER_KEY),
  onReminderOpened: () => () => {},
};
