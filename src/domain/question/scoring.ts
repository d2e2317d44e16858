import type { Answer, Grade } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import { getEnteredNumber, getExpectedNumber } from './numberGap';
import { normalizeText } from './text';

export const PASS_SCORE = 50;

export const GRADE_SCALE: readonly { grade: Grade; minScore: number }[] = [
  { grade: 1, minScore: 92 },
  { grade: 2, minScore: 81 },
  { grade: 3, minScore: 67 },
  { grade: 4, minScore: PASS_SCORE },
  { grade: 5, minScore: 30 },
  { grade: 6, minScore: 0 },
];

/** Returns the distinct keys or digits of an MC or NUMBERS answer. */
function getChosenKeys(answer: Answer): string[] {
  return [...new Set(answer.filter((key) => key !== ''))];
}

export function isGapCorrect(question: Question, answer: Answer, gapIndex: number): boolean {
  const expectedNumber = getExpectedNumber(question, gapIndex);
  if (expectedNumber !== null)
    return getEnteredNumber(question, answer, gapIndex) === expectedNumber;
  return normalizeText(answer[gapIndex] ?? '') === normalizeText(question.correct[gapIndex] ?? '');
}

/** Counts the entries of `question.correct` that `answer` matches. */
export function countCorrectParts(question: Question, answer: Answer): number {
  return question.correct.filter((key, index) => {
    if (question.type === 'CLOZE') return isGapCorrect(question, answer, index);
    if (question.type === 'ORDER') return answer[index] === key;
    return answer.includes(key);
  }).length;
}

export function countGivenParts(question: Question, answer: Answer): number {
  if (question.type === 'CLOZE') return answer.filter((text) => text.trim() !== '').length;
  if (question.type === 'ORDER') return answer.length;
  return getChosenKeys(answer).length;
}

export function isAnswerCorrect(question: Question, answer: Answer): boolean {
  const expectedCount = question.correct.length;
  return (
    countGivenParts(question, answer) === expectedCount &&
    countCorrectParts(question, answer) === expectedCount
  );
}

/** Returns points out of 100, rounded half up to one decimal in integer arithmetic. */
export function calculateScore(earnedPoints: number, maxPoints: number): number {
  if (maxPoints === 0) return 0;
  return Math.floor((2000 * earnedPoints + maxPoints) / (2 * maxPoints)) / 10;
}

export function calculateGrade(score: number): Grade {
  return GRADE_SCALE.find(({ minScore }) => score >= minScore)?.grade ?? 6;
}

export function isPassingScore(score: number): boolean {
  return score >= PASS_SCORE;
}

/** Returns the next passing grade above `score`, and the points missing for it; null for grade 1. */
export function getNextGrade(score: number): { grade: Grade; missingPoints: number } | null {
  const next = GRADE_SCALE.filter(
    ({ minScore }) => minScore > score && isPassingScore(minScore),
  ).pop();
  if (!next) return null;
  return { grade: next.grade, missingPoints: Math.round((next.minScore - score) * 10) / 10 };
}
