import { createFreePack, createFullPack } from '../../../test/packFixture';
import { addDays, createAttempts, createPlanInput, START_DATE } from '../../../test/planInput';
import { createCatalog } from '../content/catalog';
import { assessReadiness } from '../progress/statistics';
import { findAdvice } from './advice';

const fullCatalog = createCatalog(createFullPack());
const freeCatalog = createCatalog(createFreePack());
const YESTERDAY = addDays(START_DATE, -1);
const IN_TEN_DAYS = addDays(START_DATE, 10);

function getAdvice({
  catalog = fullCatalog,
  answered = catalog.questions.slice(0, 5),
  notice = null,
  ...options
}) {
  const input = createPlanInput(catalog, { attempts: createAttempts(answered), ...options });
  return findAdvice(input, assessReadiness(catalog, input.summary, input.history), notice);
}

test('there is no advice before the first answer', () => {
  expect(getAdvice({ answered: [] })).toBeNull();
});

test.each([
  [{}, 'setup'],
  [{ examDate: addDays(START_DATE, 1) }, 'eve'],
  [{ examDate: START_DATE }, 'examDay'],
  [{ examDate: YESTERDAY }, 'writtenExamOver'],
  [{ practicalExamDate: YESTERDAY }, 'examsOver'],
  [{ examDate: IN_TEN_DAYS, hasCourse: false }, 'omission'],
])('with the goal %j, the advice is %s', (goal, expected) => {
  expect(getAdvice({ goal }).kind).toBe(expected);
});

test('the eve of two exams on one day has advice for both', () => {
  const tomorrow = addDays(START_DATE, 1);
  const goal = { examDate: tomorrow, practicalExamDate: tomorrow };
  expect(getAdvice({ goal })).toEqual({ kind: 'eve', part: 'both' });
});

test('a plan with time for everything needs no advice', () => {
  expect(getAdvice({ goal: { examDate: addDays(START_DATE, 200), hasCourse: true } })).toBeNull();
});

test.each([
  [{ examDate: IN_TEN_DAYS, shownOn: START_DATE }, 'omission'],
  [{ examDate: IN_TEN_DAYS, shownOn: YESTERDAY }, undefined],
  [{ examDate: '2026-12-01', shownOn: '2026-11-20' }, 'omission'],
])('after the notice %j, a short time gives the advice %s', (notice, expected) => {
  expect(getAdvice({ goal: { examDate: IN_TEN_DAYS, hasCourse: true }, notice })?.kind).toBe(
    expected,
  );
});

test('a graduate with time for nearly every question is told of no omission', () => {
  const examLevel = fullCatalog.questions.filter(({ difficulty }) => difficulty === 'NORMAL');
  // Six learning days hold about 90 of the 95 open questions.
  const goal = { examDate: IN_TEN_DAYS, hasCourse: true };
  expect(getAdvice({ goal, answered: examLevel.slice(95) })).toBeNull();
});

test('the suggested minutes remove the omission', () => {
  const goal = { examDate: addDays(START_DATE, 20), hasCourse: false };
  const dailyMinutes = getAdvice({ goal }).omission.sufficientMinutes;
  expect(getAdvice({ goal: { ...goal, dailyMinutes } })).toBeNull();
});

test.each([
  ['a graduate', { examDate: addDays(START_DATE, 40), hasCourse: true }],
  [
    'a beginner who would need over twice their minutes',
    { examDate: IN_TEN_DAYS, hasCourse: false },
  ],
])('%s is not asked for more minutes', (_name, goal) => {
  expect(getAdvice({ goal }).omission.sufficientMinutes).toBeUndefined();
});

test('the free tier says when its questions are used up', () => {
  expect(getAdvice({ catalog: freeCatalog, answered: freeCatalog.questions }).kind).toBe(
    'freeContentUsed',
  );
});

test('a missing full pack outranks any other advice', () => {
  const advice = getAdvice({
    catalog: freeCatalog,
    answered: fullCatalog.questions,
    goal: { examDate: START_DATE },
  });
  expect(advice.kind).toBe('fullPackMissing');
});

test("today's simulation below the forecast is explained", () => {
  const history = [{ kind: 'STANDARD', localDate: START_DATE, score: 30 }];
  const answered = fullCatalog.questions.slice(0, 600);
  expect(getAdvice({ answered, history, goal: { hasCourse: true } }).kind).toBe(
    'simulationBelowForecast',
  );
});

describe('without an exam date, when only the simulation goal is open', () => {
  const options = { answered: fullCatalog.questions.slice(0, 600), goal: { hasCourse: true } };

  test('a simulation is advised', () => {
    expect(getAdvice(options).kind).toBe('simulationDue');
  });

  test('none is advised on the day after one', () => {
    const history = [{ kind: 'STANDARD', localDate: YESTERDAY, score: 60 }];
    expect(getAdvice({ ...options, history })).toBeNull();
  });
});
