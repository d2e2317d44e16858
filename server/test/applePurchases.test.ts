import { createAppleSigner, encodeJwsSegment } from './appleSigner';
import {
  APPLE_ORDER_ID,
  appleSigner,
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

function createUnsignedToken(environment: string): string {
  const header = encodeJwsSegment({ alg: 'none', x5c: appleSigner.x5c });
  return `${header}.${encodeJwsSegment(createTransaction({ environment }))}.`;
}

function createModifiedToken(): string {
  const [header, , signature] = signTransaction({ productId: 'other' }).split('.');
  return [header, encodeJwsSegment(createTransaction()), signature].join('.');
}

test('a signed purchase unlocks', async () => {
  const response = await backend.verifyPurchase(signTransaction());

  expect(response.json()).toEqual({
    fullUnlocked: true,
    orderId: APPLE_ORDER_ID,
    restoreCode: expect.stringMatching(/^[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){3}$/),
  });
});

test.each([
  ['signed by another chain', createAppleSigner().signPayload(createTransaction())],
  ['with a modified payload', createModifiedToken()],
  ['without a signature', createUnsignedToken('Production')],
  ['without a signature from Xcode', createUnsignedToken('Xcode')],
  ['with malformed segments', 'eyJhbGc.payload.signature'],
  ['of another app', signTransaction({ bundleId: 'de.example.other' })],
  [
    'of another app in the sandbox',
    signTransaction({ bundleId: 'de.example.other', environment: 'Sandbox' }),
  ],
  ['of another product', signTransaction({ productId: 'other' })],
  ['of a consumable', signTransaction({ type: 'Consumable' })],
  ['without originalTransactionId', signTransaction({ originalTransactionId: undefined })],
])('a token %s gets 403', async (_description, token) => {
  expect((await backend.verifyPurchase(token)).statusCode).toBe(403);
  expect((await backend.downloadPack(token)).statusCode).toBe(403);
});

test('a revoked purchase stays locked', async () => {
  const response = await backend.verifyPurchase(
    signTransaction({ revocationDate: PURCHASE_TIME + DAY_MS }),
  );

  expect(response.json()).toEqual({
    fullUnlocked: false,
    orderId: APPLE_ORDER_ID,
    restoreCode: null,
  });
});

test('a restored transaction gets the restore code of the original', async () => {
  const originalCode = await backend.getRestoreCode(signTransaction());

  const restoredCode = await backend.getRestoreCode(signTransaction({ transactionId: '3000' }));

  expect(restoredCode).toBe(originalCode);
});

test('an earlier token of the same order still authorizes a download', async () => {
  const earlierToken = signTransaction();
  await backend.verifyPurchase(earlierToken);
  await backend.verifyPurchase(signTransaction({ transactionId: '3000' }));

  expect((await backend.downloadPack(earlierToken)).statusCode).toBe(200);
});

describe('a sandbox purchase', () => {
  const token = signTransaction({ environment: 'Sandbox' });
  let restoreCode: string;

  async function isCodeValid() {
    return (await backend.restorePurchase(APPLE_ORDER_ID, restoreCode)).json().fullUnlocked;
  }

  beforeEach(async () => {
    restoreCode = await backend.getRestoreCode(token);
  });

  test('unlocks the device that presents it a year later', async () => {
    backend.clock.time += 365 * DAY_MS;

    expect((await backend.verifyPurchase(token)).json()).toMatchObject({ fullUnlocked: true });
  });

  test('authorizes a download a year later', async () => {
    backend.clock.time += 365 * DAY_MS;

    expect((await backend.downloadPack(token)).statusCode).toBe(200);
  });

  test.each([
    { elapsedMs: 14 * DAY_MS - 1, expected: true },
    { elapsedMs: 14 * DAY_MS, expected: false },
  ])('restores $elapsedMs ms after the last verification: $expected', async (testCase) => {
    backend.clock.time += 30 * DAY_MS;
    await backend.verifyPurchase(token);

    backend.clock.time += testCase.elapsedMs;

    expect(await isCodeValid()).toBe(testCase.expected);
  });

  test('is not extended by a restore with its code', async () => {
    backend.clock.time += 13 * DAY_MS;
    await backend.restorePurchase(APPLE_ORDER_ID, restoreCode);

    backend.clock.time += DAY_MS;

    expect(await isCodeValid()).toBe(false);
  });
});

test('a paid purchase does not expire', async () => {
  backend.clock.time = PURCHASE_TIME + 3650 * DAY_MS;

  const response = await backend.verifyPurchase(signTransaction());

  expect(response.json()).toMatchObject({ fullUnlocked: true });
});

test('a sandbox purchase with the ID of a paid order does not make that order expire', async () => {
  await backend.verifyPurchase(signTransaction());
  await backend.verifyPurchase(
    signTransaction({ environment: 'Sandbox', purchaseDate: PURCHASE_TIME + DAY_MS }),
  );
  backend.clock.time = PURCHASE_TIME + 30 * DAY_MS;

  const response = await backend.verifyPurchase(signTransaction());

  expect(response.json()).toMatchObject({ fullUnlocked: true });
});
