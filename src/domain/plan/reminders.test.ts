import { toLocalDate } from '../../utils/localDate';
import { calculateReminderDates } from './reminders';
import { DEFAULT_STUDY_GOAL } from './studyGoal';

/** By default, it is 10:00 on Friday, 8 January. */
function listReminderDays({ goal, ...overrides } = {}) {
  return calculateReminderDates({
    now: new Date(2027, 0, 8, 10),
    time: { hour: 18, minute: 0 },
    studyGoal: { ...DEFAULT_STUDY_GOAL, ...goal },
    isTodayDone: false,
    ...overrides,
  }).map(toLocalDate);
}

test('without an exam date, 30 days are scheduled', () => {
  expect(listReminderDays()).toHaveLength(30);
});

test('the last reminder is on the eve of the exam', () => {
  expect(listReminderDays({ goal: { examDate: '2027-01-10' } })).toEqual([
    '2027-01-08',
    '2027-01-09',
  ]);
});

test('only study days have one', () => {
  const goal = { examDate: '2027-01-18', weekdays: [1, 3] };
  expect(listReminderDays({ goal })).toEqual(['2027-01-11', '2027-01-13']);
});

test('after the written exam they continue up to the practical one', () => {
  const goal = { examDate: '2027-01-09', practicalExamDate: '2027-01-11' };
  expect(listReminderDays({ goal })).toEqual(['2027-01-08', '2027-01-10']);
});

test('a finished day has none', () => {
  expect(listReminderDays({ isTodayDone: true })[0]).toBe('2027-01-09');
});

test('a time that has passed has none', () => {
  expect(listReminderDays({ now: new Date(2027, 0, 8, 19) })[0]).toBe('2027-01-09');
});

test("finishing yesterday's goal after midnight keeps today's reminder", () => {
  expect(listReminderDays({ now: new Date(2027, 0, 8, 1), isTodayDone: true })[0]).toBe(
    '2027-01-08',
  );
});
