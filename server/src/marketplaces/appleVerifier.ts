import {
  Environment,
  NotificationTypeV2,
  SignedDataVerifier,
  Type,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';

import { InvalidCredentialError } from '../errors';
import type {
  NotificationVerifier,
  MarketplaceVerifier,
  VerifiedPurchase,
} from './marketplaceVerifier';

const APPLE_MARKETPLACE = 'apple';
/** A separate name keeps a free purchase from merging into a paid order of the same ID. */
const APPLE_SANDBOX_MARKETPLACE = 'apple-sandbox';

/** A compact JWS. Its header is a JSON object, whose Base64 form starts with `eyJ`. */
export const JWS_PATTERN = /^eyJ[\w-]+\.[\w-]+\.[\w-]*$/;

const ENTITLEMENT_NOTIFICATION_TYPES: string[] = [
  NotificationTypeV2.REFUND,
  NotificationTypeV2.REVOKE,
  NotificationTypeV2.REFUND_REVERSED,
];

/** Sandbox notifications lack `appAppleId`, so the production verifier reports the wrong app. */
const SANDBOX_FALLBACK_STATUSES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

interface AppleVerifierOptions {
  rootCertificates: Buffer[];
  bundleId: string;
  appAppleId: number;
  productId: string;
}

export function createAppleVerifier(
  options: AppleVerifierOptions,
): MarketplaceVerifier & NotificationVerifier {
  const { rootCertificates, bundleId, appAppleId, productId } = options;

  function createVerifier(
    environment: Environment.PRODUCTION | Environment.SANDBOX,
  ): SignedDataVerifier {
    // Online checks would reject a JWS stored on a device once its leaf certificate expires.
    const enableOnlineChecks = false;
    return new SignedDataVerifier(
      rootCertificates,
      enableOnlineChecks,
      environment,
      bundleId,
      appAppleId,
    );
  }

  // The environment never comes from the token: for Xcode's, the library skips the signature check.
  const productionVerifier = createVerifier(Environment.PRODUCTION);
  const sandboxVerifier = createVerifier(Environment.SANDBOX);

  async function decodeSignedData<Payload>(
    decode: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    let cause: VerificationException | undefined;
    for (const verifier of [productionVerifier, sandboxVerifier]) {
      try {
        return await decode(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) {
          throw error;
        }
        if (!SANDBOX_FALLBACK_STATUSES.includes(error.status)) {
          throw new InvalidCredentialError('The JWS has no valid App Store signature', {
            cause: error,
          });
        }
        cause = error;
      }
    }
    throw new InvalidCredentialError('The JWS belongs to another app or environment', { cause });
  }

  /** Returns null for a genuine transaction of another product. */
  async function decodePurchase(token: string): Promise<VerifiedPurchase | null> {
    const transaction = await decodeSignedData((verifier) =>
      verifier.verifyAndDecodeTransaction(token),
    );
    if (transaction.productId !== productId || transaction.type !== Type.NON_CONSUMABLE) {
      return null;
    }
    const { originalTransactionId, purchaseDate, revocationDate } = transaction;
    if (!originalTransactionId || purchaseDate === undefined) {
      throw new InvalidCredentialError('The JWS lacks originalTransactionId or purchaseDate');
    }
    const isSandbox = transaction.environment === Environment.SANDBOX;
    return {
      marketplace: isSandbox ? APPLE_SANDBOX_MARKETPLACE : APPLE_MARKETPLACE,
      purchaseKey: originalTransactionId,
      token,
      orderId: originalTransactionId,
      isSandbox,
      isRevoked: revocationDate !== undefined,
      stateChangedAt: new Date(revocationDate ?? purchaseDate),
    };
  }

  return {
    marketplaces: [APPLE_MARKETPLACE, APPLE_SANDBOX_MARKETPLACE],
    usesApiQuota: false,
    matchesToken: (token) => JWS_PATTERN.test(token),

    async verifyToken(token) {
      const purchase = await decodePurchase(token);
      if (!purchase) {
        throw new InvalidCredentialError('token belongs to another product');
      }
      return purchase;
    },

    async verifyNotification(signedPayload) {
      const { notificationType, signedDate, data } = await decodeSignedData((verifier) =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      if (!notificationType || !ENTITLEMENT_NOTIFICATION_TYPES.includes(notificationType)) {
        return null;
      }
      if (!data?.signedTransactionInfo || signedDate === undefined) {
        throw new InvalidCredentialError('The JWS lacks signedTransactionInfo or signedDate');
      }
      const purchase = await decodePurchase(data.signedTransactionInfo);
      if (!purchase) {
        return null;
      }
      const isRevoked = notificationType !== NotificationTypeV2.REFUND_REVERSED;
      // `revocationDate` dates a refund exactly; only `signedDate` dates its reversal.
      return isRevoked && purchase.isRevoked
        ? purchase
        : { ...purchase, isRevoked, stateChangedAt: new Date(signedDate) };
    },
  };
}
