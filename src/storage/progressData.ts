import { mergeChronologically } from '../domain/backup/mergeRules';
import {
  getPendingAttempts,
  isSetOutdated,
  mergeSimulations,
} from '../domain/backup/mergeSessions';
import { applyAttemptsToSet } from '../domain/practice/practice';
import type { SimulationSession } from '../schemas/progress';
import { createLogEntries, getLogDeclaration, type LogEntries } from './progressLogs';
import { createValues, getValueDeclaration, type ProgressValues } from './progressValues';

/** The whole learning progress, as a backup holds it. */
export interface ProgressData extends ProgressValues, LogEntries {
  simulations: SimulationSession[];
}

export const EMPTY_PROGRESS_DATA: ProgressData = {
  ...createValues((name) => getValueDeclaration(name).defaultValue),
  ...createLogEntries(() => []),
  simulations: [],
};

export function resetValues(values: ProgressValues): ProgressValues {
  return createValues((name) => {
    const { onReset, defaultValue } = getValueDeclaration(name);
    return onReset === 'keep' ? values[name] : defaultValue;
  });
}

export function mergeValues(device: ProgressValues, incoming: ProgressValues): ProgressValues {
  return createValues((name) => getValueDeclaration(name).merge(device[name], incoming[name]));
}

function mergeLogs(device: LogEntries, incoming: LogEntries): LogEntries {
  return createLogEntries((name) =>
    mergeChronologically(device[name], incoming[name], getLogDeclaration(name).getTimestamp),
  );
}

export function mergeProgress(device: ProgressData, backup: ProgressData): ProgressData {
  const hasOutdatedSet = backup.practiceSet && isSetOutdated(backup.practiceSet, device.attempts);
  const incoming = {
    ...backup,
    attempts: [...backup.attempts, ...getPendingAttempts(backup.simulations)],
    practiceSet: hasOutdatedSet ? null : backup.practiceSet,
  };
  const values = mergeValues(device, incoming);
  const logs = mergeLogs(device, incoming);
  return {
    ...values,
    ...logs,
    simulations: mergeSimulations(device.simulations, incoming.simulations),
    // The other device may have continued the same set.
    practiceSet: values.practiceSet && applyAttemptsToSet(values.practiceSet, logs.attempts),
  };
}
