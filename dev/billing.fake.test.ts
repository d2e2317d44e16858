import Constants, { ExecutionEnvironment } from 'expo-constants';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { FastifyInstance } from 'fastify';
import { Platform } from 'react-native';

import { createPackDirectory } from '../server/test/packDirectory';
import { createBackendClient } from '../src/services/backendClient';
import { createMemoryKeyValueStorage } from '../test/memoryKeyValueStorage';
import { createFakeBilling } from './billing.fake';
import {
  PENDING_DURATION_SECONDS,
  SANDBOX_PRICE,
  type CheckoutOutcome,
} from './server/checkoutRepository';
import { createDevApp } from './server/devApp';
import { createMemoryOrderRepository } from './server/memoryOrderRepository';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { hostUri: '127.0.0.1:8081' } },
  ExecutionEnvironment: { Bare: 'bare', StoreClient: 'storeClient' },
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'web' } }));

const packDirectory = createPackDirectory();
const keyValueStorage = createMemoryKeyValueStorage();

let app: FastifyInstance;
let backendUrl: string;
let serverTimeMs: number;

/** Each call stands for a launch of the app on the same device. */
function createBilling() {
  return createFakeBilling(backendUrl, createBackendClient(backendUrl), keyValueStorage);
}

async function submitCheckout(pageUrl: string, outcome: CheckoutOutcome) {
  await app.inject({ method: 'POST', url: pageUrl, payload: { outcome } });
}

function buyWithOutcome(outcome: CheckoutOutcome) {
  jest.mocked(openAuthSessionAsync).mockImplementationOnce(async (url) => {
    await submitCheckout(url, outcome);
    return { type: 'success', url };
  });
  return createBilling().buy();
}

beforeEach(async () => {
  keyValueStorage.values.clear();
  serverTimeMs = Date.now();
  app = await createDevApp({
    repository: createMemoryOrderRepository(),
    packDirectory: packDirectory.path,
    getCurrentTime: () => new Date(serverTimeMs),
  });
  backendUrl = await app.listen({ host: '127.0.0.1', port: 0 });
});
afterEach(async () => {
  jest.restoreAllMocks();
  await app.close();
});
afterAll(() => packDirectory.removeDirectory());

test('returns the sandbox price', async () => {
  expect(await createBilling().getPrice()).toBe(SANDBOX_PRICE);
});

test.each(['getPrice', 'buy'] as const)('%s rejects while offline', async (methodName) => {
  await app.close();

  await expect(createBilling()[methodName]()).rejects.toMatchObject({ reason: 'network' });
});

test.each([
  ['purchased', 'purchased'],
  ['pending', 'paymentPending'],
  ['deferred', 'approvalPending'],
  ['cancelled', 'cancelled'],
] as const)('buy reports a %s checkout as %s', async (outcome, status) => {
  expect(await buyWithOutcome(outcome)).toMatchObject({ status });
});

test('closing the browser without a choice cancels the purchase', async () => {
  expect(await createBilling().buy()).toEqual({ status: 'cancelled' });
});

test.each([
  ['purchased', 'alreadyOwned'],
  ['pending', 'paymentPending'],
] as const)('buy after a %s checkout reports %s', async (outcome, status) => {
  await buyWithOutcome(outcome);

  expect(await createBilling().buy()).toEqual({ status });
});

test.each([
  [ExecutionEnvironment.StoreClient, 'exp://127.0.0.1:8081/--/checkout'],
  [ExecutionEnvironment.Bare, 'vierfeld-dev://checkout'],
])('on a phone in environment %s, the page returns to %s', async (environment, returnUrl) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.replaceProperty(Constants, 'executionEnvironment', environment);

  await createBilling().buy();

  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
    expect.stringContaining(`/page?returnUrl=${encodeURIComponent(returnUrl)}`),
    returnUrl,
    expect.anything(),
  );
});

test.each(['android', 'web'])(
  'on %s outside Expo Go, the page does not redirect',
  async (platform) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await createBilling().buy();

    expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/\/page$/),
      null,
      expect.anything(),
    );
  },
);

test('the next launch finds a payment that was made after a kill', async () => {
  const pageUrl = await new Promise<string>((resolve) => {
    jest.mocked(openAuthSessionAsync).mockImplementationOnce((url) => {
      resolve(url);
      return new Promise(() => undefined);
    });
    void createBilling().buy();
  });

  await submitCheckout(pageUrl, 'purchased');

  expect(await createBilling().getOwnedPurchase()).toMatchObject({ state: 'purchased' });
});

test('a pending purchase stays pending while offline', async () => {
  await buyWithOutcome('pending');
  await app.close();

  expect(await createBilling().getOwnedPurchase()).toMatchObject({ state: 'pending' });
});

test('lists no purchase while its approval is pending', async () => {
  await buyWithOutcome('deferred');

  expect(await createBilling().getOwnedPurchase()).toBeNull();
});

test.each(['pending', 'deferred'] as const)(
  'notifies the listener when a %s payment is captured',
  async (outcome) => {
    await buyWithOutcome(outcome);
    const billing = createBilling();

    await new Promise<void>((resolve) => {
      const unsubscribe = billing.addPurchaseListener(() => {
        unsubscribe();
        resolve();
      });
      serverTimeMs += PENDING_DURATION_SECONDS * 1000;
    });

    expect(await billing.getOwnedPurchase()).toMatchObject({ state: 'purchased' });
  },
);

test.each([
  ['before any checkout', async () => undefined],
  ['after a purchase', () => buyWithOutcome('purchased')],
  ['after the browser was closed', () => createBilling().buy()],
])('getOwnedPurchase makes no request %s', async (_description, prepareState) => {
  await prepareState();
  const onRequest = jest.fn();
  app.server.on('request', onRequest);

  await createBilling().getOwnedPurchase();

  expect(onRequest).not.toHaveBeenCalled();
});
