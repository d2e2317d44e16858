import { createEmptyConcept, createUserConcept } from '../../../test/practicalExamFixture';
import { fullPack } from '../../../test/realPacks';
import { findConceptWarnings } from './conceptWarnings';

const { objective } = createUserConcept();

test('a new Konzept has no warning', () => {
  expect(findConceptWarnings(createEmptyConcept())).toEqual([]);
});

test.each(fullPack.exampleConcepts)('the example $id has no warning', (example) => {
  expect(findConceptWarnings(example)).toEqual([]);
});

test('warns of an unobservable verb', () => {
  const concept = createUserConcept({ objective: { ...objective, behavior: 'Maße kennen' } });

  expect(findConceptWarnings(concept)).toMatchObject([
    { kind: 'unobservableVerb', verb: 'kennen' },
  ]);
});

test('warns of a missing standard', () => {
  const concept = createUserConcept({ objective: { ...objective, standard: ' ' } });

  expect(findConceptWarnings(concept)).toMatchObject([{ kind: 'missingStandard' }]);
});

test('names the usual method for a Lernbereich that the chosen one does not suit', () => {
  const concept = createUserConcept({ learningDomain: 'cognitive', method: 'four-step' });

  expect(findConceptWarnings(concept)).toMatchObject([
    { kind: 'unsuitableMethod', usualMethod: 'teaching-dialogue' },
  ]);
});

test.each([
  [15, []],
  [16, [{ kind: 'overTimeLimit', minutes: 16 }]],
])('%i minutes give the warnings %j', (minutes, expectedWarnings) => {
  const concept = createUserConcept({ phases: [{ title: 'Vortrag', minutes, notes: '' }] });

  expect(findConceptWarnings(concept)).toMatchObject(expectedWarnings);
});
