import { formatFinding } from '../finding';
import { createText, createTexts } from '../testing/createText';
import {
  createChoiceQuestion,
  createClozeQuestion,
  createContent,
  createContentWithQuestions,
  createOptions,
  createOrderQuestion,
} from '../testing/factories';
import { listQuestionViolations } from '../testing/violatedRules';
import { checkPack, checkTopics } from './checkContent';

test('valid content has no findings', () => {
  const content = createContent();

  expect([...checkTopics(content), ...checkPack(content)]).toEqual([]);
});

test.each([
  createChoiceQuestion({ type: 'MC_MULTI', options: createOptions(createTexts(6), 4) }),
  createChoiceQuestion({ type: 'NUMBERS', options: createOptions(createTexts(8), 5) }),
  createOrderQuestion(),
  createClozeQuestion(),
])('accepts a valid $type question', (question) => {
  expect(listQuestionViolations(question)).toEqual([]);
});

test('a finding names the file, the line, the question ID, the rule and the cause', () => {
  const content = createContentWithQuestions(createChoiceQuestion({ explanation: createText(3) }));

  expect(checkTopics(content).map(formatFinding)).toEqual([
    'error topics/probation.yaml:1 (probation-01) [explanation-length] Explanation word count is 3, expected 25 to 110',
  ]);
});
