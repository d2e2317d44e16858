import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFileStorage } from './services';

/** Deletes the previous call's copy, so that the directory never holds more than one file. */
function recreateCacheDirectory(directoryName: string): Directory {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  return directory;
}

export const deviceBackupFileStorage: BackupFileStorage = {
  async shareFile(fileName, content) {
    const file = new File(recreateCacheDirectory('backup-export'), fileName);
    file.write(content);
    // The file must outlive this call: on Android, the receiving app can read it later.
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    // Document providers often report JSON as text/plain or application/octet-stream.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const file = new File(recreateCacheDirectory('backup-import'), 'backup.json');
    await new File(asset.uri).move(file);
    return { byteSize: file.size, readText: () => file.text() };
  },
};
