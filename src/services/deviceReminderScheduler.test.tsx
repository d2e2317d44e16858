import {
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type DateTriggerInput,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceReminderScheduler } from './deviceReminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
}));

const text = { channelName: 'Erinnerung', title: 'Zeit zum Lernen', body: '20 Fragen warten.' };
const startTime = Date.now();
const createDate = (dayOffset: number) => new Date(startTime + dayOffset * 86_400_000);
const createPermission = (granted: boolean) => ({ granted }) as NotificationPermissionsStatus;
const replaceReminders = (dayOffsets: number[]) =>
  deviceReminderScheduler.replaceReminders(dayOffsets.map(createDate), text);

let scheduledDates: DateTriggerInput['date'][];

beforeEach(() => {
  jest.clearAllMocks();
  scheduledDates = [];
  jest.mocked(cancelAllScheduledNotificationsAsync).mockImplementation(async () => {
    scheduledDates = [];
  });
  jest.mocked(scheduleNotificationAsync).mockImplementation(async ({ trigger }) => {
    scheduledDates.push((trigger as DateTriggerInput).date);
    return 'notification-id';
  });
});

test.each([true, false])('hasPermission returns %s as the system reports', async (granted) => {
  jest.mocked(getPermissionsAsync).mockResolvedValue(createPermission(granted));

  expect(await deviceReminderScheduler.hasPermission()).toBe(granted);
});

test.each([true, false])('requestPermission returns %s as the user answers', async (granted) => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue(createPermission(granted));

  expect(await deviceReminderScheduler.requestPermission(text)).toBe(granted);
});

test('creates the channel before the prompt, on Android only', async () => {
  let channelCountAtPrompt: number | undefined;
  jest.mocked(requestPermissionsAsync).mockImplementation(async () => {
    channelCountAtPrompt = jest.mocked(setNotificationChannelAsync).mock.calls.length;
    return createPermission(true);
  });

  await deviceReminderScheduler.requestPermission(text);

  expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('schedules a notification with the text and the date', async () => {
  await replaceReminders([1]);

  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: text.title, body: text.body, sound: true },
    trigger: { type: 'date', date: createDate(1), channelId: 'daily-reminder' },
  });
});

test('an empty list cancels every reminder', async () => {
  await replaceReminders([1, 2]);
  await replaceReminders([]);

  expect(scheduledDates).toEqual([]);
});

test('skips dates that are not in the future', async () => {
  await replaceReminders([-1, 0, 1]);

  expect(scheduledDates).toEqual([createDate(1)]);
});

test('schedules only the earliest 64 dates', async () => {
  const dayOffsets = Array.from({ length: 90 }, (_, index) => index + 1);

  await replaceReminders([...dayOffsets].reverse());

  expect(scheduledDates).toEqual(dayOffsets.slice(0, 64).map(createDate));
});

test('overlapping calls leave only the dates of the last one', async () => {
  await Promise.all([replaceReminders([1, 2]), replaceReminders([3])]);

  expect(scheduledDates).toEqual([createDate(3)]);
});

test('a failed call does not block the next one', async () => {
  jest.mocked(scheduleNotificationAsync).mockRejectedValueOnce(new Error('Scheduling failed'));
  await expect(replaceReminders([1])).rejects.toThrow('Scheduling failed');

  await replaceReminders([2]);

  expect(scheduledDates).toEqual([createDate(2)]);
});
