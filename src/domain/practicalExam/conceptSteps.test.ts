import { createEmptyConcept, createUserConcept } from '../../../test/practicalExamFixture';
import { fullPack } from '../../../test/realPacks';
import { CONCEPT_STEPS, findClosestExample, findIncompleteSteps } from './conceptSteps';

test('every step of a new Konzept is incomplete', () => {
  expect(findIncompleteSteps(createEmptyConcept())).toEqual(CONCEPT_STEPS);
});

test('white space does not complete a step', () => {
  expect(findIncompleteSteps(createUserConcept({ assessment: ' \n\u00a0' }))).toEqual([
    'assessment',
  ]);
});

test.each(fullPack.exampleConcepts)('the example $id is complete', (example) => {
  expect(findIncompleteSteps(example)).toEqual([]);
});

test('the closest example has the format and the method of the Konzept', () => {
  const choice = { format: 'presentation', method: 'guided-discovery' } as const;

  expect(findClosestExample(fullPack.exampleConcepts, createEmptyConcept(choice))).toMatchObject(
    choice,
  );
});
