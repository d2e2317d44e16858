import { createText } from '../testing/createText';
import { createChoiceQuestion } from '../testing/factories';
import { listQuestionViolations } from '../testing/violatedRules';

test.each(['assessment-01', 'probation-1'])('rejects the ID %s in the topic probation', (id) => {
  const question = createChoiceQuestion({ id });

  expect(listQuestionViolations(question)).toEqual(['id-format']);
});

function createExplanation(wordCount: number): string {
  return `${createText(10)}\n\n${createText(wordCount - 10)}`;
}

test.each([
  [1, 'HARD'],
  [2, 'HARD'],
  [3, 'NORMAL'],
  [4, 'NORMAL'],
] as const)('rejects %i points for a %s question', (points, difficulty) => {
  const question = createChoiceQuestion({ points, difficulty });

  expect(listQuestionViolations(question)).toContain('points');
});

test.each([24, 111])('rejects an explanation of %i words', (wordCount) => {
  const question = createChoiceQuestion({ explanation: createExplanation(wordCount) });

  expect(listQuestionViolations(question)).toEqual(['explanation-length']);
});

test.each([25, 110])('accepts an explanation of %i words', (wordCount) => {
  const question = createChoiceQuestion({ explanation: createExplanation(wordCount) });

  expect(listQuestionViolations(question)).toEqual([]);
});

test('rejects an explanation of 40 words in one paragraph', () => {
  const question = createChoiceQuestion({ explanation: `${createText(20)}\n${createText(20)}` });

  expect(listQuestionViolations(question)).toEqual(['explanation-paragraphs']);
});

test.each([
  ['missing-takeaway', undefined],
  ['takeaway-length', createText(26)],
  ['takeaway-sentences', 'Sie dauert vier Monate. Das ist die Grenze.'],
  ['takeaway-name', 'Frau Brandt darf kündigen.'],
])('reports %s', (rule, takeaway) => {
  const question = createChoiceQuestion({ stem: 'Was darf Frau Brandt?', takeaway });

  expect(listQuestionViolations(question)).toEqual([rule]);
});
