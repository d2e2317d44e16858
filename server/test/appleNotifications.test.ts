import type { Data } from '@apple/app-store-server-library';

import { createAppleSigner } from './appleSigner';
import {
  APPLE_ORDER_ID,
  appleSigner,
  createNotification,
  createTransaction,
  DAY_MS,
  PURCHASE_TIME,
  signTransaction,
} from './marketplaceFixtures';
import { createTestBackend, type TestBackend } from './testBackend';

let backend: TestBackend;

beforeEach(async () => {
  backend = await createTestBackend();
});
afterEach(() => backend.close());

const REFUND_TIME = PURCHASE_TIME + DAY_MS;
const PURCHASE_TOKEN = signTransaction();

function createRefund(data: Data = {}, notificationType = 'REFUND') {
  const signedTransactionInfo = signTransaction({ revocationDate: REFUND_TIME });
  return createNotification(notificationType, REFUND_TIME, { signedTransactionInfo, ...data });
}

function createReversal() {
  return createNotification('REFUND_REVERSED', REFUND_TIME + DAY_MS, {
    signedTransactionInfo: PURCHASE_TOKEN,
  });
}

function sendNotification(notification: object, signer = appleSigner) {
  return backend.postJson('/notifications/apple', {
    signedPayload: signer.signPayload(notification),
  });
}

async function isUnlocked(token = PURCHASE_TOKEN): Promise<boolean> {
  return (await backend.verifyPurchase(token)).json<{ fullUnlocked: boolean }>().fullUnlocked;
}

test.each(['REFUND', 'REVOKE'])('%s locks a token that was signed before it', async (type) => {
  await backend.verifyPurchase(PURCHASE_TOKEN);

  await sendNotification(createRefund({}, type));

  expect(await isUnlocked()).toBe(false);
});

test('a refund that arrives before the first verification locks the order', async () => {
  await sendNotification(createRefund());

  expect(await isUnlocked()).toBe(false);
});

test('a refund ends restores', async () => {
  const restoreCode = await backend.getRestoreCode(PURCHASE_TOKEN);
  await sendNotification(createRefund());

  const response = await backend.restorePurchase(APPLE_ORDER_ID, restoreCode);

  expect(response.json()).toEqual({
    fullUnlocked: false,
    orderId: APPLE_ORDER_ID,
    restoreCode: null,
  });
});

test('a refund ends downloads', async () => {
  const restoreCode = await backend.getRestoreCode(PURCHASE_TOKEN);

  await sendNotification(createRefund());

  expect((await backend.downloadPack(PURCHASE_TOKEN)).statusCode).toBe(403);
  expect((await backend.downloadPack(restoreCode)).statusCode).toBe(403);
});

test('a sandbox refund without appAppleId locks the order', async () => {
  const environment = 'Sandbox';
  const signedTransactionInfo = signTransaction({ environment, revocationDate: REFUND_TIME });

  await sendNotification(
    createRefund({ environment, appAppleId: undefined, signedTransactionInfo }),
  );

  expect(await isUnlocked(signTransaction({ environment }))).toBe(false);
});

test('a reversed refund unlocks again', async () => {
  await sendNotification(createRefund());
  await sendNotification(createReversal());

  expect(await isUnlocked()).toBe(true);
});

test('a refund that is delivered after its reversal changes nothing', async () => {
  await sendNotification(createReversal());
  await sendNotification(createRefund());

  expect(await isUnlocked()).toBe(true);
});

test('a repurchase after a refund unlocks', async () => {
  await sendNotification(createRefund());

  expect(await isUnlocked(signTransaction({ purchaseDate: REFUND_TIME + DAY_MS }))).toBe(true);
});

test('a refund of another product changes nothing', async () => {
  const signedTransactionInfo = signTransaction({
    productId: 'other',
    revocationDate: REFUND_TIME,
  });

  await sendNotification(createRefund({ signedTransactionInfo }));

  expect(await isUnlocked()).toBe(true);
});

test('a forged notification gets 403', async () => {
  const response = await sendNotification(createRefund(), createAppleSigner());

  expect(response.statusCode).toBe(403);
});

test('a forged transaction inside a signed notification gets 403', async () => {
  const signedTransactionInfo = createAppleSigner().signPayload(createTransaction());

  const response = await sendNotification(createRefund({ signedTransactionInfo }));

  expect(response.statusCode).toBe(403);
});

test('a notification of another type gets 200', async () => {
  const response = await sendNotification(createNotification('TEST', PURCHASE_TIME, {}));

  expect(response.statusCode).toBe(200);
});
