import { addDays, createTestAttempt } from '../../../test/answers';
import { createFreePack, createFullPack } from '../../../test/packFixture';
import { createCatalog, findQuestions } from '../content/catalog';
import { countByField } from '../content/fieldCounts';
import { applyAttempts, EMPTY_SUMMARY } from '../progress/progressSummary';
import { calculateDailyPlan } from './studyPlan';
import { selectDailyItems, selectExtraItems } from './studySelection';

const TODAY = '2027-01-08';
const catalog = createCatalog(createFullPack());
const freeQuestions = createFreePack().questions;

function createAttempts(questions, dayOffset, correct = true) {
  const localDate = addDays(TODAY, dayOffset);
  return questions.map(({ id }) => createTestAttempt({ questionId: id, localDate, correct }));
}

function createInput({
  attempts = [],
  examOffset = null,
  dailyLimit = 60,
  questions = catalog.questions,
} = {}) {
  const examDate = examOffset === null ? null : addDays(TODAY, examOffset);
  const { questionStates } = applyAttempts(EMPTY_SUMMARY, attempts);
  return { questions, questionStates, studyGoal: { examDate, dailyLimit }, today: TODAY };
}

const createPlan = (options) => calculateDailyPlan(createInput(options));
const selectQuestions = (options) =>
  findQuestions(
    catalog,
    selectDailyItems(createInput(options)).map((item) => item.questionId),
  );
const takeQuestions = (count) => catalog.questions.slice(0, count);

describe('the daily amount', () => {
  test.each([
    [null, 20],
    [90, 20],
    [30, 40],
    [14, 60],
    [0, 20],
    [-5, 20],
  ])('with the exam %s days away is %i', (examOffset, expected) => {
    expect(createPlan({ examOffset }).remainingCount).toBe(expected);
  });

  test('respects a limit below 20', () => {
    expect(createPlan({ dailyLimit: 10 }).remainingCount).toBe(10);
  });

  test('stays fixed while it is worked through', () => {
    const attempts = createAttempts(takeQuestions(35), 0);
    expect(createPlan({ attempts, examOffset: 30 })).toMatchObject({
      doneCount: 35,
      remainingCount: 5,
    });
  });

  test('does not grow with the backlog after missed days', () => {
    const attempts = createAttempts(takeQuestions(300), -30, false);
    expect(createPlan({ attempts })).toMatchObject({
      mistakeCount: 10,
      newCount: 10,
      remainingCount: 20,
    });
  });

  test('has a time estimate', () => {
    expect(createPlan().estimatedMinutes).toBe(30);
  });
});

test.each([
  [10, true],
  [9, false],
])('600 questions in %i days at 60 a day are reachable: %s', (examOffset, expected) => {
  expect(createPlan({ examOffset }).isGoalReachable).toBe(expected);
});

describe('a review', () => {
  const attempts = createAttempts(takeQuestions(1), -1);

  test('is not offered before its due date', () => {
    expect(createPlan({ attempts, examOffset: 30 }).reviewCount).toBe(0);
  });

  test('is due on the eve of the exam at the latest', () => {
    expect(createPlan({ attempts, examOffset: 1, questions: freeQuestions }).reviewCount).toBe(1);
  });

  test('is due if it was answered under a clock that ran ahead', () => {
    expect(createPlan({ attempts: createAttempts(takeQuestions(1), 365) }).reviewCount).toBe(1);
  });
});

test('mistakes come oldest first', () => {
  const mistakes = takeQuestions(3).reverse();
  expect(selectQuestions({ attempts: createAttempts(mistakes, -1, false) }).slice(0, 3)).toEqual(
    mistakes,
  );
});

test('new questions are weighted like the exam', () => {
  expect(countByField(selectQuestions())).toEqual({ HF1: 4, HF2: 5, HF3: 8, HF4: 2, CROSS: 1 });
});

test('new questions come from the weakest topic of their field', () => {
  const attempts = createAttempts(catalog.questionsByTopic['HF3-topic-9'].slice(0, 5), 0, false);
  const topics = selectQuestions({ attempts })
    .filter(({ field }) => field === 'HF3')
    .map(({ topic }) => topic);
  expect(new Set(topics)).toEqual(new Set(['HF3-topic-9']));
});

describe('with the free tier exhausted', () => {
  const options = { questions: freeQuestions, attempts: createAttempts(freeQuestions, -1) };

  test('nothing is due', () => {
    expect(createPlan(options)).toMatchObject({ remainingCount: 0, unseenCount: 0 });
  });

  test('an extra set is still available', () => {
    expect(selectExtraItems(createInput(options))).toHaveLength(10);
  });
});

test.each([599, 600])('the amount does not jump at %i seen questions', (seenCount) => {
  const attempts = createAttempts(takeQuestions(seenCount), -1);
  expect(createPlan({ attempts, examOffset: 5, dailyLimit: 200 }).remainingCount).toBe(20);
});

test('a backlog of mistakes is spread over the days until the exam', () => {
  const attempts = [
    ...createAttempts(catalog.questions, -1),
    ...createAttempts(takeQuestions(300), -1, false),
  ];
  expect(createPlan({ attempts, examOffset: 5, dailyLimit: 200 }).mistakeCount).toBe(60);
});

test('repetitions outside the plan do not replace the required new questions', () => {
  const attempts = [
    ...createAttempts(takeQuestions(580), -1),
    ...createAttempts(takeQuestions(40), 0),
  ];
  expect(createPlan({ attempts, examOffset: 2 }).newCount).toBe(10);
});

test('an extra set repeats the questions that were answered longest ago', () => {
  const attempts = createAttempts([...freeQuestions, ...freeQuestions.slice(0, 10)], 0);
  const items = selectExtraItems(createInput({ questions: freeQuestions, attempts }));
  expect(items.map((item) => item.questionId)).toEqual(
    freeQuestions.slice(10, 20).map(({ id }) => id),
  );
});
