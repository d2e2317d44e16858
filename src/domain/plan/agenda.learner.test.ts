import { sortBy } from 'es-toolkit/array/sortBy';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import { CATALOGS, SimulatedUser } from '../../../test/learner/SimulatedUser';
import { addDays, START_DATE } from '../../../test/planInput';
import { getCourseLessons, getLessonQuestions } from '../content/catalog';
import { findUnfinishedLessons } from '../course/lessonProgress';
import { countClosingQuestions } from '../course/lessonQuestions';
import { findWrongQuestions } from '../practice/practice';
import { calculateLessonMinutes, QUESTION_MINUTES } from './durations';
import { findOmission } from './omission';
import { createOutlook } from './outlook';
import { collectQuestionPools } from './questionPools';
import { createTodayPlan } from './todayPlan';

const COURSE_IDS = getCourseLessons(CATALOGS.FULL).map(({ id }) => id);

/** Follows the plan up to the day of the exam, and returns the days on which the app was opened. */
function followPlan({ dayCount, background, tier = 'FULL', dailyMinutes = 30, missRate = 0 }) {
  const goal = { examDate: addDays(START_DATE, dayCount), dailyMinutes };
  const user = new SimulatedUser({
    seed: `test-${dayCount}`,
    background,
    catalog: CATALOGS[tier],
    goal,
  });
  return range(dayCount + 1).flatMap((dayIndex) => {
    const daysLeft = dayCount - dayIndex;
    const { input } = user;
    const isMissed = dayIndex > 0 && daysLeft > 2 && user.random() < missRate;
    const days = isMissed ? [] : [{ daysLeft, input, presses: user.followAgenda() }];
    user.advanceDays(1);
    return days;
  });
}

const listPresses = (days, ...kinds) =>
  days.flatMap(({ presses }) => presses).filter(({ step }) => kinds.includes(step.kind));
const hasStep = (day, kind) => listPresses([day], kind).length > 0;
const listLessonIds = (days) =>
  listPresses(days, 'lessons').map(({ step }) => step.currentLesson.id);
const listDaysLeft = (days) => days.map(({ daysLeft }) => daysLeft);
const findDueReviews = ({ input }) => collectQuestionPools(input, [], 'learning').reviews;

function countAskedMinutes({ presses }) {
  return sumBy(presses, ({ input, step }) => {
    if (step.kind === 'simulation') return 0;
    return step.kind === 'lessons'
      ? calculateLessonMinutes(input.catalog, step.currentLesson)
      : step.minutes;
  });
}

const DURATIONS = [
  { dayCount: 1, dailyMinutes: 120 },
  { dayCount: 3, dailyMinutes: 60 },
  { dayCount: 10, dailyMinutes: 15 },
  { dayCount: 35, dailyMinutes: 30 },
  { dayCount: 90, dailyMinutes: 45 },
];
const SCENARIOS = DURATIONS.flatMap((duration) =>
  ['beginner', 'graduate'].flatMap((background) =>
    ['FREE', 'FULL'].map((tier) => ({ ...duration, background, tier, missRate: 0.2 })),
  ),
);

describe.each(SCENARIOS)(
  'a $background with $dayCount days, missed days and the $tier pack',
  (scenario) => {
    let days;
    let studyDays;

    beforeAll(() => {
      days = followPlan(scenario);
      studyDays = days.filter(({ daysLeft }) => daysLeft > 0);
    });

    test('no day asks for more than the daily minutes, simulations apart', () => {
      expect(Math.max(...days.map(countAskedMinutes))).toBeLessThanOrEqual(scenario.dailyMinutes);
    });

    test('a day with mistakes repeats some', () => {
      const daysWithMistakes = studyDays.filter(
        ({ input }) =>
          findWrongQuestions(input.catalog.questions, input.summary.questionStates).length > 0,
      );
      expect(listDaysLeft(daysWithMistakes.filter((day) => !hasStep(day, 'mistakes')))).toEqual([]);
    });

    test('a day with due reviews has some', () => {
      const daysWithReviews = studyDays.filter((day) => findDueReviews(day).length > 0);
      expect(listDaysLeft(daysWithReviews.filter((day) => !hasStep(day, 'reviews')))).toEqual([]);
    });

    test('no review is put off while minutes are unused', () => {
      const idleDays = studyDays.filter(
        (day) =>
          !hasStep(day, 'simulation') &&
          countAskedMinutes(day) + QUESTION_MINUTES <= scenario.dailyMinutes,
      );
      const countReviewed = (day) =>
        sumBy(listPresses([day], 'reviews'), ({ questions }) => questions.length);
      expect(
        listDaysLeft(idleDays.filter((day) => countReviewed(day) < findDueReviews(day).length)),
      ).toEqual([]);
    });

    test('a hard question is chosen only when the exam-level ones run out', () => {
      const isExamLevel = ({ difficulty }) => difficulty === 'NORMAL';
      const earlyHardSets = listPresses(days, 'newQuestions', 'weakTopics').filter(
        ({ step, questions }) =>
          !questions.every(isExamLevel) &&
          step.candidates.filter(isExamLevel).length >= questions.length,
      );
      expect(earlyHardSets.length).toBe(0);
    });

    test('a simulation takes place if the pack and the time allow it', () => {
      const isPossible = scenario.tier === 'FULL' && scenario.dayCount >= 2;
      expect(days.some((day) => hasStep(day, 'simulation'))).toBe(isPossible);
    });

    test('the eve has no simulation', () => {
      expect(hasStep(days.at(-2), 'simulation')).toBe(false);
    });

    test('the eve has key figures', () => {
      expect(hasStep(days.at(-2), 'keyFigures')).toBe(true);
    });

    test('the day of the exam has no goal', () => {
      expect(days.at(-1).presses.length).toBe(0);
    });
  },
);

