import { createHash } from 'node:crypto';

import { serializePack } from '../scripts/content/pack/serializePack';
import type { BackendClient } from '../src/services/backendClient';
import { createFullPack } from './packFixture';

/** Accepts every purchase and serves `pack`, for tests under the presets, which have no sockets. */
export function createMemoryBackendClient(pack = createFullPack()): BackendClient {
  const bytes = new TextEncoder().encode(serializePack(pack));
  const metadata = {
    version: pack.version,
    questionCount: pack.questions.length,
    byteSize: bytes.length,
    checksum: createHash('sha256').update(bytes).digest('hex'),
  };
  const reply = { fullUnlocked: true, orderId: 'ORDER-1', restoreCode: 'ABCD-EFGH' } as const;
  return {
    getPackCatalog: async () => ({ free: metadata, full: metadata }),
    verifyPurchase: async () => reply,
    restorePurchase: async () => reply,
    getPackRange: async (_metadata, _credential, { offset, byteCount }) => ({
      kind: 'partial',
      bytes: bytes.slice(offset, offset + byteCount),
    }),
  };
}
