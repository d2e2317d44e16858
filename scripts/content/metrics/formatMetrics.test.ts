import type { Content } from '../source/content';
import { createTexts } from '../testing/createText';
import {
  createChoiceQuestion,
  createContentWithQuestions,
  createOptions,
} from '../testing/factories';
import { formatMetrics, formatSolvedQuestions } from './formatMetrics';

function createMultiAnswerContent(optionTexts: string[]): Content {
  return createContentWithQuestions(
    createChoiceQuestion({
      type: 'MC_MULTI',
      difficulty: 'HARD',
      options: createOptions(optionTexts, 2),
    }),
  );
}

test('counts all, scenario, HARD and free questions per type', () => {
  expect(formatMetrics(createMultiAnswerContent(createTexts(5)))).toMatch(
    /^MC_MULTI +1 +0 +1 +0$/m,
  );
});

test('prints the solve rate beside the chance of guessing 2 of 5', () => {
  const content = createMultiAnswerContent(['aaa', 'bb', 'c', 'd', 'e']);

  expect(formatMetrics(content)).toContain('pick the longest: 100.0 % (chance 10.0 %)');
});

test('counts a tie between a correct and a wrong option as half solved', () => {
  const content = createMultiAnswerContent(['aaa', 'bb', 'cc', 'd', 'e']);

  expect(formatMetrics(content)).toContain('pick the longest: 50.0 %');
});

test('prints the correct ratio of the options with a hedge', () => {
  const content = createMultiAnswerContent(['in der Regel', 'b', 'meistens', 'd', 'e']);

  expect(formatMetrics(content)).toContain('with hedge: 50 % of 2');
});

test('lists the IDs that each strategy solves', () => {
  const content = createMultiAnswerContent(['aaa', 'bb', 'c', 'd', 'e']);

  expect(formatSolvedQuestions(content)).toContain(
    'pick the longest: probation-01\n  pick the shortest: none',
  );
});
