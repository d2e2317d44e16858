import type { Page } from '@playwright/test';

import { DATABASE_NAME, OBJECT_STORE_NAME } from '../../dev/packFileStorage.fake';
import type { FakeServices } from '../../test/fakeServices';

/** Runs in the browser. */
function replaceValues(entries: [string, string][]) {
  localStorage.clear();
  entries.forEach(([key, value]) => localStorage.setItem(key, value));
}

/** Runs in the browser. Stores `text` as the only chunk of `fileName`. */
function writePackFile(file: Record<'databaseName' | 'storeName' | 'fileName' | 'text', string>) {
  return new Promise<void>((resolve, reject) => {
    const request = indexedDB.open(file.databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore(file.storeName);
    request.onerror = () => reject(request.error);
    request.onsuccess = () => {
      const transaction = request.result.transaction(file.storeName, 'readwrite');
      const bytes = new TextEncoder().encode(file.text);
      transaction.objectStore(file.storeName).put(bytes, [file.fileName, 0]);
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
    };
  });
}

/** Copies the stored values and the pack files of `services` to where the preview reads them. */
export async function copyStorageToBrowser(page: Page, services: FakeServices) {
  // A document of the preview's origin that does not start the app.
  await page.goto('/metadata.json');
  await page.evaluate(replaceValues, [...services.keyValueStorage.values]);
  for (const fileName of await services.packFileStorage.listFiles()) {
    await page.evaluate(writePackFile, {
      databaseName: DATABASE_NAME,
      storeName: OBJECT_STORE_NAME,
      fileName,
      text: await services.packFileStorage.readText(fileName),
    });
  }
}
