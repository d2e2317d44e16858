import { openChunkedLog, type ChunkedLog, type LogPosition } from './chunkedLog';
import type { DeviceStorage, StorageServices } from './deviceStorage';
import { listChunkIndexes, type ProgressKeys } from './keys';
import {
  getLogDeclaration,
  type LogEntry,
  type LogName,
  type LogState,
  type LogStates,
} from './progressLogs';
import { calculateChecksum, createSnapshot, type SnapshotCodec } from './snapshot';

/** A declared log together with the fold over its entries. */
export interface FoldedLog<Entry> extends ChunkedLog<Entry> {
  /** Returns the fold, under the name of its field in the progress store. */
  getState(): Partial<LogStates>;
  saveSnapshot(): Promise<void>;
}

interface SnapshotContent<State> {
  /** The part of the log that `state` includes. */
  position: LogPosition;
  /** A last chunk that still has this checksum needs no second validation. */
  lastChunkChecksum: string;
  state: State;
}

interface FoldedLogOptions<Name extends LogName> {
  name: Name;
  keys: ProgressKeys;
  storedKeys: readonly string[];
  /** All entries of a log that the caller has just written, which saves reading them. */
  writtenEntries?: LogEntry<Name>[];
}

function createContentCodec<State>(
  stateCodec: SnapshotCodec<State>,
): SnapshotCodec<SnapshotContent<State>, SnapshotContent<unknown>> {
  return {
    encode: (content) => ({ ...content, state: stateCodec.encode(content.state) }),
    decode: (stored) => ({ ...stored, state: stateCodec.decode(stored.state) }),
  };
}

/** Folds the entries after the snapshot, or all entries if the snapshot does not match the log. */
export async function openFoldedLog<Name extends LogName>(
  services: StorageServices,
  storage: DeviceStorage,
  { name, keys, storedKeys, writtenEntries }: FoldedLogOptions<Name>,
): Promise<FoldedLog<LogEntry<Name>>> {
  const { entrySchema, stateName, emptyState, applyEntries, snapshotCodec, snapshotRevision } =
    getLogDeclaration(name);
  const snapshot = createSnapshot<SnapshotContent<LogState<Name>>>(services, storage, {
    key: `${keys.logSnapshotPrefix}${name}`,
    revision: snapshotRevision,
    codec: createContentCodec(snapshotCodec),
  });
  const cached = await snapshot.readContent();

  const keyPrefix = `${keys.prefix}${name}:`;
  const storedIndexes = listChunkIndexes(storedKeys, keyPrefix);
  const chunkCount = Math.max(cached?.position.chunkIndex ?? -1, ...storedIndexes) + 1;
  const log = await openChunkedLog(storage, {
    keyPrefix,
    chunkCount,
    entrySchema,
    isKnownValid: async (text) =>
      (await calculateChecksum(services, text)) === cached?.lastChunkChecksum,
  });

  const newEntries = cached && (await log.readEntriesAfter(cached.position));
  let state = newEntries
    ? applyEntries(cached.state, newEntries)
    : applyEntries(emptyState, writtenEntries ?? (await log.readAllEntries()));

  return {
    ...log,
    appendEntries(entries) {
      log.appendEntries(entries);
      state = applyEntries(state, entries);
    },
    getState: () => ({ [stateName]: state }),
    async saveSnapshot() {
      const position = log.getEndPosition();
      if (!position) return;
      // `state` is read before the `await`, during which an entry can be appended.
      const content = { position, state };
      const lastChunkChecksum = await calculateChecksum(services, log.serializeLastChunk());
      await snapshot.saveContent({ ...content, lastChunkChecksum });
    },
  };
}
