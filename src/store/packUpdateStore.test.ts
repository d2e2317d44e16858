import { relaunchAndSynchronize, setUpBackend } from '../../test/onlineServices';
import { createFreePack } from '../../test/packFixture';
import { launchStores, startAnsweredSimulation } from '../../test/storeActions';
import { BackendError } from '../services/backendClient';

const backend = setUpBackend();
let app;
let services;

const getCatalog = () => app.content.getState().catalog;

async function relaunchAfterDays(dayCount) {
  services.clock.advanceDays(dayCount);
  app = await relaunchAndSynchronize(app);
}

function corruptDownloads() {
  const { appendBytes } = services.packFileStorage;
  jest
    .spyOn(services.packFileStorage, 'appendBytes')
    .mockImplementation((name, bytes) => appendBytes(name, bytes.fill(0, 0, 1)));
}

beforeEach(async () => {
  services = backend.createOnlineServices();
  app = await launchStores(services);
  await app.purchase.buyFullVersion();
});

test('the backend is asked once a week', async () => {
  const getPackCatalog = jest.spyOn(services.backendClient, 'getPackCatalog');
  for (let day = 1; day <= 15; day += 1) await relaunchAfterDays(1);
  expect(getPackCatalog).toHaveBeenCalledTimes(2);
});

test('overlapping synchronisations share one check', async () => {
  const getPackCatalog = jest.spyOn(services.backendClient, 'getPackCatalog');
  services.clock.advanceDays(7);
  await Promise.all([app.packUpdates.synchronizePack(), app.packUpdates.synchronizePack()]);
  expect(getPackCatalog).toHaveBeenCalledTimes(1);
});

describe('a new pack version', () => {
  beforeEach(() => backend.stub.publishPackVersion(2));

  test('is installed by the weekly check', async () => {
    await relaunchAfterDays(7);
    expect(getCatalog().version).toBe(2);
  });

  test("replaces the previous pack's file", async () => {
    await relaunchAfterDays(7);
    expect(services.packFileStorage.files.size).toBe(1);
  });

  test.each([
    ['getPackCatalog', 'network'],
    ['getPackCatalog', 'server'],
    ['restorePurchase', 'server'],
    ['getPackRange', 'network'],
    ['getPackRange', 'server'],
    ['getPackRange', 'rateLimited'],
  ])('arrives at the next launch after %s failed as %s', async (methodName, reason) => {
    jest
      .spyOn(services.backendClient, methodName)
      .mockRejectedValueOnce(new BackendError(reason, 'failure'));
    await relaunchAfterDays(7);
    await relaunchAfterDays(0);
    expect(getCatalog().version).toBe(2);
  });

  test('leaves the installed pack in use if its checksum fails', async () => {
    corruptDownloads();
    await relaunchAfterDays(7);
    expect(getCatalog()).toMatchObject({ tier: 'FULL', version: 1 });
  });

  test('is not downloaded again before the next check if its checksum fails', async () => {
    corruptDownloads();
    await relaunchAfterDays(7);
    const getPackRange = jest.spyOn(services.backendClient, 'getPackRange');
    await relaunchAfterDays(1);
    expect(getPackRange).not.toHaveBeenCalled();
  });

  test('waits for a simulation that starts during its download', async () => {
    const unsubscribe = app.content.subscribe(() => {
      unsubscribe();
      startAnsweredSimulation(app, 1);
    });
    await app.packUpdates.downloadFullPack();
    expect(getCatalog().version).toBe(1);
  });

  describe('with a simulation that was paused a week after its start', () => {
    let simulation;

    beforeEach(() => {
      simulation = startAnsweredSimulation(app, 1);
      app.simulation.pauseSimulation();
      services.clock.advanceDays(7);
      app.simulation.resumeSimulation();
      app.simulation.pauseSimulation();
    });

    test('waits for six days', async () => {
      await relaunchAfterDays(6);
      expect(getCatalog().version).toBe(1);
    });

    test('is installed once the simulation is submitted', async () => {
      await relaunchAfterDays(0);
      app.simulation.resumeSimulation();
      app.simulation.submitSimulation();
      await relaunchAfterDays(0);
      expect(getCatalog().version).toBe(2);
    });

    test('is installed after a week', async () => {
      await relaunchAfterDays(7);
      expect(getCatalog().version).toBe(2);
    });

    test("keeps the simulation's answers", async () => {
      await relaunchAfterDays(7);
      app.simulation.resumeSimulation();
      expect(app.progress.getState().openSimulation.answers).toEqual(simulation.answers);
    });
  });
});

describe('an installed pack that is older than the bundled one', () => {
  beforeEach(() => {
    services.freePack = createFreePack(2);
  });

  test('is updated without waiting for the weekly check', async () => {
    backend.stub.publishPackVersion(2);
    await relaunchAfterDays(0);
    expect(getCatalog()).toMatchObject({ tier: 'FULL', version: 2 });
  });

  test('stays in use while the backend has no newer one', async () => {
    await relaunchAfterDays(0);
    expect(getCatalog()).toMatchObject({ tier: 'FULL', version: 1 });
  });

  test('is not downloaded again when the user asks for the update', async () => {
    await app.packUpdates.downloadFullPack();
    expect(app.content.getState().download).toMatchObject({ reason: 'noNewerPack' });
  });
});

test('a 404 for a pack refetches the metadata', async () => {
  backend.stub.publishPackVersion(3);
  const metadata = { ...app.content.getState().installedPack, version: 2 };
  await app.content.installFullPack({
    credential: app.entitlements.getState().entitlement.restoreCode,
    metadata,
  });
  expect(getCatalog().version).toBe(3);
});
