import {
  applyAttempts,
  EMPTY_SUMMARY,
  type ProgressSummary,
} from '../domain/progress/progressSummary';
import type { HistoryEntry } from '../domain/simulation/simulationResult';
import { DEFAULT_STUDY_GOAL } from '../domain/plan/studyPlan';
import type { ProgressData } from '../schemas/backup';
import {
  practiceMarksSchema,
  practiceSetSchema,
  questionIdsSchema,
  studyGoalSchema,
  type PracticeMarks,
  type PracticeSet,
  type StudyGoal,
} from '../schemas/progress';
import { openAttemptLog, type AttemptLog } from './attemptLog';
import type { DeviceStorage, StorageServices } from './deviceStorage';
import {
  commitGeneration,
  deleteOtherGenerations,
  findActiveGeneration,
  writeGeneration,
} from './generations';
import { getProgressKeys, listKeySuffixes, type ProgressKeys } from './keys';
import {
  createSimulationRepository,
  type SimulationRepository,
  type StoredSimulations,
} from './simulationRepository';
import { readSnapshot, writeSnapshot, type Snapshot } from './snapshot';

/** The small values that are each stored whole under one key. */
export interface ProgressValues {
  bookmarks: string[];
  practiceSet: PracticeSet | null;
  practiceMarks: PracticeMarks;
  studyGoal: StudyGoal;
}

export interface Progress extends ProgressValues, StoredSimulations {
  summary: ProgressSummary;
}

/** The storage of one generation. */
interface ProgressRepository {
  attemptLog: AttemptLog;
  simulations: SimulationRepository;
  saveValue<Name extends keyof ProgressValues>(name: Name, value: ProgressValues[Name]): void;
  saveSnapshot(summary: ProgressSummary, history: HistoryEntry[]): Promise<void>;
  /** Stores `data` as a new generation, all or nothing, and returns this repository's successor. */
  replaceProgress(data: ProgressData): Promise<OpenedProgress>;
}

interface OpenedProgress {
  progress: Progress;
  repository: ProgressRepository;
}

async function readValues(storage: DeviceStorage, keys: ProgressKeys): Promise<ProgressValues> {
  const [bookmarks, practiceSet, practiceMarks, studyGoal] = await Promise.all([
    storage.readValue(keys.bookmarks, questionIdsSchema),
    storage.readValue(keys.practiceSet, practiceSetSchema),
    storage.readValue(keys.practiceMarks, practiceMarksSchema),
    storage.readValue(keys.studyGoal, studyGoalSchema),
  ]);
  return {
    bookmarks: bookmarks ?? [],
    practiceSet,
    practiceMarks: practiceMarks ?? { skippedIds: [], sequentialCursor: null },
    studyGoal: studyGoal ?? DEFAULT_STUDY_GOAL,
  };
}

async function replayLog(log: AttemptLog, snapshot: Snapshot | null): Promise<ProgressSummary> {
  const newAttempts = snapshot?.logPosition && (await log.readAttemptsAfter(snapshot.logPosition));
  if (snapshot && newAttempts) return applyAttempts(snapshot.summary, newAttempts);
  return applyAttempts(EMPTY_SUMMARY, await log.readAllAttempts());
}

async function openGeneration(
  services: StorageServices,
  storage: DeviceStorage,
  generation: number,
): Promise<OpenedProgress> {
  const storedKeys = await services.keyValueStorage.getAllKeys();
  const keys = getProgressKeys(generation);
  const attemptLog = await openAttemptLog(storage, keys.attemptChunkPrefix, storedKeys);
  const simulations = createSimulationRepository(storage, keys.simulationPrefix, attemptLog);
  const snapshot = await readSnapshot(services, keys.snapshot);
  // Loading simulations can append attempts, so it precedes the replay.
  const storedSimulations = await simulations.loadSimulations(
    listKeySuffixes(storedKeys, keys.simulationPrefix),
    snapshot?.history ?? [],
  );
  const summary = await replayLog(attemptLog, snapshot);

  const repository: ProgressRepository = {
    attemptLog,
    simulations,
    saveValue(name, value) {
      if (value === null) storage.deleteValue(keys[name]);
      else storage.writeValue(keys[name], value);
    },
    async saveSnapshot(currentSummary, history) {
      const current = {
        logPosition: attemptLog.getEndPosition(),
        summary: currentSummary,
        history,
      };
      // A snapshot must not describe writes that are still queued.
      if (await storage.flushWrites()) await writeSnapshot(services, keys.snapshot, current);
    },
    replaceProgress: (data) => replaceGeneration(services, storage, generation, data),
  };
  const values = await readValues(storage, keys);
  return { progress: { ...values, ...storedSimulations, summary }, repository };
}

async function replaceGeneration(
  services: StorageServices,
  storage: DeviceStorage,
  generation: number,
  data: ProgressData,
): Promise<OpenedProgress> {
  const { keyValueStorage } = services;
  if (!(await storage.flushWrites())) throw new Error('Earlier writes are still failing');
  await deleteOtherGenerations(keyValueStorage, generation);
  let activeGeneration = generation;
  try {
    await writeGeneration(keyValueStorage, generation + 1, data);
    const opened = await openGeneration(services, storage, generation + 1);
    // The commit is the last step that can fail, so a rejection means that nothing changed.
    await commitGeneration(keyValueStorage, generation + 1);
    activeGeneration += 1;
    return opened;
  } finally {
    await deleteOtherGenerations(keyValueStorage, activeGeneration).catch(() => undefined);
  }
}

export async function openProgress(
  services: StorageServices,
  storage: DeviceStorage,
): Promise<OpenedProgress> {
  const { keyValueStorage } = services;
  const generation = findActiveGeneration(await keyValueStorage.getAllKeys());
  // A failed clean-up is repeated at the next launch.
  await deleteOtherGenerations(keyValueStorage, generation).catch(() => undefined);
  return openGeneration(services, storage, generation);
}
