import { meanBy } from 'es-toolkit/math/meanBy';
import { range } from 'es-toolkit/math/range';

import type { Catalog } from '../../src/domain/content/catalog';
import { getVerdict } from '../../src/domain/forecast/forecast';
import { selectPlacementQuestions } from '../../src/domain/forecast/placement';
import { shuffleItems } from '../../src/utils/random';
import { addDays } from '../planInput';
import type { Background } from './learner';
import { SimulatedUser } from './SimulatedUser';

export function createUsers(
  seedPrefix: string,
  count: number,
  background: Background,
  catalog?: Catalog,
) {
  return range(count).map(
    (index) => new SimulatedUser({ seed: `${seedPrefix}-${index}`, background, catalog }),
  );
}

export function drawQuestions(user: SimulatedUser, count: number) {
  return shuffleItems(user.input.catalog.questions, user.random).slice(0, count);
}

export function takePlacementTest(user: SimulatedUser) {
  const { catalog, summary } = user.input;
  user.answerQuestions(selectPlacementQuestions(catalog, summary.questionStates, user.random));
}

/** Drills 100 questions daily for a week, and once more after a break of over three weeks. */
export function memorizeQuestions(user: SimulatedUser) {
  const questions = drawQuestions(user, 100);
  for (const dayCount of [0, 1, 1, 1, 1, 1, 1, 22]) {
    user.advanceDays(dayCount);
    user.answerQuestions(questions);
  }
}

/** Answers every question of HF3, the largest field, on three days in a row. */
export function studyOneField(user: SimulatedUser) {
  const questions = user.input.catalog.questions.filter(({ field }) => field === 'HF3');
  for (const dayCount of [0, 1, 1]) {
    user.advanceDays(dayCount);
    user.answerQuestions(shuffleItems(questions, user.random));
  }
}

/** Sets the exam `dayCount` days ahead, and follows the plan until that day begins. */
export function followPlan(user: SimulatedUser, dayCount: number) {
  const examDate = addDays(user.input.today, dayCount);
  user.updateGoal({ examDate });
  while (user.input.today < examDate) {
    user.followAgenda();
    user.advanceDays(1);
  }
}

/** Compares the users' forecasts with their true scores. */
export function measureForecasts(users: SimulatedUser[]) {
  const results = users.map((user) => ({
    ...user.getForecast().range!,
    score: user.getTrueScore(),
  }));
  return {
    trueScore: meanBy(results, ({ score }) => score),
    bias: meanBy(results, ({ expected, score }) => expected - score),
    meanError: meanBy(results, ({ expected, score }) => Math.abs(expected - score)),
    rangeWidth: meanBy(results, ({ low, high }) => high - low),
    coverage: meanBy(results, ({ low, high, score }) => Number(low <= score && score <= high)),
    passRatio: meanBy(results, (result) => Number(getVerdict(result) === 'pass')),
  };
}
