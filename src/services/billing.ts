import type { PurchaseReply } from '../schemas/api';

export interface StorePurchase {
  /** Null if Google Play omits it; the backend then assigns one. */
  orderId: string | null;
  token: string;
  /** `pending` means that the store has not captured the payment yet. */
  state: 'purchased' | 'pending';
}

export type BuyResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' | 'cancelled' | 'alreadyOwned' };

export class BillingError extends Error {
  /** `network` is worth a retry; `unavailable` is a device, account or storefront restriction. */
  readonly reason: 'network' | 'unavailable';

  constructor(reason: BillingError['reason'], message: string) {
    super(message);
    this.reason = reason;
  }
}

/** The store's billing for the one product. Store calls reject with a `BillingError`. */
export interface Billing {
  /** Returns the price as the storefront formats it. */
  getPrice(): Promise<string>;
  buy(): Promise<BuyResult>;
  /** Restores without a store account. Rejects with a `BackendError`. */
  restore(orderId: string, restoreCode: string): Promise<PurchaseReply>;
  /** Returns the store's on-device record of the product, finished or not, without a prompt. */
  getOwnedPurchase(): Promise<StorePurchase | null>;
  /** Refreshes that record from the store account. May open a sign-in prompt. */
  syncPurchases(): Promise<void>;
  /** Confirms delivery to the store. Idempotent. */
  finishPurchase(): Promise<void>;
  /** Calls `listener` when a purchase changes outside `buy`. Returns the unsubscribe function. */
  addPurchaseListener(listener: () => void): () => void;
}
