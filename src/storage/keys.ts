export const APP_KEYS = {
  version: 'vierfeld:version',
  settings: 'vierfeld:settings',
  entitlement: 'vierfeld:entitlement',
  installedPack: 'vierfeld:installedPack',
  updateCheck: 'vierfeld:updateCheck',
} as const;

export const UNREADABLE_KEY_PREFIX = 'vierfeld:unreadable:';
const PROGRESS_KEY_PREFIX = 'vierfeld:progress:';

/** The keys of one generation of progress. Reset and import each start a new generation. */
export interface ProgressKeys {
  attemptChunkPrefix: string;
  simulationPrefix: string;
  bookmarks: string;
  practiceSet: string;
  practiceMarks: string;
  studyGoal: string;
  snapshot: string;
  commitMarker: string;
}

export function getProgressKeys(generation: number): ProgressKeys {
  const prefix = `${PROGRESS_KEY_PREFIX}${generation}:`;
  return {
    attemptChunkPrefix: `${prefix}attempts:`,
    simulationPrefix: `${prefix}simulation:`,
    bookmarks: `${prefix}bookmarks`,
    practiceSet: `${prefix}practiceSet`,
    practiceMarks: `${prefix}practiceMarks`,
    studyGoal: `${prefix}studyGoal`,
    snapshot: `${prefix}snapshot`,
    commitMarker: `${prefix}committed`,
  };
}

/** Returns null if `key` is not a progress key. */
export function parseGeneration(key: string): number | null {
  if (!key.startsWith(PROGRESS_KEY_PREFIX)) return null;
  return parseInt(key.slice(PROGRESS_KEY_PREFIX.length), 10);
}

export function listKeySuffixes(keys: readonly string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
