import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ListItem } from '@/components/ListItem';
import { Switch } from '@/components/Switch';
import { formatClockTime } from '@/lib/i18n/dates';
import { useServices } from '@/lib/services/services';

import { useSaveAccount } from './useSaveAccount';
import { useReminderState, useRequestPermissionMutation } from '../data/reminder';
import { DEFAULT_REMINDER_TIME, parseReminderTime } from '../logic/reminderTime';

export function ReminderSwitchRow() {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { reminderTime, hasPermission } = useReminderState();
  const permissionRequest = useRequestPermissionMutation();
  const saveAccount = useSaveAccount();
  const title = t('settings.reminder.daily');
  const isDenied = !hasPermission && (permissionRequest.isSuccess || permissionRequest.isError);

  function toggleReminder(isEnabled: boolean) {
    // Saved even if permission is denied, so that granting it in the system settings is enough.
    saveAccount({ reminderTime: isEnabled ? (reminderTime ?? DEFAULT_REMINDER_TIME) : null });
    if (isEnabled) permissionRequest.mutate();
  }

  return (
    <>
      <ListItem
        icon="notifications"
        tone="paper"
        title={title}
        trailing={
          <Switch
            label={title}
            isChecked={hasPermission && reminderTime !== null}
            onChange={toggleReminder}
          />
        }
      />
      {isDenied && (
        <Banner
          icon="notifications-off"
          title={t('settings.reminder.deniedTitle')}
          message={t('settings.reminder.deniedMessage')}
          action={{
            label: t('settings.reminder.openSystemSettings'),
            onPress: () => void openSystemSettings(),
          }}
          className="mx-3 mb-3"
        />
      )}
    </>
  );
}

export function ReminderTimeRow({ reminderTime }: { reminderTime: string }) {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const saveAccount = useSaveAccount();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('settings.reminder.time');

  return (
    <>
      <ListItem
        icon="alarm"
        tone="warning"
        title={title}
        value={reminderTime}
        trailingIcon={isOpen ? 'chevron-down' : 'chevron-forward'}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <TimePicker
          label={title}
          value={parseReminderTime(reminderTime)}
          onChange={(time) => saveAccount({ reminderTime: formatClockTime(time) })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
