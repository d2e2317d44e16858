import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { recreateExportDirectory } from './exportDirectory';
import type { BackupFileStorage } from './services';

export const deviceBackupFileStorage: BackupFileStorage = {
  async shareFile(fileName, content) {
    const file = new File(recreateExportDirectory('backup-export'), fileName);
    file.write(content);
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
