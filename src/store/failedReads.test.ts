import { createTestAttempt } from '../../test/answers';
import { failReads } from '../../test/failingReads';
import { createFreePack } from '../../test/packFixture';
import {
  createUnlockedServices,
  launchStores,
  practiseQuestions,
  restartStores,
  startAnsweredSimulation,
} from '../../test/storeActions';
import { StorageReadError } from '../storage/deviceStorage';
import { VERSION_KEY } from '../storage/keys';

const freePack = createFreePack();
const { questions } = freePack;
const SKIP = { skipsFailedReads: true };
const EVERY_KEY = /./;

let app;
let services;
let values;
let resultId;

// The device holds 120 attempts, 12 bookmarks, one result and the full version.
beforeEach(async () => {
  services = await createUnlockedServices({ ...freePack, tier: 'FULL' });
  values = services.keyValueStorage.values;
  app = await launchStores(services);
  resultId = startAnsweredSimulation(app, 0).id;
  app.simulation.submitSimulation();
  app.settings.updateSettings({ theme: 'light' });
  await app.progress.importProgress({
    attempts: Array.from({ length: 120 }, () => createTestAttempt()),
    bookmarks: questions.slice(0, 12).map(({ id }) => id),
  });
});

const getAttemptCount = (stores) => stores.progress.getState().summary.attemptCount;

/** Calls `runSession` in a launch that skips the keys of `keyPattern`, and returns the next launch. */
async function launchAfterFailure(keyPattern, runSession) {
  const restoreReads = failReads(services, keyPattern);
  const degradedApp = await launchStores(services, SKIP);
  await runSession(degradedApp);
  await degradedApp.progress.saveSnapshot();
  restoreReads();
  return restartStores(degradedApp);
}

describe.each(['android', 'ios'])('a failed read on %s', (platform) => {
  test.each(['version', 'settings', 'entitlement', 'installedPack', 'bookmarks', 'attempts:2'])(
    'of %s stops the launch without a write',
    async (name) => {
      const storedValues = new Map(values);
      failReads(services, new RegExp(`:${name}$`), platform);
      await expect(launchStores(services)).rejects.toThrow(StorageReadError);
      expect(values).toEqual(storedValues);
    },
  );

  test('also stops a repeated launch in the same process', async () => {
    const options = { knownKeys: new Set() };
    failReads(services, /:bookmarks$/, platform);
    await launchStores(services, options).catch(() => undefined);
    await expect(launchStores(services, options)).rejects.toThrow(StorageReadError);
  });

  test('of a result keeps it', async () => {
    const restoreReads = failReads(services, /:simulation:/, platform);
    await expect(app.progress.readFinishedSimulation(resultId)).rejects.toThrow(StorageReadError);
    restoreReads();
    const { progress } = await restartStores(app);
    expect(await progress.readFinishedSimulation(resultId)).toMatchObject({ id: resultId });
  });

  test.each([/:attempts:1$/, /:simulation:/])('of %s fails an export', async (keyPattern) => {
    failReads(services, keyPattern, platform);
    await expect(app.progress.exportProgress()).rejects.toThrow(StorageReadError);
  });

  test('fails an import without a write', async () => {
    const storedValues = new Map(values);
    failReads(services, /:attempts:1$/, platform);
    await expect(app.progress.importProgress({})).rejects.toThrow(StorageReadError);
    expect(values).toEqual(storedValues);
  });

  test('of a snapshot only causes a replay', async () => {
    failReads(services, /:snapshot/, platform);
    expect((await launchStores(services)).progress.getState()).toEqual(app.progress.getState());
  });
});

