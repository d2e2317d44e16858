import { toLocalDate } from '../../utils/localDate';
import { calculateReminderDates } from './reminders';

function calculateDates(overrides) {
  return calculateReminderDates({
    now: new Date('2027-03-26T10:00:00'),
    time: { hour: 18, minute: 30 },
    examDate: '2027-03-29',
    isTodayDone: false,
    ...overrides,
  });
}

test.each([
  ['until the eve of the exam', {}, ['2027-03-26', '2027-03-27', '2027-03-28']],
  ['not on a day that is done', { isTodayDone: true }, ['2027-03-27', '2027-03-28']],
  ['not in the past', { time: { hour: 9, minute: 0 } }, ['2027-03-27', '2027-03-28']],
  ['not after the exam', { examDate: '2027-03-20' }, []],
])('reminders are scheduled %s', (_description, overrides, expected) => {
  expect(calculateDates(overrides).map(toLocalDate)).toEqual(expected);
});

test('without an exam, 30 reminders are at the same local time', () => {
  const times = calculateDates({ examDate: null }).map((date) => date.toTimeString().slice(0, 5));
  expect(times).toEqual(Array(30).fill('18:30'));
});
