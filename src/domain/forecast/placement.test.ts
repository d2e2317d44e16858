import { CATALOGS } from '../../../test/learner/SimulatedUser';
import { createAttempts, START_DATE } from '../../../test/planInput';
import { createSeededRandom } from '../../utils/random';
import { findQuestions } from '../content/catalog';
import { countByField } from '../content/fieldCounts';
import { applyAttempts, EMPTY_SUMMARY } from '../progress/progressSummary';
import { calculateForecast, findTopGains } from './forecast';
import { selectPlacementQuestions } from './placement';

describe.each(['FREE', 'FULL'])('after the starter set of the %s pack', (tier) => {
  const catalog = CATALOGS[tier];
  const starters = findQuestions(catalog, catalog.starterQuestionIds);
  const summary = applyAttempts(EMPTY_SUMMARY, createAttempts(starters));
  const questions = selectPlacementQuestions(
    catalog,
    summary.questionStates,
    createSeededRandom('test'),
  );

  test('the test has 20 questions, weighted like the exam', () => {
    expect(countByField(questions)).toEqual({ HF1: 4, HF2: 5, HF3: 8, HF4: 2, CROSS: 1 });
  });

  test('all are at exam level', () => {
    expect(questions.filter(({ difficulty }) => difficulty === 'HARD')).toEqual([]);
  });

  test('all count for the forecast', () => {
    const { observations } = applyAttempts(summary, createAttempts(questions));
    expect(calculateForecast(catalog, observations, START_DATE).observationCount).toBe(20);
  });

  test('it gives three starting topics', () => {
    const { observations } = applyAttempts(summary, createAttempts(questions));
    expect(findTopGains(calculateForecast(catalog, observations, START_DATE))).toHaveLength(3);
  });
});

test('the full pack repeats no topic', () => {
  const questions = selectPlacementQuestions(CATALOGS.FULL, {}, createSeededRandom('test'));
  expect(new Set(questions.map(({ topic }) => topic)).size).toBe(20);
});
