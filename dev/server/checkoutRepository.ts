import { randomInt, randomUUID } from 'node:crypto';

import { ApiError } from '../../server/src/errors';
import { createSandboxToken } from './sandboxVerifier';

export const SANDBOX_PRICE = '14,99 €';
export const PENDING_DURATION_SECONDS = 20;
/** `pending` is Google Play's slow payment, and `deferred` is Apple's Ask to Buy. */
export const CHECKOUT_OUTCOMES = ['purchased', 'pending', 'deferred', 'cancelled'] as const;

export type CheckoutOutcome = (typeof CHECKOUT_OUTCOMES)[number];

/** Reply of `GET /sandbox/checkouts/:id`. */
export type CheckoutReply =
  | { status: 'open' | 'deferred' | 'cancelled'; orderId: null; token: null }
  | { status: 'purchased' | 'pending'; orderId: string; token: string };

type Checkout =
  | { state: 'open' | 'cancelled' }
  | { state: 'ordered'; isDeferred: boolean; orderId: string; capturedAt: Date };

export interface CheckoutRepository {
  createCheckout(): string;
  getCheckout(checkoutId: string): CheckoutReply;
  /** The first outcome is final, so a resubmitted form changes nothing. */
  completeCheckout(checkoutId: string, outcome: CheckoutOutcome): void;
}

export function createCheckoutRepository(getCurrentTime: () => Date): CheckoutRepository {
  const checkouts = new Map<string, Checkout>();

  function createCheckout(): string {
    const checkoutId = randomUUID();
    checkouts.set(checkoutId, { state: 'open' });
    return checkoutId;
  }

  function getCheckout(checkoutId: string): CheckoutReply {
    const checkout = checkouts.get(checkoutId);
    if (!checkout) {
      throw new ApiError(404, 'checkoutId matches no checkout');
    }
    if (checkout.state !== 'ordered') {
      return { status: checkout.state, orderId: null, token: null };
    }
    const { isDeferred, orderId, capturedAt } = checkout;
    const status = getCurrentTime() < capturedAt ? 'pending' : 'purchased';
    if (status === 'pending' && isDeferred) {
      return { status: 'deferred', orderId: null, token: null };
    }
    return { status, orderId, token: createSandboxToken(orderId, capturedAt) };
  }

  function completeCheckout(checkoutId: string, outcome: CheckoutOutcome): void {
    if (getCheckout(checkoutId).status !== 'open') {
      return;
    }
    if (outcome === 'cancelled') {
      checkouts.set(checkoutId, { state: 'cancelled' });
      return;
    }
    const delayMs = outcome === 'purchased' ? 0 : PENDING_DURATION_SECONDS * 1000;
    checkouts.set(checkoutId, {
      state: 'ordered',
      isDeferred: outcome === 'deferred',
      orderId: `SBX-${randomInt(10_000, 100_000)}-${randomInt(10_000, 100_000)}`,
      capturedAt: new Date(getCurrentTime().getTime() + delayMs),
    });
  }

  return { createCheckout, getCheckout, completeCheckout };
}
