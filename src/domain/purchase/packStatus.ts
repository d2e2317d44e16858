import type { ContentAccess } from './contentAccess';
import type { RequestFailure } from './purchaseState';

export type DownloadFailure = RequestFailure | 'corrupt' | 'noNewerPack' | 'storage' | 'tooLarge';

type ActiveDownload =
  | { status: 'running'; fraction: number }
  | { status: 'failed'; reason: DownloadFailure; cause: unknown };

export type DownloadState = { status: 'idle' } | ActiveDownload;

/** What a buyer is told about the full pack. */
export type PackStatus =
  { status: 'complete' | 'downloadNeeded' | 'updateNeeded' | 'updateBlocked' } | ActiveDownload;

/** A routine update runs unseen, because the installed pack already has all that the app shows. */
export function getPackStatus(
  access: ContentAccess,
  download: DownloadState,
  isUpdateBlocked: boolean,
): PackStatus {
  if (access === 'complete') return { status: 'complete' };
  if (access === 'updateNeeded' && isUpdateBlocked) return { status: 'updateBlocked' };
  if (download.status !== 'idle') return download;
  return { status: access === 'updateNeeded' ? 'updateNeeded' : 'downloadNeeded' };
}
