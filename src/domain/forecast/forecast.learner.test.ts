import { chunk } from 'es-toolkit/array/chunk';

import {
  createUsers,
  drawQuestions,
  followPlan,
  measureForecasts,
  memorizeQuestions,
  studyOneField,
} from '../../../test/learner/experiments';
import { createFullPack } from '../../../test/packFixture';
import { createCatalog } from '../content/catalog';

// With the fixture, an edit of the content draws no new sample. The benchmark uses the real pack.
const catalog = createCatalog(createFullPack());

function measureAfter(study, userCount, background) {
  const users = createUsers('test', userCount, background, catalog);
  users.forEach(study);
  return measureForecasts(users);
}

describe('after 100 first attempts across all fields', () => {
  let result;

  beforeAll(() => {
    result = measureAfter((user) => user.answerQuestions(drawQuestions(user, 100)), 150, 'any');
  });

  test('the mean error is at most 5 points', () => {
    expect(result.meanError).toBeLessThanOrEqual(5);
  });

  test('the range holds the true score in 80 to 95 % of the runs', () => {
    expect(result.coverage).toBeGreaterThanOrEqual(0.8);
    expect(result.coverage).toBeLessThanOrEqual(0.95);
  });
});

test.each(['beginner', 'graduate'])(
  'after five weeks of the plan, the bias for a %s is at most 3 points',
  (background) => {
    const { bias } = measureAfter((user) => followPlan(user, 35), 10, background);
    expect(Math.abs(bias)).toBeLessThanOrEqual(3);
  },
);

test('memorising 100 questions gives no beginner a pass forecast', () => {
  expect(measureAfter(memorizeQuestions, 20, 'beginner').passRatio).toBe(0);
});

test('studying only the largest field gives no beginner a pass forecast', () => {
  expect(measureAfter(studyOneField, 20, 'beginner').passRatio).toBe(0);
});

test("an improving learner's forecast follows at least half of the gain", () => {
  const measureAfterDays = (dayCount) =>
    measureAfter(
      (user) =>
        chunk(drawQuestions(user, 100 * dayCount), 100).forEach((questions) => {
          user.answerQuestions(questions);
          user.advanceDays(1);
        }),
      10,
      'beginner',
    );
  const early = measureAfterDays(1);
  const late = measureAfterDays(10);
  const trueGain = late.trueScore - early.trueScore;
  const forecastGain = trueGain + late.bias - early.bias;
  expect(trueGain).toBeGreaterThan(20);
  expect(forecastGain).toBeGreaterThan(trueGain / 2);
});
