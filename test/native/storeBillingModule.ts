import type { NativePurchase, StoreBillingModule } from '../../modules/store-billing/types';

type Platform = 'ios' | 'android';

const ERROR_CODES = {
  ios: { offline: 'ERR_STOREKIT_NETWORK_ERROR', restricted: 'ERR_STOREKIT_PURCHASE_NOT_ALLOWED' },
  android: { offline: 'ERR_PLAY_NETWORK_ERROR', restricted: 'ERR_PLAY_BILLING_UNAVAILABLE' },
};

function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

/** Mirrors StoreBillingModule.swift and StoreBillingModule.kt. Tests modify `marketplace`. */
export function createStoreBillingDouble(platform: Platform, productId: string) {
  const isIos = platform === 'ios';
  const listeners = new Set<() => void>();
  const paidPurchase: NativePurchase = {
    productIds: [productId],
    orderId: 'ORDER-1',
    token: 'token',
    state: 'purchased',
  };
  const marketplace = {
    /** What happens in the purchase sheet. */
    sheetOutcome: 'paid' as 'paid' | 'deferred' | 'cancelled' | 'offline' | 'restricted',
    purchases: [] as NativePurchase[],
    hasUnfinishedTransaction: false,
    /** Completes a payment outside the purchase sheet. */
    capturePayment() {
      recordPayment();
      listeners.forEach((listener) => listener());
    },
  };

  function recordPayment() {
    marketplace.purchases = [paidPurchase];
    marketplace.hasUnfinishedTransaction = isIos;
  }

  const nativeModule: StoreBillingModule = {
    getPrice: async () => '9,99 €',
    async purchaseProduct() {
      const { sheetOutcome } = marketplace;
      if (sheetOutcome === 'offline' || sheetOutcome === 'restricted') {
        throw createCodedError(ERROR_CODES[platform][sheetOutcome]);
      }
      if (!isIos && marketplace.purchases.length > 0) {
        throw createCodedError('ERR_PLAY_ITEM_ALREADY_OWNED');
      }
      if (sheetOutcome === 'cancelled') {
        if (isIos) return { outcome: 'userCancelled' };
        throw createCodedError('ERR_PLAY_USER_CANCELED');
      }
      if (sheetOutcome === 'paid') recordPayment();
      else if (isIos) return { outcome: 'pending' };
      else marketplace.purchases = [{ ...paidPurchase, orderId: null, state: 'pending' }];
      return { outcome: 'success', purchases: marketplace.purchases };
    },
    async getPurchases() {
      // Play must connect first, whereas StoreKit's entitlements never throw.
      if (!isIos && marketplace.sheetOutcome === 'restricted') {
        throw createCodedError(ERROR_CODES.android.restricted);
      }
      return marketplace.purchases;
    },
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    ...(isIos && {
      syncPurchases: async () => undefined,
      async finishTransactions() {
        marketplace.hasUnfinishedTransaction = false;
      },
    }),
  };
  return { nativeModule, marketplace };
}
