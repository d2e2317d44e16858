import {
  createBlueprint,
  createBlueprintTopic,
  createChoiceQuestion,
  createTopic,
} from '../testing/factories';
import { listPackViolations } from '../testing/violatedRules';

test('rejects a blueprint topic without its files', () => {
  const blueprint = createBlueprint({
    topics: [createBlueprintTopic(), createBlueprintTopic({ id: 'assessment' })],
  });

  expect(listPackViolations({ blueprint })).toEqual(['missing-topic', 'missing-chapter']);
});

test('rejects one question too many in a field', () => {
  const questions = [createChoiceQuestion({ free: true }), createChoiceQuestion()];

  expect(listPackViolations({ topics: [createTopic({ questions })] })).toEqual(['field-quota']);
});

test('rejects too few free questions in a field', () => {
  const questions = [createChoiceQuestion({ free: false })];

  expect(listPackViolations({ topics: [createTopic({ questions })] })).toEqual([
    'free-field-quota',
  ]);
});

test('rejects a type count outside the tolerance', () => {
  const blueprint = createBlueprint({
    typeCounts: { MC_SINGLE: 1, MC_MULTI: 0, ORDER: 2, NUMBERS: 0, CLOZE: 0 },
    typeCountTolerance: 1,
  });

  expect(listPackViolations({ blueprint })).toEqual(['type-quota']);
});

test('rejects a type with too few free questions', () => {
  const blueprint = createBlueprint({ minFreeQuestionsPerType: 1 });

  expect(listPackViolations({ blueprint })).toContain('free-type-quota');
});

test('rejects too few questions with a scenario', () => {
  const blueprint = createBlueprint({ minQuestionsWithScenario: 1 });

  expect(listPackViolations({ blueprint })).toEqual(['scenario-quota']);
});

test.each([
  { level: 1, min: 0, max: 0 },
  { level: 2, min: 1, max: 2 },
])('rejects a level $level count outside $min to $max', (levelCount) => {
  const blueprint = createBlueprint({ levelCounts: [levelCount] });

  expect(listPackViolations({ blueprint })).toEqual(['level-quota']);
});

test.each([
  ['minGlossaryTerms', 'term-quota'],
  ['minKeyFigures', 'key-figure-quota'],
  ['minExaminerQuestions', 'examiner-question-quota'],
  ['minExampleConcepts', 'example-quota'],
])('rejects a count below %s', (key, rule) => {
  expect(listPackViolations({ blueprint: createBlueprint({ [key]: 1 }) })).toEqual([rule]);
});

test('rejects NORMAL questions whose median length exceeds the limit', () => {
  const blueprint = createBlueprint({ maxNormalMedianWordCount: 21 });

  expect(listPackViolations({ blueprint })).toEqual(['normal-length']);
});
