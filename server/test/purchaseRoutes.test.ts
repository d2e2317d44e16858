import { createDevApp } from '../../dev/server/devApp';
import { createSandboxToken } from '../../dev/server/sandboxVerifier';
import {
  APPLE_ORDER_ID,
  GOOGLE_ORDER_ID,
  GOOGLE_TOKEN,
  signTransaction,
} from './marketplaceFixtures';
import { createTestBackend, type TestBackend } from './testBackend';

let backend: TestBackend;

beforeEach(async () => {
  backend = await createTestBackend();
});
afterEach(() => backend.close());

test("verify replies with the marketplace's order ID, not the client's", async () => {
  const response = await backend.postJson('/purchase/verify', {
    orderId: 'other',
    token: GOOGLE_TOKEN,
  });

  expect(response.json()).toMatchObject({ orderId: GOOGLE_ORDER_ID });
});

test('restore ignores letter case and spacing, and replies with the canonical values', async () => {
  const restoreCode = await backend.getRestoreCode(GOOGLE_TOKEN);

  const response = await backend.restorePurchase(
    ` ${GOOGLE_ORDER_ID.toLowerCase().replaceAll('-', ' – ')} `,
    restoreCode.toLowerCase().replaceAll('-', ' '),
  );

  expect(response.json()).toEqual({ fullUnlocked: true, orderId: GOOGLE_ORDER_ID, restoreCode });
});

test('restore with a wrong code gets 403', async () => {
  await backend.verifyPurchase(GOOGLE_TOKEN);

  const response = await backend.restorePurchase(GOOGLE_ORDER_ID, '0000-0000-0000-0000');

  expect(response.statusCode).toBe(403);
});

test('restore with the code of another order gets 403', async () => {
  await backend.verifyPurchase(signTransaction());
  const otherCode = await backend.getRestoreCode(GOOGLE_TOKEN);

  expect((await backend.restorePurchase(APPLE_ORDER_ID, otherCode)).statusCode).toBe(403);
});

describe('an order of the dev checkout in the same database', () => {
  const orderId = 'SBX-11111-22222';
  const token = createSandboxToken(orderId, new Date(0));
  let restoreCode: string;

  beforeEach(async () => {
    const { repository, packDirectory } = backend;
    const devApp = await createDevApp({ repository, packDirectory: packDirectory.path });
    const request = { method: 'POST', url: '/purchase/verify', payload: { token } } as const;
    restoreCode = (await devApp.inject(request)).json().restoreCode;
    await devApp.close();
  });

  test('does not restore', async () => {
    expect((await backend.restorePurchase(orderId, restoreCode)).statusCode).toBe(403);
  });

  test('does not download with its restore code', async () => {
    expect((await backend.downloadPack(restoreCode)).statusCode).toBe(403);
  });

  test('does not download with its token', async () => {
    expect((await backend.downloadPack(token)).statusCode).toBe(403);
  });
});

test.each([
  ['/purchase/verify', '{'],
  ['/purchase/verify', 'null'],
  ['/purchase/verify', '{"token":""}'],
  ['/purchase/verify', '{"token":7}'],
  ['/purchase/restore', '{"orderId":"1"}'],
  ['/notifications/apple', '{}'],
])('%s with the body %s gets 400', async (url, payload) => {
  const headers = { 'content-type': 'application/json' };

  const response = await backend.app.inject({ method: 'POST', url, headers, payload });

  expect(response.statusCode).toBe(400);
});

test('a body over 64 KiB gets 413', async () => {
  expect((await backend.verifyPurchase('a'.repeat(64 * 1024))).statusCode).toBe(413);
});

test('the log gives the reason for a refused purchase', async () => {
  await backend.verifyPurchase(signTransaction({ productId: 'other' }));

  expect(backend.logLines.join('')).toContain('token belongs to another product');
});

test('the log holds no token, restore code or client address', async () => {
  const appleToken = signTransaction();
  const restoreCode = await backend.getRestoreCode(appleToken);
  await backend.restorePurchase(APPLE_ORDER_ID, restoreCode);
  await backend.restorePurchase('unknown', restoreCode);
  await backend.verifyPurchase(`forged-${GOOGLE_TOKEN}`);
  await backend.downloadPack(appleToken);
  await backend.app.inject({ url: `/unknown/${restoreCode}?token=${GOOGLE_TOKEN}` });
  backend.googlePlay.failure = { status: 500, reason: 'backendError' };
  await backend.verifyPurchase(GOOGLE_TOKEN);

  const log = backend.logLines.join('');

  expect(log).toContain('backendError');
  for (const privateValue of [appleToken, GOOGLE_TOKEN, restoreCode, '127.0.0.1']) {
    expect(log).not.toContain(privateValue);
  }
});
