import { createHash, randomUUID } from 'node:crypto';

import type { Pack } from '../src/schemas/pack';
import { BackendError, type BackendClient } from '../src/services/backendClient';
import type { BuyResult, MarketplacePurchase } from '../src/services/billing';
import type { PickedFile, Services } from '../src/services/services';
import { createMemoryKeyValueStorage } from './memoryKeyValueStorage';
import { createMemoryPackFileStorage } from './memoryPackFileStorage';
import { createFreePack } from './packFixture';

export const TEST_TODAY = '2027-01-08';

function createManualClock() {
  const clock = {
    date: new Date(`${TEST_TODAY}T10:00:00`),
    monotonicMs: 0,
    getDate: () => new Date(clock.date),
    getMonotonicMs: () => clock.monotonicMs,
    advanceSeconds(seconds: number) {
      clock.monotonicMs += seconds * 1000;
      clock.date = new Date(clock.date.getTime() + seconds * 1000);
    },
    advanceDays: (days: number) => clock.advanceSeconds(days * 86_400),
  };
  return clock;
}

async function rejectAsOffline(): Promise<never> {
  throw new BackendError('network', 'The test device is offline');
}

export function createOfflineBackendClient(): BackendClient {
  return {
    getPackCatalog: rejectAsOffline,
    verifyPurchase: rejectAsOffline,
    restorePurchase: rejectAsOffline,
    getPackRange: rejectAsOffline,
  };
}

function createMemoryBilling(backendClient: BackendClient, purchaseToken: string) {
  const billing = {
    ownedPurchase: null as MarketplacePurchase | null,
    isFinished: false,
    getPrice: async () => '9,99 €',
    async buy(): Promise<BuyResult> {
      if (billing.ownedPurchase) return { status: 'alreadyOwned' };
      billing.ownedPurchase = { orderId: null, token: purchaseToken, state: 'purchased' };
      return { status: 'purchased', purchase: billing.ownedPurchase };
    },
    restore: (orderId: string, code: string) => backendClient.restorePurchase(orderId, code),
    getOwnedPurchase: async () => billing.ownedPurchase,
    syncPurchases: async () => undefined,
    async finishPurchase() {
      billing.isFinished = true;
    },
    addPurchaseListener: (_listener: () => void) => () => undefined,
  };
  return billing;
}

function createMemoryReminderScheduler() {
  const scheduler = {
    isPermitted: true,
    dates: [] as Date[],
    hasPermission: async () => scheduler.isPermitted,
    requestPermission: async () => scheduler.isPermitted,
    async replaceReminders(dates: Date[]) {
      scheduler.dates = dates;
    },
  };
  return scheduler;
}

function createMemoryBackupFileStorage() {
  const store = {
    /** The last shared file, which the picker then returns. */
    content: null as string | null,
    async shareFile(_fileName: string, content: string) {
      store.content = content;
    },
    async pickFile(): Promise<PickedFile | null> {
      const { content } = store;
      return content === null ? null : { byteSize: content.length, readText: async () => content };
    },
  };
  return store;
}

function createMemoryPdfExporter() {
  const sharedFiles: { fileName: string; html: string }[] = [];
  return {
    sharedFiles,
    async sharePdf(fileName: string, html: string) {
      sharedFiles.push({ fileName, html });
    },
  };
}

interface FakeServiceOptions {
  freePack?: Pack;
  backendClient?: BackendClient;
  purchaseToken?: string;
}

/** A device that is offline unless it gets a `backendClient`. Reuse it to simulate a restart. */
export function createFakeServices(options: FakeServiceOptions = {}) {
  const { backendClient = createOfflineBackendClient(), purchaseToken = 'token' } = options;
  return {
    configuration: {
      appVersion: '1.0.0',
      backendUrl: 'https://backend.example',
      productId: 'vierfeld_full',
      marketplaceUrls: {
        ios: 'https://store.example/ios',
        android: 'https://store.example/android',
      },
      operator: {
        name: 'Operator name',
        address: 'Operator address',
        email: 'mail@operator.example',
      },
    },
    freePack: options.freePack ?? createFreePack(),
    keyValueStorage: createMemoryKeyValueStorage(),
    clock: createManualClock(),
    cryptography: {
      createUuid: (): string => randomUUID(),
      calculateSha256: async (bytes: Uint8Array) =>
        createHash('sha256').update(bytes).digest('hex'),
    },
    billing: createMemoryBilling(backendClient, purchaseToken),
    backendClient,
    packFileStorage: createMemoryPackFileStorage(),
    backupFileStorage: createMemoryBackupFileStorage(),
    pdfExporter: createMemoryPdfExporter(),
    reminderScheduler: createMemoryReminderScheduler(),
    DateTimePicker: (() => null) as Services['DateTimePicker'],
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
