import { createHmac } from 'node:crypto';

import { InvalidCredentialError, PaymentPendingError } from '../../server/src/errors';
import type { MarketplaceVerifier } from '../../server/src/marketplaces/marketplaceVerifier';

const SANDBOX_MARKETPLACE = 'sandbox';
const TOKEN_PREFIX = 'sandbox:';
/** Constant, so that a token stays valid across restarts of the dev backend. */
const SIGNING_KEY = 'vierfeld-sandbox-signing-key';

/** Returns a self-contained token. Its payment is pending until `capturedAt`. */
export function createSandboxToken(orderId: string, capturedAt: Date): string {
  const payload = `${TOKEN_PREFIX}${orderId}:${capturedAt.getTime()}`;
  return `${payload}:${createHmac('sha256', SIGNING_KEY).update(payload).digest('base64url')}`;
}

export function createSandboxVerifier(getCurrentTime: () => Date): MarketplaceVerifier {
  return {
    marketplaces: [SANDBOX_MARKETPLACE],
    usesApiQuota: false,
    matchesToken: (token) => token.startsWith(TOKEN_PREFIX),
    async verifyToken(token) {
      const [, orderId = '', timestamp] = token.split(':');
      const capturedAt = new Date(Number(timestamp));
      if (token !== createSandboxToken(orderId, capturedAt)) {
        throw new InvalidCredentialError('token has an invalid sandbox signature');
      }
      if (getCurrentTime() < capturedAt) {
        throw new PaymentPendingError();
      }
      return {
        marketplace: SANDBOX_MARKETPLACE,
        purchaseKey: orderId,
        token,
        orderId,
        // Stands in for a paid purchase, so it does not expire like a marketplace's test purchase.
        isSandbox: false,
        isRevoked: false,
        stateChangedAt: capturedAt,
      };
    },
  };
}
