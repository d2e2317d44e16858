import { createMemoryOrderRepository } from '../dev/server/memoryOrderRepository';
import { createApp } from '../server/src/app';
import { deriveRestoreCode, formatCode } from '../server/src/orders/credentials';
import { createOrderService } from '../server/src/orders/orderService';
import type {
  MarketplaceVerifier,
  VerifiedPurchase,
} from '../server/src/marketplaces/marketplaceVerifier';
import { createPackDirectory } from '../server/test/packDirectory';

export const STUB_ORDER_ID = 'GPA.1234-5678-9012-34567';
export const STUB_PURCHASE_TOKEN = 'stub-purchase-token-of-the-fixed-order';

const RESTORE_CODE_SECRET = 'stub-restore-code-secret';
const STUB_PURCHASE: VerifiedPurchase = {
  marketplace: 'stub',
  purchaseKey: STUB_PURCHASE_TOKEN,
  token: STUB_PURCHASE_TOKEN,
  orderId: STUB_ORDER_ID,
  isSandbox: false,
  isRevoked: false,
  stateChangedAt: new Date('2027-01-01T00:00:00Z'),
};

export const STUB_RESTORE_CODE = formatCode(deriveRestoreCode(RESTORE_CODE_SECRET, STUB_PURCHASE));

const stubVerifier: MarketplaceVerifier = {
  marketplaces: [STUB_PURCHASE.marketplace],
  usesApiQuota: false,
  matchesToken: (token) => token === STUB_PURCHASE_TOKEN,
  verifyToken: () => Promise.resolve(STUB_PURCHASE),
};

export interface BackendStub {
  url: string;
  close(): Promise<void>;
  refundOrder(): Promise<void>;
  /** Adds the fixture packs of `version`. Earlier versions stay downloadable. */
  publishPackVersion(version: number): void;
}

/** Serves the production routes on a free loopback port, with the fixture packs and one order. */
export async function startBackendStub(): Promise<BackendStub> {
  const packDirectory = createPackDirectory();
  const orderOptions = {
    repository: createMemoryOrderRepository(),
    verifiers: [stubVerifier],
    restoreCodeSecret: RESTORE_CODE_SECRET,
  };
  const orderService = createOrderService(orderOptions);
  await orderService.recordPurchase(STUB_PURCHASE);
  const app = await createApp({
    ...orderOptions,
    packDirectory: packDirectory.path,
    log: { level: 'silent' },
  });

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      app.server.closeAllConnections();
      await app.close();
      packDirectory.removeDirectory();
    },
    async refundOrder() {
      await orderService.recordPurchase({ ...STUB_PURCHASE, isRevoked: true });
    },
    publishPackVersion: packDirectory.publishVersion,
  };
}
