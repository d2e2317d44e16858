import { Buffer } from 'node:buffer';
import { TextDecoder } from 'node:util';

import type { PackFileStorage } from '../src/services/services';

export interface MemoryPackFileStorage extends PackFileStorage {
  /** File contents by file name. */
  files: Map<string, Uint8Array<ArrayBuffer>>;
}

export function createMemoryPackFileStorage(): MemoryPackFileStorage {
  const files: MemoryPackFileStorage['files'] = new Map();

  async function readBytes(fileName: string) {
    const bytes = files.get(fileName);
    if (!bytes) throw new Error(`File ${fileName} does not exist`);
    return bytes;
  }

  return {
    files,
    listFiles: async () => [...files.keys()],
    getByteSize: async (fileName) => files.get(fileName)?.length ?? 0,
    async appendBytes(fileName, bytes) {
      const storedBytes = files.get(fileName) ?? new Uint8Array();
      files.set(fileName, new Uint8Array(Buffer.concat([storedBytes, bytes])));
    },
    readBytes,
    readText: async (fileName) => new TextDecoder().decode(await readBytes(fileName)),
    async deleteFile(fileName) {
      files.delete(fileName);
    },
  };
}
