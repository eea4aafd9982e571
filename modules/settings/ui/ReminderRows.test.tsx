import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/lib/i18n/i18n';
import type { Services } from '@/lib/services/services';
import { buildAccount } from '@/tests/factories/account';
import { mockEndpoint } from '@/tests/mockServer';
import { renderScreen } from '@/tests/renderScreen';

import { AccountEffects } from './AccountEffects';
import { SettingsScreen } from './SettingsScreen';

const notifications = jest.mocked(Notifications);
const REMINDER_RESPONSE = {
  notification: { request: { identifier: 'daily-reminder' } },
} as Notifications.NotificationResponse;

function setPermission(granted: boolean) {
  const status = { granted } as Notifications.NotificationPermissionsStatus;
  notifications.getPermissionsAsync.mockResolvedValue(status);
  notifications.requestPermissionsAsync.mockResolvedValue(status);
}

function renderSettings(reminderTime: string | null, serviceOverrides?: Partial<Services>) {
  mockEndpoint('get', '/account', buildAccount({ reminderTime }));
  return renderScreen(
    <>
      <AccountEffects />
      <SettingsScreen />
    </>,
    serviceOverrides,
  );
}

async function waitForSchedule(expectedRequest: object) {
  await waitFor(() =>
    expect(notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([expectedRequest]),
  );
}

beforeEach(async () => {
  jest.clearAllMocks();
  setPermission(true);
  await i18n.changeLanguage('en');
});

test('turning the reminder on schedules a daily notification at 18:30', async () => {
  await renderSettings(null);

  fireEvent.press(screen.getByRole('switch'));

  await waitForSchedule({
    identifier: 'daily-reminder',
    trigger: { type: 'daily', hour: 18, minute: 30 },
  });
});

test('the native time picker moves the notification', async () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);
  await renderSettings('18:30');
  fireEvent.press(await screen.findByRole('button', { name: 'Reminder time' }));
  const pickerProps =
    Platform.OS === 'android'
      ? openDialog.mock.lastCall?.[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;

  await act(async () => pickerProps?.onValueChange({}, new Date(2027, 0, 15, 7, 45)));

  await waitForSchedule({ trigger: { hour: 7, minute: 45 } });
});

test('the notification follows the display language', async () => {
  await renderSettings('18:30');
  await waitForSchedule({ content: { title: 'Time for today’s study' } });

  await act(() => i18n.changeLanguage('zh-Hant'));

  await waitForSchedule({ content: { title: '讀書時間到了' } });
});

test('turning the reminder off cancels the notification', async () => {
  await renderSettings('18:30');
  const reminderSwitch = await screen.findByRole('switch', { checked: true });
  notifications.cancelScheduledNotificationAsync.mockClear();

  fireEvent.press(reminderSwitch);

  await waitFor(() =>
    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily-reminder'),
  );
});

test('denied permission schedules nothing and links to the system settings', async () => {
  setPermission(false);
  const openSystemSettings = jest.fn();
  await renderSettings(null, { openSystemSettings });

  fireEvent.press(screen.getByRole('switch'));
  fireEvent.press(await screen.findByRole('button', { name: 'Open phone settings' }));

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('tapping the notification opens the study plan', async () => {
  const { getPathname } = await renderSettings('18:30');
  const listener = notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0];

  await act(async () => listener?.(REMINDER_RESPONSE));

  expect(getPathname()).toBe('/plan');
});

test('a notification that launched the app opens the study plan', async () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(REMINDER_RESPONSE);

  const { getPathname } = await renderSettings('18:30');

  await waitFor(() => expect(getPathname()).toBe('/plan'));
});
