import { pick } from 'es-toolkit/object/pick';

import { isSetOutdated } from '../domain/backup/mergeSessions';
import { applyAttemptsToSet } from '../domain/practice/practice';
import type { HistoryEntry } from '../domain/simulation/simulationResult';
import type { PracticeSet } from '../schemas/progress';
import type { DeviceStorage, StorageReadError, StorageServices } from './deviceStorage';
import { openFoldedLog, type FoldedLog } from './foldedLog';
import { deleteOtherGenerations, findActiveGeneration, writeGeneration } from './generations';
import { getProgressKeys, listKeySuffixes } from './keys';
import type { ProgressData } from './progressData';
import {
  LOG_NAMES,
  type LogEntries,
  type LogEntry,
  type LogName,
  type LogStates,
} from './progressLogs';
import {
  getValueDeclaration,
  VALUE_NAMES,
  type ProgressValues,
  type ValueName,
} from './progressValues';
import {
  createSimulationRepository,
  type SimulationRepository,
  type StoredSimulations,
} from './simulationRepository';
import { createSnapshot } from './snapshot';
import type { StoredValue } from './storedValue';

/** Increment it when `HistoryEntry` changes. */
const HISTORY_SNAPSHOT_REVISION = 2;

export interface Progress extends ProgressValues, LogStates, StoredSimulations {}

type Logs = { [Name in LogName]: FoldedLog<LogEntry<Name>> };

/** The storage of one generation. */
export interface ProgressRepository {
  logs: Logs;
  simulations: SimulationRepository;
  saveValue<Name extends ValueName>(name: Name, value: ProgressValues[Name]): void;
  saveSnapshots(history: HistoryEntry[]): Promise<void>;
  /** Returns the data as of the call, without the parts that `findReadError` then reports. */
  readData(progress: Progress): Promise<ProgressData>;
  findReadError(): StorageReadError | null;
  /** Writes and opens `data` as the next generation, which has no effect until it is committed. */
  stageSuccessor(data: ProgressData): Promise<OpenedProgress>;
  /** Queues the write that activates this generation, and then deletes the others. */
  commitGeneration(): Promise<void>;
}

interface OpenedProgress {
  progress: Progress;
  repository: ProgressRepository;
}

interface GenerationOptions {
  generation: number;
  storedKeys: readonly string[];
  /** The logs of a generation that the caller has just written. */
  writtenLogs?: LogEntries;
}

/** Resolves to an object with the result of `loadField` for each of `names`. */
async function loadFields<Result>(
  names: (keyof Result)[],
  loadField: (name: keyof Result) => Promise<unknown>,
): Promise<Result> {
  const entries = await Promise.all(names.map(async (name) => [name, await loadField(name)]));
  return Object.fromEntries(entries);
}

async function openGeneration(
  services: StorageServices,
  storage: DeviceStorage,
  { generation, storedKeys, writtenLogs }: GenerationOptions,
): Promise<OpenedProgress> {
  const keys = getProgressKeys(generation);
  const logs = await loadFields<Logs>(LOG_NAMES, (name) =>
    openFoldedLog(services, storage, {
      name,
      keys,
      storedKeys,
      writtenEntries: writtenLogs?.[name],
    }),
  );
  const simulations = createSimulationRepository(storage, keys.simulationPrefix, logs.attempts);
  const historySnapshot = createSnapshot<HistoryEntry[]>(services, storage, {
    key: keys.historySnapshot,
    revision: HISTORY_SNAPSHOT_REVISION,
  });

  function getStoredValue<Name extends ValueName>(name: Name): StoredValue<ProgressValues[Name]> {
    return { ...getValueDeclaration(name), key: `${keys.prefix}${name}` };
  }

  const repository: ProgressRepository = {
    logs,
    simulations,
    saveValue: (name, value) => storage.writeValue(getStoredValue(name), value),
    async saveSnapshots(history) {
      await historySnapshot.saveContent(history);
      for (const name of LOG_NAMES) await logs[name].saveSnapshot();
    },
    async readData({ history, openSimulation, ...state }) {
      const [entries, results] = await Promise.all([
        loadFields<LogEntries>(LOG_NAMES, (name) => logs[name].readAllEntries()),
        simulations.readSessions(history.map(({ id }) => id)),
      ]);
      return {
        ...pick(state, VALUE_NAMES),
        ...entries,
        simulations: openSimulation ? [openSimulation, ...results] : results,
      };
    },
    findReadError: () => storage.findReadError(keys.prefix),
    stageSuccessor: (data) => stageSuccessor(services, storage, generation, data),
    async commitGeneration() {
      storage.writeText(keys.commitMarker, 'true');
      if (await storage.flushWrites()) await cleanUpGenerations(services, generation);
    },
  };

  const values = await loadFields<ProgressValues>(VALUE_NAMES, (name) =>
    storage.readValue(getStoredValue(name)),
  );
  const practiceSet = completeInterruptedCheck(repository, values.practiceSet);
  const storedSimulations = await simulations.loadSimulations(
    listKeySuffixes(storedKeys, keys.simulationPrefix),
    (await historySnapshot.readContent()) ?? [],
  );
  // Loading the simulations can append attempts, so the folds are taken last.
  const logStates: LogStates = Object.assign({}, ...LOG_NAMES.map((name) => logs[name].getState()));
  return { progress: { ...values, practiceSet, ...storedSimulations, ...logStates }, repository };
}

/** Check writes the attempt and then the set, so after a kill the set can lack the last answer. */
function completeInterruptedCheck(
  repository: ProgressRepository,
  set: PracticeSet | null,
): PracticeSet | null {
  const lastAttempt = repository.logs.attempts.getLastEntry();
  if (!set || !lastAttempt || !isSetOutdated(set, [lastAttempt])) return set;
  const completedSet = applyAttemptsToSet(set, [lastAttempt]);
  repository.saveValue('practiceSet', completedSet);
  return completedSet;
}

/** A failure only occupies space until the next launch repeats the deletion. */
function cleanUpGenerations(
  { keyValueStorage }: StorageServices,
  activeGeneration: number,
  storedKeys?: readonly string[],
): Promise<void> {
  return deleteOtherGenerations(keyValueStorage, activeGeneration, storedKeys).catch(
    () => undefined,
  );
}

async function stageSuccessor(
  services: StorageServices,
  storage: DeviceStorage,
  generation: number,
  data: ProgressData,
): Promise<OpenedProgress> {
  if (!(await storage.flushWrites())) throw new Error('Earlier writes are still failing');
  await deleteOtherGenerations(services.keyValueStorage, generation);
  try {
    await writeGeneration(services.keyValueStorage, generation + 1, data);
    const successor = await openGeneration(services, storage, {
      generation: generation + 1,
      storedKeys: await services.keyValueStorage.getAllKeys(),
      writtenLogs: data,
    });
    const readError = successor.repository.findReadError();
    if (!readError) return successor;
    // Deleting through `storage` clears the failures, which would otherwise block the next import.
    for (const key of readError.keys) storage.writeText(key, null);
    throw new Error(`Generation ${generation + 1} cannot be read back`, { cause: readError });
  } catch (error) {
    await cleanUpGenerations(services, generation);
    throw error;
  }
}

export async function openProgress(
  services: StorageServices,
  storage: DeviceStorage,
  storedKeys: readonly string[],
): Promise<OpenedProgress> {
  const generation = findActiveGeneration(storedKeys);
  await cleanUpGenerations(services, generation, storedKeys);
  return openGeneration(services, storage, { generation, storedKeys });
}
