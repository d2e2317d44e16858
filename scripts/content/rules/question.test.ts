import { createChoiceQuestion, createText } from '../testing/factories';
import { listQuestionViolations } from '../testing/violatedRules';

test.each(['assessment-01', 'probation-1'])('rejects the ID %s in the topic probation', (id) => {
  const question = createChoiceQuestion({ id });

  expect(listQuestionViolations(question)).toEqual(['id-format']);
});

test.each([
  [3, 'NORMAL'],
  [2, 'HARD'],
] as const)('rejects %i points for a %s question', (points, difficulty) => {
  const question = createChoiceQuestion({ points, difficulty });

  expect(listQuestionViolations(question)).toEqual(['points']);
});

test.each([39, 111])('rejects an explanation of %i words', (wordCount) => {
  const question = createChoiceQuestion({ explanation: createText(wordCount) });

  expect(listQuestionViolations(question)).toEqual(['explanation-length']);
});

test.each([40, 110])('accepts an explanation of %i words', (wordCount) => {
  const question = createChoiceQuestion({ explanation: createText(wordCount) });

  expect(listQuestionViolations(question)).toEqual([]);
});
