import type { ProgressSummary } from '../domain/progress/progressSummary';
import type { HistoryEntry } from '../domain/simulation/simulationResult';
import type { Cryptography } from '../services/services';
import type { LogPosition } from './attemptLog';
import type { StorageServices } from './deviceStorage';

/** Increment it when `Snapshot` or the fold changes; stored snapshots then fail their checksum. */
const SNAPSHOT_REVISION = 1;
const CHECKSUM_LENGTH = 64;

/** A cache that lets the launch skip old attempts and finished simulations. */
export interface Snapshot {
  /** The last attempt that `summary` includes. */
  logPosition: LogPosition | null;
  summary: ProgressSummary;
  history: HistoryEntry[];
}

function calculateChecksum(cryptography: Cryptography, json: string): Promise<string> {
  return cryptography.calculateSha256(new TextEncoder().encode(`${SNAPSHOT_REVISION}${json}`));
}

/** Returns null if the snapshot is missing, unreadable or does not match its checksum. */
export async function readSnapshot(
  { keyValueStorage, cryptography }: StorageServices,
  key: string,
): Promise<Snapshot | null> {
  const text = await keyValueStorage.getItem(key).catch(() => null);
  if (text === null) return null;
  const json = text.slice(CHECKSUM_LENGTH);
  // A native checksum is several times faster than validating 1,000 question states with a schema.
  const isIntact = text.startsWith(await calculateChecksum(cryptography, json));
  return isIntact ? (JSON.parse(json) as Snapshot) : null;
}

/** Bypasses the write queue: a failure only lengthens the next replay and must not block answers. */
export async function writeSnapshot(
  { keyValueStorage, cryptography }: StorageServices,
  key: string,
  snapshot: Snapshot,
): Promise<void> {
  const json = JSON.stringify(snapshot);
  const checksum = await calculateChecksum(cryptography, json);
  await keyValueStorage.setItem(key, `${checksum}${json}`).catch(() => undefined);
}
