import type { TimeOfDay } from '../../schemas/settings';
import { toLocalDate, type LocalDate } from '../../utils/localDate';

/** iOS keeps at most 64 scheduled notifications. Each launch renews the window. */
const SCHEDULED_DAY_COUNT = 30;

interface ReminderInput {
  now: Date;
  time: TimeOfDay;
  examDate: LocalDate | null;
  isTodayDone: boolean;
}

/** Returns one date per day up to the eve of the exam, without today if it is done. */
export function calculateReminderDates({
  now,
  time,
  examDate,
  isTodayDone,
}: ReminderInput): Date[] {
  const firstDay = now.getDate() + (isTodayDone ? 1 : 0);
  return Array.from(
    { length: SCHEDULED_DAY_COUNT },
    (_, offset) =>
      new Date(now.getFullYear(), now.getMonth(), firstDay + offset, time.hour, time.minute),
  ).filter((date) => date > now && (examDate === null || toLocalDate(date) < examDate));
}