describe.each(DURATIONS)('a beginner with $dayCount days', (duration) => {
  test('gets new questions only on lessons that they have read', () => {
    const days = followPlan({ ...duration, background: 'beginner', missRate: 0.2 });
    const unreadIds = listPresses(days, 'newQuestions', 'weakTopics').flatMap(
      ({ input, questions }) =>
        questions.flatMap(({ lessonIds }) => lessonIds.filter((id) => !input.finishedLessons[id])),
    );
    expect(unreadIds).toEqual([]);
  });
});

test('a beginner with enough time reads the whole course in order', () => {
  const days = followPlan({ dayCount: 35, background: 'beginner', dailyMinutes: 60 });
  expect(listLessonIds(days)).toEqual(COURSE_IDS);
});

test('a beginner on the free tier ends up with every free lesson and question', () => {
  const { input } = followPlan({ dayCount: 10, background: 'beginner', tier: 'FREE' }).at(-1);
  expect(findUnfinishedLessons(input.catalog, input.finishedLessons)).toEqual([]);
  expect(Object.keys(input.summary.questionStates)).toHaveLength(30);
});

describe('a beginner with too little time for the course', () => {
  let learningDays;

  beforeAll(() => {
    learningDays = followPlan({ dayCount: 35, background: 'beginner' }).filter(
      ({ daysLeft }) => daysLeft > 3,
    );
  });

  test('reads about as many lessons as the plan announced', () => {
    const { plannedCount } = findOmission(learningDays[0].input);
    expect(listLessonIds(learningDays).length).toBeGreaterThanOrEqual(plannedCount);
    expect(listLessonIds(learningDays).length).toBeLessThanOrEqual(1.1 * plannedCount);
  });

  test('still reads in course order', () => {
    const lessonIds = listLessonIds(learningDays);
    expect(lessonIds).toEqual(sortBy(lessonIds, [(id) => COURSE_IDS.indexOf(id)]));
  });

  test('still reaches every field', () => {
    const lessonIds = listLessonIds(learningDays);
    const chapters = CATALOGS.FULL.chapters.filter(({ lessons }) =>
      lessons.some(({ id }) => lessonIds.includes(id)),
    );
    expect(chapters.map(({ field }) => field)).toEqual(
      expect.arrayContaining(['HF1', 'HF2', 'HF3', 'HF4']),
    );
  });

  test('sees the same agenda all day', () => {
    for (const { presses } of learningDays.slice(1)) {
      const totals = presses.map(({ agenda }) =>
        agenda.map((step) => `${step.kind}: ${step.doneCount + step.openCount}`),
      );
      expect(new Set(totals.at(-1))).toEqual(new Set(totals[0]));
    }
  });
});

test.each([15, 30, 60])(
  'a graduate with %i minutes gets about as many questions as the plan announced',
  (dailyMinutes) => {
    const days = followPlan({ dayCount: 20, background: 'graduate', dailyMinutes });
    const learningDays = days.filter(({ daysLeft }) => daysLeft > 3);
    const questionCount = sumBy(listPresses(learningDays, 'newQuestions', 'lessons'), ({ step }) =>
      step.kind === 'lessons'
        ? countClosingQuestions(CATALOGS.FULL, step.currentLesson.id)
        : step.openCount,
    );
    const { plannedCount } = findOmission(days[0].input);
    expect(Math.abs(questionCount / plannedCount - 1)).toBeLessThan(0.15);
  },
);

test.each([
  ['beginner', ['lessons', 'newQuestions']],
  ['graduate', ['newQuestions']],
])('the outlook of a free %s has as many learning days as will have %j', (background, kinds) => {
  const [, { input }, ...laterDays] = followPlan({ dayCount: 10, background, tier: 'FREE' });
  const outlook = createOutlook(input, createTodayPlan(input));
  expect(outlook.filter(({ kind }) => kind === 'learning').length).toBe(
    laterDays.filter((day) => listPresses([day], ...kinds).length > 0).length,
  );
});

describe('a graduate', () => {
  let days;

  beforeAll(() => {
    days = followPlan({ dayCount: 35, background: 'graduate' });
  });

  test('begins with questions', () => {
    expect(days[0].presses.map(({ step }) => step.kind)).toEqual(['starter', 'newQuestions']);
  });

  test('gets lessons, and only on what they missed', () => {
    const missedFlags = listPresses(days, 'lessons').map(({ input, step }) =>
      getLessonQuestions(input.catalog, step.currentLesson.id).some(
        ({ id }) => input.summary.questionStates[id]?.firstCorrect === false,
      ),
    );
    expect(new Set(missedFlags)).toEqual(new Set([true]));
  });

  test.each([3, 2, 1])(
    'has mistakes, weak topics and key figures %i days before the exam',
    (daysLeft) => {
      const { presses } = days.find((day) => day.daysLeft === daysLeft);
      expect(presses.map(({ step }) => step.kind).filter((kind) => kind !== 'lessons')).toEqual([
        'mistakes',
        'weakTopics',
        'reviews',
        'keyFigures',
      ]);
    },
  );
});
