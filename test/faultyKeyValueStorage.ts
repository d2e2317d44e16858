import { createMemoryKeyValueStorage } from './memoryKeyValueStorage';

interface Fault {
  /**
   * `failedWrite` rejects one write. `kill` rejects it and all later ones of this instance.
   * `failedRead` rejects each read of one key, until the next fault is scheduled.
   */
  kind: 'kill' | 'failedWrite' | 'failedRead';
  /** How many writes, or reads for `failedRead`, succeed before the fault. */
  operationIndex: number;
}

/** The storage as one app process sees it. Counts each fault that occurs in `faultCounts`. */
export function createFaultyKeyValueStorage(
  values: Map<string, string>,
  faultCounts: Record<Fault['kind'], number>,
) {
  let scheduledFault: Fault | null = null;
  let operationCount = 0;
  let unreadableKey: string | null = null;

  function isFaultDue(operation: 'read' | 'write') {
    if (!scheduledFault) return false;
    if (operation !== (scheduledFault.kind === 'failedRead' ? 'read' : 'write')) return false;
    operationCount += 1;
    if (scheduledFault.operationIndex !== operationCount - 1) return false;
    faultCounts[scheduledFault.kind] += 1;
    return true;
  }

  function throwDueWriteFault() {
    if (storage.isKilled) throw new Error('The process was killed');
    if (!isFaultDue('write')) return;
    storage.isKilled = scheduledFault?.kind === 'kill';
    throw new Error(`Injected fault: ${scheduledFault?.kind}`);
  }

  const storage = {
    ...createMemoryKeyValueStorage(values),
    isKilled: false,
    scheduleFault(fault: Fault | null) {
      scheduledFault = fault;
      operationCount = 0;
      unreadableKey = null;
    },
    async getItem(key: string) {
      if (isFaultDue('read')) unreadableKey = key;
      if (key === unreadableKey) throw new Error('Injected fault: failedRead');
      return values.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      throwDueWriteFault();
      values.set(key, value);
    },
    // Not atomic, as on iOS.
    async multiRemove(keys: readonly string[]) {
      for (const key of keys) {
        throwDueWriteFault();
        values.delete(key);
      }
    },
  };
  return storage;
}
