import { createPack, createQuestion } from '../../../test/packFixture';
import { createCatalog } from '../content/catalog';
import { moveWithdrawnCursors } from './withdrawnCursors';

const topics = [
  { id: 'demand', field: 'HF1' },
  { id: 'law', field: 'HF1' },
  { id: 'contract', field: 'HF2' },
];
const questions = topics.flatMap(({ id, field }) =>
  ['01', '02', '03'].map((number) => createQuestion({ id: `${id}-${number}`, topic: id, field })),
);

function createCatalogWithout(withdrawnQuestionIds) {
  const remaining = questions.filter(({ id }) => !withdrawnQuestionIds.includes(id));
  return createCatalog(createPack(remaining, { topics, withdrawnQuestionIds }));
}

describe('with the previous pack', () => {
  const previousCatalog = createCatalogWithout([]);

  test.each([
    ['law-03', ['law-03'], ['law-02']],
    ['law-02', ['law-01', 'law-02'], ['demand-03']],
    ['contract-01', ['contract-01'], []],
    ['law-03', ['law-02'], ['law-03']],
    ['law-99', ['law-02'], ['law-99']],
  ])('the cursor %s, after withdrawing %j, becomes %j', (cursorId, withdrawnIds, expected) => {
    const catalog = createCatalogWithout(withdrawnIds);
    expect(moveWithdrawnCursors([cursorId], catalog, previousCatalog)).toEqual(expected);
  });
});

describe('without the previous pack', () => {
  test.each([
    ['law-03', ['demand-03']],
    ['contract-03', []],
    ['removed-topic-01', []],
  ])('the withdrawn cursor %s becomes %j', (cursorId, expected) => {
    const catalog = createCatalogWithout([cursorId]);
    expect(moveWithdrawnCursors([cursorId], catalog, catalog)).toEqual(expected);
  });
});
