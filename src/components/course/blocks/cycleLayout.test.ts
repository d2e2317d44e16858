import * as fc from 'fast-check';

import { calculateCycleLayout } from './cycleLayout';

test.each([3, 4, 5, 6])('%i short labels fit on the smallest phone', (count) => {
  expect(calculateCycleLayout(Array(count).fill(90), 254).arrows).toHaveLength(count);
});

test('labels that would overlap do not fit', () => {
  expect(calculateCycleLayout([140, 140, 140, 140], 254)).toBeNull();
});

test('no node leaves the figure', () => {
  const nodeWidths = fc.array(fc.integer({ min: 50, max: 160 }), { minLength: 3, maxLength: 6 });
  fc.assert(
    fc.property(nodeWidths, fc.integer({ min: 254, max: 574 }), (widths, figureWidth) => {
      const layout = calculateCycleLayout(widths, figureWidth);
      fc.pre(layout !== null);
      for (const { x, width } of layout.nodes) {
        expect(x - width / 2).toBeGreaterThanOrEqual(0);
        expect(x + width / 2).toBeLessThanOrEqual(figureWidth);
      }
    }),
  );
});
