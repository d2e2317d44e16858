import { STUB_ORDER_ID } from '../../test/backendStub';
import { relaunchAndSynchronize, setUpBackend } from '../../test/onlineServices';
import { launchStores, practiseQuestions } from '../../test/storeActions';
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

describe('after a refund', () => {
  beforeEach(async () => {
    await backend.stub.refundOrder();
    await relaunchAfterDays(7);
  });

  test('the app locks again', () => {
    expect(app.entitlements.getState().entitlement).toBeNull();
  });

  test('the free pack is used', () => {
    expect(getCatalog().tier).toBe('FREE');
  });

  test('the revoked order is remembered across a restart', async () => {
    await relaunchAfterDays(0);
    expect(app.entitlements.getState().revokedOrderId).toBe(STUB_ORDER_ID);
  });

  test('a new purchase clears the revoked order', async () => {
    await app.entitlements.grantEntitlement({ fullUnlocked: true, orderId: '2', restoreCode: 'B' });
    expect(app.entitlements.getState().revokedOrderId).toBeNull();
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

  test('the free pack is used', () => {
    expect(getCatalog().tier).toBe('FREE');
  });

  test('progress is untouched', () => {
    expect(app.progress.getState().summary.attemptCount).toBe(5);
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

  test("succeeds after the marketplace's token has renewed the restore code", async () => {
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

describe('with a lapsed sandbox code', () => {
  beforeEach(() => {
    const { orderId } = app.entitlements.getState().entitlement;
    const lapsedReply = { fullUnlocked: false, orderId, restoreCode: null };
    services.backendClient.restorePurchase = async () => lapsedReply;
  });

  test('the device that owns the purchase stays unlocked', async () => {
    await relaunchAfterDays(15);
    expect(getCatalog().tier).toBe('FULL');
  });

  test('a device that only has the code locks', async () => {
    services.billing.ownedPurchase = null;
    await relaunchAfterDays(15);
    expect(getCatalog().tier).toBe('FREE');
  });
});
