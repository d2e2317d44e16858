import { createMemoryKeyValueStorage } from './memoryKeyValueStorage';

interface Fault {
  /** `failedWrite` rejects one write. `kill` rejects it and all later ones of this instance. */
  kind: 'kill' | 'failedWrite';
  /** How many writes succeed before the fault. */
  writeIndex: number;
}

/** The storage as one app process sees it. Counts each fault that occurs in `faultCounts`. */
export function createFaultyKeyValueStorage(
  values: Map<string, string>,
  faultCounts: Record<Fault['kind'], number>,
) {
  let scheduledFault: Fault | null = null;
  let writeCount = 0;

  function throwDueFault() {
    if (store.isKilled) throw new Error('The process was killed');
    writeCount += 1;
    if (scheduledFault?.writeIndex !== writeCount - 1) return;
    faultCounts[scheduledFault.kind] += 1;
    store.isKilled = scheduledFault.kind === 'kill';
    throw new Error(`Injected fault: ${scheduledFault.kind}`);
  }

  const store = {
    ...createMemoryKeyValueStorage(values),
    isKilled: false,
    scheduleFault(fault: Fault | null) {
      scheduledFault = fault;
      writeCount = 0;
    },
    async setItem(key: string, value: string) {
      throwDueFault();
      values.set(key, value);
    },
    // Not atomic, as on iOS.
    async multiRemove(keys: readonly string[]) {
      for (const key of keys) {
        throwDueFault();
        values.delete(key);
      }
    },
  };
  return store;
}
