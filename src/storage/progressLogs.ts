import { applyCardEntries, EMPTY_CARD_SUMMARY } from '../domain/cards/cardLog';
import { applyAttempts, EMPTY_SUMMARY } from '../domain/progress/progressSummary';
import { cardLogEntrySchema } from '../schemas/courseProgress';
import { attemptSchema } from '../schemas/progress';
import type * as z from '../schemas/zod';
import type { SnapshotCodec } from './snapshot';
import { cardSummaryCodec, summaryCodec } from './snapshotCodecs';

interface LogDeclaration<Entry, State, StateName = string> {
  entrySchema: z.ZodMiniType<Entry, Entry>;
  /** Returns the ISO timestamp by which a merge interleaves two logs. */
  getTimestamp(entry: Entry): string;
  /** The field of the progress store that holds the fold over the log. */
  stateName: StateName;
  emptyState: State;
  applyEntries(state: State, entries: Entry[]): State;
  snapshotCodec: SnapshotCodec<State>;
  /**
   * Increment it when the state, the fold or the codec changes; snapshots are then rebuilt. Also do
   * so when `entrySchema` changes, because a snapshot exempts the last chunk from parsing.
   */
  snapshotRevision: number;
}

function declareLog<Entry extends { id: string }, State, StateName extends string>(
  declaration: LogDeclaration<Entry, State, StateName>,
): LogDeclaration<Entry, State, StateName> {
  return declaration;
}

/**
 * Each name is the log's key prefix and its field in a backup. Import merges the entries by ID, and
 * reset deletes them.
 */
const PROGRESS_LOGS = {
  attempts: declareLog({
    entrySchema: attemptSchema,
    getTimestamp: (attempt) => attempt.answeredAt,
    stateName: 'summary',
    emptyState: EMPTY_SUMMARY,
    applyEntries: applyAttempts,
    snapshotCodec: summaryCodec,
    snapshotRevision: 3,
  }),
  cardReviews: declareLog({
    entrySchema: cardLogEntrySchema,
    getTimestamp: (entry) => entry.reviewedAt,
    stateName: 'cardSummary',
    emptyState: EMPTY_CARD_SUMMARY,
    applyEntries: applyCardEntries,
    snapshotCodec: cardSummaryCodec,
    snapshotRevision: 3,
  }),
};

type Declarations = typeof PROGRESS_LOGS;
export type LogName = keyof Declarations;
export type LogEntry<Name extends LogName> = {
  [Key in LogName]: z.infer<Declarations[Key]['entrySchema']>;
}[Name];
export type LogState<Name extends LogName> = Declarations[Name]['emptyState'];
export type LogEntries = { [Name in LogName]: LogEntry<Name>[] };
export type LogStates = { [Name in LogName as Declarations[Name]['stateName']]: LogState<Name> };

export const LOG_NAMES = Object.keys(PROGRESS_LOGS) as LogName[];

export function getLogDeclaration<Name extends LogName>(
  name: Name,
): LogDeclaration<LogEntry<Name>, LogState<Name>> {
  const declarations: { [Key in LogName]: LogDeclaration<LogEntry<Key>, LogState<Key>> } =
    PROGRESS_LOGS;
  return declarations[name];
}

export function createLogEntries(
  getEntries: <Name extends LogName>(name: Name) => LogEntry<Name>[],
): LogEntries {
  return Object.fromEntries(LOG_NAMES.map((name) => [name, getEntries(name)])) as LogEntries;
}
