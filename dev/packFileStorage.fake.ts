import type { PackFileStorage } from '../src/services/services';

export const DATABASE_NAME = 'dev:packChunks';
export const OBJECT_STORE_NAME = 'chunks';

/** Each append is one record, so that its cost does not grow with the file. */
type ChunkKey = [fileName: string, chunkIndex: number];

function getChunkRange(fileName: string): IDBKeyRange {
  return IDBKeyRange.bound([fileName, 0], [fileName, Infinity]);
}

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(OBJECT_STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Keeps the pack files of the browser preview in IndexedDB, so that they survive a reload. */
export function createBrowserPackFileStorage(): PackFileStorage {
  let databasePromise: Promise<IDBDatabase> | undefined;

  /** Resolves with the request's result once its transaction has committed. */
  async function runTransaction<Result>(
    mode: IDBTransactionMode,
    createRequest: (objectStore: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    databasePromise ??= openDatabase();
    const transaction = (await databasePromise).transaction(OBJECT_STORE_NAME, mode);
    const request = createRequest(transaction.objectStore(OBJECT_STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  async function readFile(fileName: string): Promise<Blob> {
    const chunks = await runTransaction('readonly', (objectStore) =>
      objectStore.getAll(getChunkRange(fileName)),
    );
    return new Blob(chunks);
  }

  async function readExistingFile(fileName: string): Promise<Blob> {
    const file = await readFile(fileName);
    if (file.size === 0) throw new Error(`File ${fileName} does not exist`);
    return file;
  }

  return {
    async listFiles() {
      const keys = await runTransaction('readonly', (objectStore) => objectStore.getAllKeys());
      return [...new Set((keys as ChunkKey[]).map(([fileName]) => fileName))];
    },
    getByteSize: async (fileName) => (await readFile(fileName)).size,
    async appendBytes(fileName, bytes) {
      const chunkCount = await runTransaction('readonly', (objectStore) =>
        objectStore.count(getChunkRange(fileName)),
      );
      const key: ChunkKey = [fileName, chunkCount];
      await runTransaction('readwrite', (objectStore) => objectStore.add(bytes, key));
    },
    async readBytes(fileName) {
      const file = await readExistingFile(fileName);
      return new Uint8Array(await file.arrayBuffer());
    },
    readText: async (fileName) => (await readExistingFile(fileName)).text(),
    deleteFile: (fileName) =>
      runTransaction('readwrite', (objectStore) => objectStore.delete(getChunkRange(fileName))),
  };
}
