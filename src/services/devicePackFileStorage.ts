import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { PackFileStorage } from './services';

/** Inside the document directory, because the system can purge the cache while offline. */
const getDirectory = (): Directory => new Directory(Paths.document, 'packs');
const getFile = (fileName: string): File => new File(getDirectory(), fileName);

export const devicePackFileStorage: PackFileStorage = {
  async listFiles() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async getByteSize(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.size : 0;
  },
  async appendBytes(fileName, bytes) {
    const file = getFile(fileName);
    if (!file.exists) file.create({ intermediates: true });
    // On iOS, `file.write` appends through an API that raises an Objective-C exception on a full
    // disk. A file handle throws an ordinary error instead.
    const fileHandle = file.open(FileMode.Append);
    try {
      fileHandle.writeBytes(bytes);
    } finally {
      fileHandle.close();
    }
  },
  readBytes: async (fileName) => getFile(fileName).bytes(),
  readText: async (fileName) => getFile(fileName).text(),
  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};
