import { addDays, createTestAttempt } from '../../../test/answers';
import { createFullPack } from '../../../test/packFixture';
import { applyAttempts, EMPTY_SUMMARY } from '../progress/progressSummary';
import { createSeededRandom } from '../../utils/random';
import { calculateDailyPlan } from './studyPlan';
import { selectDailyItems } from './studySelection';

const START_DATE = '2027-01-08';
const { questions } = createFullPack();

/** Plays a learner who completes each day's set and answers 70 % correctly. */
function simulateLearner(dayCount, dailyLimit) {
  const random = createSeededRandom(`learner-${dayCount}-${dailyLimit}`);
  const studyGoal = { examDate: addDays(START_DATE, dayCount), dailyLimit };
  let summary = EMPTY_SUMMARY;
  const days = Array.from({ length: dayCount }, (_, offset) => {
    const today = addDays(START_DATE, offset);
    const getInput = () => ({
      questions,
      questionStates: summary.questionStates,
      studyGoal,
      today,
    });
    const plan = calculateDailyPlan(getInput());
    const items = selectDailyItems(getInput());
    const openMistakeCount = Object.values(summary.questionStates).filter(
      (state) => !state.lastCorrect,
    ).length;
    const attempts = items.map(({ questionId }) =>
      createTestAttempt({ questionId, localDate: today, correct: random() < 0.7 }),
    );
    summary = applyAttempts(summary, attempts);
    const reasons = items.map((item) => item.reason);
    return { plan, reasons, openMistakeCount, planAfterwards: calculateDailyPlan(getInput()) };
  });
  return { days, answeredCount: Object.keys(summary.questionStates).length };
}

describe.each([
  [14, 60, true],
  [14, 43, true],
  [14, 42, false],
  [30, 60, true],
  [30, 20, true],
  [30, 10, false],
  [90, 60, true],
  [90, 10, true],
])('a learner with %i days and a limit of %i', (dayCount, dailyLimit, isReachable) => {
  const { days, answeredCount } = simulateLearner(dayCount, dailyLimit);

  test(`reaches the coverage goal: ${isReachable}`, () => {
    expect(answeredCount >= 600).toBe(isReachable);
  });

  test('is told so on every day', () => {
    expect(days.map(({ plan }) => plan.isGoalReachable)).toEqual(Array(dayCount).fill(isReachable));
  });

  test('never exceeds the limit', () => {
    expect(Math.max(...days.map(({ reasons }) => reasons.length))).toBeLessThanOrEqual(dailyLimit);
  });

  test('is done after one set a day', () => {
    expect(days.filter(({ planAfterwards }) => planAfterwards.remainingCount > 0)).toEqual([]);
  });

  test('gets every open mistake before any other review', () => {
    for (const { reasons, openMistakeCount } of days) {
      const repetitions = reasons.filter((reason) => reason !== 'new');
      expect(repetitions.slice(0, openMistakeCount)).not.toContain('review');
    }
  });

  test('gets at least half new questions while unseen ones remain', () => {
    for (const { reasons, plan } of days) {
      const newCount = reasons.filter((reason) => reason === 'new').length;
      expect(newCount).toBeGreaterThanOrEqual(Math.min(plan.unseenCount, reasons.length / 2));
    }
  });
});
