import { createContext, useContext } from 'react';

import type { OpenSimulation } from '../../schemas/progress';
import type { Question } from '../../schemas/question';

interface RunnerState {
  session: OpenSimulation;
  tasks: Question[];
  /** The task at `session.taskIndex`. */
  task: Question;
}

/** Passes the state around the screen's layout, so that a change re-renders only what shows it. */
export const RunnerStateContext = createContext<RunnerState | null>(null);

export function useRunnerState(): RunnerState {
  const state = useContext(RunnerStateContext);
  if (!state) throw new Error('RunnerStateContext has no provider');
  return state;
}
