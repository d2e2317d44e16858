import type { Question } from '../../schemas/question';
import type { QuestionStates } from '../progress/progressSummary';

/**
 * A draw keeps its field's ratio of these tasks. Otherwise, preferring unseen ones would make it
 * harder the more its user has studied.
 */
export interface Mix {
  hard: number;
  /** Of level 1. */
  easy: number;
  /** On a lesson that has an answered question. */
  studied: number;
}

/** Returns how many of `tasks` are above the field's ratios; negative below them. */
export type ExcessCounter = (tasks: Question[]) => Mix;

/** Per task. For comparison, a candidate whose tasks were all seen costs 1. */
const EXCESS_COSTS: Mix = { hard: 4, easy: 0.75, studied: 1.5 };
/** An excess of up to half a task is rounding. */
const ROUNDING_EXCESS = 0.5;

export function createExcessCounter(
  questions: Question[],
  questionStates: QuestionStates,
): ExcessCounter {
  const studiedLessonIds = new Set<string | undefined>();
  questions.forEach(({ id, lessonIds }) => {
    if (questionStates[id]) studiedLessonIds.add(lessonIds[0]);
  });

  function countMix(tasks: Question[]): Mix {
    const counts = { hard: 0, easy: 0, studied: 0 };
    tasks.forEach(({ difficulty, points, lessonIds }) => {
      if (difficulty === 'HARD') counts.hard += 1;
      if (points === 1) counts.easy += 1;
      if (studiedLessonIds.has(lessonIds[0])) counts.studied += 1;
    });
    return counts;
  }

  const total = countMix(questions);
  return (tasks) => {
    const { hard, easy, studied } = countMix(tasks);
    const ratio = tasks.length / questions.length;
    return {
      hard: hard - ratio * total.hard,
      easy: easy - ratio * total.easy,
      studied: studied - ratio * total.studied,
    };
  };
}

export function addMixes(left: Mix, right: Mix): Mix {
  return {
    hard: left.hard + right.hard,
    easy: left.easy + right.easy,
    studied: left.studied + right.studied,
  };
}

/** Returns 0 if every excess is within `ROUNDING_EXCESS`. */
export function getExcessCost({ hard, easy, studied }: Mix): number {
  return (
    EXCESS_COSTS.hard * Math.max(0, Math.abs(hard) - ROUNDING_EXCESS) +
    EXCESS_COSTS.easy * Math.max(0, Math.abs(easy) - ROUNDING_EXCESS) +
    EXCESS_COSTS.studied * Math.max(0, Math.abs(studied) - ROUNDING_EXCESS)
  );
}
