import { uniq } from 'es-toolkit/array/uniq';
import * as fc from 'fast-check';

import { createFreePack, createFullPack } from '../../../test/packFixture';
import { freePack, fullPack } from '../../../test/realPacks';
import { createSeededRandom } from '../../utils/random';
import { createCatalog, findQuestions } from '../content/catalog';
import { countByField } from '../content/fieldCounts';
import { addRecentDraw, createSimulation } from './simulationDraw';

const SERIES_LENGTH = 20;
const users = fc.sample(
  fc.record({ seed: fc.uuid(), seenRatio: fc.constantFrom(0, 0.3, 0.6, 0.9, 0.98, 1) }),
  15,
);

/** Draws simulations in a row for a user who has seen `seenRatio` and answers every task. */
function drawSeries(catalog, request, { seed, seenRatio }, length = SERIES_LENGTH) {
  const random = createSeededRandom(seed);
  const seenQuestions = catalog.questions.filter(() => random() < seenRatio);
  const questionStates = Object.fromEntries(seenQuestions.map(({ id }) => [id, {}]));
  let recentDraws = [];
  return Array.from({ length }, (_, index) => {
    const history = { questionStates, recentDraws };
    const id = `${seed}:${index}`;
    const { questionIds } = createSimulation(request, catalog.questions, id, new Date(0), history);
    const seenCount = questionIds.filter((questionId) => questionStates[questionId]).length;
    recentDraws = addRecentDraw(recentDraws, questionIds);
    for (const questionId of questionIds) questionStates[questionId] = {};
    return { tasks: findQuestions(catalog, questionIds), seenCount };
  });
}

function listSituations(tasks) {
  return uniq(tasks.flatMap(({ scenario }) => scenario ?? []));
}

function countWords(tasks) {
  const taskTexts = tasks.flatMap(({ stem, options, gaps }) => [
    stem,
    ...options.map(({ text }) => text),
    ...uniq(gaps.flatMap(({ choices }) => choices ?? [])),
  ]);
  return [...listSituations(tasks), ...taskTexts].join(' ').split(/\s+/).length;
}

function countDistinctTasks(draws) {
  return new Set(draws.flatMap(({ tasks }) => tasks)).size;
}

