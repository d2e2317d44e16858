import { useState } from 'react';

import {
  BackupSizeError,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
  type Backup,
  type BackupProblem,
} from '../../storage/backupFile';
import { StorageReadError } from '../../storage/deviceStorage';
import type { ReadOptions } from '../../store/progressStore';
import { toLocalDate } from '../../utils/localDate';
import { useServices, useStores } from '../../hooks/useStores';

type BackupFailure =
  BackupProblem | 'mergeTooLarge' | 'exportFailed' | 'readFailed' | 'writeFailed';
type BackupStep = 'exporting' | 'reading' | 'importing';

type BackupState =
  | { status: 'idle' | 'imported' }
  | { status: 'busy'; step: BackupStep }
  | { status: 'preview'; backup: Backup }
  /** A part of the device's own progress could not be read. */
  | { status: 'unreadable'; cause: StorageReadError; skipFailedReads(): void }
  | { status: 'failed'; reason: BackupFailure; cause?: unknown };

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
    getNextState: (options: ReadOptions) => Promise<BackupState>,
    options: ReadOptions = {},
  ): Promise<void> {
    setState({ status: 'busy', step });
    try {
      setState(await getNextState(options));
    } catch (cause) {
      if (cause instanceof StorageReadError) {
        const skipFailedReads = (): Promise<void> =>
          runStep(step, failureReason, getNextState, { skipsFailedReads: true });
        setState({ status: 'unreadable', cause, skipFailedReads });
      } else {
        const reason = cause instanceof BackupSizeError ? 'mergeTooLarge' : failureReason;
        setState({ status: 'failed', reason, cause });
      }
    }
  }

  return {
    state,
    exportBackup: () =>
      runStep('exporting', 'exportFailed', async (options) => {
        const date = clock.getDate();
        const content = serializeBackup(await progress.exportProgress(options), date);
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
          : { status: 'failed', reason: result.problem, cause: result.cause };
      }),
    importBackup: (backup) =>
      runStep('importing', 'writeFailed', async (options) => {
        await progress.importProgress(backup, options);
        return { status: 'imported' };
      }),
    cancelImport: () => setState({ status: 'idle' }),
  };
}
