import { mapKeys } from 'es-toolkit/object/mapKeys';
import * as fc from 'fast-check';

import { serializePack } from '../../scripts/content/pack/serializePack';
import { createFakeServices } from '../../test/fakeServices';
import { createFreePack, createFullPack } from '../../test/packFixture';
import { createUnlockedServices, launchStores, restartStores } from '../../test/storeActions';

const freePack = createFreePack();
const { id: formerlyFreeId } = createFullPack().questions.find(({ id }) =>
  freePack.questions.every((question) => question.id !== id),
);
const withdrawnId = formerlyFreeId.replace(/.$/, '?');
const fullPack = { ...createFullPack(), withdrawnQuestionIds: [withdrawnId] };

/** Has an open set and a sequential position, which a launch repairs by the pack. */
async function launchUnlockedApp() {
  const services = createFakeServices({
    freePack: { ...freePack, withdrawnQuestionIds: [formerlyFreeId] },
  });
  const app = await launchStores(await createUnlockedServices(fullPack, services));
  app.practice.startSet([{ questionId: formerlyFreeId }]);
  app.progress.saveValue('sequentialCursorIds', [formerlyFreeId]);
  return app;
}

function getPackBytes(app) {
  const [bytes] = app.services.packFileStorage.files.values();
  return bytes;
}

/** `damagedPack` must serialise to the installed file's size. */
function overwritePackFile(app, damagedPack) {
  getPackBytes(app).set(Buffer.from(serializePack(damagedPack)));
}

function damageFieldName(fieldName) {
  return mapKeys(fullPack, (_, name) => (name === fieldName ? name.toUpperCase() : name));
}

function getTier(app) {
  return app.content.getState().catalog.tier;
}

test('any changed byte leads to the free pack', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(), async (offset) => {
      const app = await launchUnlockedApp();
      const bytes = getPackBytes(app);
      bytes[offset % bytes.length] += 1;
      expect(getTier(await restartStores(app))).toBe('FREE');
    }),
    { numRuns: 10 },
  );
});

test.each(Object.keys(fullPack))(
  'a damaged field name "%s" does not stop the launch',
  async (fieldName) => {
    const app = await launchUnlockedApp();
    overwritePackFile(app, damageFieldName(fieldName));
    expect(getTier(await restartStores(app))).toBe('FREE');
  },
);

describe('with a withdrawn ID that damage has turned into a valid one', () => {
  let progress;

  beforeEach(async () => {
    const app = await launchUnlockedApp();
    overwritePackFile(app, { ...fullPack, withdrawnQuestionIds: [formerlyFreeId] });
    progress = (await restartStores(app)).progress.getState();
  });

  test('the sequential position stays', () => {
    expect(progress.sequentialCursorIds).toEqual([formerlyFreeId]);
  });

  test('the open set keeps a question that only the full pack has', () => {
    expect(progress.practiceSet.items).toEqual([{ questionId: formerlyFreeId }]);
  });
});

test('a pack whose checksum cannot be read is not used', async () => {
  const app = await launchUnlockedApp();
  jest.spyOn(app.services.packFileStorage, 'readBytes').mockRejectedValue(new Error('I/O error'));
  expect(getTier(await restartStores(app))).toBe('FREE');
});

test('a pack is used once its checksum can be read', async () => {
  const app = await launchUnlockedApp();
  const readBytes = jest
    .spyOn(app.services.packFileStorage, 'readBytes')
    .mockRejectedValue(new Error('I/O error'));
  const restarted = await restartStores(app);
  readBytes.mockRestore();
  await restarted.purchase.synchronizePurchase();
  expect(getTier(restarted)).toBe('FULL');
});

test('a damaged pack is not used after a failed read either', async () => {
  const app = await launchUnlockedApp();
  overwritePackFile(app, damageFieldName('withdrawnQuestionIds'));
  jest
    .spyOn(app.services.packFileStorage, 'readText')
    .mockRejectedValueOnce(new Error('I/O error'));
  const restarted = await restartStores(app);
  await restarted.purchase.synchronizePurchase();
  expect(getTier(restarted)).toBe('FREE');
});

test('the sequential position survives a failed read of the checksum', async () => {
  const app = await launchUnlockedApp();
  jest
    .spyOn(app.services.packFileStorage, 'readBytes')
    .mockRejectedValueOnce(new Error('I/O error'));
  const { sequentialCursorIds } = (await restartStores(app)).progress.getState();
  expect(sequentialCursorIds).toEqual([formerlyFreeId]);
});
