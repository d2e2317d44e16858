import { useState } from 'react';

import { hasSameScenario } from '../../domain/question/presentation';
import type { Question } from '../../schemas/question';

/**
 * Returns whether the question that the caller showed before `question` had the same scenario. After
 * a jump or a resume, that is not the preceding question of the set or simulation.
 */
export function useIsScenarioRepeated(question: Question | undefined): boolean {
  const [shown, setShown] = useState({ question, isRepeated: false });
  if (!question || question.id === shown.question?.id) return shown.isRepeated;
  const isRepeated = hasSameScenario(question, shown.question);
  setShown({ question, isRepeated });
  return isRepeated;
}