describe.each([
  ['fixture', createFullPack()],
  ['real', fullPack],
])('Standard on the %s pack', (_name, pack) => {
  const catalog = createCatalog(pack);
  const request = { kind: 'STANDARD' };
  const allSeries = users.map((user) => drawSeries(catalog, request, user));
  const draws = allSeries.flat().map(({ tasks }) => tasks);

  test('has 16, 20, 32, 8 and 4 tasks', () => {
    for (const tasks of draws) {
      expect(countByField(tasks)).toEqual({ HF1: 16, HF2: 20, HF3: 32, HF4: 8, CROSS: 4 });
    }
  });

  test('has 14 to 24 situations', () => {
    const situationCounts = draws.map((tasks) => listSituations(tasks).length);
    expect(Math.min(...situationCounts)).toBeGreaterThanOrEqual(14);
    expect(Math.max(...situationCounts)).toBeLessThanOrEqual(24);
  });

  test('has at least 30 topics', () => {
    const topicCounts = draws.map((tasks) => new Set(tasks.map(({ topic }) => topic)).size);
    expect(Math.min(...topicCounts)).toBeGreaterThanOrEqual(30);
  });

  test('has at most 7,500 words, each situation counted once', () => {
    expect(Math.max(...draws.map(countWords))).toBeLessThanOrEqual(7500);
  });

  test('holds the cases of the four fields whole and in their order', () => {
    for (const tasks of draws) {
      const caseTasks = tasks.filter(({ field, scenarioId }) => scenarioId && field !== 'CROSS');
      const scenarioIds = uniq(caseTasks.map(({ scenarioId }) => scenarioId));
      const expectedTasks = scenarioIds.flatMap((id) =>
        catalog.questions.filter(({ scenarioId }) => scenarioId === id),
      );
      expect(caseTasks.map(({ id }) => id)).toEqual(expectedTasks.map(({ id }) => id));
    }
  });

  test('repeats nothing within any five in a row', () => {
    for (const series of allSeries) {
      for (let index = 0; index + 5 <= SERIES_LENGTH; index += 1) {
        expect(countDistinctTasks(series.slice(index, index + 5))).toBe(400);
      }
    }
  });

  test('gives a user who has seen half of the questions at most a quarter of seen tasks', () => {
    for (const { seed } of users) {
      const [{ seenCount }] = drawSeries(catalog, request, { seed, seenRatio: 0.5 }, 1);
      expect(seenCount).toBeLessThanOrEqual(20);
    }
  });

  /** Returns by how many tasks the users' draws miss the pack's ratio of `isOfKind`, at most. */
  function getMaxDeviation(isSeen, isOfKind) {
    const { questions } = catalog;
    const questionStates = Object.fromEntries(questions.filter(isSeen).map(({ id }) => [id, {}]));
    const expectedCount = (80 * questions.filter(isOfKind).length) / questions.length;
    const deviations = users.map(({ seed }) => {
      const history = { questionStates, recentDraws: [] };
      const { questionIds } = createSimulation(request, questions, seed, new Date(0), history);
      return Math.abs(findQuestions(catalog, questionIds).filter(isOfKind).length - expectedCount);
    });
    return Math.max(...deviations);
  }

  test.each(['NORMAL', 'HARD'])(
    "keeps the pack's ratio of hard tasks once all %s questions were seen",
    (seenDifficulty) => {
      const isSeen = ({ difficulty }) => difficulty === seenDifficulty;
      const isHard = ({ difficulty }) => difficulty === 'HARD';
      expect(getMaxDeviation(isSeen, isHard)).toBeLessThanOrEqual(4);
    },
  );

  test('does not avoid the lessons that were studied', () => {
    const studiedIds = pack.lessons.filter((_, index) => index % 2 === 0).map(({ id }) => id);
    const isStudied = ({ lessonIds }) => studiedIds.includes(lessonIds[0]);
    const isSeen = (question) => isStudied(question) && question.difficulty === 'NORMAL';
    expect(getMaxDeviation(isSeen, isStudied)).toBeLessThanOrEqual(6);
  });
});

describe.each([
  ['fixture', createFreePack()],
  ['real', freePack],
])('Short on the %s free pack', (_name, pack) => {
  const allSeries = users.map((user) => drawSeries(createCatalog(pack), { kind: 'SHORT' }, user));

  test('has 2, 2, 4, 1 and 1 tasks, also once every question was drawn', () => {
    for (const { tasks } of allSeries.flat()) {
      expect(countByField(tasks)).toEqual({ HF1: 2, HF2: 2, HF3: 4, HF4: 1, CROSS: 1 });
    }
  });

  test('never repeats a task of the previous simulation', () => {
    for (const series of allSeries) {
      for (let index = 0; index + 2 <= SERIES_LENGTH; index += 1) {
        expect(countDistinctTasks(series.slice(index, index + 2))).toBe(20);
      }
    }
  });
});

test("free simulations repeat a task only after all of the field's questions were drawn", () => {
  const catalog = createCatalog(fullPack);
  fc.assert(
    fc.property(fc.integer({ min: 5, max: 100 }), fc.constantFrom(...users), (taskCount, user) => {
      const request = { kind: 'FREE', fields: ['HF4'], taskCount, minutes: 60 };
      const expectedCount = Math.min(5 * taskCount, 100);
      expect(countDistinctTasks(drawSeries(catalog, request, user, 5))).toBe(expectedCount);
    }),
    { numRuns: 30 },
  );
});

test('Standard has at most 24 situations with cases of two tasks, which pack 1 has', () => {
  const pack = createFullPack();
  const questions = pack.questions.filter(
    ({ scenarioId }, index) => !scenarioId || scenarioId !== pack.questions[index - 2]?.scenarioId,
  );
  const series = drawSeries(createCatalog({ ...pack, questions }), { kind: 'STANDARD' }, users[0]);
  for (const { tasks } of series) expect(listSituations(tasks).length).toBeLessThanOrEqual(24);
});
