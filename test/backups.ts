import { parseBackup, serializeBackup } from '../src/storage/backupFile';
import type { AppStores } from '../src/store/appStores';

/** Returns the progress as an import reads it from the exported file. */
export async function exportBackup({ progress }: AppStores) {
  const result = parseBackup(serializeBackup(await progress.exportProgress(), new Date(0)));
  if ('backup' in result) return result.backup;
  throw new Error(`The export is ${result.problem}`, { cause: result.cause });
}

export async function transferProgress(source: AppStores, target: AppStores) {
  await target.progress.importProgress(await exportBackup(source));
}