describe('after iOS has dropped the key of a result', () => {
  let restoreReads;

  beforeEach(async () => {
    restoreReads = failReads(services, /:simulation:/, 'ios');
    await app.progress.readFinishedSimulation(resultId).catch(() => undefined);
  });

  async function restartAfterWrite() {
    app.progress.addBookmark(questions[20].id);
    await app.flushWrites();
    restoreReads();
    return launchStores(services);
  }

  test('leaving and restarting the app brings the result back', async () => {
    await app.progress.saveSnapshot();
    restoreReads();
    const { progress } = await launchStores(services);
    expect(await progress.readFinishedSimulation(resultId)).toMatchObject({ id: resultId });
  });

  test('the history keeps its entry after a write', async () => {
    const { progress } = await restartAfterWrite();
    expect(progress.getState().history).toHaveLength(1);
  });

  test('an export reports the loss after a write', async () => {
    const { progress } = await restartAfterWrite();
    await expect(progress.exportProgress()).rejects.toThrow(StorageReadError);
  });

  test('the lost result can be deleted for good', async () => {
    const restartedApp = await restartAfterWrite();
    restartedApp.progress.deleteSimulation(resultId);
    const { progress } = await restartStores(restartedApp);
    expect((await progress.exportProgress()).simulations).toEqual([]);
  });
});

test('a read that fails once is repeated', async () => {
  jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  expect((await app.progress.exportProgress()).attempts).toHaveLength(120);
});

test('a read error keeps its cause', async () => {
  failReads(services, /:bookmarks$/);
  await expect(launchStores(services)).rejects.toHaveProperty('cause.message', 'I/O error');
});

test('an export succeeds once the reads work again', async () => {
  const restoreReads = failReads(services, /:attempts:1$/);
  await app.progress.exportProgress().catch(() => undefined);
  restoreReads();
  expect((await app.progress.exportProgress()).attempts).toHaveLength(120);
});

test('an import whose data cannot be read back changes nothing', async () => {
  const storedValues = new Map(values);
  failReads(services, /:progress:2:attempts:0$/);
  await expect(app.progress.importProgress({})).rejects.toThrow('I/O error');
  expect(values).toEqual(storedValues);
});

test('a gap in the chunk numbers fails an export', async () => {
  values.delete('vierfeld:progress:1:attempts:1');
  const { progress } = await launchStores(services);
  await expect(progress.exportProgress()).rejects.toThrow(StorageReadError);
});

test('a missing last chunk stops the launch', async () => {
  values.delete('vierfeld:progress:1:attempts:2');
  await expect(launchStores(services)).rejects.toThrow(StorageReadError);
});

