import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder, ReminderService } from './ReminderService';

const CHANNEL_ID = 'reminders';
// iOS keeps 64 pending notifications for an app.
const MAX_SCHEDULED_COUNT = 64;

/** Android 13 shows its permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function scheduleReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await createAndroidChannel();
  const soonestReminders = reminders
    // iOS rejects a date in the past.
    .filter(({ firesAt }) => firesAt > Date.now())
    .sort((first, second) => first.firesAt - second.firesAt)
    .slice(0, MAX_SCHEDULED_COUNT);
  for (const { id, title, body, firesAt, path } of soonestReminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: firesAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export function createPhoneReminderService(): ReminderService {
  let previousReplacement: Promise<unknown> = Promise.resolve();

  // Without a handler, a reminder that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    requestPermission: async () => {
      await createAndroidChannel();
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    replaceReminders: (reminders) => {
      const replacement = previousReplacement.then(() => scheduleReminders(reminders));
      // The caller receives a failure; the next call only waits for this one to settle.
      previousReplacement = Promise.allSettled([replacement]);
      return replacement;
    },
    onOpen: (handler) => {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const path = response?.notification.request.content.data?.path;
        if (typeof path === 'string') {
          Notifications.clearLastNotificationResponse();
          handler(path);
        }
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
