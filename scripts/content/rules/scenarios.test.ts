import { createPacks } from '../pack/createPacks';
import { createManifest } from '../published/manifest';
import { createText } from '../testing/createText';
import {
  createBlueprintTopic,
  createChoiceQuestion,
  createContent,
  createTopic,
} from '../testing/factories';
import { listPackViolations, listTopicViolations, listViolations } from '../testing/violatedRules';
import { checkSelection } from './checkContent';

test.each([
  ['HF3', 19],
  ['HF3', 61],
  ['CROSS', 39],
  ['CROSS', 151],
] as const)('rejects a %s scenario of %i words', (field, wordCount) => {
  const violations = listTopicViolations({
    blueprint: createBlueprintTopic({ field }),
    scenarios: { bakery: createText(wordCount) },
    questions: [createChoiceQuestion({ scenario: 'bakery' })],
  });

  expect(violations).toEqual(['scenario-length']);
});

test('rejects a scenario that no question uses', () => {
  const scenarios = { bakery: createText(40) };

  expect(listTopicViolations({ scenarios })).toEqual(['unused-scenario']);
});

test('rejects a CROSS question without a scenario', () => {
  const blueprint = createBlueprintTopic({ field: 'CROSS' });

  expect(listTopicViolations({ blueprint })).toEqual(['missing-scenario']);
});

function createCaseTopic(wordCount: number) {
  return createTopic({
    scenarios: { bakery: createText(wordCount) },
    questions: [createChoiceQuestion({ scenario: 'bakery' })],
  });
}

test.each([
  [90, []],
  [91, ['scenario-length']],
])('a published scenario of %i words violates %j', (wordCount, expected) => {
  const topics = [createCaseTopic(wordCount)];
  const manifests = [createManifest(createPacks(createContent({ topics })))];

  expect(listViolations({ topics, manifests })).toEqual(expected);
});

test('rejects a question between two questions of one scenario', () => {
  const questions = ['bakery', undefined, 'bakery'].map((scenario, index) =>
    createChoiceQuestion({ id: `probation-0${index}`, scenario }),
  );

  expect(listTopicViolations({ scenarios: { bakery: createText(20) }, questions })).toEqual([
    'scenario-adjacency',
  ]);
});

test('a case of one question is a warning for selected topics', () => {
  const content = createContent({ topics: [createCaseTopic(20)] });

  expect(checkSelection(content)).toMatchObject([{ rule: 'case-size', severity: 'warning' }]);
});

test('a case of one question fails the check of the whole pack', () => {
  expect(listPackViolations({ topics: [createCaseTopic(20)] })).toContain('case-size');
});
