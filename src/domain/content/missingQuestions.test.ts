import { createPack, createQuestion } from '../../../test/packFixture';
import { createCatalog } from './catalog';
import { countMissingQuestionIds } from './missingQuestions';

const catalog = createCatalog(
  createPack([createQuestion({ id: 'free' })], { withdrawnQuestionIds: ['formerly-free'] }),
);

test.each([
  [['free'], { withdrawnCount: 0, notInstalledCount: 0 }],
  [['free', 'formerly-free'], { withdrawnCount: 1, notInstalledCount: 0 }],
  [['free', 'paid'], { withdrawnCount: 0, notInstalledCount: 1 }],
  [['formerly-free', 'paid'], { withdrawnCount: 0, notInstalledCount: 2 }],
])('%j counts as %j', (questionIds, expected) => {
  expect(countMissingQuestionIds(catalog, questionIds)).toEqual(expected);
});
