import * as fc from 'fast-check';

import { createPack, createQuestion } from '../../../test/packFixture';
import { serializePack } from './serializePack';

test('a pack with any text is serialised as ASCII that parses to the same pack', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (stem) => {
      const pack = createPack([createQuestion({ stem })]);
      expect(JSON.parse(Buffer.from(serializePack(pack)).toString('ascii'))).toEqual(pack);
    }),
  );
});
