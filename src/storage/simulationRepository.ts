import { maxBy } from 'es-toolkit/array/maxBy';

import {
  isFinished,
  sortHistory,
  toHistoryEntry,
  type HistoryEntry,
} from '../domain/simulation/simulationResult';
import {
  simulationSchema,
  type Attempt,
  type FinishedSimulation,
  type OpenSimulation,
  type SimulationSession,
} from '../schemas/progress';
import type { DeviceStorage } from './deviceStorage';
import type { FoldedLog } from './foldedLog';
import { declareNullableValue, type StoredValue } from './storedValue';

export interface StoredSimulations {
  history: HistoryEntry[];
  openSimulation: OpenSimulation | null;
}

/** Stores each simulation under its own key. */
export interface SimulationRepository {
  /** Reads the sessions `ids` that `cachedHistory` lacks, and completes an interrupted submit. */
  loadSimulations(ids: string[], cachedHistory: HistoryEntry[]): Promise<StoredSimulations>;
  /** Returns null for a missing or invalid session. Rejects with `StorageReadError`. */
  readSession(id: string): Promise<SimulationSession | null>;
  /** Omits the sessions that are missing or invalid, or whose read fails. */
  readSessions(ids: string[]): Promise<SimulationSession[]>;
  saveOpenSession(session: OpenSimulation): void;
  /** Also moves the session's `pendingAttempts` to the attempt log. */
  saveFinishedSession(session: FinishedSimulation): void;
  deleteSession(id: string): void;
}

export function createSimulationRepository(
  storage: DeviceStorage,
  keyPrefix: string,
  attemptLog: FoldedLog<Attempt>,
): SimulationRepository {
  const sessionDeclaration = declareNullableValue(keyPrefix, simulationSchema);
  /** The result screen reads a session right after its submit. */
  let lastSavedText: string | undefined;

  function declareSession(id: string): StoredValue<SimulationSession | null> {
    return {
      ...sessionDeclaration,
      key: `${keyPrefix}${id}`,
      isKnownValid: (text) => text === lastSavedText,
    };
  }

  function saveSession(session: SimulationSession): void {
    lastSavedText = JSON.stringify(session);
    storage.writeText(declareSession(session.id).key, lastSavedText);
  }

  function completeSubmit(session: FinishedSimulation, unloggedAttempts: Attempt[]): void {
    attemptLog.appendEntries(unloggedAttempts);
    saveSession({ ...session, pendingAttempts: [] });
  }

  async function recoverSubmit(session: FinishedSimulation): Promise<void> {
    const loggedIds = new Set((await attemptLog.readAllEntries()).map(({ id }) => id));
    const unloggedAttempts = session.pendingAttempts.filter(({ id }) => !loggedIds.has(id));
    completeSubmit(session, unloggedAttempts);
  }

  async function readSessions(ids: string[]): Promise<SimulationSession[]> {
    const sessions = await Promise.all(ids.map((id) => storage.readValue(declareSession(id))));
    return sessions.filter((session) => session !== null);
  }

  return {
    async loadSimulations(ids, cachedHistory) {
      const cachedEntries = new Map(cachedHistory.map((entry) => [entry.id, entry]));
      const history = ids.flatMap((id) => cachedEntries.get(id) ?? []);
      const openSessions: OpenSimulation[] = [];
      for (const session of await readSessions(ids.filter((id) => !cachedEntries.has(id)))) {
        if (isFinished(session)) {
          if (session.pendingAttempts.length > 0) await recoverSubmit(session);
          history.push(toHistoryEntry(session));
        } else {
          openSessions.push({ ...session, status: 'PAUSED' });
        }
      }
      // There are two if one was started while the other could not be read.
      const openSimulation = maxBy(openSessions, ({ startedAt }) => Date.parse(startedAt)) ?? null;
      return { history: sortHistory(history), openSimulation };
    },
    async readSession(id) {
      const declaration = declareSession(id);
      const session = await storage.readValue(declaration);
      const error = storage.findReadError(declaration.key);
      if (error) throw error;
      return session;
    },
    readSessions,
    saveOpenSession: saveSession,
    saveFinishedSession(session) {
      // This first write commits the submit, because it holds the attempts.
      saveSession(session);
      completeSubmit(session, session.pendingAttempts);
    },
    deleteSession: (id) => storage.writeValue(declareSession(id), null),
  };
}
