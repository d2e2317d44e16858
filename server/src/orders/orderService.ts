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

const SANDBOX_VALIDITY_MS = 14 * 24 * 60 * 60 * 1000;

export interface OrderServiceOptions {
  repository: OrderRepository;
  verifiers: MarketplaceVerifier[];
  restoreCodeSecret: string;
  getCurrentTime?: () => Date;
}

export interface OrderService {
  /** Stores a grant or a revocation that the marketplace has attested. Idempotent. */
  recordPurchase(purchase: VerifiedPurchase): Promise<Order>;
  verifyPurchase(token: string): Promise<PurchaseReply>;
  restorePurchase(orderId: string, restoreCode: string): Promise<PurchaseReply>;
  /** `credential` is a restore code or a purchase token. An unknown token is verified first. */
  hasEntitlement(credential: string): Promise<boolean>;
}

export function createOrderService(options: OrderServiceOptions): OrderService {
  const { repository, verifiers, restoreCodeSecret, getCurrentTime = () => new Date() } = options;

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
      expiresAt: isSandbox ? new Date(stateChangedAt.getTime() + SANDBOX_VALIDITY_MS) : null,
    });
  }

  async function verifyPurchase(token: string): Promise<PurchaseReply> {
    const verifier = verifiers.find((candidate) => candidate.matchesToken(token));
    if (!verifier) {
      throw new InvalidCredentialError('token does not have the form of a marketplace token');
    }
    const purchase = await verifier.verifyToken(token);
    const order = await recordPurchase(purchase);
    // Acknowledged only once the order is stored: the marketplace refunds an unacknowledged purchase.
    if (isOrderActive(order)) {
      await purchase.acknowledgeDelivery?.();
    }
    return createReply(order, deriveRestoreCode(restoreCodeSecret, purchase));
  }

  async function restorePurchase(orderId: string, restoreCode: string): Promise<PurchaseReply> {
    const normalizedCode = normalizeRestoreCode(restoreCode);
    const order = await repository.findOrderByRestoreCodeHash(hashCredential(normalizedCode));
    if (!order || normalizeOrderId(order.orderId) !== normalizeOrderId(orderId)) {
      throw new InvalidCredentialError('orderId and restoreCode match no order');
    }
    return createReply(order, normalizedCode);
  }

  async function hasEntitlement(credential: string): Promise<boolean> {
    const normalizedCode = normalizeRestoreCode(credential);
    if (normalizedCode.length === RESTORE_CODE_LENGTH) {
      const order = await repository.findOrderByRestoreCodeHash(hashCredential(normalizedCode));
      return order !== null && isOrderActive(order);
    }
    const order = await repository.findOrderByTokenHash(hashCredential(credential));
    if (order) {
      return isOrderActive(order);
    }
    try {
      return (await verifyPurchase(credential)).fullUnlocked;
    } catch (error) {
      if (error instanceof PaymentPendingError) {
        return false;
      }
      throw error;
    }
  }

  return { recordPurchase, verifyPurchase, restorePurchase, hasEntitlement };
}
