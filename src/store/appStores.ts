import type { StoreApi } from 'zustand/vanilla';

import type { PracticeFilter } from '../domain/practice/practice';
import type { Services } from '../services/services';
import { openDeviceStorage } from '../storage/deviceStorage';
import { openContentStore, type ContentStore } from './contentStore';
import { openEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createFilterStore } from './filterStore';
import { createPracticeStore, type PracticeStore } from './practiceStore';
import { openProgressStore, type ProgressStore } from './progressStore';
import { createPurchaseStore, type PurchaseStore } from './purchaseStore';
import { openSettingsStore, type SettingsStore } from './settingsStore';
import { createSimulationStore, type SimulationStore } from './simulationStore';
import { createStorageStatusStore, type StorageStatus } from './storageStatusStore';
import { createToastStore, type ToastStore } from './toastStore';

export interface AppStores {
  content: ContentStore;
  entitlements: EntitlementStore;
  filter: StoreApi<PracticeFilter>;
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

/** Loads everything that the first screen needs. Makes no network request. */
export async function openAppStores(services: Services): Promise<AppStores> {
  const storageStatus = createStorageStatusStore();
  const storage = await openDeviceStorage(services, {
    onFlushResult: (isStored) => storageStatus.setState({ hasFailedWrite: !isStored }),
    onUnreadableValue: () => storageStatus.setState({ hasUnreadableValue: true }),
  });
  const [settings, progress, content] = await Promise.all([
    openSettingsStore(storage),
    openProgressStore(services, storage),
    openContentStore(services, storage),
  ]);
  const entitlements = await openEntitlementStore(services, storage, progress, content);
  return {
    content,
    entitlements,
    filter: createFilterStore(),
    practice: createPracticeStore(services, storage, progress, content),
    progress,
    purchase: createPurchaseStore(services, entitlements),
    settings,
    simulation: createSimulationStore(services, progress, content),
    storageStatus,
    toasts: createToastStore(),
    flushWrites: storage.flushWrites,
  };
}
