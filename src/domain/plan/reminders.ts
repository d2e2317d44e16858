import { range } from 'es-toolkit/math/range';

import type { TimeOfDay } from '../../schemas/settings';
import type { StudyGoal } from '../../schemas/studyGoal';
import { toLocalDate, toStudyDate } from '../../utils/localDate';
import { getDayKind } from './dayKind';

/** iOS keeps at most 64 scheduled notifications. Each launch renews the window. */
const SCHEDULED_DAY_COUNT = 30;

interface ReminderInput {
  now: Date;
  time: TimeOfDay;
  studyGoal: StudyGoal;
  /** Nothing is left to do on the study day of `now`. */
  isTodayDone: boolean;
}

/** Returns one date for each coming day that has a goal. */
export function calculateReminderDates({
  now,
  time,
  studyGoal,
  isTodayDone,
}: ReminderInput): Date[] {
  function hasOpenGoal(date: Date): boolean {
    if (isTodayDone && toStudyDate(date) === toStudyDate(now)) return false;
    const kind = getDayKind(studyGoal, toStudyDate(date), toLocalDate(date));
    return kind === 'written' || kind === 'practical';
  }

  return range(now.getDate(), now.getDate() + SCHEDULED_DAY_COUNT)
    .map((day) => new Date(now.getFullYear(), now.getMonth(), day, time.hour, time.minute))
    .filter((date) => date > now && hasOpenGoal(date));
}
