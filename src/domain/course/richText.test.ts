import { chunk } from 'es-toolkit/array/chunk';
import * as fc from 'fast-check';

import { splitParagraphs, splitSegments } from './richText';

test('the segments of a text join to the text', () => {
  const text = fc.string({ minLength: 20, maxLength: 20 });
  const marks = fc.uniqueArray(fc.nat(20)).map((offsets) =>
    chunk(
      offsets.sort((left, right) => left - right),
      2,
    )
      .filter((pair) => pair.length === 2)
      .map(([start, end]) => ({ start, end })),
  );
  fc.assert(
    fc.property(fc.record({ text, marks }), (richText) => {
      expect(
        splitSegments(richText)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(richText.text);
    }),
  );
});

test("a mark's offsets become relative to its paragraph", () => {
  const marks = [{ start: 11, end: 17, termId: 'kammer' }];
  expect(splitParagraphs({ text: 'Eins.\n\nDie Kammer prüft.', marks })).toEqual([
    { text: 'Eins.', marks: [] },
    { text: 'Die Kammer prüft.', marks: [{ start: 4, end: 10, termId: 'kammer' }] },
  ]);
});
