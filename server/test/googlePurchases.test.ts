import { convertGoogleError } from '../src/marketplaces/googleClient';
import { VERIFICATION_TTL_MS } from '../src/orders/verificationCache';
import { DAY_MS, GOOGLE_ORDER_ID, GOOGLE_TOKEN, PURCHASE_TIME } from './marketplaceFixtures';
import { createTestBackend, type TestBackend } from './testBackend';

let backend: TestBackend;

beforeEach(async () => {
  backend = await createTestBackend();
});
afterEach(() => backend.close());

describe('verification', () => {
  test('a paid purchase unlocks', async () => {
    const response = await backend.verifyPurchase(GOOGLE_TOKEN);

    expect(response.json()).toMatchObject({ fullUnlocked: true, orderId: GOOGLE_ORDER_ID });
  });

  test('a purchase without an order ID gets one that restores it', async () => {
    backend.googlePlay.purchase.orderId = undefined;
    const verification = await backend.verifyPurchase(GOOGLE_TOKEN);
    const { orderId, restoreCode } = verification.json<{ orderId: string; restoreCode: string }>();

    const response = await backend.restorePurchase(orderId, restoreCode);

    expect(response.json()).toEqual({
      fullUnlocked: true,
      orderId: expect.stringMatching(/^VF(-\w{4}){3}$/),
      restoreCode,
    });
  });

  test('a forged token gets 403', async () => {
    expect((await backend.verifyPurchase(`forged-${GOOGLE_TOKEN}`)).statusCode).toBe(403);
  });

  test.each(['..', `${GOOGLE_TOKEN}/..`, 'short'])(
    'the token %s never reaches Google',
    async (token) => {
      const response = await backend.verifyPurchase(token);

      expect(response.statusCode).toBe(403);
      expect(backend.googlePlay.requestCount).toBe(0);
    },
  );

  test('a purchase of another product gets 403', async () => {
    backend.googlePlay.purchase.productId = 'other';

    expect((await backend.verifyPurchase(GOOGLE_TOKEN)).statusCode).toBe(403);
  });

  test('a pending payment gets 409', async () => {
    backend.googlePlay.purchase.purchaseState = 2;

    expect((await backend.verifyPurchase(GOOGLE_TOKEN)).statusCode).toBe(409);
  });

  test('a pending payment authorizes no download', async () => {
    backend.googlePlay.purchase.purchaseState = 2;

    expect((await backend.downloadPack(GOOGLE_TOKEN)).statusCode).toBe(403);
  });

  test('a cancellation locks a verified purchase', async () => {
    await backend.verifyPurchase(GOOGLE_TOKEN);
    backend.googlePlay.purchase.purchaseState = 1;
    backend.clock.time += VERIFICATION_TTL_MS;

    const response = await backend.verifyPurchase(GOOGLE_TOKEN);

    expect(response.json()).toMatchObject({ fullUnlocked: false });
  });

  test('a test purchase unlocks a year later', async () => {
    backend.googlePlay.purchase.purchaseType = 0;
    backend.clock.time += 365 * DAY_MS;

    const response = await backend.verifyPurchase(GOOGLE_TOKEN);

    expect(response.json()).toMatchObject({ fullUnlocked: true });
  });

  test('the restore code of a test purchase lapses after 14 days', async () => {
    backend.googlePlay.purchase.purchaseType = 0;
    const restoreCode = await backend.getRestoreCode(GOOGLE_TOKEN);
    backend.clock.time += 14 * DAY_MS;

    const response = await backend.restorePurchase(GOOGLE_ORDER_ID, restoreCode);

    expect(response.json()).toMatchObject({ fullUnlocked: false });
  });

  test('a reply without purchaseState gets 503', async () => {
    backend.googlePlay.purchase.purchaseState = undefined;

    expect((await backend.verifyPurchase(GOOGLE_TOKEN)).statusCode).toBe(503);
  });

  test.each([
    [400, 'purchaseTokenDoesNotMatchPackageName', 403],
    [400, 'purchaseTokenDoesNotMatchProductId', 403],
    [404, 'purchaseTokenNotFound', 403],
    [410, 'purchaseTokenNoLongerValid', 403],
    [404, 'applicationNotFound', 503],
    [401, 'permissionDenied', 503],
    [403, 'rateLimitExceeded', 503],
    [500, 'backendError', 503],
  ])("Google's %i %s becomes %i", async (status, reason, expectedStatus) => {
    backend.googlePlay.failure = { status, reason };

    expect((await backend.verifyPurchase(GOOGLE_TOKEN)).statusCode).toBe(expectedStatus);
  });

  test("the 400 of Google's sign-in endpoint becomes 503", () => {
    const signInError = { response: { status: 400, data: { error: 'invalid_grant' } } };

    expect(convertGoogleError(signInError).statusCode).toBe(503);
  });

  test('a timeout gets 503', async () => {
    backend.googlePlay.failure = 'timeout';

    expect((await backend.verifyPurchase(GOOGLE_TOKEN)).statusCode).toBe(503);
  });
});

