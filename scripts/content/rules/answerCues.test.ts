import type { Finding } from '../finding';
import type { ChoiceQuestion } from '../source/schemas';
import {
  createChoiceQuestion,
  createContentWithQuestions,
  createOptions,
} from '../testing/factories';
import { checkTopics } from './checkContent';

const LONGEST_IS_CORRECT = ['xxxx', 'xxx', 'xx', 'x'];
const SHORTEST_IS_CORRECT = ['x', 'xx', 'xxx', 'xxxx'];
const NO_CUE = ['aa', 'bb', 'cc', 'dd'];

function createQuestions(length: number, optionTexts: string[]): ChoiceQuestion[] {
  return Array.from({ length }, () =>
    createChoiceQuestion({ options: createOptions(optionTexts) }),
  );
}

function listCueFindings(questions: ChoiceQuestion[]): Finding[] {
  return checkTopics(createContentWithQuestions(...questions)).filter(
    ({ rule }) => rule === 'answer-cue',
  );
}

test.each([
  ['"pick the longest" solves 100.0 %', LONGEST_IS_CORRECT],
  ['"pick the longest" solves 0.0 %', SHORTEST_IS_CORRECT],
  ['"pick the shortest" solves 100.0 %', SHORTEST_IS_CORRECT],
  ['"avoid absolute words" solves 100.0 %', ['heute', 'immer', 'stets', 'nur so']],
])('rejects 200 questions if %s', (message, optionTexts) => {
  expect(listCueFindings(createQuestions(200, optionTexts))).toContainEqual(
    expect.objectContaining({ severity: 'error', message: expect.stringContaining(message) }),
  );
});

test('only warns below 200 questions', () => {
  const findings = listCueFindings(createQuestions(199, LONGEST_IS_CORRECT));

  expect(findings.map((finding) => finding.severity)).toEqual(['warning', 'warning']);
});

test('accepts a solve rate exactly 5 points above chance', () => {
  const questions = [...createQuestions(14, LONGEST_IS_CORRECT), ...createQuestions(196, NO_CUE)];

  expect(listCueFindings(questions)).toEqual([]);
});

test('rejects a solve rate just over 5 points above chance', () => {
  const questions = [...createQuestions(15, LONGEST_IS_CORRECT), ...createQuestions(195, NO_CUE)];

  expect(listCueFindings(questions)).toHaveLength(1);
});
