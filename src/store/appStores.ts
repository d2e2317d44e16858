import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/services';
import { createDeviceStorage } from '../storage/deviceStorage';
import { trackStoredKeys } from '../storage/keyTracking';
import { migrateDeviceStorage } from '../storage/migrations/deviceMigration';
import { openContentStore, type ContentStore } from './contentStore';
import { openEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createOfferStore, type OfferStore } from './offerStore';
import { openPackUpdateStore, type PackUpdateStore } from './packUpdateStore';
import { createPracticeStore, type PracticeStore } from './practiceStore';
import { openProgressStore, type ProgressStore, type ReadOptions } from './progressStore';
import { createPurchaseStore, type PurchaseStore } from './purchaseStore';
import { openSettingsStore, type SettingsStore } from './settingsStore';
import { createSimulationStore, type SimulationStore } from './simulationStore';
import { createStorageStatusStore, type StorageStatus } from './storageStatusStore';
import { createToastStore, type ToastStore } from './toastStore';

export interface AppStores {
  content: ContentStore;
  entitlements: EntitlementStore;
  offer: OfferStore;
  packUpdates: PackUpdateStore;
  practice: PracticeStore;
  progress: ProgressStore;
  purchase: PurchaseStore;
  settings: SettingsStore;
  simulation: SimulationStore;
  storageStatus: StoreApi<StorageStatus>;
  toasts: ToastStore;
  /** Retries a failed write, and resolves to whether everything is stored. */
  flushWrites(): Promise<boolean>;
}

export interface LaunchOptions extends ReadOptions {
  /** The stored keys. A repeated launch in one process passes the same set; see `trackStoredKeys`. */
  knownKeys?: Set<string>;
}

/**
 * Loads everything that the first screen needs. Makes no network request. Rejects with
 * `StorageReadError` if a stored value cannot be read.
 */
export async function openAppStores(
  services: Services,
  { knownKeys = new Set(), skipsFailedReads }: LaunchOptions = {},
): Promise<AppStores> {
  const storageStatus = createStorageStatusStore();
  const storageServices = {
    keyValueStorage: await trackStoredKeys(services.keyValueStorage, knownKeys),
    cryptography: services.cryptography,
  };
  const storage = createDeviceStorage(storageServices, {
    skipsFailedReads,
    onFlushResult: (writeError) => storageStatus.setState({ writeError }),
    onInvalidValue: () => storageStatus.setState({ hasInvalidValue: true }),
  });
  const storedKeys = [...knownKeys];
  await migrateDeviceStorage(storage, storedKeys);
  const [settings, progress, content] = await Promise.all([
    openSettingsStore(storage),
    openProgressStore(storageServices, storage, storedKeys),
    openContentStore(services, storage),
  ]);
  const entitlements = await openEntitlementStore(services, storage, content);
  const packUpdates = await openPackUpdateStore(services, storage, entitlements, content, progress);
  await storage.assertNoFailedRead();

  const practice = createPracticeStore(services, storage, progress, content);
  practice.removeWithdrawnQuestions();
  content.subscribe(practice.removeWithdrawnQuestions);
  content.subscribe((_, previous) => {
    // A pack that has become readable again is no unlock.
    if (!previous.readFailure) practice.resetSequenceAfterUnlock(previous.catalog);
  });
  practice.repairSequence();
  content.subscribe((_, previous) => practice.repairSequence(previous.catalog));
  // An import can bring the positions of an older pack.
  progress.subscribe(({ sequentialCursorIds }, previous) => {
    if (sequentialCursorIds !== previous.sequentialCursorIds) practice.repairSequence();
  });
  const simulation = createSimulationStore(services, progress, content);
  content.subscribe(simulation.pauseIfQuestionsAreMissing);

  return {
    content,
    entitlements,
    offer: createOfferStore(services),
    packUpdates,
    practice,
    progress,
    purchase: createPurchaseStore(services, entitlements, packUpdates),
    settings,
    simulation,
    storageStatus,
    toasts: createToastStore(),
    flushWrites: storage.flushWrites,
  };
}
