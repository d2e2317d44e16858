import { MAX_FAILURE_COUNT } from '../src/http/failureLimit';
import { GOOGLE_TOKEN } from './marketplaceFixtures';
import { createTestBackend, type TestBackend } from './testBackend';

// Requests are injected, so these documentation addresses are never contacted.
const PROXY_ADDRESS = '192.0.2.1';
const CLIENT_ADDRESS = '203.0.113.1';
const OTHER_ADDRESS = '203.0.113.2';

let backend: TestBackend;

beforeEach(async () => {
  backend = await createTestBackend({ trustedProxies: [PROXY_ADDRESS] });
});
afterEach(async () => {
  jest.restoreAllMocks();
  await backend.close();
});

function sendInvalidRestore(forwardedFor = CLIENT_ADDRESS, remoteAddress = PROXY_ADDRESS) {
  return backend.app.inject({
    method: 'POST',
    url: '/purchase/restore',
    payload: { orderId: 'unknown', restoreCode: 'unknown' },
    headers: { 'x-forwarded-for': forwardedFor },
    remoteAddress,
  });
}

/** Sends `MAX_FAILURE_COUNT` requests and returns their distinct status codes. */
async function repeatRequest(sendRequest: () => Promise<{ statusCode: number }>) {
  const statusCodes = new Set<number>();
  for (let index = 0; index < MAX_FAILURE_COUNT; index += 1) {
    statusCodes.add((await sendRequest()).statusCode);
  }
  return [...statusCodes];
}

test('failures up to the limit get 403', async () => {
  expect(await repeatRequest(sendInvalidRestore)).toEqual([403]);
});

test('a restore past the limit gets 429 with Retry-After', async () => {
  await repeatRequest(sendInvalidRestore);

  const response = await sendInvalidRestore();

  expect(response.statusCode).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('a download past the limit gets 429', async () => {
  await repeatRequest(() => backend.downloadPack('unknown'));

  expect((await backend.downloadPack('unknown')).statusCode).toBe(429);
});

test('a verification past the limit gets 429', async () => {
  await repeatRequest(() => backend.verifyPurchase('unknown'));

  expect((await backend.verifyPurchase('unknown')).statusCode).toBe(429);
});

test('the limit resets after 10 minutes', async () => {
  await repeatRequest(sendInvalidRestore);

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 10 * 60 * 1000);

  expect((await sendInvalidRestore()).statusCode).toBe(403);
});

test('successful requests are not counted', async () => {
  const downloadRange = () => backend.downloadPack(GOOGLE_TOKEN, { range: 'bytes=0-9' });
  await repeatRequest(downloadRange);

  expect(await repeatRequest(downloadRange)).toEqual([206]);
});

test('verifications of a pending payment are not counted', async () => {
  backend.googlePlay.purchase.purchaseState = 2;
  await repeatRequest(() => backend.verifyPurchase(GOOGLE_TOKEN));

  expect((await backend.verifyPurchase(GOOGLE_TOKEN)).statusCode).toBe(409);
});

test('failed restores do not block a purchase', async () => {
  await repeatRequest(() => backend.restorePurchase('unknown', 'unknown'));

  expect((await backend.verifyPurchase(GOOGLE_TOKEN)).statusCode).toBe(200);
});

test('clients behind one proxy have separate limits', async () => {
  await repeatRequest(sendInvalidRestore);

  expect((await sendInvalidRestore(OTHER_ADDRESS)).statusCode).toBe(403);
});

test('an address that the client prepends to X-Forwarded-For is ignored', async () => {
  await repeatRequest(sendInvalidRestore);

  expect((await sendInvalidRestore(`${OTHER_ADDRESS}, ${CLIENT_ADDRESS}`)).statusCode).toBe(429);
});

test('X-Forwarded-For from an untrusted peer is ignored', async () => {
  await repeatRequest(sendInvalidRestore);

  expect((await sendInvalidRestore(OTHER_ADDRESS, CLIENT_ADDRESS)).statusCode).toBe(429);
});

test('IPv6 addresses in one /64 share a limit', async () => {
  await repeatRequest(() => sendInvalidRestore('2001:db8::1'));

  expect((await sendInvalidRestore('2001:db8::2')).statusCode).toBe(429);
});