describe('acknowledgement', () => {
  test('a paid purchase is acknowledged', async () => {
    await backend.verifyPurchase(GOOGLE_TOKEN);

    expect(backend.googlePlay.purchase.acknowledgementState).toBe(1);
  });

  test.each([
    ['cancelled', 1],
    ['pending', 2],
  ])('a %s purchase is not acknowledged', async (_description, purchaseState) => {
    backend.googlePlay.purchase.purchaseState = purchaseState;

    await backend.verifyPurchase(GOOGLE_TOKEN);

    expect(backend.googlePlay.purchase.acknowledgementState).toBe(0);
  });

  test('a failed acknowledgement gets 503, so that the app retries', async () => {
    backend.googlePlay.acknowledgementFailure = { status: 400, reason: 'invalid' };

    expect((await backend.verifyPurchase(GOOGLE_TOKEN)).statusCode).toBe(503);
  });

  test("the app's retry repeats a failed acknowledgement", async () => {
    backend.googlePlay.acknowledgementFailure = { status: 500, reason: 'backendError' };
    await backend.verifyPurchase(GOOGLE_TOKEN);
    backend.googlePlay.acknowledgementFailure = null;
    backend.clock.time += 15_000;

    await backend.verifyPurchase(GOOGLE_TOKEN);

    expect(backend.googlePlay.purchase.acknowledgementState).toBe(1);
  });

  test('a purchase that another instance has acknowledged meanwhile causes no error', async () => {
    const purchase = await backend.googleVerifier.verifyToken(GOOGLE_TOKEN);
    backend.googlePlay.purchase.acknowledgementState = 1;

    await expect(purchase.acknowledgeDelivery?.()).resolves.toBeUndefined();
  });
});

describe('voided purchases', () => {
  const voidedTimeMillis = String(PURCHASE_TIME + DAY_MS);

  test('a voided purchase on a later page locks its order', async () => {
    const restoreCode = await backend.getRestoreCode(GOOGLE_TOKEN);
    backend.googlePlay.voidedPages = [
      [{ purchaseToken: 'other-token', voidedTimeMillis }],
      [{ purchaseToken: GOOGLE_TOKEN, voidedTimeMillis }],
    ];

    await backend.importPlayRefunds();

    const response = await backend.restorePurchase(GOOGLE_ORDER_ID, restoreCode);
    expect(response.json()).toMatchObject({ fullUnlocked: false });
  });

  test('a voided purchase stays locked while Google still reports it as purchased', async () => {
    backend.googlePlay.voidedPages = [[{ purchaseToken: GOOGLE_TOKEN, voidedTimeMillis }]];
    await backend.importPlayRefunds();

    const response = await backend.verifyPurchase(GOOGLE_TOKEN);

    expect(response.json()).toMatchObject({ fullUnlocked: false });
  });

  test('an empty list imports nothing', async () => {
    expect(await backend.importPlayRefunds()).toBe(0);
  });

  test('an outage fails the import', async () => {
    backend.googlePlay.failure = { status: 500, reason: 'backendError' };

    await expect(backend.importPlayRefunds()).rejects.toThrow('status 500');
  });
});
