import {
  calculateChanceRate,
  calculateSolveRate,
  CUE_STRATEGIES,
  listMultipleChoiceQuestions,
} from '../metrics/cueStrategies';
import { formatPercentage } from '../metrics/formatPercentage';
import { createError, createWarning, type Finding } from '../finding';
import type { Content } from '../source/content';

const MAX_DEVIATION_IN_POINTS = 5;

/** In a smaller sample a deviation can be noise, so it is only a warning. */
const MIN_QUESTION_COUNT_FOR_ERROR = 200;

export function checkAnswerCues(content: Content): Finding[] {
  const questions = listMultipleChoiceQuestions(content);
  const chanceRate = calculateChanceRate(questions);
  const createFinding =
    questions.length >= MIN_QUESTION_COUNT_FOR_ERROR ? createError : createWarning;

  return CUE_STRATEGIES.flatMap((strategy) => {
    const solveRate = calculateSolveRate(questions, strategy);
    // Rounding keeps floating-point error from failing a deviation that equals the limit.
    const deviationInPoints = Number((Math.abs(solveRate - chanceRate) * 100).toFixed(6));
    if (deviationInPoints <= MAX_DEVIATION_IN_POINTS) return [];
    const message =
      `"${strategy.name}" solves ${formatPercentage(solveRate)} of ${questions.length} MC questions, ` +
      `expected within ${MAX_DEVIATION_IN_POINTS} points of chance (${formatPercentage(chanceRate)})`;
    return [createFinding('answer-cue', content.blueprint.locate(), message)];
  });
}
