import { Mutex } from 'es-toolkit/promise/mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isFinished, toHistoryEntry } from '../domain/simulation/simulationResult';
import type { FinishedSimulation, OpenSimulation } from '../schemas/progress';
import { assertBackupSize } from '../storage/backupFile';
import type { DeviceStorage, StorageServices } from '../storage/deviceStorage';
import {
  EMPTY_PROGRESS_DATA,
  mergeProgress,
  mergeValues,
  resetValues,
  type ProgressData,
} from '../storage/progressData';
import type { LogEntry, LogName } from '../storage/progressLogs';
import {
  openProgress,
  type Progress,
  type ProgressRepository,
} from '../storage/progressRepository';
import { VALUE_NAMES, type ProgressValues, type ValueName } from '../storage/progressValues';
import { toDayNumber, toStudyDate } from '../utils/localDate';

export interface ReadOptions {
  /** The user has chosen to continue without the stored values that cannot be read. */
  skipsFailedReads?: boolean;
}

/**
 * The learning progress in memory. Each action also queues the matching write. Export, import and
 * reset run one at a time, and what is recorded while they run is kept.
 */
export interface ProgressStore extends StoreApi<Progress> {
  saveValue<Name extends ValueName>(name: Name, value: ProgressValues[Name]): void;
  appendEntry<Name extends LogName>(name: Name, entry: LogEntry<Name>): void;
  /** Inserts at `index` of the list, which is newest first. */
  addBookmark(questionId: string, index?: number): void;
  removeBookmark(questionId: string): void;
  /** Counts `date` for the streak. Attempts and card reviews count without this call. */
  recordStudyDay(date: Date): void;
  /** Replaces the open simulation, if any. */
  saveOpenSimulation(session: OpenSimulation): void;
  /** Stores the open simulation's remaining time without notifying subscribers. */
  checkpointSimulation(remainingSec: number): void;
  recordFinishedSimulation(session: FinishedSimulation): void;
  /** Deletes the open simulation or a history entry; attempts are kept. */
  deleteSimulation(id: string): void;
  /**
   * Returns null, and removes the history entry, if the stored session is missing or invalid.
   * Rejects with `StorageReadError`, and changes nothing, if the read fails.
   */
  readFinishedSimulation(id: string): Promise<FinishedSimulation | null>;
  saveSnapshot(): Promise<void>;
  /** Rejects with `StorageReadError` if a part of the progress cannot be read. */
  exportProgress(options?: ReadOptions): Promise<ProgressData>;
  /** Merges `data` into the progress. All or nothing: after a rejection, nothing has changed. */
  importProgress(data: Partial<ProgressData>, options?: ReadOptions): Promise<void>;
  /** Keeps the values that are declared with `onReset: 'keep'`. All or nothing. */
  resetProgress(): Promise<void>;
}

/** Queues writes in `repository`, and returns the fields of `progress` that they change. */
type Change = (repository: ProgressRepository, progress: Progress) => Partial<Progress>;

