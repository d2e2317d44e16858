import * as fc from 'fast-check';

import { createUserConcept } from '../../../test/practicalExamFixture';
import { mergeConcepts, setCurrentConcept } from './concepts';

/** Few IDs, titles and timestamps, so that they collide often. */
const conceptListArbitrary = fc.uniqueArray(
  fc
    .record({
      id: fc.constantFrom('a', 'b', 'a:copy', 'a:copy:copy'),
      title: fc.constantFrom('Messen', 'Feilen', 'Bohren'),
      updatedAt: fc.constantFrom('2027-01-01T10:00:00.000Z', '2027-01-02T10:00:00.000Z'),
    })
    .map(createUserConcept),
  { selector: ({ id }) => id, maxLength: 4 },
);

describe('mergeConcepts', () => {
  test("leaves the device's Konzepte unchanged and first", () => {
    fc.assert(
      fc.property(conceptListArbitrary, conceptListArbitrary, (device, incoming) => {
        expect(mergeConcepts(device, incoming).slice(0, device.length)).toEqual(device);
      }),
    );
  });

  test('keeps every incoming version', () => {
    fc.assert(
      fc.property(conceptListArbitrary, conceptListArbitrary, (device, incoming) => {
        const mergedTitles = mergeConcepts(device, incoming).map(({ title }) => title);
        expect(mergedTitles).toEqual(expect.arrayContaining(incoming.map(({ title }) => title)));
      }),
    );
  });

  test('gives each version its own ID', () => {
    fc.assert(
      fc.property(conceptListArbitrary, conceptListArbitrary, (device, incoming) => {
        const ids = mergeConcepts(device, incoming).map(({ id }) => id);
        expect(new Set(ids).size).toBe(ids.length);
      }),
    );
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(conceptListArbitrary, conceptListArbitrary, (device, incoming) => {
        const merged = mergeConcepts(device, incoming);
        expect(mergeConcepts(merged, incoming)).toEqual(merged);
      }),
    );
  });

  test('restores a backup unchanged on an empty device', () => {
    fc.assert(
      fc.property(conceptListArbitrary, (incoming) => {
        expect(mergeConcepts([], incoming)).toEqual(incoming);
      }),
    );
  });
});

test('an edited Konzept replaces its old version and becomes the current one', () => {
  const first = createUserConcept({ id: 'first' });
  const second = createUserConcept({ id: 'second' });
  const edited = { ...second, title: 'Feilen' };

  expect(setCurrentConcept([first, second], edited)).toEqual([edited, first]);
});
