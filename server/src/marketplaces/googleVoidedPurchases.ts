import {
  convertGoogleError,
  type GooglePurchasesApi,
  type VoidedPurchasePage,
} from './googleClient';
import { GOOGLE_MARKETPLACE } from './googleVerifier';
import type { VerifiedPurchase } from './marketplaceVerifier';

const PAGE_TIMEOUT_MS = 30_000;

/** Records each purchase voided in the last 30 days, Google's default, and returns their count. */
export async function importVoidedPurchases(
  purchasesApi: GooglePurchasesApi,
  packageName: string,
  recordPurchase: (purchase: VerifiedPurchase) => Promise<unknown>,
): Promise<number> {
  async function fetchPage(token: string | undefined): Promise<VoidedPurchasePage> {
    try {
      const response = await purchasesApi.voidedpurchases.list(
        { packageName, token },
        { timeout: PAGE_TIMEOUT_MS },
      );
      return response.data;
    } catch (error) {
      throw convertGoogleError(error);
    }
  }

  let purchaseCount = 0;
  let pageToken: string | undefined;
  do {
    const page = await fetchPage(pageToken);
    for (const { purchaseToken, orderId, voidedTimeMillis } of page.voidedPurchases ?? []) {
      if (purchaseToken) {
        await recordPurchase({
          marketplace: GOOGLE_MARKETPLACE,
          purchaseKey: purchaseToken,
          token: purchaseToken,
          orderId: orderId || null,
          isSandbox: false,
          isRevoked: true,
          stateChangedAt: new Date(Number(voidedTimeMillis ?? Date.now())),
        });
        purchaseCount += 1;
      }
    }
    pageToken = page.tokenPagination?.nextPageToken ?? undefined;
  } while (pageToken);
  return purchaseCount;
}
