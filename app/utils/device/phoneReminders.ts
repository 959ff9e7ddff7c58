import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminder } from '../text/renewalReminders';

const CHANNEL_ID = 'renewals';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android files notifications under a named channel. */
async function nameChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
}

export async function mayNotify(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export async function askToNotify(channelName: string): Promise<void> {
  // Android 13 shows its prompt only once a channel exists.
  await nameChannel(channelName);
  await Notifications.requestPermissionsAsync();
}

let lastWrite: Promise<unknown> = Promise.resolve();

/** Two writes at once would leave the reminders of both. */
function inTurn(write: () => Promise<void>): Promise<void> {
  const written = lastWrite.then(write, write);
  lastWrite = written;
  return written;
}

export function replaceReminders(reminders: Reminder[], channelName: string): Promise<void> {
  return inTurn(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await nameChannel(channelName);
    for (const { membershipId, at, title, body } of reminders) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, data: { membershipId } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    }
  });
}

/** Also takes back those already shown, which name the member's plan. */
export function clearReminders(): Promise<void> {
  return inTurn(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  });
}
