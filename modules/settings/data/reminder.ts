import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/lib/services/services';

import { useAccount } from './account';
import { parseReminderTime } from '../logic/reminderTime';

const permissionQueryKey = ['reminder-permission'] as const;

/** Checked again on each return to the foreground, such as from the system settings. */
function useHasReminderPermission(): boolean {
  const { reminders } = useServices();
  const { data: hasPermission = false } = useQuery({
    queryKey: permissionQueryKey,
    queryFn: () => reminders.hasPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
  return hasPermission;
}

export function useRequestPermissionMutation() {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => reminders.requestPermission(t('settings.reminder.daily')),
    onSuccess: (hasPermission) => queryClient.setQueryData(permissionQueryKey, hasPermission),
  });
}

/** `reminderTime` belongs to the account, and `hasPermission` to this phone. */
export function useReminderState() {
  const reminderTime = useAccount()?.reminderTime ?? null;
  return { reminderTime, hasPermission: useHasReminderPermission() };
}

/** Keeps the notification in step with the account's time and the display language. */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const { reminders, reportError } = useServices();
  const { reminderTime, hasPermission } = useReminderState();

  useEffect(() => reminders.onReminderOpened(() => router.navigate('/plan')), [reminders]);

  useEffect(() => {
    if (reminderTime === null) {
      reminders.cancelReminder().catch(reportError);
    } else if (hasPermission) {
      const time = parseReminderTime(reminderTime);
      const reminder = {
        hour: time.getHours(),
        minute: time.getMinutes(),
        title: t('settings.reminder.notificationTitle'),
        body: t('settings.reminder.notificationBody'),
      };
      reminders.scheduleReminder(reminder, t('settings.reminder.daily')).catch(reportError);
    }
  }, [hasPermission, reminders, reminderTime, reportError, t]);
}
