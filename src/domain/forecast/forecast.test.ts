import * as fc from 'fast-check';

import { createFullPack } from '../../../test/packFixture';
import { addDays, createAttempts, START_DATE } from '../../../test/planInput';
import { createSeededRandom, shuffleItems } from '../../utils/random';
import { createCatalog, findQuestions, getTopicQuestions } from '../content/catalog';
import { applyAttempts, EMPTY_SUMMARY } from '../progress/progressSummary';
import { calculateForecast, calculateForecastHistory, findTopGains, getVerdict } from './forecast';
import { MAX_OBSERVATIONS } from './observations';

const catalog = createCatalog(createFullPack());
const questions = catalog.questions.filter(({ id }) => !catalog.starterQuestionIds.includes(id));
const sample = questions.filter((_, index) => index % 7 === 0);
const otherSample = questions.filter((_, index) => index % 7 === 3);

const observeAttempts = (attempts) => applyAttempts(EMPTY_SUMMARY, attempts).observations;
const getForecast = (attempts) =>
  calculateForecast(catalog, observeAttempts(attempts), attempts.at(-1).localDate);

test('14 answers give no forecast', () => {
  expect(getForecast(createAttempts(sample.slice(0, 14))).range).toBeNull();
});

test('the starter questions do not count', () => {
  const starters = findQuestions(catalog, catalog.starterQuestionIds);
  expect(getForecast(createAttempts(starters)).observationCount).toBe(0);
});

test.each([
  [0, 1],
  [20, 1],
  [21, 2],
])('a question repeated after %i days gives %i observations', (dayCount, expected) => {
  const repeat = createAttempts([sample[0]], { localDate: addDays(START_DATE, dayCount) });
  expect(observeAttempts([...createAttempts([sample[0]]), ...repeat])).toHaveLength(expected);
});

test('the fold keeps a bounded number of observations', () => {
  const repeats = createAttempts(questions, { localDate: addDays(START_DATE, 30) });
  expect(observeAttempts([...createAttempts(questions), ...repeats])).toHaveLength(
    MAX_OBSERVATIONS,
  );
});

test('recent answers weigh more', () => {
  const misses = createAttempts(sample, { correct: false });
  const hits = createAttempts(otherSample);
  expect(getForecast([...misses, ...hits]).range.expected).toBeGreaterThan(
    getForecast([...hits, ...misses]).range.expected,
  );
});

test('the same correct ratio is worth more on hard questions', () => {
  const forecastHalfCorrect = (level) => {
    const attempts = createAttempts(questions.filter(({ points }) => points === level));
    return getForecast(
      attempts.map((attempt, index) => ({ ...attempt, correct: index % 2 === 0 })),
    );
  };
  expect(forecastHalfCorrect(3).range.expected).toBeGreaterThan(
    forecastHalfCorrect(1).range.expected,
  );
});

test('an unstudied topic does not inherit the result of the rest of its field', () => {
  const topicId = 'HF3-topic-0';
  const others = questions.filter(({ field, topic }) => field === 'HF3' && topic !== topicId);
  const getGain = (correct) =>
    getForecast(createAttempts(others, { correct })).topicGains.find(
      ({ topic }) => topic.id === topicId,
    );
  expect(getGain(true)).toEqual(getGain(false));
});

test("a lesson's closing questions do not speak for the other lessons of its topic", () => {
  const firstLessons = questions.filter(({ lessonIds }) => lessonIds[0].endsWith('lesson-0'));
  const { range } = getForecast(createAttempts(firstLessons, { isAfterLesson: true }));
  expect(range.expected).toBeLessThan(75);
});

test('every question of the largest field right is no pass', () => {
  const { range } = getForecast(createAttempts(questions.filter(({ field }) => field === 'HF3')));
  expect(getVerdict(range)).toBe('uncertain');
});

describe('after all questions were answered on one day', () => {
  function getExpectedScore(correctRatio, elapsedDays) {
    const random = createSeededRandom('test');
    const attempts = createAttempts(questions).map((attempt) => ({
      ...attempt,
      correct: random() < correctRatio,
    }));
    const observations = observeAttempts(shuffleItems(attempts, random));
    return calculateForecast(catalog, observations, addDays(START_DATE, elapsedDays)).range
      .expected;
  }

  test('what the explanations taught is added', () => {
    expect(getExpectedScore(0.6, 0)).toBeGreaterThan(70);
  });

  test('the addition fades without study', () => {
    expect(getExpectedScore(0.6, 120)).toBeLessThan(66);
  });

  test('guessing adds next to nothing', () => {
    expect(getExpectedScore(0.2, 0)).toBeLessThan(30);
  });
});

test('a field without an answer has no range', () => {
  const { fields } = getForecast(createAttempts(sample.filter(({ field }) => field !== 'HF4')));
  expect(fields.filter(({ range }) => range === null)).toMatchObject([{ field: 'HF4' }]);
});

test('a topic missed at first sight has the largest gain, also after correct repeats', () => {
  const missed = getTopicQuestions(catalog, 'HF2-topic-1');
  const attempts = [
    ...createAttempts(missed, { correct: false }),
    ...createAttempts([...sample, ...missed]),
  ];
  expect(findTopGains(getForecast(attempts))[0].topic.id).toBe('HF2-topic-1');
});

test.each([
  [50, 60, 'pass'],
  [49, 60, 'uncertain'],
  [40, 50, 'uncertain'],
  [40, 49, 'fail'],
])('%i to %i points is a %s', (low, high, expected) => {
  expect(getVerdict({ low, high })).toBe(expected);
});

test('the history holds the forecast that an earlier day ended with', () => {
  const firstDay = createAttempts(sample, { correct: false });
  const today = addDays(START_DATE, 5);
  const observations = observeAttempts([
    ...firstDay,
    ...createAttempts(otherSample, { localDate: today }),
  ]);
  expect(calculateForecastHistory(catalog, observations, today)).toEqual([
    { date: START_DATE, range: getForecast(firstDay).range },
  ]);
});

test('any answers on any dates give an ordered range within 0 to 100', () => {
  const answer = fc.record({
    correct: fc.boolean(),
    dayOffset: fc.integer({ min: -9000, max: 9000 }),
  });
  fc.assert(
    fc.property(fc.array(answer, { minLength: 15, maxLength: 100 }), (answers) => {
      const { low, expected, high } = getForecast(
        answers.flatMap(({ correct, dayOffset }, index) =>
          createAttempts([sample[index]], { correct, localDate: addDays(START_DATE, dayOffset) }),
        ),
      ).range;
      expect(0 <= low && low <= expected && expected <= high && high <= 100).toBe(true);
    }),
  );
});

describe('with the same observations', () => {
  const observations = observeAttempts(createAttempts(sample));

  test('the forecast is calculated once', () => {
    const forecast = calculateForecast(catalog, observations, START_DATE);
    expect(calculateForecast(catalog, observations, START_DATE)).toBe(forecast);
  });

  test.each([
    ['day', catalog, addDays(START_DATE, 60)],
    ['pack', createCatalog({ ...createFullPack(), questions: otherSample }), START_DATE],
  ])('another %s gets its own forecast', (_name, otherCatalog, today) => {
    calculateForecast(catalog, observations, START_DATE);
    expect(calculateForecast(otherCatalog, observations, today)).toEqual(
      calculateForecast(otherCatalog, [...observations], today),
    );
  });
});
