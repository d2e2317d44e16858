import { Directory, Paths } from 'expo-file-system';

/**
 * Deletes the previous export, so that the cache directory `name` never holds more than one file.
 * That file must outlive the share sheet: on Android, the receiving app can read it later.
 */
export function recreateExportDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  return directory;
}
