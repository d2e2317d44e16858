import type { PurchaseReply } from '../schemas/api';

export interface MarketplacePurchase {
  /** Null if Google Play omits it; the backend then assigns one. */
  orderId: string | null;
  token: string;
  /** `pending` means that the marketplace has not captured the payment yet. */
  state: 'purchased' | 'pending';
}

export type BuyResult =
  | { status: 'purchased'; purchase: MarketplacePurchase }
  | { status: 'approvalPending' | 'paymentPending' | 'cancelled' | 'alreadyOwned' };

export class BillingError extends Error {
  /** `network` is worth a retry; `unavailable` is a device, account or storefront restriction. */
  readonly reason: 'network' | 'unavailable';

  constructor(reason: BillingError['reason'], message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

/** The marketplace's billing for the one product. Marketplace calls reject with a `BillingError`. */
export interface Billing {
  /** Returns the price as the storefront formats it. */
  getPrice(): Promise<string>;
  buy(): Promise<BuyResult>;
  /** Restores without a marketplace account. Rejects with a `BackendError`. */
  restore(orderId: string, restoreCode: string): Promise<PurchaseReply>;
  /** Returns the marketplace's on-device record of the product, finished or not, without a prompt. */
  getOwnedPurchase(): Promise<MarketplacePurchase | null>;
  /** Refreshes that record from the marketplace account. May open a sign-in prompt. */
  syncPurchases(): Promise<void>;
  /** Confirms delivery to the marketplace. Idempotent. */
  finishPurchase(): Promise<void>;
  /** Calls `listener` when a purchase changes outside `buy`. Returns the unsubscribe function. */
  addPurchaseListener(listener: () => void): () => void;
}
