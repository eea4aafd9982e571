import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';

/** Names the Android channel and the notification, so scheduling replaces the previous one. */
const REMINDER_ID = 'daily-reminder';

/** Without a handler, a reminder that is due while the app is open is dropped. */
const FOREGROUND_HANDLER: Notifications.NotificationHandler = {
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
};

export interface DailyReminder {
  hour: number;
  minute: number;
  title: string;
  body: string;
}

export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** `channelName` is what Android's notification settings show. */
  requestPermission(channelName: string): Promise<boolean>;
  scheduleReminder(reminder: DailyReminder, channelName: string): Promise<void>;
  cancelReminder(): Promise<void>;
  /** Also reports a tap that launched the app. Returns the function that removes `listener`. */
  onReminderOpened(listener: () => void): () => void;
}

// Scheduling takes two native calls, and a cancellation must not run between them.
const scheduleMutex = new Mutex();

async function createChannel(name: string): Promise<void> {
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(REMINDER_ID, { name, importance });
}

export const nativeReminders: Reminders = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission(channelName) {
    // Android shows its permission prompt only once a channel exists.
    await createChannel(channelName);
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  scheduleReminder: ({ hour, minute, title, body }, channelName) =>
    scheduleMutex.runExclusive(async () => {
      Notifications.setNotificationHandler(FOREGROUND_HANDLER);
      await createChannel(channelName);
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: REMINDER_ID,
          hour,
          minute,
        },
      });
    }),

  cancelReminder: () =>
    scheduleMutex.runExclusive(() => Notifications.cancelScheduledNotificationAsync(REMINDER_ID)),

  onReminderOpened(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      if (response?.notification.request.identifier !== REMINDER_ID) return;
      Notifications.clearLastNotificationResponse();
      listener();
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
