import { createSimulation } from '../src/domain/simulation/simulationDraw';
import type { OpenSimulation } from '../src/schemas/progress';
import type { Question } from '../src/schemas/question';
import type { AppStores } from '../src/store/appStores';

/** Returns a paused simulation of exactly `tasks`, the first `correctCount` answered correctly. */
export function createPausedSimulation(
  tasks: Question[],
  correctCount = 0,
  overrides: Partial<OpenSimulation> = {},
): OpenSimulation {
  const answeredTasks = tasks.slice(0, correctCount);
  return {
    ...createSimulation({ kind: 'SHORT' }, tasks, 'simulation', new Date('2027-01-08T10:00:00Z')),
    questionIds: tasks.map(({ id }) => id),
    answers: Object.fromEntries(answeredTasks.map(({ id, correct }) => [id, correct])),
    taskIndex: Math.min(correctCount, tasks.length - 1),
    ...overrides,
  };
}

export function submitPausedSimulation(stores: AppStores, session: OpenSimulation) {
  stores.progress.saveOpenSimulation(session);
  stores.simulation.resumeSimulation();
  stores.simulation.submitSimulation();
}
