import type { FastifyInstance } from 'fastify';

import { createPackDirectory } from '../../server/test/packDirectory';
import type { CheckoutOutcome, CheckoutReply } from './checkoutRepository';
import { createDevApp } from './devApp';
import { createMemoryOrderRepository } from './memoryOrderRepository';

const packDirectory = createPackDirectory();
let app: FastifyInstance;
let currentTime: number;
let checkoutUrl: string;

function createEmptyApp() {
  return createDevApp({
    repository: createMemoryOrderRepository(),
    packDirectory: packDirectory.path,
    getCurrentTime: () => new Date(currentTime),
  });
}

beforeEach(async () => {
  currentTime = Date.parse('2027-01-01T00:00:00Z');
  app = await createEmptyApp();
  const response = await app.inject({ method: 'POST', url: '/sandbox/checkouts' });
  checkoutUrl = `/sandbox/checkouts/${response.json<{ checkoutId: string }>().checkoutId}`;
});
afterEach(() => app.close());
afterAll(packDirectory.removeDirectory);

function submitOutcome(outcome: CheckoutOutcome, query: Record<string, string> = {}) {
  return app.inject({
    method: 'POST',
    url: `${checkoutUrl}/page`,
    query,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: `outcome=${outcome}`,
  });
}

async function fetchCheckout() {
  return (await app.inject(checkoutUrl)).json<CheckoutReply>();
}

function verifyPurchase(token: string | null) {
  return app.inject({ method: 'POST', url: '/purchase/verify', payload: { token } });
}

test('serves the price', async () => {
  expect((await app.inject('/sandbox/price')).json()).toEqual({ price: '14,99 €' });
});

test('a new checkout is open', async () => {
  expect(await fetchCheckout()).toEqual({ status: 'open', orderId: null, token: null });
});

test('an unknown checkout gets 404', async () => {
  expect((await app.inject('/sandbox/checkouts/unknown')).statusCode).toBe(404);
});

test('a cancelled checkout cannot be paid', async () => {
  await submitOutcome('cancelled');
  await submitOutcome('purchased');

  expect(await fetchCheckout()).toEqual({ status: 'cancelled', orderId: null, token: null });
});

test('the token of a paid checkout unlocks after a restart', async () => {
  await submitOutcome('purchased');
  const { orderId, token } = await fetchCheckout();
  await app.close();
  app = await createEmptyApp();

  expect((await verifyPurchase(token)).json()).toMatchObject({ fullUnlocked: true, orderId });
});

test('a modified token gets 403', async () => {
  await submitOutcome('purchased');
  const { token } = await fetchCheckout();

  expect((await verifyPurchase(`${token}x`)).statusCode).toBe(403);
});

test.each([
  [19_999, 'pending', 409],
  [20_000, 'purchased', 200],
])('after %i ms a pending payment is %s', async (elapsedMs, expectedStatus, expectedStatusCode) => {
  await submitOutcome('pending');
  currentTime += elapsedMs;

  const { status, token } = await fetchCheckout();

  expect(status).toBe(expectedStatus);
  expect((await verifyPurchase(token)).statusCode).toBe(expectedStatusCode);
});

test.each(['exp://127.0.0.1:8081/--/checkout', 'vierfeld://checkout', 'vierfeld-dev://checkout'])(
  'redirects to the returnUrl %s',
  async (returnUrl) => {
    const response = await submitOutcome('purchased', { returnUrl });

    expect(response.headers.location).toBe(returnUrl);
  },
);

test.each(['https://example.invalid', 'javascript:void(0)', 'invalid'])(
  'shows the result page for the returnUrl %s',
  async (returnUrl) => {
    const response = await submitOutcome('purchased', { returnUrl });

    expect(response.body).toContain('Du kannst zur App zurückkehren');
  },
);

test('CORS allows the Authorization and Range request headers', async () => {
  const response = await app.inject({
    method: 'OPTIONS',
    url: '/pack/full?version=1',
    headers: {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'GET',
      'access-control-request-headers': 'authorization,range',
    },
  });

  expect(response.headers['access-control-allow-headers']).toBe('authorization,range');
});

test('CORS exposes Content-Range on the pack route', async () => {
  const response = await app.inject('/pack/full?version=1');

  expect(response.headers['access-control-expose-headers']).toContain('Content-Range');
});
