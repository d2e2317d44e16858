import { Buffer } from 'node:buffer';

import type { PackFileStore } from '../src/services/services';

export interface MemoryPackFileStore extends PackFileStore {
  /** File contents by file name. */
  files: Map<string, Uint8Array<ArrayBuffer>>;
}

export function createMemoryPackFileStore(): MemoryPackFileStore {
  const files: MemoryPackFileStore['files'] = new Map();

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
    readText: async (fileName) => Buffer.from(await readBytes(fileName)).toString('utf8'),
    async deleteFile(fileName) {
      files.delete(fileName);
    },
  };
}
