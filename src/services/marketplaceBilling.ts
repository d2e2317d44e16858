import type {
  NativePurchase,
  NativePurchaseResult,
  StoreBillingModule,
} from '../../modules/store-billing/types';
import * as z from '../schemas/zod';
import type { BackendClient } from './backendClient';
import { BillingError, type Billing, type BuyResult, type MarketplacePurchase } from './billing';

/** Device, account, storefront and configuration errors. Any other error is worth a retry. */
const UNAVAILABLE_ERROR_CODES = new Set([
  'ERR_STOREKIT_NOT_AVAILABLE_IN_STOREFRONT',
  'ERR_STOREKIT_PRODUCT_UNAVAILABLE',
  'ERR_STOREKIT_PURCHASE_NOT_ALLOWED',
  'ERR_PLAY_BILLING_UNAVAILABLE',
  'ERR_PLAY_DEVELOPER_ERROR',
  'ERR_PLAY_FEATURE_NOT_SUPPORTED',
  'ERR_PLAY_ITEM_UNAVAILABLE',
]);
const CANCELLED_ERROR_CODES = new Set(['ERR_STOREKIT_USER_CANCELLED', 'ERR_PLAY_USER_CANCELED']);

const codedErrorSchema = z.object({ code: z.string() });

function getErrorCode(error: unknown): string {
  return codedErrorSchema.safeParse(error).data?.code ?? 'ERR_UNKNOWN';
}

function throwBillingError(error: unknown): never {
  const code = getErrorCode(error);
  const reason = UNAVAILABLE_ERROR_CODES.has(code) ? 'unavailable' : 'network';
  throw new BillingError(reason, `The marketplace call failed with ${code}`, { cause: error });
}

/** Prefers a captured purchase to a pending one, and ignores every other state. */
function findPurchase(purchases: NativePurchase[], productId: string): MarketplacePurchase | null {
  const candidates = purchases.filter((purchase) => purchase.productIds.includes(productId));
  for (const state of ['purchased', 'pending'] as const) {
    const purchase = candidates.find((candidate) => candidate.state === state);
    if (purchase) return { orderId: purchase.orderId || null, token: purchase.token, state };
  }
  return null;
}

function mapPurchaseResult(result: NativePurchaseResult, productId: string): BuyResult {
  if (result.outcome === 'userCancelled') return { status: 'cancelled' };
  if (result.outcome === 'pending') return { status: 'approvalPending' };
  const purchase = result.outcome === 'success' ? findPurchase(result.purchases, productId) : null;
  if (!purchase) {
    throw new BillingError('network', `The marketplace returned no valid purchase of ${productId}`);
  }
  return purchase.state === 'pending'
    ? { status: 'paymentPending' }
    : { status: 'purchased', purchase };
}

function mapPurchaseError(error: unknown): BuyResult {
  const code = getErrorCode(error);
  if (CANCELLED_ERROR_CODES.has(code)) return { status: 'cancelled' };
  if (code === 'ERR_PLAY_ITEM_ALREADY_OWNED') return { status: 'alreadyOwned' };
  return throwBillingError(error);
}

/** Billing through StoreKit or Google Play. `nativeModule` is null where it is not linked. */
export function createMarketplaceBilling(
  nativeModule: StoreBillingModule | null,
  productId: string,
  backendClient: BackendClient,
): Billing {
  function requireModule(): StoreBillingModule {
    if (!nativeModule) throw new BillingError('unavailable', 'StoreBilling is not linked');
    return nativeModule;
  }

  return {
    getPrice: async () => requireModule().getPrice(productId).catch(throwBillingError),
    buy: async () =>
      requireModule()
        .purchaseProduct(productId)
        .then((result) => mapPurchaseResult(result, productId), mapPurchaseError),
    restore: (orderId, restoreCode) => backendClient.restorePurchase(orderId, restoreCode),
    async getOwnedPurchase() {
      if (!nativeModule) return null;
      return findPurchase(await nativeModule.getPurchases().catch(throwBillingError), productId);
    },
    async syncPurchases() {
      // StoreKit also reports a cancellation when offline, so it stays a retryable error here.
      await requireModule().syncPurchases?.().catch(throwBillingError);
    },
    async finishPurchase() {
      await requireModule().finishTransactions?.(productId).catch(throwBillingError);
    },
    addPurchaseListener(listener) {
      const subscription = nativeModule?.addListener('onPurchasesChanged', listener);
      return () => subscription?.remove();
    },
  };
}
