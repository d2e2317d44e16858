import type { DocumentPickerOptions } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const CONTENT_URI = 'content://com.android.providers.downloads.documents/document/msf%3A18';
/** In Expo Go's own cache, which expo-file-system does not let a project access. */
const INACCESSIBLE_URI = 'file:///data/user/0/host.exp.exponent/cache/DocumentPicker/copy.json';

/** The content of the document that the user picks. Null cancels the picker. */
export const picker = { content: null as string | null };

function createDocument(content: string, copyToCacheDirectory: boolean) {
  if (Platform.OS === 'android' && copyToCacheDirectory) return INACCESSIBLE_URI;
  const file =
    Platform.OS === 'android'
      ? new File(CONTENT_URI)
      : new File(Paths.cache, 'DocumentPicker', 'copy.json');
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return Platform.OS === 'android' ? CONTENT_URI : file.uri;
}

/** Mirrors expo-document-picker in Expo Go. */
export async function getDocumentAsync({ copyToCacheDirectory = true }: DocumentPickerOptions) {
  if (picker.content === null) return { canceled: true, assets: null };
  const uri = createDocument(picker.content, copyToCacheDirectory);
  return { canceled: false, assets: [{ uri, name: 'backup.json', lastModified: 0 }] };
}
