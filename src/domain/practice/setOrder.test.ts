import { createFreePack } from '../../../test/packFixture';
import { createSeededRandom } from '../../utils/random';
import { createCatalog } from '../content/catalog';
import { drawPracticeQuestions, sortUnsolvedFirst } from './setOrder';

const STARTER_IDS = ['HF3-1', 'HF1-0'];
const catalog = createCatalog({ ...createFreePack(), starterQuestionIds: STARTER_IDS });
const getIds = (questions) => questions.map(({ id }) => id);

function drawRandomIds(matches, attemptCount) {
  const context = { catalog, attemptCount, random: createSeededRandom('seed') };
  return getIds(drawPracticeQuestions(matches, { order: 'random', size: 10 }, context));
}

test('a new user’s random set opens with the starter questions', () => {
  expect(drawRandomIds(catalog.questions, 0).slice(0, 2)).toEqual(STARTER_IDS);
});

test('a later random set does not open with the starter questions', () => {
  expect(drawRandomIds(catalog.questions, 1).slice(0, 2)).not.toEqual(STARTER_IDS);
});

test('a starter question outside the filter is not drawn', () => {
  const matches = catalog.questions.filter(({ field }) => field === 'HF1');
  expect(drawRandomIds(matches, 0)).not.toContain('HF3-1');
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
