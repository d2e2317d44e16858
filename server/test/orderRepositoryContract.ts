import { randomUUID } from 'node:crypto';

import type { Order, OrderRepository } from '../src/orders/orderRepository';

const EARLIER = new Date('2027-01-01T00:00:00.000Z');
const LATER = new Date('2027-01-01T00:00:00.001Z');

function createOrder(): Order {
  return {
    purchaseKeyHash: randomUUID(),
    marketplace: 'apple',
    orderId: randomUUID(),
    tokenHash: randomUUID(),
    restoreCodeHash: randomUUID(),
    isRevoked: false,
    stateChangedAt: EARLIER,
    expiresAt: null,
  };
}

/** Declares the tests that every `OrderRepository` must pass. */
export function testOrderRepositoryContract(getRepository: () => OrderRepository): void {
  let repository: OrderRepository;
  let order: Order;

  beforeEach(() => {
    repository = getRepository();
    order = createOrder();
  });

  test('finds an order by its token hash', async () => {
    await repository.upsertOrder(order);

    expect(await repository.findOrderByTokenHash(order.tokenHash)).toEqual(order);
  });

  test('finds an order by its restore code hash', async () => {
    await repository.upsertOrder(order);

    expect(await repository.findOrderByRestoreCodeHash(order.restoreCodeHash)).toEqual(order);
  });

  test('returns null for an unknown hash', async () => {
    await repository.upsertOrder(order);

    expect(await repository.findOrderByTokenHash('unknown')).toBeNull();
    expect(await repository.findOrderByRestoreCodeHash('unknown')).toBeNull();
  });

  test('a merge keeps the first order ID', async () => {
    await repository.upsertOrder(order);

    expect(await repository.upsertOrder({ ...order, orderId: 'other' })).toEqual(order);
  });

  test('a merge replaces the credential hashes', async () => {
    const updatedOrder = { ...order, tokenHash: randomUUID(), restoreCodeHash: randomUUID() };
    await repository.upsertOrder(order);

    expect(await repository.upsertOrder(updatedOrder)).toEqual(updatedOrder);
  });

  describe.each([
    {
      name: 'a later revocation',
      superseded: {},
      expected: { isRevoked: true, stateChangedAt: LATER },
    },
    { name: 'a simultaneous revocation', superseded: {}, expected: { isRevoked: true } },
    {
      name: 'a later grant',
      superseded: { isRevoked: true },
      expected: { stateChangedAt: LATER, expiresAt: LATER },
    },
    { name: 'a later expiry', superseded: { expiresAt: EARLIER }, expected: { expiresAt: LATER } },
  ])('$name', ({ superseded, expected }) => {
    test('wins when it arrives last', async () => {
      await repository.upsertOrder({ ...order, ...superseded });

      const mergedOrder = await repository.upsertOrder({ ...order, ...expected });

      expect(mergedOrder).toEqual({ ...order, ...expected });
    });

    test('wins when it arrives first', async () => {
      await repository.upsertOrder({ ...order, ...expected });

      const mergedOrder = await repository.upsertOrder({ ...order, ...superseded });

      expect(mergedOrder).toEqual({ ...order, ...expected });
    });
  });

  test('concurrent upserts agree on one order ID', async () => {
    const orders = await Promise.all(
      Array.from({ length: 50 }, () => repository.upsertOrder({ ...order, orderId: randomUUID() })),
    );

    expect(new Set(orders.map(({ orderId }) => orderId)).size).toBe(1);
  });

  test('checkConnection resolves', async () => {
    await expect(repository.checkConnection()).resolves.toBeUndefined();
  });
}
