export interface Order {
  purchaseKeyHash: string;
  marketplace: string;
  orderId: string;
  /** Hash of the most recently verified token. Spares each download range a marketplace call. */
  tokenHash: string;
  restoreCodeHash: string;
  isRevoked: boolean;
  stateChangedAt: Date;
  /** Null unless the purchase was made in a marketplace's sandbox. */
  expiresAt: Date | null;
}

/** Every method rejects with `UnavailableError` during a database outage. */
export interface OrderRepository {
  /**
   * Atomically inserts `order` or merges it into the one with the same `purchaseKeyHash`, and
   * returns the result. A merge keeps `orderId` and replaces `tokenHash` and `restoreCodeHash`.
   * `isRevoked` and `expiresAt` follow the later `stateChangedAt`; a revocation wins a tie.
   */
  upsertOrder(order: Order): Promise<Order>;
  findOrderByTokenHash(tokenHash: string): Promise<Order | null>;
  findOrderByRestoreCodeHash(restoreCodeHash: string): Promise<Order | null>;
  checkConnection(): Promise<void>;
}
