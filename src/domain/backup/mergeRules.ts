import { union } from 'es-toolkit/array/union';
import { unionBy } from 'es-toolkit/array/unionBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

/** Combines the device's value with an incoming one. Merging `incoming` again changes nothing. */
export type MergeRule<T> = (device: T, incoming: T) => T;

export function mergeSets<T extends string | number>(device: T[], incoming: T[]): T[] {
  return union(device, incoming);
}

/** Of two entries with one ID, the device's stays. */
export function mergeById<T extends { id: string }>(device: T[], incoming: T[]): T[] {
  return unionBy(device, incoming, ({ id }) => id);
}

/** Keeps the keys of both records, and applies `mergeEntry` to those that they have in common. */
export function mergeRecords<T>(mergeEntry: MergeRule<T>): MergeRule<Record<string, T>> {
  return (device, incoming) => {
    const merged = new Map(Object.entries(device));
    for (const [key, entry] of Object.entries(incoming)) {
      const deviceEntry = merged.get(key);
      merged.set(key, deviceEntry === undefined ? entry : mergeEntry(deviceEntry, entry));
    }
    return Object.fromEntries(merged);
  };
}

export function preferDevice<T>(device: T, incoming: T): T {
  return device ?? incoming;
}

/** Keeps the device's fields that differ from `defaults`, and takes the others from `incoming`. */
export function preferChangedFields<T extends object>(defaults: T): MergeRule<T> {
  return (device, incoming) => ({
    ...incoming,
    ...pickBy(device, (value, name) => !isEqual(value, defaults[name as keyof T])),
  });
}

/**
 * Inserts the entries that `device` lacks by their timestamps. It does not sort, because each
 * list's own order stays right when a clock was changed.
 */
export function mergeChronologically<T extends { id: string }>(
  device: T[],
  incoming: T[],
  getTimestamp: (entry: T) => string,
): T[] {
  const deviceIds = new Set(device.map(({ id }) => id));
  const additions = uniqBy(incoming, ({ id }) => id).filter(({ id }) => !deviceIds.has(id));
  const merged: T[] = [];
  let deviceIndex = 0;
  for (const addition of additions) {
    let entry = device[deviceIndex];
    while (entry && getTimestamp(entry) <= getTimestamp(addition)) {
      merged.push(entry);
      deviceIndex += 1;
      entry = device[deviceIndex];
    }
    merged.push(addition);
  }
  return merged.concat(device.slice(deviceIndex));
}
