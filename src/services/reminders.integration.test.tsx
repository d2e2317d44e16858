import { screen } from '@testing-library/react-native';

import { createFakeServices, TEST_TODAY } from '../../test/fakeServices';
import { notificationCenter, resetNotificationCenter } from '../../test/native/notifications';
import { changeAppState, openFromMore, pressControl, renderApp } from '../../test/renderApp';
import { deviceReminderScheduler } from './deviceReminderScheduler';

jest.mock('expo-notifications', () => jest.requireActual('../../test/native/notifications'));

const FIRST_REMINDER = new Date(`${TEST_TODAY}T18:00:00`);

const toggleReminder = () => pressControl(/^Study reminder/, 'switch');

beforeEach(async () => {
  resetNotificationCenter();
  const services = { ...createFakeServices(), reminderScheduler: deviceReminderScheduler };
  jest.setSystemTime(services.clock.getDate());
  await renderApp(services);
  await openFromMore(/^Settings/);
});

test.each([true, false])(
  'with supportsChannels %s, the switch schedules reminders',
  async (supportsChannels) => {
    notificationCenter.supportsChannels = supportsChannels;
    await toggleReminder();
    expect(notificationCenter.scheduledDates[0]).toEqual(FIRST_REMINDER);
  },
);

test('turning the switch off cancels every reminder', async () => {
  await toggleReminder();
  await toggleReminder();
  expect(notificationCenter.scheduledDates).toEqual([]);
});

test('a declined prompt schedules nothing', async () => {
  notificationCenter.acceptsPrompt = false;
  await toggleReminder();
  expect(notificationCenter.scheduledDates).toEqual([]);
});

test('a permission that is withdrawn in the system settings is reported', async () => {
  await toggleReminder();
  notificationCenter.isGranted = false;
  await changeAppState('active');
  expect(screen.getByText('Notifications are not allowed')).toBeOnTheScreen();
});

test('a failure to schedule is reported', async () => {
  notificationCenter.failsToSchedule = true;
  await toggleReminder();
  expect(screen.getByText(/could not be scheduled/)).toBeOnTheScreen();
});
