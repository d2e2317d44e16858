import { normalizeOrderId, normalizeRestoreCode } from '../../../src/domain/purchase/restoreCode';
import type { PurchaseReply } from '../../../src/schemas/api';
import { InvalidCredentialError, PaymentPendingError } from '../errors';
import type { MarketplaceVerifier, VerifiedPurchase } from '../marketplaces/marketplaceVerifier';
import {
  deriveOrderId,
  deriveRestoreCode,
  formatCode,
  hashCredential,
  hashPurchaseKey,
  RESTORE_CODE_LENGTH,
} from './credentials';
import type { Order, OrderRepository } from './orderRepository';
import { createVerificationCache } from './verificationCache';

const SANDBOX_VALIDITY_MS = 14 * 24 * 60 * 60 * 1000;

export interface OrderServiceOptions {
  repository: OrderRepository;
  verifiers: MarketplaceVerifier[];
  restoreCodeSecret: string;
  getCurrentTime?: () => Date;
}

/** Limits the invalid tokens that one client can have checked through a marketplace's API. */
export interface FailureLimit {
  /** At the limit, rejects with `RateLimitError` and does not call `verifyToken`. */
  runVerification(verifyToken: () => Promise<VerifiedPurchase>): Promise<VerifiedPurchase>;
}

export interface OrderService {
  /** Stores a grant or a revocation that the marketplace has attested. Idempotent. */
  recordPurchase(purchase: VerifiedPurchase): Promise<Order>;
  verifyPurchase(token: string, failureLimit: FailureLimit): Promise<PurchaseReply>;
  restorePurchase(orderId: string, restoreCode: string): Promise<PurchaseReply>;
  /** `credential` is a restore code or a purchase token. An unknown or lapsed token is verified. */
  hasEntitlement(credential: string, failureLimit: FailureLimit): Promise<boolean>;
}

export function createOrderService(options: OrderServiceOptions): OrderService {
  const { repository, verifiers, restoreCodeSecret, getCurrentTime = () => new Date() } = options;
  const marketplaces = verifiers.flatMap((verifier) => verifier.marketplaces);
  const verifyOnce = createVerificationCache(getCurrentTime);

  /** A shared database may hold orders of other marketplaces, such as the dev checkout. */
  function filterByMarketplace(order: Order | null): Order | null {
    return order && marketplaces.includes(order.marketplace) ? order : null;
  }

  function findOrderByToken(token: string): Promise<Order | null> {
    return repository.findOrderByTokenHash(hashCredential(token)).then(filterByMarketplace);
  }

  function findOrderByCode(normalizedCode: string): Promise<Order | null> {
    const codeHash = hashCredential(normalizedCode);
    return repository.findOrderByRestoreCodeHash(codeHash).then(filterByMarketplace);
  }

  function isOrderActive({ isRevoked, expiresAt }: Order): boolean {
    return !isRevoked && (expiresAt === null || getCurrentTime() < expiresAt);
  }

  function createReply(order: Order, restoreCode: string): PurchaseReply {
    return isOrderActive(order)
      ? { fullUnlocked: true, orderId: order.orderId, restoreCode: formatCode(restoreCode) }
      : { fullUnlocked: false, orderId: order.orderId, restoreCode: null };
  }

  function recordPurchase(purchase: VerifiedPurchase): Promise<Order> {
    const { marketplace, isRevoked, isSandbox, stateChangedAt } = purchase;
    return repository.upsertOrder({
      purchaseKeyHash: hashPurchaseKey(purchase),
      marketplace,
      orderId: purchase.orderId ?? deriveOrderId(restoreCodeSecret, purchase),
      tokenHash: hashCredential(purchase.token),
      restoreCodeHash: hashCredential(deriveRestoreCode(restoreCodeSecret, purchase)),
      isRevoked,
      stateChangedAt,
      expiresAt: isSandbox ? new Date(getCurrentTime().getTime() + SANDBOX_VALIDITY_MS) : null,
    });
  }

  async function deliverPurchase(
    verifier: MarketplaceVerifier,
    token: string,
    failureLimit: FailureLimit,
  ): Promise<PurchaseReply> {
    // Thousands of buyers can share an address, so the limit never applies to a known token.
    const isLimited = verifier.usesApiQuota && !(await findOrderByToken(token));
    const purchase = isLimited
      ? await failureLimit.runVerification(() => verifier.verifyToken(token))
      : await verifier.verifyToken(token);
    const order = await recordPurchase(purchase);
    // Acknowledged only once the order is stored: Google refunds an unacknowledged purchase.
    if (isOrderActive(order)) {
      await purchase.acknowledgeDelivery?.();
    }
    return createReply(order, deriveRestoreCode(restoreCodeSecret, purchase));
  }

  async function verifyPurchase(token: string, failureLimit: FailureLimit): Promise<PurchaseReply> {
    const verifier = verifiers.find((candidate) => candidate.matchesToken(token));
    if (!verifier) {
      throw new InvalidCredentialError('token does not have the form of a marketplace token');
    }
    return verifier.usesApiQuota
      ? verifyOnce(token, () => deliverPurchase(verifier, token, failureLimit))
      : deliverPurchase(verifier, token, failureLimit);
  }

  async function restorePurchase(orderId: string, restoreCode: string): Promise<PurchaseReply> {
    const normalizedCode = normalizeRestoreCode(restoreCode);
    const order = await findOrderByCode(normalizedCode);
    if (!order || normalizeOrderId(order.orderId) !== normalizeOrderId(orderId)) {
      throw new InvalidCredentialError('orderId and restoreCode match no order');
    }
    return createReply(order, normalizedCode);
  }

  async function hasEntitlement(credential: string, failureLimit: FailureLimit): Promise<boolean> {
    const normalizedCode = normalizeRestoreCode(credential);
    if (normalizedCode.length === RESTORE_CODE_LENGTH) {
      const order = await findOrderByCode(normalizedCode);
      return order !== null && isOrderActive(order);
    }
    const order = await findOrderByToken(credential);
    if (order?.isRevoked) {
      return false;
    }
    if (order && isOrderActive(order)) {
      return true;
    }
    try {
      return (await verifyPurchase(credential, failureLimit)).fullUnlocked;
    } catch (error) {
      if (error instanceof PaymentPendingError) {
        return false;
      }
      throw error;
    }
  }

  return { recordPurchase, verifyPurchase, restorePurchase, hasEntitlement };
}
