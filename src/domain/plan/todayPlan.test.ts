import { createFullPack } from '../../../test/packFixture';
import { addDays, createAttempts, createPlanInput, START_DATE } from '../../../test/planInput';
import { createTestRehearsal, createUserConcept } from '../../../test/practicalExamFixture';
import { createSeededRandom } from '../../utils/random';
import { createCatalog } from '../content/catalog';
import { findExtraStep } from './agenda';
import { selectStepItems } from './stepItems';
import { countOpenMinutes, createTodayPlan } from './todayPlan';

const catalog = createCatalog(createFullPack());
const YESTERDAY = addDays(START_DATE, -1);
const NEXT_WEEK = addDays(START_DATE, 7);
const attempts = createAttempts(catalog.questions.slice(0, 23), {
  correct: false,
  localDate: YESTERDAY,
});

const practicalLessonsRead = Object.fromEntries(
  catalog.practicalExamLessons.map(({ id }) => [id, YESTERDAY]),
);

const createInput = (options) => createPlanInput(catalog, { attempts, ...options });
const getPlan = (options) => createTodayPlan(createInput(options));

test("a new user's only step holds the starter questions", () => {
  const input = createInput({ attempts: [] });
  const items = createTodayPlan(input).steps.flatMap((step) =>
    selectStepItems(input, step, createSeededRandom('test')),
  );
  expect(items.map(({ questionId }) => questionId)).toEqual(catalog.starterQuestionIds);
});

test("with the exam in 10 days, yesterday's 23 mistakes come first", () => {
  const goal = { examDate: addDays(START_DATE, 10), hasCourse: true, dailyMinutes: 90 };
  const [firstStep] = getPlan({ goal }).steps;
  expect(firstStep.kind).toBe('mistakes');
  expect(firstStep.openCount).toBeGreaterThanOrEqual(12);
});

test('practice outside the plan counts toward the minutes', () => {
  expect(
    countOpenMinutes(getPlan({ attempts: createAttempts(catalog.questions.slice(0, 24)) })),
  ).toBe(0);
});

test('a finished day still offers an extra step', () => {
  const input = createInput({ attempts: createAttempts(catalog.questions.slice(0, 24)) });
  expect(findExtraStep(input)).toMatchObject({ kind: 'lessons' });
});

test.each([
  [{ weekdays: [2] }, 'rest'],
  [{ examDate: START_DATE }, 'exam'],
  [{ examDate: YESTERDAY }, 'afterExams'],
  [{ examDate: NEXT_WEEK, practicalExamDate: addDays(NEXT_WEEK, 7) }, 'written'],
  [{ examDate: YESTERDAY, practicalExamDate: NEXT_WEEK }, 'practical'],
  [{ practicalExamDate: NEXT_WEEK }, 'practical'],
  [{ examDate: YESTERDAY, practicalExamDate: START_DATE }, 'exam'],
  [{ examDate: NEXT_WEEK, practicalExamDate: addDays(START_DATE, 4) }, 'written'],
  [{ examDate: NEXT_WEEK, practicalExamDate: addDays(START_DATE, 3) }, 'practical'],
  [{ examDate: NEXT_WEEK, practicalExamDate: START_DATE }, 'exam'],
  [{ examDate: NEXT_WEEK, practicalExamDate: YESTERDAY }, 'written'],
])('with the goal %j, the day is of the kind %s', (goal, expected) => {
  expect(getPlan({ goal }).kind).toBe(expected);
});

test("the eve's goal ends at midnight", () => {
  const plan = getPlan({
    goal: { examDate: START_DATE },
    today: YESTERDAY,
    calendarDate: START_DATE,
  });
  expect(plan.kind).toBe('exam');
});

test('the practical tasks keep to the daily minutes', () => {
  const plan = getPlan({ goal: { practicalExamDate: NEXT_WEEK, dailyMinutes: 15 } });
  expect(countOpenMinutes(plan)).toBeLessThanOrEqual(15);
});

test('a rehearsal that is longer than the daily minutes is not asked for', () => {
  const concept = createUserConcept();
  const phases = concept.phases.map((phase) => ({ ...phase, minutes: 10 }));
  const plan = getPlan({
    goal: { practicalExamDate: NEXT_WEEK, dailyMinutes: 15 },
    finishedLessons: practicalLessonsRead,
    concepts: [{ ...concept, phases }],
  });
  expect(countOpenMinutes(plan)).toBe(15);
});

test.each([
  [[], 'rehearsal'],
  [[createTestRehearsal()], 'conversation'],
])(
  'with time for one practical task, rehearsal and conversation alternate (%#)',
  (rehearsals, expected) => {
    const { tasks } = getPlan({
      goal: { practicalExamDate: NEXT_WEEK, dailyMinutes: 15 },
      finishedLessons: practicalLessonsRead,
      concepts: [createUserConcept()],
      rehearsals,
    });
    expect(tasks).toMatchObject([{ kind: expected }]);
  },
);

test('a beginner whose pack has no course gets questions', () => {
  const catalogWithoutCourse = createCatalog({ ...createFullPack(), chapters: [], lessons: [] });
  const { steps } = createTodayPlan(createPlanInput(catalogWithoutCourse, { attempts }));
  expect(steps.map(({ kind }) => kind)).toEqual(['mistakes', 'newQuestions']);
});
