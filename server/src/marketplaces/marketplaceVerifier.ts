/** A purchase of this app's product, as the marketplace attests it. */
export interface VerifiedPurchase {
  marketplace: string;
  /** The marketplace's stable identifier: Apple's `originalTransactionId` or Play's purchase token. */
  purchaseKey: string;
  token: string;
  /** Null if Google Play omits it. */
  orderId: string | null;
  /** True for a free test purchase, whose restore code is valid for a limited time. */
  isSandbox: boolean;
  isRevoked: boolean;
  /** When the purchase was granted or revoked. Sorts events that arrive out of sequence. */
  stateChangedAt: Date;
  /** Confirms delivery. Present only while the marketplace waits for that confirmation. */
  acknowledgeDelivery?: () => Promise<void>;
}

export interface MarketplaceVerifier {
  /** Every value of `VerifiedPurchase.marketplace` that this verifier returns. */
  marketplaces: string[];
  /** True if `verifyToken` calls an API whose quota all buyers share. */
  usesApiQuota: boolean;
  /** Returns whether `token` has the form of this marketplace's tokens. */
  matchesToken(token: string): boolean;
  /** Rejects with `InvalidCredentialError`, `PaymentPendingError` or `UnavailableError`. */
  verifyToken(token: string): Promise<VerifiedPurchase>;
}

export interface NotificationVerifier {
  /** Returns the purchase's new state, or null if the notification changes no entitlement. */
  verifyNotification(signedPayload: string): Promise<VerifiedPurchase | null>;
}
