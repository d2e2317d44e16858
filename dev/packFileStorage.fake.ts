import type { PackFileStorage } from '../src/services/services';

const DATABASE_NAME = 'dev:packs';
const OBJECT_STORE_NAME = 'files';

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

  function findBytes(fileName: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
    return runTransaction('readonly', (objectStore) => objectStore.get(fileName));
  }

  async function readBytes(fileName: string): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = await findBytes(fileName);
    if (!bytes) throw new Error(`File ${fileName} does not exist`);
    return bytes;
  }

  return {
    async listFiles() {
      const keys = await runTransaction('readonly', (objectStore) => objectStore.getAllKeys());
      return keys.map(String);
    },
    getByteSize: async (fileName) => (await findBytes(fileName))?.length ?? 0,
    async appendBytes(fileName, bytes) {
      const storedBytes = (await findBytes(fileName)) ?? new Uint8Array();
      const combinedBytes = new Uint8Array(storedBytes.length + bytes.length);
      combinedBytes.set(storedBytes);
      combinedBytes.set(bytes, storedBytes.length);
      await runTransaction('readwrite', (objectStore) => objectStore.put(combinedBytes, fileName));
    },
    readBytes,
    readText: async (fileName) => new TextDecoder().decode(await readBytes(fileName)),
    deleteFile: (fileName) =>
      runTransaction('readwrite', (objectStore) => objectStore.delete(fileName)),
  };
}
