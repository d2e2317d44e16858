import { countBy } from 'es-toolkit/array/countBy';
import * as fc from 'fast-check';

import { createFullPack } from '../../../test/packFixture';
import { addDays, createAttempts, createPlanInput, START_DATE } from '../../../test/planInput';
import { WEEKDAYS } from '../../schemas/studyGoal';
import { fromDayNumber, toDayNumber } from '../../utils/localDate';
import { createCatalog } from '../content/catalog';
import { createOutlook } from './outlook';
import { createSchedule } from './schedule';
import { isStudyDay } from './studyGoal';
import { createTodayPlan } from './todayPlan';

const catalog = createCatalog(createFullPack());
const attempts = createAttempts(catalog.questions.slice(0, 1));
/** A Tuesday, five weeks and a day after `START_DATE`. */
const EXAM_DATE = '2027-02-16';

function createInput({ goal, ...options } = {}) {
  return createPlanInput(catalog, { attempts, goal: { examDate: EXAM_DATE, ...goal }, ...options });
}

const listSimulationDates = (options) =>
  createSchedule(createInput(options)).simulationDays.map(fromDayNumber);

function getOutlook(options) {
  const input = createInput(options);
  return createOutlook(input, createTodayPlan(input));
}

test("a beginner's simulation is on the last weekend before the final days", () => {
  expect(listSimulationDates()).toEqual(['2027-02-07']);
});

test('a graduate also has one two weeks earlier', () => {
  expect(listSimulationDates({ goal: { hasCourse: true } })).toEqual(['2027-01-24', '2027-02-07']);
});

test('a missed last simulation moves to two days before the exam', () => {
  expect(listSimulationDates({ today: '2027-02-08' })).toEqual(['2027-02-14']);
});

test('a simulation taken a day early is not asked for again', () => {
  const history = [{ kind: 'STANDARD', localDate: '2027-02-06' }];
  expect(listSimulationDates({ today: '2027-02-07', history })).toEqual([]);
});

test('every simulation is on a study day, at least two days before the exam', () => {
  const weekdayLists = fc.subarray([...WEEKDAYS], { minLength: 1 });
  fc.assert(
    fc.property(fc.nat(60), weekdayLists, (dayCount, weekdays) => {
      const examDate = addDays(START_DATE, dayCount);
      const input = createInput({ goal: { examDate, weekdays, hasCourse: true } });
      const isValid = (day) => isStudyDay(input.studyGoal, day) && day <= toDayNumber(examDate) - 2;
      expect(createSchedule(input).simulationDays.every(isValid)).toBe(true);
    }),
  );
});

test('for any practical date, the schedule has the learning and simulation days of the outlook', () => {
  const dayOffsets = fc.integer({ min: 5, max: 28 });
  // Without Mondays, today is a day off, so the outlook holds every study day.
  const weekdayLists = fc.subarray(WEEKDAYS.slice(1), { minLength: 1 });
  fc.assert(
    fc.property(dayOffsets, dayOffsets, weekdayLists, (written, practical, weekdays) => {
      const examDate = addDays(START_DATE, written);
      const goal = { examDate, practicalExamDate: addDays(START_DATE, practical), weekdays };
      const { learningDayCount, simulationDays } = createSchedule(createInput({ goal }));
      const { learning = 0, simulation = 0 } = countBy(getOutlook({ goal }), ({ kind }) => kind);
      expect([learning, simulation]).toEqual([learningDayCount, simulationDays.length]);
    }),
  );
});

test('the outlook lists each day up to the exam', () => {
  const goal = { examDate: '2027-01-19', weekdays: [1, 2, 3, 4, 5, 6] };
  expect(getOutlook({ goal }).map(({ kind }) => kind)).toEqual([
    'learning',
    'learning',
    'learning',
    'learning',
    'simulation',
    'rest',
    'final',
    'writtenExam',
  ]);
});

test('the outlook to a distant exam has four weeks and the milestones', () => {
  expect(getOutlook({ goal: { examDate: '2099-01-01' } })).toHaveLength(28 + 5);
});

test("a graduate's outlook has one week and the milestones", () => {
  expect(getOutlook({ goal: { examDate: '2099-01-01', hasCourse: true } })).toHaveLength(7 + 7);
});

test('a day after skipped ones does not list their lessons', () => {
  // One day lies between the simulation and the three last days.
  expect(getOutlook({ goal: { examDate: '2099-01-02' } }).at(-5).kind).toBe('repetition');
});
