import type { NativePurchase, StoreBillingModule } from '../../modules/store-billing/types';
import { BillingError } from './billing';
import { createMarketplaceBilling } from './marketplaceBilling';

const PRODUCT_ID = 'full_version';
const marketplacePurchase = { orderId: 'ORDER-1', token: 'token-1', state: 'purchased' } as const;
const nativePurchase: NativePurchase = { ...marketplacePurchase, productIds: [PRODUCT_ID] };
const pendingPurchase: NativePurchase = { ...nativePurchase, orderId: null, state: 'pending' };
const invalidPurchases: [string, NativePurchase[]][] = [
  ['an empty list', []],
  ['another product', [{ ...nativePurchase, productIds: ['other_product'] }]],
  ['an unverified purchase', [{ ...nativePurchase, state: 'unverified' }]],
  ['a revoked purchase', [{ ...nativePurchase, state: 'revoked' }]],
  ['an unspecified state', [{ ...nativePurchase, state: 'unspecified' }]],
];
const backendClient = {
  getPackCatalog: jest.fn(),
  verifyPurchase: jest.fn(),
  restorePurchase: jest.fn(),
  getPackRange: jest.fn(),
};

function createBilling(overrides: Partial<StoreBillingModule> = {}) {
  const nativeModule = {
    getPrice: jest.fn(),
    purchaseProduct: jest.fn(),
    getPurchases: jest.fn(),
    addListener: jest.fn(),
    ...overrides,
  };
  return createMarketplaceBilling(nativeModule, PRODUCT_ID, backendClient);
}

function mockRejection(code?: string) {
  return jest.fn().mockRejectedValue(Object.assign(new Error('Native call failed'), { code }));
}

describe('getPrice', () => {
  test('returns the formatted price of the product', async () => {
    const getPrice = jest.fn().mockResolvedValue('19,99 €');

    expect(await createBilling({ getPrice }).getPrice()).toBe('19,99 €');
    expect(getPrice).toHaveBeenCalledWith(PRODUCT_ID);
  });
});

describe('buy', () => {
  const buyWithPurchases = (purchases: NativePurchase[]) =>
    createBilling({ purchaseProduct: async () => ({ outcome: 'success', purchases }) }).buy();

  test('returns a captured purchase', async () => {
    expect(await buyWithPurchases([nativePurchase])).toEqual({
      status: 'purchased',
      purchase: marketplacePurchase,
    });
  });

  test('maps a pending Play purchase to paymentPending', async () => {
    expect(await buyWithPurchases([pendingPurchase])).toEqual({ status: 'paymentPending' });
  });

  test.each(invalidPurchases)('rejects a success with %s', async (_description, purchases) => {
    await expect(buyWithPurchases(purchases)).rejects.toMatchObject({ reason: 'network' });
  });

  test.each([
    ['pending', 'approvalPending'],
    ['userCancelled', 'cancelled'],
  ] as const)('maps outcome %s to %s', async (outcome, status) => {
    const billing = createBilling({ purchaseProduct: async () => ({ outcome }) });

    expect(await billing.buy()).toEqual({ status });
  });

  test('rejects an unknown outcome', async () => {
    const billing = createBilling({ purchaseProduct: async () => ({ outcome: 'unknown' }) });

    await expect(billing.buy()).rejects.toBeInstanceOf(BillingError);
  });

  test.each([
    ['ERR_STOREKIT_USER_CANCELLED', 'cancelled'],
    ['ERR_PLAY_USER_CANCELED', 'cancelled'],
    ['ERR_PLAY_ITEM_ALREADY_OWNED', 'alreadyOwned'],
  ])('maps %s to %s', async (code, status) => {
    expect(await createBilling({ purchaseProduct: mockRejection(code) }).buy()).toEqual({ status });
  });
});

