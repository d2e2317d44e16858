// Mirrors the part of expo-notifications that the app uses.

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const createInitialState = () => ({
  /** The user's answer to the system prompt. */
  acceptsPrompt: true,
  isGranted: false,
  /** False in Expo Go on Android, which registers no channel provider. */
  supportsChannels: true,
  failsToSchedule: false,
  scheduledDates: [] as Date[],
});

export const notificationCenter = createInitialState();

export function resetNotificationCenter() {
  Object.assign(notificationCenter, createInitialState());
}

export async function getPermissionsAsync() {
  return { granted: notificationCenter.isGranted };
}

export async function requestPermissionsAsync() {
  notificationCenter.isGranted = notificationCenter.acceptsPrompt;
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync() {
  if (!notificationCenter.supportsChannels) throw new Error('java.lang.NullPointerException');
}

export async function scheduleNotificationAsync({ trigger }: { trigger: { date: Date } }) {
  if (notificationCenter.failsToSchedule) throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
  return String(notificationCenter.scheduledDates.push(trigger.date));
}

export async function cancelAllScheduledNotificationsAsync() {
  notificationCenter.scheduledDates = [];
}
