export interface Order {
  purchaseKeyHash: string;
  marketplace: string;
  orderId: string;
  /** Hash of the most recently verified token. Spares each download range a marketplace call. */
  tokenHash: string;
  restoreCodeHash: string;
  isRevoked: boolean;
  stateChangedAt: Date;
  /** When the restore code of a sandbox purchase lapses. Null for a paid purchase. */
  expiresAt: Date | null;
}

/** Every method rejects with `UnavailableError` during a database outage. */
export interface OrderRepository {
  /**
   * Atomically inserts `order` or merges it into the one with the same `purchaseKeyHash`, and
   * returns the result. A merge keeps `orderId` and replaces `tokenHash` and `restoreCodeHash`.
   * `isRevoked` follows the later `stateChangedAt`, and a revocation wins a tie. `expiresAt` is
   * the later of the dates that are not null.
   */
  upsertOrder(order: Order): Promise<Order>;
  findOrderByTokenHash(tokenHash: string): Promise<Order | null>;
  findOrderByRestoreCodeHash(restoreCodeHash: string): Promise<Order | null>;
  checkConnection(): Promise<void>;
}
