import { createStore, type StoreApi } from 'zustand/vanilla';

export interface StorageStatus {
  /** Why the write at the head of the queue fails; null while all writes succeed. */
  writeError: Error | null;
  /** True from the discovery of an invalid value until the user dismisses the report. */
  hasInvalidValue: boolean;
}

export function createStorageStatusStore(): StoreApi<StorageStatus> {
  return createStore<StorageStatus>(() => ({ writeError: null, hasInvalidValue: false }));
}
