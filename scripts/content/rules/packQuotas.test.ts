import {
  createBlueprint,
  createBlueprintTopic,
  createChoiceQuestion,
  createTopic,
} from '../testing/factories';
import { listPackViolations } from '../testing/violatedRules';

test('rejects a blueprint topic without a file', () => {
  const blueprint = createBlueprint({
    topics: [createBlueprintTopic(), createBlueprintTopic({ id: 'assessment' })],
  });

  expect(listPackViolations({ blueprint })).toEqual(['missing-topic']);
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

test('rejects too few HARD questions', () => {
  const blueprint = createBlueprint({ hardQuestionCount: { min: 1, max: 2 } });

  expect(listPackViolations({ blueprint })).toEqual(['hard-quota']);
});

test('rejects too many HARD questions', () => {
  const questions = [createChoiceQuestion({ free: true, difficulty: 'HARD' })];

  expect(listPackViolations({ topics: [createTopic({ questions })] })).toEqual(['hard-quota']);
});
