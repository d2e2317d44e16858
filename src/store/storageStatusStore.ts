import { createStore, type StoreApi } from 'zustand/vanilla';

export interface StorageStatus {
  hasFailedWrite: boolean;
  /** True from the discovery of an unreadable value until the user dismisses the report. */
  hasUnreadableValue: boolean;
}

export function createStorageStatusStore(): StoreApi<StorageStatus> {
  return createStore<StorageStatus>(() => ({ hasFailedWrite: false, hasUnreadableValue: false }));
}
