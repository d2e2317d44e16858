import type { Order, OrderRepository } from '../../server/src/orders/orderRepository';

function mergeOrders(stored: Order, incoming: Order): Order {
  const timeDifference = incoming.stateChangedAt.getTime() - stored.stateChangedAt.getTime();
  const isNewerState =
    timeDifference > 0 || (timeDifference === 0 && incoming.isRevoked && !stored.isRevoked);
  const { isRevoked, stateChangedAt } = isNewerState ? incoming : stored;
  const expiresLater = (incoming.expiresAt?.getTime() ?? 0) > (stored.expiresAt?.getTime() ?? 0);
  const { expiresAt } = expiresLater ? incoming : stored;
  return { ...incoming, orderId: stored.orderId, isRevoked, stateChangedAt, expiresAt };
}

/** A stand-in for PostgreSQL. Orders last until the process exits. */
export function createMemoryOrderRepository(): OrderRepository {
  const orders = new Map<string, Order>();

  async function findOrder(
    field: 'tokenHash' | 'restoreCodeHash',
    hash: string,
  ): Promise<Order | null> {
    return [...orders.values()].find((order) => order[field] === hash) ?? null;
  }

  return {
    async upsertOrder(order) {
      const storedOrder = orders.get(order.purchaseKeyHash);
      const mergedOrder = storedOrder ? mergeOrders(storedOrder, order) : order;
      orders.set(order.purchaseKeyHash, mergedOrder);
      return mergedOrder;
    },
    findOrderByTokenHash: (tokenHash) => findOrder('tokenHash', tokenHash),
    findOrderByRestoreCodeHash: (codeHash) => findOrder('restoreCodeHash', codeHash),
    checkConnection: () => Promise.resolve(),
  };
}
