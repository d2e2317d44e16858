import type { ContentAccess } from './contentAccess';

const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Why a backend request failed. Only `refused` says anything about the purchase itself. */
export type RequestFailure = 'network' | 'refused' | 'rateLimited' | 'server';

export type Offer =
  | { status: 'loading' }
  | { status: 'ready'; price: string }
  | {
      status: 'failed';
      reason: 'network' | 'server' | 'marketplace' | 'billingUnavailable';
      cause: unknown;
    };

export type PurchaseState =
  | { status: 'idle' | 'waitingForMarketplace' | 'verifying' }
  /** Apple's Ask to Buy. The marketplace lists no purchase, and never reports a refusal. */
  | { status: 'approvalPending' }
  /** Google Play lists a purchase whose payment it has not captured. */
  | { status: 'paymentPending' }
  /** The marketplace lists a paid purchase that the backend has not confirmed. */
  | {
      status: 'verificationPending';
      orderId: string | null;
      failureCount: number;
      reason: RequestFailure;
      cause: unknown;
    }
  | { status: 'cancelled' | 'nothingToRestore' | 'refunded' }
  | { status: 'marketplaceFailed' | 'billingUnavailable'; cause: unknown };

export type RestoreResult =
  | { status: 'restored' | 'refunded' }
  | { status: 'failed'; reason: RequestFailure; cause: unknown };

/** What the main button of the offer does, or what it waits for. */
type OfferAction =
  | { kind: 'verifying' | 'checkAgain' | 'loadingPrice' | 'reloadOffer' | 'openMarketplace' }
  | { kind: 'buy'; price: string; isBusy: boolean };

export type OwnershipStatus = ContentAccess | 'pending' | 'downloading';

export function isPurchaseBusy({ status }: PurchaseState): boolean {
  return status === 'waitingForMarketplace' || status === 'verifying';
}

/** Whether the state rests on a purchase that the marketplace lists, and ends with that entry. */
export function hasListedPurchase({ status }: PurchaseState): boolean {
  return status === 'paymentPending' || status === 'verificationPending';
}

/** Whether the checkout is over, and the backend has yet to confirm the purchase. */
export function isAwaitingConfirmation(state: PurchaseState): boolean {
  return hasListedPurchase(state) || state.status === 'verifying';
}

function isPurchasePending(state: PurchaseState): boolean {
  return hasListedPurchase(state) || state.status === 'approvalPending';
}

/** Whether the state only reports how the last attempt ended. */
export function isPurchaseSettled(state: PurchaseState): boolean {
  return !isPurchaseBusy(state) && !isPurchasePending(state);
}

/** Returns when an open app checks the purchase again, or null if nothing needs a check. */
export function getRetryDelayMs(state: PurchaseState): number | null {
  if (state.status === 'paymentPending') return FIRST_RETRY_DELAY_MS;
  if (state.status !== 'verificationPending') return null;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (state.failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Buy stays available during `approvalPending`, so that a declined request can be repeated. */
export function getOfferAction(offer: Offer, purchase: PurchaseState): OfferAction {
  if (purchase.status === 'verifying') return { kind: 'verifying' };
  if (hasListedPurchase(purchase)) return { kind: 'checkAgain' };
  if (purchase.status === 'billingUnavailable') return { kind: 'openMarketplace' };
  if (offer.status === 'loading') return { kind: 'loadingPrice' };
  if (offer.status === 'failed') {
    return { kind: offer.reason === 'billingUnavailable' ? 'openMarketplace' : 'reloadOffer' };
  }
  return { kind: 'buy', price: offer.price, isBusy: isPurchaseBusy(purchase) };
}

export function getOwnershipStatus(
  access: ContentAccess,
  purchase: PurchaseState,
  isDownloading: boolean,
): OwnershipStatus {
  if (access === 'locked') {
    return isPurchasePending(purchase) || purchase.status === 'verifying' ? 'pending' : 'locked';
  }
  return access !== 'complete' && isDownloading ? 'downloading' : access;
}
