import { createTable } from '../testing/courseFactories';
import { createText, createTexts } from '../testing/createText';
import { listBlockViolations } from '../testing/violatedRules';

function createItems(length: number, firstItem = {}) {
  return Array.from({ length }, (_, index) => ({
    label: 'Stufe',
    text: 'Text',
    ...(index === 0 && firstItem),
  }));
}

function createTableWithCell(columnCount: number, cell: string) {
  const cells = createTexts(columnCount, 1);
  return createTable({ columns: cells, rows: [cells, cells.with(0, cell)] });
}

test.each([
  ['paragraph-length', { kind: 'paragraph', text: createTexts(3, 17).join('\n') }],
  ['list-item-count', { kind: 'list', items: createTexts(8) }],
  ['column-count', createTableWithCell(4, 'Text')],
  ['row-count', createTable({ rows: [['a', 'b']] })],
  ['cell-count', createTable({ rows: [['a', 'b'], ['c']] })],
  ['empty-header', createTable({ columns: ['Frist', ''] })],
  ['title-length', { kind: 'steps', title: 'x'.repeat(41), items: createItems(3) }],
  ['axis-label-length', { kind: 'matrix', rows: ['x'.repeat(25), 'y'], items: createItems(4) }],
  ['timeline-minutes', { kind: 'timeline', items: createItems(3, { minutes: 30 }) }],
  ['unbalanced-emphasis', { kind: 'paragraph', text: 'Sie dauert **vier Monate.' }],
  ['unsupported-markup', { kind: 'steps', items: createItems(3, { label: '**Stufe**' }) }],
])('reports %s', (rule, block) => {
  expect(listBlockViolations(block)).toEqual([rule]);
});

describe.each([
  [2, 110],
  [3, 45],
])('a table of %i columns', (columnCount, maxLength) => {
  test(`accepts an emphasized cell of ${maxLength} characters`, () => {
    expect(
      listBlockViolations(createTableWithCell(columnCount, `**${'x'.repeat(maxLength)}**`)),
    ).toEqual([]);
  });

  test('rejects a longer cell', () => {
    expect(
      listBlockViolations(createTableWithCell(columnCount, 'x'.repeat(maxLength + 1))),
    ).toEqual(['cell-length']);
  });
});

describe.each([
  ['steps', 7, 40, 30],
  ['cycle', 6, 15, 30],
  ['pyramid', 6, 26, 20],
  ['matrix', 4, 22, 16],
  ['timeline', 7, 26, 25],
])('%s', (kind, itemCount, labelLength, wordCount) => {
  test('accepts a diagram at its limits', () => {
    const items = createItems(itemCount, {
      label: 'x'.repeat(labelLength),
      text: createText(wordCount),
    });

    expect(listBlockViolations({ kind, items })).toEqual([]);
  });

  test.each([
    ['diagram-item-count', createItems(itemCount + 1)],
    ['diagram-label-length', createItems(itemCount, { label: 'x'.repeat(labelLength + 1) })],
    [
      'diagram-text-length',
      createItems(itemCount, { text: `Text. Ein ${createText(wordCount - 1)}` }),
    ],
  ])('reports %s', (rule, items) => {
    expect(listBlockViolations({ kind, items })).toEqual([rule]);
  });
});
