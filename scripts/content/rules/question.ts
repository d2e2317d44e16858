import { createError, type Finding } from '../finding';
import type { QuestionContext } from '../source/content';
import { countWords } from '../text/words';
import { checkRange } from './checkRange';

const EXPLANATION_WORD_COUNT = { min: 40, max: 110 };

/** An application scores 2 points, or 3 if HARD. Recall and multi-step questions can be either. */
const DIFFICULTY_BY_POINTS = new Map([
  [2, 'NORMAL'],
  [3, 'HARD'],
]);

export function checkIdFormat({ question, topic, location }: QuestionContext): Finding[] {
  if (new RegExp(`^${topic.blueprint.id}-\\d{2,}$`).test(question.id)) return [];
  return [
    createError('id-format', location, `Expected an ID of the form ${topic.blueprint.id}-NN`),
  ];
}

export function checkPoints({ question, location }: QuestionContext): Finding[] {
  const expected = DIFFICULTY_BY_POINTS.get(question.points);
  if (expected === undefined || expected === question.difficulty) return [];
  const message = `${question.points} points require difficulty ${expected}, got ${question.difficulty}`;
  return [createError('points', location, message)];
}

export function checkExplanationLength({ question, location }: QuestionContext): Finding[] {
  return checkRange({
    rule: 'explanation-length',
    location,
    label: 'Explanation word count',
    actual: countWords(question.explanation),
    expected: EXPLANATION_WORD_COUNT,
  });
}