describe('after the user continues without the unreadable values', () => {
  test.each([EVERY_KEY, /:bookmarks$/])('a new bookmark joins those of %s', async (keyPattern) => {
    const healthyApp = await launchAfterFailure(keyPattern, ({ progress }) =>
      progress.addBookmark(questions[20].id),
    );
    expect(healthyApp.progress.getState().bookmarks).toHaveLength(13);
  });

  test('a recovered bookmark can be removed for good', async () => {
    const healthyApp = await launchAfterFailure(EVERY_KEY, ({ progress }) =>
      progress.addBookmark(questions[20].id),
    );
    healthyApp.progress.removeBookmark(questions[20].id);
    expect((await restartStores(healthyApp)).progress.getState().bookmarks).toHaveLength(12);
  });

  test.each([
    [1, EVERY_KEY],
    [1, /:attempts:2$/],
    [1, /:attempts:0$|:snapshot/],
    [60, EVERY_KEY],
  ])('%i new answers join the attempts of %s', async (answerCount, keyPattern) => {
    const healthyApp = await launchAfterFailure(keyPattern, async (stores) => {
      for (let index = 0; index < answerCount; index += 1) {
        await practiseQuestions(stores, [questions[0]]);
      }
    });
    expect(getAttemptCount(healthyApp)).toBe(120 + answerCount);
  });

  test('the answers of two such launches in a row are kept', async () => {
    const restoreReads = failReads(services, EVERY_KEY);
    await practiseQuestions(await launchStores(services, SKIP), [questions[0]]);
    await practiseQuestions(await launchStores(services, SKIP), [questions[1]]);
    restoreReads();
    expect(getAttemptCount(await launchStores(services))).toBe(122);
  });

  test('a fallback value outlasts its own failed read', async () => {
    const restoreReads = failReads(services, /:bookmarks$/);
    const degradedApp = await launchStores(services, SKIP);
    degradedApp.progress.addBookmark(questions[20].id);
    await degradedApp.flushWrites();
    restoreReads();
    const healthyApp = await launchAfterFailure(/:fallback$/, () => undefined);
    expect(healthyApp.progress.getState().bookmarks).toHaveLength(13);
  });

  test('a simulation that was started meanwhile stays the open one', async () => {
    startAnsweredSimulation(app, 1);
    await app.flushWrites();
    services.clock.advanceDays(1);
    const healthyApp = await launchAfterFailure(EVERY_KEY, (stores) =>
      startAnsweredSimulation(stores, 2),
    );
    expect(Object.keys(healthyApp.progress.getState().openSimulation.answers)).toHaveLength(2);
  });

  test('an interrupted submit does not count the attempts of an unreadable chunk twice', async () => {
    const { attempts, simulations } = await app.progress.exportProgress();
    const session = { ...simulations[0], id: 'interrupted', pendingAttempts: attempts.slice(0, 3) };
    values.set('vierfeld:progress:1:simulation:interrupted', JSON.stringify(session));
    expect(getAttemptCount(await launchAfterFailure(/:attempts:0$/, () => undefined))).toBe(120);
  });

  test('a changed setting joins the stored ones', async () => {
    const { settings } = await launchAfterFailure(EVERY_KEY, (stores) =>
      stores.settings.updateSettings({ language: 'en' }),
    );
    expect(settings.getState()).toMatchObject({ theme: 'light', language: 'en' });
  });

  describe.each([/:entitlement$/, /:installedPack$/])('of %s', (keyPattern) => {
    const synchronizePurchase = ({ purchase }) => purchase.synchronizePurchase();

    test('the entitlement is kept', async () => {
      const { entitlements } = await launchAfterFailure(keyPattern, synchronizePurchase);
      expect(entitlements.getState().entitlement.orderId).toBe('ORDER-1');
    });

    test('the full pack is kept', async () => {
      const { content } = await launchAfterFailure(keyPattern, synchronizePurchase);
      expect(content.getState().catalog.tier).toBe('FULL');
    });
  });

  test('a newer storage version is not overwritten', async () => {
    values.set(VERSION_KEY, '3');
    failReads(services, EVERY_KEY);
    await (await launchStores(services, SKIP)).flushWrites();
    expect(values.get(VERSION_KEY)).toBe('3');
  });

  test('nothing is reported as set aside', async () => {
    failReads(services, EVERY_KEY);
    const { storageStatus } = await launchStores(services, SKIP);
    expect(storageStatus.getState().hasInvalidValue).toBe(false);
  });

  test('the next launch does not ask again', async () => {
    failReads(services, /:attempts:2$/);
    expect(getAttemptCount(await restartStores(await launchStores(services, SKIP)))).toBe(100);
  });

  test('a value that has recovered asks again when it fails again', async () => {
    const healthyApp = await launchAfterFailure(/:bookmarks$/, () => undefined);
    await healthyApp.flushWrites();
    failReads(services, /:bookmarks$/);
    await expect(launchStores(services)).rejects.toThrow(StorageReadError);
  });

  test('an export still asks before it omits them', async () => {
    failReads(services, /:bookmarks$/);
    const { progress } = await launchStores(services, SKIP);
    await expect(progress.exportProgress()).rejects.toThrow(StorageReadError);
  });

  test('an export holds the other attempts', async () => {
    failReads(services, /:attempts:1$/);
    expect((await app.progress.exportProgress(SKIP)).attempts).toHaveLength(70);
  });
});
