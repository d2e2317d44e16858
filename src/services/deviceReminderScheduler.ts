import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderScheduler, ReminderText } from './services';

const CHANNEL_ID = 'daily-reminder';
/** iOS keeps at most 64 scheduled notifications per app. */
const MAX_REMINDER_COUNT = 64;
/** iOS truncates a date to seconds, and rejects it unless it is then still in the future. */
const MIN_LEAD_TIME_MS = 2000;

let previousReplacement: Promise<void> = Promise.resolve();

/** Expo Go rejects this call. Without the channel, expo-notifications uses its fallback channel. */
async function setChannel({ channelName }: ReminderText): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: AndroidImportance.DEFAULT,
  }).catch(() => undefined);
}

async function replaceNotifications(dates: Date[], text: ReminderText): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  if (dates.length === 0) return;
  await setChannel(text);
  const upcomingDates = dates
    .filter((date) => date.getTime() >= Date.now() + MIN_LEAD_TIME_MS)
    .sort((first, second) => first.getTime() - second.getTime())
    .slice(0, MAX_REMINDER_COUNT);
  for (const date of upcomingDates) {
    await scheduleNotificationAsync({
      content: { title: text.title, body: text.body, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  }
}

/** Local notifications only: no push token is ever requested. */
export const deviceReminderScheduler: ReminderScheduler = {
  hasPermission: async () => (await getPermissionsAsync()).granted,

  async requestPermission(text) {
    // Android 13 and later show the prompt only after a channel exists.
    await setChannel(text);
    const permission = await requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return permission.granted;
  },

  replaceReminders(dates, text) {
    // Calls are serialised, because interleaved ones would schedule duplicates.
    const replacement = previousReplacement.then(() => replaceNotifications(dates, text));
    previousReplacement = replacement.catch(() => undefined);
    return replacement;
  },
};