describe('getOwnedPurchase', () => {
  const getOwnedPurchase = (purchases: NativePurchase[]) =>
    createBilling({ getPurchases: async () => purchases }).getOwnedPurchase();

  test('returns a pending purchase', async () => {
    expect(await getOwnedPurchase([pendingPurchase])).toMatchObject({ state: 'pending' });
  });

  test('prefers a captured purchase to a pending one', async () => {
    expect(await getOwnedPurchase([pendingPurchase, nativePurchase])).toEqual(marketplacePurchase);
  });

  test('treats an empty order ID as missing', async () => {
    const purchase = await getOwnedPurchase([{ ...nativePurchase, orderId: '' }]);

    expect(purchase?.orderId).toBeNull();
  });

  test.each(invalidPurchases)('returns null for %s', async (_description, purchases) => {
    expect(await getOwnedPurchase(purchases)).toBeNull();
  });
});

describe('native errors', () => {
  test.each([
    ['ERR_STOREKIT_NOT_AVAILABLE_IN_STOREFRONT', 'unavailable'],
    ['ERR_STOREKIT_PRODUCT_UNAVAILABLE', 'unavailable'],
    ['ERR_STOREKIT_PURCHASE_NOT_ALLOWED', 'unavailable'],
    ['ERR_STOREKIT_NETWORK_ERROR', 'network'],
    ['ERR_STOREKIT_UNKNOWN', 'network'],
    ['ERR_PLAY_BILLING_UNAVAILABLE', 'unavailable'],
    ['ERR_PLAY_DEVELOPER_ERROR', 'unavailable'],
    ['ERR_PLAY_FEATURE_NOT_SUPPORTED', 'unavailable'],
    ['ERR_PLAY_ITEM_UNAVAILABLE', 'unavailable'],
    ['ERR_PLAY_SERVICE_DISCONNECTED', 'network'],
    ['ERR_PLAY_SERVICE_UNAVAILABLE', 'network'],
    ['ERR_PLAY_NETWORK_ERROR', 'network'],
    ['ERR_PLAY_ERROR', 'network'],
    [undefined, 'network'],
  ])('code %s has reason %s', async (code, reason) => {
    const billing = createBilling({ purchaseProduct: mockRejection(code) });

    await expect(billing.buy()).rejects.toMatchObject({ reason });
  });

  test.each([
    ['getPrice', 'getPrice'],
    ['getOwnedPurchase', 'getPurchases'],
    ['syncPurchases', 'syncPurchases'],
    ['finishPurchase', 'finishTransactions'],
  ] as const)('%s rejects with a BillingError if %s fails', async (methodName, nativeName) => {
    const billing = createBilling({ [nativeName]: mockRejection('ERR_STOREKIT_NETWORK_ERROR') });

    await expect(billing[methodName]()).rejects.toBeInstanceOf(BillingError);
  });
});

test('finishPurchase finishes the transactions of the product', async () => {
  const finishTransactions = jest.fn().mockResolvedValue(undefined);

  await createBilling({ finishTransactions }).finishPurchase();

  expect(finishTransactions).toHaveBeenCalledWith(PRODUCT_ID);
});

test.each(['syncPurchases', 'finishPurchase'] as const)(
  '%s resolves on Android, which has no native counterpart',
  async (methodName) => {
    await expect(createBilling()[methodName]()).resolves.toBeUndefined();
  },
);

test('restore asks the backend', async () => {
  await createBilling().restore('ORDER-1', 'CODE-1');

  expect(backendClient.restorePurchase).toHaveBeenCalledWith('ORDER-1', 'CODE-1');
});

test('addPurchaseListener subscribes to the native event until it is unsubscribed', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  const addListener = jest.fn(() => ({ remove }));

  const unsubscribe = createBilling({ addListener }).addPurchaseListener(listener);
  unsubscribe();

  expect(addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
  expect(remove).toHaveBeenCalledTimes(1);
});

describe('without the native module', () => {
  const billing = createMarketplaceBilling(null, PRODUCT_ID, backendClient);

  test.each(['getPrice', 'buy', 'syncPurchases', 'finishPurchase'] as const)(
    '%s rejects with reason unavailable',
    async (methodName) => {
      await expect(billing[methodName]()).rejects.toMatchObject({ reason: 'unavailable' });
    },
  );

  test('getOwnedPurchase returns null', async () => {
    expect(await billing.getOwnedPurchase()).toBeNull();
  });

  test('addPurchaseListener returns an unsubscribe function', () => {
    expect(billing.addPurchaseListener(jest.fn())).not.toThrow();
  });
});
