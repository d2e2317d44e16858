import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyAttempts } from '../domain/progress/progressSummary';
import { isFinished, toHistoryEntry } from '../domain/simulation/simulationResult';
import type { ProgressData } from '../schemas/backup';
import type { Attempt, FinishedSimulation, OpenSimulation } from '../schemas/progress';
import type { DeviceStorage, StorageServices } from '../storage/deviceStorage';
import { openProgress, type Progress, type ProgressValues } from '../storage/progressRepository';

/** The learning progress in memory. Each action also queues the matching write. */
export interface ProgressStore extends StoreApi<Progress> {
  saveValue<Name extends keyof ProgressValues>(name: Name, value: ProgressValues[Name]): void;
  recordAttempt(attempt: Attempt): void;
  /** Inserts at `index` of the list, which is newest first. */
  addBookmark(questionId: string, index?: number): void;
  removeBookmark(questionId: string): void;
  saveOpenSimulation(session: OpenSimulation): void;
  /** Stores the open simulation's remaining time without notifying subscribers. */
  checkpointSimulation(remainingSec: number): void;
  recordFinishedSimulation(session: FinishedSimulation): void;
  /** Deletes the open simulation or a history entry; attempts are kept. */
  deleteSimulation(id: string): void;
  /** Returns null, and removes the history entry, if the stored session is unreadable. */
  readFinishedSimulation(id: string): Promise<FinishedSimulation | null>;
  saveSnapshot(): Promise<void>;
  exportProgress(): Promise<ProgressData>;
  /** All or nothing: rejects, with the progress unchanged, if a write fails. */
  replaceProgress(data: ProgressData): Promise<void>;
  /** Keeps only the study goal. All or nothing, like `replaceProgress`. */
  resetProgress(): Promise<void>;
}

export async function openProgressStore(
  services: StorageServices,
  storage: DeviceStorage,
): Promise<ProgressStore> {
  const opened = await openProgress(services, storage);
  let { repository } = opened;
  const store = createStore<Progress>(() => opened.progress);
  const { getState, setState } = store;

  const saveValue: ProgressStore['saveValue'] = (name, value) => {
    repository.saveValue(name, value);
    setState({ [name]: value });
  };

  function getOtherBookmarks(questionId: string): string[] {
    return getState().bookmarks.filter((id) => id !== questionId);
  }

  function deleteSimulation(id: string): void {
    repository.simulations.deleteSession(id);
    setState(({ history, openSimulation }) => ({
      history: history.filter((entry) => entry.id !== id),
      openSimulation: openSimulation?.id === id ? null : openSimulation,
    }));
  }

  function saveSnapshot(): Promise<void> {
    return repository.saveSnapshot(getState().summary, getState().history);
  }

  async function replaceProgress(data: ProgressData): Promise<void> {
    const reopened = await repository.replaceProgress(data);
    repository = reopened.repository;
    setState(reopened.progress);
    await saveSnapshot();
  }

  return {
    ...store,
    saveValue,
    deleteSimulation,
    saveSnapshot,
    replaceProgress,
    recordAttempt(attempt) {
      repository.attemptLog.appendAttempts([attempt]);
      setState(({ summary }) => ({ summary: applyAttempts(summary, [attempt]) }));
    },
    addBookmark(questionId, index = 0) {
      const others = getOtherBookmarks(questionId);
      saveValue('bookmarks', [...others.slice(0, index), questionId, ...others.slice(index)]);
    },
    removeBookmark: (questionId) => saveValue('bookmarks', getOtherBookmarks(questionId)),
    saveOpenSimulation(session) {
      repository.simulations.saveOpenSession(session);
      setState({ openSimulation: session });
    },
    checkpointSimulation(remainingSec) {
      const { openSimulation } = getState();
      if (openSimulation)
        repository.simulations.saveOpenSession({ ...openSimulation, remainingSec });
    },
    recordFinishedSimulation(session) {
      repository.simulations.saveFinishedSession(session);
      setState(({ summary, history }) => ({
        summary: applyAttempts(summary, session.pendingAttempts),
        history: [toHistoryEntry(session), ...history],
        openSimulation: null,
      }));
    },
    async readFinishedSimulation(id) {
      const [session] = await repository.simulations.readSessions([id]);
      if (!session) deleteSimulation(id);
      return session && isFinished(session) ? session : null;
    },
    async exportProgress() {
      const { studyGoal, bookmarks, history, openSimulation } = getState();
      const sessions = openSimulation ? [openSimulation, ...history] : history;
      return {
        studyGoal,
        bookmarks,
        simulations: await repository.simulations.readSessions(sessions.map(({ id }) => id)),
        attempts: await repository.attemptLog.readAllAttempts(),
      };
    },
    resetProgress() {
      const { studyGoal } = getState();
      return replaceProgress({ studyGoal, bookmarks: [], simulations: [], attempts: [] });
    },
  };
}
