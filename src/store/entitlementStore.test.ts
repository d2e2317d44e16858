import { relaunchAndSynchronize, setUpBackend } from '../../test/onlineServices';
import { launchStores, practiseQuestions, startAnsweredSimulation } from '../../test/storeActions';
import { BackendError } from '../services/backendClient';

const backend = setUpBackend();
let app;
let services;

const getCatalog = () => app.content.getState().catalog;

async function relaunchAfterDays(dayCount) {
  services.clock.advanceDays(dayCount);
  app = await relaunchAndSynchronize(app);
}

beforeEach(async () => {
  services = backend.createOnlineServices();
  app = await launchStores(services);
  await app.purchase.buyFullVersion();
  await practiseQuestions(app, getCatalog().questions.slice(100, 105));
});

test('the backend is asked at most once a week', async () => {
  const getPackCatalog = jest.spyOn(services.backendClient, 'getPackCatalog');
  for (let day = 1; day <= 15; day += 1) await relaunchAfterDays(1);
  expect(getPackCatalog).toHaveBeenCalledTimes(2);
});

describe('a new pack version', () => {
  beforeEach(() => backend.stub.publishPackVersion(2));

  test('replaces the installed pack and its file', async () => {
    await relaunchAfterDays(7);
    expect([getCatalog().version, services.packFileStorage.files.size]).toEqual([2, 1]);
  });

  test('waits until the open simulation is submitted', async () => {
    startAnsweredSimulation(app, 1);
    app.simulation.pauseSimulation();
    await relaunchAfterDays(7);
    expect(getCatalog().version).toBe(1);

    app.simulation.resumeSimulation();
    app.simulation.submitSimulation();
    await relaunchAfterDays(0);
    expect(getCatalog().version).toBe(2);
  });

  test('waits for a simulation that starts during its download', async () => {
    const unsubscribe = app.content.subscribe(() => {
      unsubscribe();
      startAnsweredSimulation(app, 1);
    });
    services.clock.advanceDays(7);
    await app.purchase.synchronizePurchase();
    expect(getCatalog().version).toBe(1);
  });

  test('leaves the installed pack in use if its checksum fails', async () => {
    const { appendBytes } = services.packFileStorage;
    jest
      .spyOn(services.packFileStorage, 'appendBytes')
      .mockImplementation((name, bytes) => appendBytes(name, bytes.fill(0, 0, 1)));
    await relaunchAfterDays(7);
    expect(getCatalog()).toMatchObject({ tier: 'FULL', version: 1 });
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

describe('after a refund', () => {
  beforeEach(async () => {
    await backend.stub.refundOrder();
    await relaunchAfterDays(7);
  });

  test('the app locks again', () => {
    expect([app.entitlements.getState().entitlement, getCatalog().tier]).toEqual([null, 'FREE']);
  });

  test('all progress is kept', () => {
    expect(app.progress.getState().summary.attemptCount).toBe(5);
  });
});

test.each([
  ['being offline', () => Promise.reject(new BackendError('network', 'offline'))],
  ['a server error', () => Promise.reject(new BackendError('server', 'status 503'))],
  ['a 403', () => Promise.reject(new BackendError('refused', 'unknown order'))],
  [
    'a refund of another order',
    async () => ({ fullUnlocked: false, orderId: 'other', restoreCode: null }),
  ],
])('%s does not lock the app', async (_cause, restorePurchase) => {
  services.backendClient.restorePurchase = restorePurchase;
  await relaunchAfterDays(400);
  expect(getCatalog().tier).toBe('FULL');
});

describe.each([
  ['missing', (files) => files.clear()],
  ['damaged', (files) => files.forEach((bytes) => bytes.fill(32, 100, 101))],
])('with the installed pack %s', (_description, damageFiles) => {
  beforeEach(async () => {
    damageFiles(services.packFileStorage.files);
    await relaunchAfterDays(0);
  });

  test('the free pack is used, and progress is untouched', () => {
    expect([getCatalog().tier, app.progress.getState().summary.attemptCount]).toEqual(['FREE', 5]);
  });

  test('a new download repairs it', async () => {
    await app.content.installFullPack({
      credential: app.entitlements.getState().entitlement.restoreCode,
    });
    expect(getCatalog().tier).toBe('FULL');
  });
});

describe('a refused download', () => {
  beforeEach(() => app.content.uninstallFullPack());

  test("succeeds after the store's token has renewed the restore code", async () => {
    await app.entitlements.grantEntitlement({
      ...app.entitlements.getState().entitlement,
      restoreCode: 'AAAA-BBBB-CCCC-DDDD',
    });
    await relaunchAfterDays(0);
    expect(getCatalog().tier).toBe('FULL');
  });

  test('locks at once if the order was refunded', async () => {
    await backend.stub.refundOrder();
    await relaunchAfterDays(0);
    expect(app.entitlements.getState().entitlement).toBeNull();
  });
});

test.each([
  ['getPackCatalog', 'server', 1],
  ['getPackCatalog', 'network', 2],
  ['getPackRange', 'server', 1],
  ['getPackRange', 'network', 2],
])('%s failing as %s is called %i times in two launches', async (methodName, reason, expected) => {
  backend.stub.publishPackVersion(2);
  const request = jest
    .spyOn(services.backendClient, methodName)
    .mockRejectedValue(new BackendError(reason, 'failure'));
  await relaunchAfterDays(7);
  await relaunchAfterDays(1);
  expect(request).toHaveBeenCalledTimes(expected);
});
