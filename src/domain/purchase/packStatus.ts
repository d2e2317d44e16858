import type { ContentAccess } from './contentAccess';
import type { RequestFailure } from './purchaseState';

export type DownloadFailure = RequestFailure | 'corrupt' | 'noNewerPack' | 'storage' | 'tooLarge';

export type DownloadState =
  | { status: 'idle' }
  | { status: 'running'; fraction: number }
  | { status: 'failed'; reason: DownloadFailure; cause: unknown };

/** What a buyer is told about the full pack. */
export type PackStatus =
  | { status: 'complete' | 'downloadNeeded' | 'updateNeeded' | 'updateBlocked' | 'noNewerPack' }
  | { status: 'running'; fraction: number }
  | { status: 'failed'; reason: Exclude<DownloadFailure, 'noNewerPack'> };

/** A routine update runs unseen, because the installed pack already has all that the app shows. */
export function getPackStatus(
  access: ContentAccess,
  download: DownloadState,
  isUpdateBlocked: boolean,
): PackStatus {
  if (access === 'complete') return { status: 'complete' };
  if (access === 'updateNeeded' && isUpdateBlocked) return { status: 'updateBlocked' };
  if (download.status === 'running') return download;
  if (download.status === 'failed') {
    const { reason } = download;
    return reason === 'noNewerPack' ? { status: reason } : { status: 'failed', reason };
  }
  return { status: access === 'updateNeeded' ? 'updateNeeded' : 'downloadNeeded' };
}
