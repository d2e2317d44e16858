import { File, Paths } from 'expo-file-system';

import { devicePackFileStorage } from './devicePackFileStorage';

afterEach(() => {
  jest.restoreAllMocks();
  Paths.document.list().forEach((entry) => entry.delete());
});

test('lists no files before the first download', async () => {
  expect(await devicePackFileStorage.listFiles()).toEqual([]);
});

test('reports 0 bytes for a missing file', async () => {
  expect(await devicePackFileStorage.getByteSize('pack.json')).toBe(0);
});

test('creates the directory and the file on the first append', async () => {
  await devicePackFileStorage.appendBytes('pack.json', Uint8Array.of(1, 2));

  expect(await devicePackFileStorage.listFiles()).toEqual(['pack.json']);
  expect(await devicePackFileStorage.getByteSize('pack.json')).toBe(2);
});

test('appends to the end of the file', async () => {
  await devicePackFileStorage.appendBytes('pack.json', Uint8Array.of(1, 2));
  await devicePackFileStorage.appendBytes('pack.json', Uint8Array.of(3));

  expect(await devicePackFileStorage.readBytes('pack.json')).toEqual(Uint8Array.of(1, 2, 3));
});

test('closes the file handle when a write fails', async () => {
  const writeBytes = () => {
    throw new Error('ENOSPC');
  };
  const fileHandle = { writeBytes, readBytes: jest.fn(), close: jest.fn(), offset: 0, size: 0 };
  jest.spyOn(File.prototype, 'open').mockReturnValue(fileHandle);

  const write = devicePackFileStorage.appendBytes('pack.json', Uint8Array.of(1));

  await expect(write).rejects.toThrow('ENOSPC');
  expect(fileHandle.close).toHaveBeenCalled();
});

test('deletes a file', async () => {
  await devicePackFileStorage.appendBytes('pack.json', Uint8Array.of(1));

  await devicePackFileStorage.deleteFile('pack.json');

  expect(await devicePackFileStorage.listFiles()).toEqual([]);
});

test('ignores the deletion of a missing file', async () => {
  await expect(devicePackFileStorage.deleteFile('pack.json')).resolves.toBeUndefined();
});
