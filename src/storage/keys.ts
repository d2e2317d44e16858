export const VERSION_KEY = 'vierfeld:version';
export const MIGRATION_JOURNAL_KEY = 'vierfeld:migrationJournal';
export const UNREADABLE_KEY_PREFIX = 'vierfeld:unreadable:';
/** Precedes a key that AsyncStorage has dropped from its index; see `trackStoredKeys`. */
export const DROP_MARKER_PREFIX = 'vierfeld:dropped:';
export const COMMIT_MARKER_NAME = 'committed';
const PROGRESS_KEY_PREFIX = 'vierfeld:progress:';

/** The keys of one generation of progress. Reset and import each start a new generation. */
export interface ProgressKeys {
  /** Precedes the name of each declared value and log. */
  prefix: string;
  simulationPrefix: string;
  historySnapshot: string;
  logSnapshotPrefix: string;
  commitMarker: string;
}

export function getProgressKeys(generation: number): ProgressKeys {
  const prefix = `${PROGRESS_KEY_PREFIX}${generation}:`;
  return {
    prefix,
    simulationPrefix: `${prefix}simulation:`,
    historySnapshot: `${prefix}snapshot`,
    logSnapshotPrefix: `${prefix}snapshot:`,
    commitMarker: `${prefix}${COMMIT_MARKER_NAME}`,
  };
}

/** Returns null if `key` is not a progress key. */
export function parseGeneration(key: string): number | null {
  if (!key.startsWith(PROGRESS_KEY_PREFIX)) return null;
  return parseInt(key.slice(PROGRESS_KEY_PREFIX.length), 10);
}

/** Returns the key that takes the writes to `key` while reading `key` fails. */
export function getFallbackKey(key: string): string {
  return `${key}:fallback`;
}

/** Returns the key that records the user's choice to continue without the value of `key`. */
export function getSkipMarkerKey(key: string): string {
  return `${key}:skipped`;
}

/** A launch calls it for each simulation, so the common case avoids the regular expression. */
function removeMarkerSuffixes(name: string): string {
  return name.includes(':') ? name.replace(/(:fallback|:skipped)+$/, '') : name;
}

/** Lists what follows `prefix` in `keys`. A fallback key or skip marker counts as its value's key. */
export function listKeySuffixes(keys: readonly string[], prefix: string): string[] {
  const suffixes = keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => removeMarkerSuffixes(key.slice(prefix.length)));
  return [...new Set(suffixes)];
}

/** Lists the chunk index of each of a log's keys, including its fallback keys and skip markers. */
export function listChunkIndexes(keys: readonly string[], logPrefix: string): number[] {
  return keys
    .filter((key) => key.startsWith(logPrefix))
    .map((key) => parseInt(key.slice(logPrefix.length), 10));
}
