import { randomUUID } from 'node:crypto';

import { MAX_FAILURE_COUNT } from '../src/http/failureLimit';
import { VERIFICATION_TTL_MS } from '../src/orders/verificationCache';
import { GOOGLE_ORDER_ID, GOOGLE_TOKEN, signTransaction } from './marketplaceFixtures';
import { createTestBackend, type TestBackend } from './testBackend';

// Requests are injected, so these documentation addresses are never contacted.
const PROXY_ADDRESS = '192.0.2.1';
const CLIENT_ADDRESS = '203.0.113.1';
const OTHER_ADDRESS = '203.0.113.2';

const createForgedToken = () => `forged-${randomUUID()}`;

let backend: TestBackend;

beforeEach(async () => {
  backend = await createTestBackend({ trustedProxies: [PROXY_ADDRESS] });
});
afterEach(async () => {
  jest.restoreAllMocks();
  await backend.close();
});

function sendToken(token: string, forwardedFor = CLIENT_ADDRESS, remoteAddress = PROXY_ADDRESS) {
  return backend.app.inject({
    method: 'POST',
    url: '/purchase/verify',
    payload: { token },
    headers: { 'x-forwarded-for': forwardedFor },
    remoteAddress,
  });
}

function sendForgedToken(forwardedFor?: string, remoteAddress?: string) {
  return sendToken(createForgedToken(), forwardedFor, remoteAddress);
}

/** Sends `MAX_FAILURE_COUNT` requests and returns their distinct status codes. */
async function repeatRequest(sendRequest: () => Promise<{ statusCode: number }>) {
  const statusCodes = new Set<number>();
  for (let index = 0; index < MAX_FAILURE_COUNT; index += 1) {
    statusCodes.add((await sendRequest()).statusCode);
  }
  return [...statusCodes];
}

test('forged Play tokens up to the limit get 403', async () => {
  expect(await repeatRequest(sendForgedToken)).toEqual([403]);
});

describe('at an address that has sent invalid credentials to every route', () => {
  let restoreCode: string;

  beforeEach(async () => {
    restoreCode = await backend.getRestoreCode(GOOGLE_TOKEN);
    await repeatRequest(() => backend.verifyPurchase(createForgedToken()));
    await repeatRequest(() => backend.restorePurchase('unknown', 'unknown'));
    await repeatRequest(() => backend.downloadPack('unknown'));
  });

  test.each(['verifyPurchase', 'downloadPack'] as const)(
    '%s with an unknown Play token gets 429 with Retry-After',
    async (methodName) => {
      const response = await backend[methodName](createForgedToken());

      expect(response.statusCode).toBe(429);
      expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
    },
  );

  test.each([
    ['verifyPurchase', 'a known Play token', GOOGLE_TOKEN],
    ['verifyPurchase', 'a new Apple token', signTransaction()],
    ['downloadPack', 'a known Play token', GOOGLE_TOKEN],
    ['downloadPack', 'a new Apple token', signTransaction()],
  ] as const)('%s with %s passes', async (methodName, _description, token) => {
    expect((await backend[methodName](token)).statusCode).toBe(200);
  });

  test('a valid code restores', async () => {
    expect((await backend.restorePurchase(GOOGLE_ORDER_ID, restoreCode)).statusCode).toBe(200);
  });

  test('a valid code downloads', async () => {
    expect((await backend.downloadPack(restoreCode)).statusCode).toBe(200);
  });

  test('a mistyped code still gets 403', async () => {
    expect((await backend.restorePurchase(GOOGLE_ORDER_ID, 'mistyped')).statusCode).toBe(403);
  });
});

test('concurrent forged tokens cost no more calls to Google than the limit', async () => {
  await Promise.all(Array.from({ length: 2 * MAX_FAILURE_COUNT }, () => sendForgedToken()));

  expect(backend.googlePlay.requestCount).toBe(MAX_FAILURE_COUNT);
});

test.each([
  ['paid', 0],
  ['cancelled', 1],
  ['pending', 2],
])(
  'repeating the token of a %s purchase costs one call to Google',
  async (_name, purchaseState) => {
    Object.assign(backend.googlePlay.purchase, { purchaseState, acknowledgementState: 1 });

    await repeatRequest(() => backend.verifyPurchase(GOOGLE_TOKEN));

    expect(backend.googlePlay.requestCount).toBe(1);
  },
);

test('a new Play token that got 429 passes at once from another address', async () => {
  await repeatRequest(sendForgedToken);
  await sendToken(GOOGLE_TOKEN);

  expect((await sendToken(GOOGLE_TOKEN, OTHER_ADDRESS)).statusCode).toBe(200);
});

test('the limit resets after 10 minutes', async () => {
  await repeatRequest(sendForgedToken);

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 10 * 60 * 1000);

  expect((await sendForgedToken()).statusCode).toBe(403);
});

test('verifications of a pending payment are not counted', async () => {
  backend.googlePlay.purchase.purchaseState = 2;
  await repeatRequest(() => {
    backend.clock.time += VERIFICATION_TTL_MS;
    return backend.verifyPurchase(GOOGLE_TOKEN);
  });
  backend.clock.time += VERIFICATION_TTL_MS;

  expect((await backend.verifyPurchase(GOOGLE_TOKEN)).statusCode).toBe(409);
});

test('tokens that never reach Google are not counted', async () => {
  await repeatRequest(() => backend.verifyPurchase('unknown'));

  expect((await backend.verifyPurchase(GOOGLE_TOKEN)).statusCode).toBe(200);
});

test('clients behind one proxy have separate limits', async () => {
  await repeatRequest(sendForgedToken);

  expect((await sendForgedToken(OTHER_ADDRESS)).statusCode).toBe(403);
});

test('an address that the client prepends to X-Forwarded-For is ignored', async () => {
  await repeatRequest(sendForgedToken);

  expect((await sendForgedToken(`${OTHER_ADDRESS}, ${CLIENT_ADDRESS}`)).statusCode).toBe(429);
});

test('X-Forwarded-For from an untrusted peer is ignored', async () => {
  await repeatRequest(sendForgedToken);

  expect((await sendForgedToken(OTHER_ADDRESS, CLIENT_ADDRESS)).statusCode).toBe(429);
});

test('IPv6 addresses in one /64 share a limit', async () => {
  await repeatRequest(() => sendForgedToken('2001:db8::1'));

  expect((await sendForgedToken('2001:db8::2')).statusCode).toBe(429);
});
