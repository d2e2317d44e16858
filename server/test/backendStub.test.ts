import {
  startBackendStub,
  STUB_ORDER_ID,
  STUB_PURCHASE_TOKEN,
  STUB_RESTORE_CODE,
  type BackendStub,
} from '../../test/backendStub';

let stub: BackendStub;

beforeEach(async () => {
  stub = await startBackendStub();
});
afterEach(() => stub.close());

async function postJson(route: string, body: object): Promise<unknown> {
  const response = await fetch(`${stub.url}${route}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}

function downloadPack(credential: string) {
  return fetch(`${stub.url}/pack/full?version=1`, {
    headers: { authorization: `Bearer ${credential}` },
  });
}

test('verifies the fixed order', async () => {
  expect(await postJson('/purchase/verify', { token: STUB_PURCHASE_TOKEN })).toEqual({
    fullUnlocked: true,
    orderId: STUB_ORDER_ID,
    restoreCode: STUB_RESTORE_CODE,
  });
});

test('serves the 1,000-question fixture', async () => {
  const response = await downloadPack(STUB_PURCHASE_TOKEN);

  expect(await response.json()).toHaveProperty('questions.length', 1000);
});

test('reads a 16 KiB credential without a header overflow', async () => {
  const response = await downloadPack('a'.repeat(16 * 1024));

  expect(response.status).toBe(403);
});

test('refundOrder locks the order', async () => {
  await stub.refundOrder();

  const reply = await postJson('/purchase/restore', {
    orderId: STUB_ORDER_ID,
    restoreCode: STUB_RESTORE_CODE,
  });

  expect(reply).toMatchObject({ fullUnlocked: false });
});

test('publishPackVersion updates the catalog', async () => {
  stub.publishPackVersion(2);

  const response = await fetch(`${stub.url}/pack/free/meta`);

  expect(await response.json()).toMatchObject({ free: { version: 2 }, full: { version: 2 } });
});
