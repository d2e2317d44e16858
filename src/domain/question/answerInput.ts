import { xor } from 'es-toolkit/array/xor';

import type { Answer } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import { countGivenParts } from './scoring';

/** `excess`: more options or digits are chosen than the task asks for. */
export type AnswerStatus = 'empty' | 'incomplete' | 'complete' | 'excess';

export function getAnswerStatus(question: Question, answer: Answer = []): AnswerStatus {
  const givenCount = countGivenParts(question, answer);
  if (givenCount === 0) return 'empty';
  if (givenCount > question.correct.length) return 'excess';
  return givenCount < question.correct.length ? 'incomplete' : 'complete';
}

export function toggleOption(question: Question, answer: Answer, key: string): Answer {
  return question.type === 'MC_SINGLE' ? [key] : xor(answer, [key]);
}

/** Sets the gap or digit box at `index`, padding the earlier ones with empty strings. */
export function setAnswerPart(answer: Answer, index: number, value: string): Answer {
  return Array.from({ length: Math.max(answer.length, index + 1) }, (_, partIndex) =>
    partIndex === index ? value : (answer[partIndex] ?? ''),
  );
}

/** Removes `digit` from every box, or enters it in the first empty one. */
export function toggleDigit(answer: Answer, digit: string): Answer {
  if (answer.includes(digit)) return answer.filter((other) => other !== digit);
  return setAnswerPart(answer, answer.includes('') ? answer.indexOf('') : answer.length, digit);
}

/** Returns the sequence that an ORDER list shows: `answer`, or the initial order if untouched. */
export function getVisibleOrder(shuffledQuestion: Question, answer: Answer): Answer {
  return answer.length > 0 ? answer : shuffledQuestion.options.map((option) => option.key);
}
