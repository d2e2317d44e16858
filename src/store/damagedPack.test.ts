import * as fc from 'fast-check';

import { createFullPack } from '../../test/packFixture';
import {
  createUnlockedServices,
  damagePackFile,
  launchStores,
  restartStores,
} from '../../test/storeActions';
import { createPracticeItems } from '../domain/practice/practice';

const fullPack = createFullPack();

async function launchUnlockedApp() {
  return launchStores(await createUnlockedServices(fullPack));
}

async function relaunchAndVerify(app) {
  const restarted = await restartStores(app);
  await restarted.content.verifyInstalledPack();
  return restarted;
}

function getTier(app) {
  return app.content.getState().catalog.tier;
}

test('any changed byte leads to the free pack', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(), async (offset) => {
      const app = await launchUnlockedApp();
      const [bytes] = app.services.packFileStorage.files.values();
      bytes[offset % bytes.length] += 1;
      expect(getTier(await relaunchAndVerify(app))).toBe('FREE');
    }),
    { numRuns: 10 },
  );
});

test.each(['questions', 'chapters', 'lessons'])(
  'a damaged field name "%s" does not stop the launch',
  async (fieldName) => {
    const app = await launchUnlockedApp();
    damagePackFile(app.services, fieldName);
    expect(getTier(await relaunchAndVerify(app))).toBe('FREE');
  },
);

test('the open set keeps a question whose ID is damaged', async () => {
  const app = await launchUnlockedApp();
  const items = createPracticeItems(fullPack.questions.slice(-2));
  app.practice.startSet(items);
  damagePackFile(app.services, items[0].questionId);
  expect((await relaunchAndVerify(app)).progress.getState().practiceSet.items).toEqual(items);
});

test('a failed read during the verification leaves the pack in use', async () => {
  const app = await launchUnlockedApp();
  jest.spyOn(app.services.packFileStorage, 'readBytes').mockRejectedValue(new Error('I/O error'));
  expect(getTier(await relaunchAndVerify(app))).toBe('FULL');
});
