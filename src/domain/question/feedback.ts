import type { Answer } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import { parseClozeLines } from './cloze';
import { countCorrectParts, countGivenParts, isGapCorrect } from './scoring';

/**
 * Returns the index of the topmost wrong or missed part in the displayed solution, or -1. It refers
 * to `correct` for CLOZE and ORDER, and to `options` for the other types.
 */
export function findFirstMistakeIndex(question: Question, answer: Answer): number {
  const { type, options, correct } = question;
  if (type === 'ORDER') return correct.findIndex((key, index) => answer[index] !== key);
  if (type === 'CLOZE') {
    const gapIndexes = parseClozeLines(question)
      .flat()
      .flatMap((segment) => (segment.kind === 'gap' ? segment.gapIndex : []));
    return gapIndexes.find((gapIndex) => !isGapCorrect(question, answer, gapIndex)) ?? -1;
  }
  return options.findIndex(({ key }) => answer.includes(key) !== correct.includes(key));
}

/** Counts the extra choices of an answer that has no other mistake. */
export function countSurplusChoices(question: Question, answer: Answer): number {
  const expectedCount = question.correct.length;
  if (countCorrectParts(question, answer) < expectedCount) return 0;
  return countGivenParts(question, answer) - expectedCount;
}

export function findRepeatedDigit(answer: Answer): string | undefined {
  return answer.find((digit, index) => digit !== '' && answer.indexOf(digit) < index);
}
