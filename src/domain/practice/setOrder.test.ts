import { createFreePack } from '../../../test/packFixture';
import { createSeededRandom } from '../../utils/random';
import { createCatalog } from '../content/catalog';
import { drawPracticeQuestions, sortUnsolvedFirst } from './setOrder';

const STARTER_IDS = ['HF3-1', 'HF1-0'];
const catalog = createCatalog({ ...createFreePack(), starterQuestionIds: STARTER_IDS });
const getIds = (questions) => questions.map(({ id }) => id);

function drawIds(matches, { filter, questionStates = {}, skippedIds = [] } = {}) {
  const context = { catalog, questionStates, skippedIds, random: createSeededRandom('seed') };
  return getIds(drawPracticeQuestions(matches, { order: 'random', size: 10, ...filter }, context));
}

test('a new user’s random set opens with the starter questions', () => {
  expect(drawIds(catalog.questions).slice(0, 2)).toEqual(STARTER_IDS);
});

test('a random set opens with the starter questions after the questions of a lesson', () => {
  const questionStates = { 'HF2-0': { lastCorrect: true } };
  expect(drawIds(catalog.questions, { questionStates }).slice(0, 2)).toEqual(STARTER_IDS);
});

test.each([
  ['an answered', { questionStates: { 'HF3-1': { lastCorrect: false } } }],
  ['a skipped', { skippedIds: ['HF3-1'] }],
])('%s starter question no longer opens a set', (_, progress) => {
  expect(drawIds(catalog.questions, progress)[0]).toBe('HF1-0');
});

test('a starter question outside the filter is not drawn', () => {
  const matches = catalog.questions.filter(({ field }) => field === 'HF1');
  expect(drawIds(matches)).not.toContain('HF3-1');
});

test('a sequential set of 10 of 11 bookmarks omits the one that was answered last', () => {
  const matches = catalog.questions.slice(0, 11);
  const filter = { order: 'sequential', mode: 'bookmarked' };
  const questionStates = {
    [matches[0].id]: { lastAttemptIndex: 1 },
    [matches[1].id]: { lastAttemptIndex: 0 },
  };
  expect(drawIds(matches, { filter, questionStates })).toEqual(getIds(matches.slice(1)));
});

test('a topic’s set starts with its easiest unsolved questions', () => {
  const questions = [
    { id: 'hard', points: 3 },
    { id: 'solved', points: 1 },
    { id: 'typical', points: 2 },
    { id: 'basic', points: 1 },
  ];
  const sorted = sortUnsolvedFirst(questions, { solved: { lastCorrect: true } });
  expect(getIds(sorted)).toEqual(['basic', 'typical', 'hard', 'solved']);
});
