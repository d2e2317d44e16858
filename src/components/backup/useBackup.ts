import { useState } from 'react';

import {
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
  type BackupProblem,
} from '../../domain/backup/backup';
import { toLocalDate } from '../../utils/localDate';
import type { Backup } from '../../schemas/backup';
import { useServices, useStores } from '../../hooks/useStores';

type BackupFailure = BackupProblem | 'exportFailed' | 'readFailed' | 'writeFailed';
type BackupStep = 'exporting' | 'reading' | 'importing';

type BackupState =
  | { status: 'idle' | 'imported' }
  | { status: 'busy'; step: BackupStep }
  | { status: 'preview'; backup: Backup }
  | { status: 'failed'; reason: BackupFailure };

interface BackupFlow {
  state: BackupState;
  exportBackup(): Promise<void>;
  pickBackup(): Promise<void>;
  importBackup(backup: Backup): Promise<void>;
  cancelImport(): void;
}

export function useBackup(): BackupFlow {
  const { backupFileStorage, clock } = useServices();
  const { progress } = useStores();
  const [state, setState] = useState<BackupState>({ status: 'idle' });

  async function runStep(
    step: BackupStep,
    failureReason: BackupFailure,
    getNextState: () => Promise<BackupState>,
  ): Promise<void> {
    setState({ status: 'busy', step });
    try {
      setState(await getNextState());
    } catch {
      setState({ status: 'failed', reason: failureReason });
    }
  }

  return {
    state,
    exportBackup: () =>
      runStep('exporting', 'exportFailed', async () => {
        const date = clock.getDate();
        const content = serializeBackup(await progress.exportProgress(), date);
        await backupFileStorage.shareFile(`vierfeld-${toLocalDate(date)}.json`, content);
        return { status: 'idle' };
      }),
    pickBackup: () =>
      runStep('reading', 'readFailed', async () => {
        const file = await backupFileStorage.pickFile();
        if (!file) return { status: 'idle' };
        if (file.byteSize > MAX_BACKUP_BYTES) return { status: 'failed', reason: 'tooLarge' };
        const result = parseBackup(await file.readText());
        return 'backup' in result
          ? { status: 'preview', backup: result.backup }
          : { status: 'failed', reason: result.problem };
      }),
    importBackup: (backup) =>
      runStep('importing', 'writeFailed', async () => {
        await progress.replaceProgress(backup);
        return { status: 'imported' };
      }),
    cancelImport: () => setState({ status: 'idle' }),
  };
}
