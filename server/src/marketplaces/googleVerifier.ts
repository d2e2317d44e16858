import { InvalidCredentialError, PaymentPendingError, UnavailableError } from '../errors';
import { JWS_PATTERN } from './appleVerifier';
import { convertGoogleError, type GooglePurchase, type GooglePurchasesApi } from './googleClient';
import type { MarketplaceVerifier } from './marketplaceVerifier';

export const GOOGLE_MARKETPLACE = 'google';

/** The token becomes a URL path segment; the minimum length also excludes `.` and `..`. */
const TOKEN_PATTERN = /^[\w.-]{20,4096}$/;
const PURCHASE_STATE = { purchased: 0, cancelled: 1, pending: 2 };
const PURCHASE_TYPE_TEST = 0;
const ACKNOWLEDGED = 1;

interface GoogleVerifierOptions {
  purchasesApi: GooglePurchasesApi;
  packageName: string;
  productId: string;
}

export function createGoogleVerifier(options: GoogleVerifierOptions): MarketplaceVerifier {
  const { purchasesApi, packageName, productId } = options;

  async function fetchPurchase(token: string): Promise<GooglePurchase> {
    try {
      return (await purchasesApi.products.get({ packageName, productId, token })).data;
    } catch (error) {
      throw convertGoogleError(error);
    }
  }

  async function acknowledgePurchase(token: string): Promise<void> {
    try {
      await purchasesApi.products.acknowledge({ packageName, productId, token, requestBody: {} });
    } catch (error) {
      // A concurrent verification may have acknowledged the purchase first.
      if ((await fetchPurchase(token)).acknowledgementState !== ACKNOWLEDGED) {
        throw new UnavailableError(`Acknowledgement failed: ${convertGoogleError(error).message}`);
      }
    }
  }

  return {
    marketplaces: [GOOGLE_MARKETPLACE],
    usesApiQuota: true,
    matchesToken: (token) => TOKEN_PATTERN.test(token) && !JWS_PATTERN.test(token),

    async verifyToken(token) {
      const purchase = await fetchPurchase(token);
      const { purchaseState, purchaseTimeMillis } = purchase;
      if (purchase.productId && purchase.productId !== productId) {
        throw new InvalidCredentialError('token belongs to another product');
      }
      if (purchaseState === PURCHASE_STATE.pending) {
        throw new PaymentPendingError();
      }
      const isRevoked = purchaseState === PURCHASE_STATE.cancelled;
      const isKnownState = isRevoked || purchaseState === PURCHASE_STATE.purchased;
      if (!isKnownState || !purchaseTimeMillis) {
        throw new UnavailableError('Google Play sent no valid purchaseState or purchaseTimeMillis');
      }
      const isAcknowledged = purchase.acknowledgementState === ACKNOWLEDGED;
      return {
        marketplace: GOOGLE_MARKETPLACE,
        purchaseKey: token,
        token,
        orderId: purchase.orderId || null,
        isSandbox: purchase.purchaseType === PURCHASE_TYPE_TEST,
        isRevoked,
        // Google gives no cancellation time. The purchase time serves, as a revocation wins a tie.
        stateChangedAt: new Date(Number(purchaseTimeMillis)),
        acknowledgeDelivery: isAcknowledged ? undefined : () => acknowledgePurchase(token),
      };
    },
  };
}
