import type { BackupFileStorage } from '../src/services/services';

/** Replaces the share sheet with a download, and the document picker with a file input. */
export const browserBackupFileStorage: BackupFileStorage = {
  async shareFile(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    document.body.appendChild(input);
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    input.remove();
    const file = input.files?.[0];
    return file ? { byteSize: file.size, readText: () => file.text() } : null;
  },
};
