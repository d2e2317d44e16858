import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceBackupFileStorage } from './deviceBackupFileStorage';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function listFiles(directory: Directory): File[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFiles(entry) : entry));
}

/** Like the native picker, copies the document into the cache under a unique name. */
function pickDocument(name: string, content: string) {
  const copy = new File(Paths.cache, name);
  copy.write(content);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name, lastModified: 0 }],
  });
  return deviceBackupFileStorage.pickFile();
}

afterEach(() => {
  jest.clearAllMocks();
  Paths.cache.list().forEach((entry) => entry.delete());
});

test('shares the content as a JSON file', async () => {
  await deviceBackupFileStorage.shareFile('backup.json', '{"version":1}');

  const [file] = listFiles(Paths.cache);
  expect(await file?.text()).toBe('{"version":1}');
  expect(shareAsync).toHaveBeenCalledWith(file?.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('keeps only the latest export in the cache', async () => {
  await deviceBackupFileStorage.shareFile('first.json', '{}');
  await deviceBackupFileStorage.shareFile('second.json', '{}');

  expect(listFiles(Paths.cache).map((file) => file.name)).toEqual(['second.json']);
});

test('returns the byte size and the text of the picked file', async () => {
  const pickedFile = await pickDocument('first.json', 'Prüfung');

  expect(pickedFile?.byteSize).toBe(8);
  expect(await pickedFile?.readText()).toBe('Prüfung');
});

test('offers files of any MIME type', async () => {
  await pickDocument('first.bin', '{}');

  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('returns null if the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceBackupFileStorage.pickFile()).toBeNull();
});
