import type { TFunction } from 'i18next';

import { getCasePosition } from '../../domain/simulation/simulationTasks';
import type { Question } from '../../schemas/question';

/** Names the case of `task` among a simulation's `tasks`, and its position in that case. */
export function formatCaseLabel(
  t: TFunction,
  tasks: Question[],
  task: Question,
): string | undefined {
  const position = getCasePosition(tasks, task);
  if (!position) return undefined;
  return t(position.taskCount === 1 ? 'runner.case' : 'runner.casePosition', { ...position });
}
