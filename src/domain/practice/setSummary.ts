import type { PracticeOutcome, PracticeSet } from '../../schemas/progress';
import { ACCURACY_GOAL } from '../progress/readiness';

interface SetCounts {
  correctCount: number;
  wrongCount: number;
  skippedCount: number;
  /** The correct, wrong and skipped questions together. */
  totalCount: number;
  /** The questions that were not reached, because the set was ended early. */
  remainingCount: number;
}

export interface SetSummary extends SetCounts {
  /** `correctCount` divided by `totalCount`; null if nothing was answered. */
  correctRatio: number | null;
  rating: 'endedEarly' | 'skipped' | 'low' | 'good' | 'perfect';
}

export function getQuestionIdsByOutcome(set: PracticeSet, outcome: PracticeOutcome): string[] {
  return set.items
    .filter((_, index) => set.outcomes[index] === outcome)
    .map((item) => item.questionId);
}

function rateSet(counts: SetCounts): SetSummary['rating'] {
  if (counts.remainingCount > 0) return 'endedEarly';
  if (counts.correctCount === counts.totalCount) return 'perfect';
  if (counts.correctCount / counts.totalCount >= ACCURACY_GOAL) return 'good';
  return counts.skippedCount > counts.wrongCount ? 'skipped' : 'low';
}

export function summarizeSet(set: PracticeSet): SetSummary {
  const counts = {
    correctCount: getQuestionIdsByOutcome(set, 'correct').length,
    wrongCount: getQuestionIdsByOutcome(set, 'wrong').length,
    skippedCount: getQuestionIdsByOutcome(set, 'skipped').length,
    totalCount: set.outcomes.length,
    remainingCount: set.items.length - set.outcomes.length,
  };
  const hasAnswer = counts.skippedCount < counts.totalCount;
  return {
    ...counts,
    correctRatio: hasAnswer ? counts.correctCount / counts.totalCount : null,
    rating: rateSet(counts),
  };
}
