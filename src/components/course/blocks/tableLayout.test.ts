import { sum } from 'es-toolkit/math/sum';
import * as fc from 'fast-check';

import { calculateColumnWidths } from './tableLayout';
import { estimateTextWidth } from './textWidth';

const column = fc.array(fc.lorem({ maxCount: 6 }), { minLength: 1, maxLength: 4 });
const tables = fc.tuple(
  fc.array(column, { minLength: 2, maxLength: 3 }),
  fc.integer({ min: 30, max: 45 }),
);

test('the columns fill the width', () => {
  fc.assert(
    fc.property(tables, ([columns, width]) => {
      expect(sum(calculateColumnWidths(columns, width))).toBeCloseTo(width);
    }),
  );
});

test('each column has room for its longest word', () => {
  fc.assert(
    fc.property(tables, ([columns, width]) => {
      calculateColumnWidths(columns, width).forEach((columnWidth, index) => {
        const wordWidths = columns[index].join(' ').split(' ').map(estimateTextWidth);
        expect(columnWidth).toBeGreaterThanOrEqual(Math.max(...wordWidths));
      });
    }),
  );
});

test('a table whose words are too long does not fit', () => {
  expect(calculateColumnWidths([['Ausbildungsnachweis'], ['Ausbildungsordnung']], 16)).toBeNull();
});

test('soft hyphens let long words fit', () => {
  expect(
    calculateColumnWidths([['Ausbildungs\u00adnachweis'], ['Ausbildungs\u00adordnung']], 16),
  ).toHaveLength(2);
});

test('a column of one word is wider than the estimate of that word', () => {
  const [width] = calculateColumnWidths([['Niveau'], ['Ein Satz, der über zwei Zeilen geht']], 16);
  expect(width).toBeGreaterThan(estimateTextWidth('Niveau'));
});
