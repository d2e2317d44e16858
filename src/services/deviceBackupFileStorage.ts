import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { BackupFileStorage } from './services';

/** Deletes the previous export, so that the directory never holds more than one file. */
function recreateExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'backup-export');
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  return directory;
}

export const deviceBackupFileStorage: BackupFileStorage = {
  async shareFile(fileName, content) {
    const file = new File(recreateExportDirectory(), fileName);
    file.write(content);
    // The file must outlive this call: on Android, the receiving app can read it later.
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    const result = await getDocumentAsync({
      // Document providers often report JSON as text/plain or application/octet-stream.
      type: '*/*',
      // Android reads the content URI in place. In Expo Go, the app may not access the copy.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { byteSize: file.size, readText: () => file.text() };
  },
};