export async function openProgressStore(
  services: StorageServices,
  storage: DeviceStorage,
  storedKeys: readonly string[],
): Promise<ProgressStore> {
  const opened = await openProgress(services, storage, storedKeys);
  let { repository } = opened;
  const store = createStore<Progress>(() => opened.progress);
  const { getState, setState } = store;
  const mutex = new Mutex();
  /** While an import or reset runs, the changes to repeat in the generation that it creates. */
  let concurrentChanges: Change[] | null = null;

  async function runExclusively<T>(operation: () => Promise<T>): Promise<T> {
    await mutex.acquire();
    return operation().finally(() => mutex.release());
  }

  function applyChange(change: Change): void {
    concurrentChanges?.push(change);
    setState(change(repository, getState()));
  }

  const saveValue: ProgressStore['saveValue'] = (name, value) => {
    repository.saveValue(name, value);
    setState({ [name]: value });
  };

  function getOtherBookmarks(questionId: string): string[] {
    return getState().bookmarks.filter((id) => id !== questionId);
  }

  function deleteSimulation(id: string): void {
    applyChange(({ simulations }, { history, openSimulation }) => {
      simulations.deleteSession(id);
      return {
        history: history.filter((entry) => entry.id !== id),
        openSimulation: openSimulation?.id === id ? null : openSimulation,
      };
    });
  }

  async function readData({ skipsFailedReads }: ReadOptions = {}): Promise<ProgressData> {
    const data = await repository.readData(getState());
    const error = repository.findReadError();
    if (error && !skipsFailedReads) throw error;
    return data;
  }

  /** A value that is saved while the successor is being written passes through `convertValues`. */
  async function replaceGeneration(
    createData: () => Promise<ProgressData>,
    convertValues: (values: ProgressValues) => ProgressValues,
  ): Promise<void> {
    const initialState = getState();
    concurrentChanges = [];
    try {
      const successor = await repository.stageSuccessor(await createData());
      // Nothing is awaited from here until the commit is queued, so no change is missed.
      const { progress } = successor;
      repository = successor.repository;
      for (const change of concurrentChanges) Object.assign(progress, change(repository, progress));
      const values = convertValues(getState());
      for (const name of VALUE_NAMES) {
        if (getState()[name] === initialState[name]) continue;
        repository.saveValue(name, values[name]);
        Object.assign(progress, { [name]: values[name] });
      }
      const commit = repository.commitGeneration();
      setState(progress);
      await commit;
    } finally {
      concurrentChanges = null;
    }
    await repository.saveSnapshots(getState().history);
  }

  async function importProgress(incoming: ProgressData, options?: ReadOptions): Promise<void> {
    async function createMergedData(): Promise<ProgressData> {
      const data = mergeProgress(await readData(options), incoming);
      assertBackupSize(data);
      return data;
    }
    await replaceGeneration(createMergedData, (values) => mergeValues(values, incoming));
  }

  async function createResetData(): Promise<ProgressData> {
    return { ...EMPTY_PROGRESS_DATA, ...resetValues(getState()) };
  }

  return {
    ...store,
    saveValue,
    deleteSimulation,
    appendEntry: (name, entry) =>
      applyChange(({ logs }) => {
        logs[name].appendEntries([entry]);
        return logs[name].getState();
      }),
    addBookmark(questionId, index = 0) {
      const others = getOtherBookmarks(questionId);
      saveValue('bookmarks', [...others.slice(0, index), questionId, ...others.slice(index)]);
    },
    removeBookmark: (questionId) => saveValue('bookmarks', getOtherBookmarks(questionId)),
    recordStudyDay(date) {
      const day = toDayNumber(toStudyDate(date));
      const days = getState().unloggedStudyDays;
      if (!days.includes(day)) saveValue('unloggedStudyDays', [...days, day]);
    },
    saveOpenSimulation: (session) =>
      applyChange(({ simulations }, { openSimulation }) => {
        if (openSimulation && openSimulation.id !== session.id) {
          simulations.deleteSession(openSimulation.id);
        }
        simulations.saveOpenSession(session);
        return { openSimulation: session };
      }),
    checkpointSimulation(remainingSec) {
      const { openSimulation } = getState();
      if (openSimulation)
        repository.simulations.saveOpenSession({ ...openSimulation, remainingSec });
    },
    recordFinishedSimulation: (session) =>
      applyChange(({ simulations, logs }, { history }) => {
        // An import can extend the history between the scoring and the repetition of this change.
        const result = { ...session, sequenceNumber: (history[0]?.sequenceNumber ?? 0) + 1 };
        simulations.saveFinishedSession(result);
        return {
          ...logs.attempts.getState(),
          history: [toHistoryEntry(result), ...history.filter(({ id }) => id !== result.id)],
          openSimulation: null,
        };
      }),
    readFinishedSimulation: (id) =>
      runExclusively(async () => {
        const session = await repository.simulations.readSession(id);
        if (!session) deleteSimulation(id);
        return session && isFinished(session) ? session : null;
      }),
    saveSnapshot: () => runExclusively(() => repository.saveSnapshots(getState().history)),
    exportProgress: (options) => runExclusively(() => readData(options)),
    importProgress: (data, options) =>
      runExclusively(() => importProgress({ ...EMPTY_PROGRESS_DATA, ...data }, options)),
    resetProgress: () => runExclusively(() => replaceGeneration(createResetData, resetValues)),
  };
}
