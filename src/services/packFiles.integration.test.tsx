import { Directory, File, Paths } from 'expo-file-system';

import { createFakeServices } from '../../test/fakeServices';
import { createMemoryBackendClient } from '../../test/memoryBackendClient';
import { createFullPack } from '../../test/packFixture';
import { launchStores, restartStores } from '../../test/storeActions';
import { devicePackFileStorage } from './devicePackFileStorage';
import { RANGE_BYTE_SIZE } from './packInstaller';

// The preset supplies expo-file-system's own in-memory double of its native module.

let app;

const listPackFiles = () => new Directory(Paths.document, 'packs').list();
const getCatalog = (stores) => stores.content.getState().catalog;

/** Lets `writeCount` writes succeed, and then reports a full disk. */
function fillDiskAfter(writeCount) {
  const openFile = File.prototype.open;
  const spy = jest.spyOn(File.prototype, 'open').mockImplementation(function (mode) {
    const fileHandle = openFile.call(this, mode);
    if (spy.mock.calls.length > writeCount) {
      fileHandle.writeBytes = () => {
        throw new Error('ENOSPC');
      };
    }
    return fileHandle;
  });
  return spy;
}

beforeEach(async () => {
  const services = createFakeServices({ backendClient: createMemoryBackendClient() });
  app = await launchStores({ ...services, packFileStorage: devicePackFileStorage });
});

afterEach(() => {
  jest.restoreAllMocks();
  Paths.document.list().forEach((entry) => entry.delete());
});

test('a bought pack opens after a restart', async () => {
  await app.purchase.buyFullVersion();
  expect(getCatalog(await restartStores(app)).tier).toBe('FULL');
});

test('an update leaves only its own file', async () => {
  await app.purchase.buyFullVersion();
  Object.assign(app.services.backendClient, createMemoryBackendClient(createFullPack(9)));
  await app.packUpdates.downloadFullPack();
  expect(listPackFiles().map((file) => file.name)).toEqual([expect.stringMatching(/^full-9-/)]);
});

test('a full disk is reported as a storage failure', async () => {
  fillDiskAfter(2);
  await app.purchase.buyFullVersion();
  expect(app.content.getState().download).toMatchObject({ status: 'failed', reason: 'storage' });
});

test('the download resumes once the disk has space', async () => {
  const fullDisk = fillDiskAfter(2);
  await app.purchase.buyFullVersion();
  fullDisk.mockRestore();
  const getPackRange = jest.spyOn(app.services.backendClient, 'getPackRange');
  await app.purchase.synchronizePurchase();
  expect(getPackRange.mock.calls[0][2].offset).toBe(2 * RANGE_BYTE_SIZE);
});

describe('a damaged pack file', () => {
  beforeEach(async () => {
    await app.purchase.buyFullVersion();
    listPackFiles()[0].write('damaged');
    app = await restartStores(app);
  });

  test('falls back to the free pack', () => {
    expect(getCatalog(app).tier).toBe('FREE');
  });

  test('is repaired by a download', async () => {
    await app.packUpdates.downloadFullPack();
    expect(getCatalog(await restartStores(app)).tier).toBe('FULL');
  });
});
