import { Pool } from 'pg';

import { describeError, UnavailableError } from '../errors';
import type { Order, OrderRepository } from '../orders/orderRepository';

/** Short enough for an outage to yield a 503 within the app's 15 s timeout. */
const DATABASE_TIMEOUT_MS = 5000;

const ORDER_COLUMNS = `
  purchase_key_hash AS "purchaseKeyHash", store AS marketplace, order_id AS "orderId",
  token_hash AS "tokenHash", restore_code_hash AS "restoreCodeHash", is_revoked AS "isRevoked",
  state_changed_at AS "stateChangedAt", expires_at AS "expiresAt"`;

/** Rows compare column by column, and true sorts after false, so a revocation wins a tie. */
const IS_NEWER_STATE = `
  (excluded.state_changed_at, excluded.is_revoked) > (orders.state_changed_at, orders.is_revoked)`;

const UPSERT_ORDER = `
  INSERT INTO orders (purchase_key_hash, store, order_id, token_hash, restore_code_hash,
                      is_revoked, state_changed_at, expires_at)
  VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
  ON CONFLICT (purchase_key_hash) DO UPDATE SET
    token_hash = excluded.token_hash,
    restore_code_hash = excluded.restore_code_hash,
    is_revoked = CASE WHEN ${IS_NEWER_STATE} THEN excluded.is_revoked ELSE orders.is_revoked END,
    expires_at = GREATEST(excluded.expires_at, orders.expires_at),
    state_changed_at = GREATEST(excluded.state_changed_at, orders.state_changed_at)
  RETURNING ${ORDER_COLUMNS}`;

export interface PostgresOrderRepository extends OrderRepository {
  close(): Promise<void>;
}

export function createPostgresOrderRepository(databaseUrl: string): PostgresOrderRepository {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  // The pool replaces an idle connection that drops, but an unhandled event would end the process.
  pool.on('error', () => {});

  async function runQuery(sql: string, values: unknown[] = []): Promise<Order[]> {
    try {
      return (await pool.query<Order>(sql, values)).rows;
    } catch (error) {
      throw new UnavailableError(`Database query failed: ${describeError(error)}`, {
        cause: error,
      });
    }
  }

  async function findOrder(
    column: 'token_hash' | 'restore_code_hash',
    hash: string,
  ): Promise<Order | null> {
    const [order] = await runQuery(`SELECT ${ORDER_COLUMNS} FROM orders WHERE ${column} = $1`, [
      hash,
    ]);
    return order ?? null;
  }

  return {
    async upsertOrder(order) {
      const [storedOrder] = await runQuery(UPSERT_ORDER, [
        order.purchaseKeyHash,
        order.marketplace,
        order.orderId,
        order.tokenHash,
        order.restoreCodeHash,
        order.isRevoked,
        order.stateChangedAt,
        order.expiresAt,
      ]);
      if (!storedOrder) {
        throw new Error('The order upsert returned no row');
      }
      return storedOrder;
    },
    findOrderByTokenHash: (tokenHash) => findOrder('token_hash', tokenHash),
    findOrderByRestoreCodeHash: (codeHash) => findOrder('restore_code_hash', codeHash),
    async checkConnection() {
      await runQuery('SELECT FROM orders LIMIT 0');
    },
    close: () => pool.end(),
  };
}
