import { createText } from '../testing/createText';
import { createBlueprintTopic, createChoiceQuestion } from '../testing/factories';
import { listTopicViolations } from '../testing/violatedRules';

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
