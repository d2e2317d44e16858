import { uniqBy } from 'es-toolkit/array/uniqBy';

import { mergeById } from '../domain/backup/mergeRules';
import * as z from '../schemas/zod';
import type { DeviceStorage } from './deviceStorage';
import { salvageItems, type StoredValue } from './storedValue';

export const ENTRIES_PER_CHUNK = 50;

/** Describes the part of a log that has been read. */
export interface LogPosition {
  /** The chunk and the ID of the last entry. */
  chunkIndex: number;
  entryId: string;
  /** The chunks whose read failed. */
  skippedIndexes: number[];
}

/** An append-only log in fixed-size chunks, so that an append rewrites only the last chunk. */
export interface ChunkedLog<Entry> {
  appendEntries(entries: Entry[]): void;
  /** Returns the entries as of the call, without those in chunks whose read fails. */
  readAllEntries(): Promise<Entry[]>;
  /** Returns null if the log lacks `position`, or if a chunk that it skipped is readable again. */
  readEntriesAfter(position: LogPosition): Promise<Entry[] | null>;
  getLastEntry(): Entry | undefined;
  serializeLastChunk(): string;
  /** Returns null while the last chunk is empty. */
  getEndPosition(): LogPosition | null;
}

interface LogOptions<Entry> {
  keyPrefix: string;
  /** The number of chunks that have been written. A gap among them counts as a failed read. */
  chunkCount: number;
  entrySchema: z.ZodMiniType<Entry>;
  /** Applies to the last chunk, which is read on opening; see `StoredValue`. */
  isKnownValid: StoredValue<Entry[]>['isKnownValid'];
}

export async function openChunkedLog<Entry extends { id: string }>(
  storage: DeviceStorage,
  { keyPrefix, chunkCount, entrySchema, isKnownValid }: LogOptions<Entry>,
): Promise<ChunkedLog<Entry>> {
  const chunkSchema = z.array(entrySchema);
  const skippedIndexes = new Set<number>();

  function declareChunk(index: number): StoredValue<Entry[]> {
    return {
      key: `${keyPrefix}${index}`,
      schema: chunkSchema,
      defaultValue: [],
      merge: (laterEntries, earlierEntries) => mergeById(earlierEntries, laterEntries),
      salvage: salvageItems(entrySchema),
      isKnownValid: index === chunkCount - 1 ? isKnownValid : undefined,
      isRequired: index < chunkCount,
    };
  }

  async function readChunk(index: number): Promise<Entry[]> {
    const declaration = declareChunk(index);
    const entries = await storage.readValue(declaration);
    if (storage.findReadError(keyPrefix)?.keys.includes(declaration.key)) skippedIndexes.add(index);
    return entries;
  }

  let lastIndex = Math.max(0, chunkCount - 1);
  let lastChunk = await readChunk(lastIndex);

  function getLastEntry(): Entry | undefined {
    return lastChunk[lastChunk.length - 1];
  }

  async function readFromChunk(firstIndex: number): Promise<Entry[]> {
    const [endIndex, endChunk] = [lastIndex, lastChunk];
    const chunks: Entry[][] = [];
    for (let index = firstIndex; index < endIndex; index += 1) chunks.push(await readChunk(index));
    // A submit that is completed while a chunk is unreadable can append that chunk's entries again.
    return uniqBy([...chunks, endChunk].flat(), ({ id }) => id);
  }

  function appendEntries(entries: Entry[]): void {
    if (entries.length === 0) return;
    if (lastChunk.length >= ENTRIES_PER_CHUNK) {
      lastIndex += 1;
      lastChunk = [];
    }
    const freeCount = ENTRIES_PER_CHUNK - lastChunk.length;
    lastChunk = [...lastChunk, ...entries.slice(0, freeCount)];
    storage.writeValue(declareChunk(lastIndex), lastChunk);
    appendEntries(entries.slice(freeCount));
  }

  return {
    appendEntries,
    readAllEntries: () => readFromChunk(0),
    async readEntriesAfter(position) {
      for (const skippedIndex of position.skippedIndexes) {
        if (skippedIndex !== lastIndex) await readChunk(skippedIndex);
        if (!skippedIndexes.has(skippedIndex)) return null;
      }
      const entries = await readFromChunk(position.chunkIndex);
      const index = entries.findIndex(({ id }) => id === position.entryId);
      return index === -1 ? null : entries.slice(index + 1);
    },
    getLastEntry,
    serializeLastChunk: () => JSON.stringify(lastChunk),
    getEndPosition() {
      const lastEntry = getLastEntry();
      if (!lastEntry) return null;
      return { chunkIndex: lastIndex, entryId: lastEntry.id, skippedIndexes: [...skippedIndexes] };
    },
  };
}
