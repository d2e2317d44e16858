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
import type { AttemptLog } from './attemptLog';
import type { DeviceStorage } from './deviceStorage';

export interface StoredSimulations {
  history: HistoryEntry[];
  openSimulation: OpenSimulation | null;
}

/** Stores each simulation under its own key. */
export interface SimulationRepository {
  /** Reads the sessions `ids` that `cachedHistory` lacks, and completes an interrupted submit. */
  loadSimulations(ids: string[], cachedHistory: HistoryEntry[]): Promise<StoredSimulations>;
  /** Omits missing and unreadable sessions. */
  readSessions(ids: string[]): Promise<SimulationSession[]>;
  saveOpenSession(session: OpenSimulation): void;
  /** Also moves the session's `pendingAttempts` to the attempt log. */
  saveFinishedSession(session: FinishedSimulation): void;
  deleteSession(id: string): void;
}

export function createSimulationRepository(
  storage: DeviceStorage,
  keyPrefix: string,
  attemptLog: AttemptLog,
): SimulationRepository {
  function saveSession(session: SimulationSession): void {
    storage.writeValue(`${keyPrefix}${session.id}`, session);
  }

  function completeSubmit(session: FinishedSimulation, unloggedAttempts: Attempt[]): void {
    attemptLog.appendAttempts(unloggedAttempts);
    saveSession({ ...session, pendingAttempts: [] });
  }

  async function recoverSubmit(session: FinishedSimulation): Promise<void> {
    const loggedIds = new Set((await attemptLog.readAllAttempts()).map(({ id }) => id));
    const unloggedAttempts = session.pendingAttempts.filter(({ id }) => !loggedIds.has(id));
    completeSubmit(session, unloggedAttempts);
  }

  async function readSessions(ids: string[]): Promise<SimulationSession[]> {
    const sessions = await Promise.all(
      ids.map((id) => storage.readValue(`${keyPrefix}${id}`, simulationSchema)),
    );
    return sessions.filter((session) => session !== null);
  }

  return {
    async loadSimulations(ids, cachedHistory) {
      const cachedEntries = new Map(cachedHistory.map((entry) => [entry.id, entry]));
      const history = ids.flatMap((id) => cachedEntries.get(id) ?? []);
      let openSimulation: OpenSimulation | null = null;
      for (const session of await readSessions(ids.filter((id) => !cachedEntries.has(id)))) {
        if (isFinished(session)) {
          if (session.pendingAttempts.length > 0) await recoverSubmit(session);
          history.push(toHistoryEntry(session));
        } else {
          openSimulation = { ...session, status: 'PAUSED' };
        }
      }
      return { history: sortHistory(history), openSimulation };
    },
    readSessions,
    saveOpenSession: saveSession,
    saveFinishedSession(session) {
      // This first write commits the submit, because it holds the attempts.
      saveSession(session);
      completeSubmit(session, session.pendingAttempts);
    },
    deleteSession: (id) => storage.deleteValue(`${keyPrefix}${id}`),
  };
}
