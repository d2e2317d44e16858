import type { ReminderScheduler } from '../src/services/services';

const PERMISSION_KEY = 'dev:reminderPermission';
const REMINDERS_KEY = 'dev:reminders';

const hasPermission = async (): Promise<boolean> =>
  localStorage.getItem(PERMISSION_KEY) !== 'denied';

/** Records the reminders in localStorage, as a JSON array of ISO dates, and shows none. */
export const browserReminderScheduler: ReminderScheduler = {
  hasPermission,
  requestPermission: hasPermission,
  async replaceReminders(dates) {
    localStorage.setItem(REMINDERS_KEY, JSON.stringify(dates.map((date) => date.toISOString())));
  },
};
