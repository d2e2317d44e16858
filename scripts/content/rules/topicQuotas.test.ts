import { createBlueprintTopic, createChoiceQuestion } from '../testing/factories';
import { listTopicViolations } from '../testing/violatedRules';

test('rejects a topic that is 4 questions short', () => {
  const blueprint = createBlueprintTopic({ questionCount: 5 });

  expect(listTopicViolations({ blueprint })).toEqual(['topic-quota']);
});

test('accepts a topic that is 3 questions short', () => {
  const blueprint = createBlueprintTopic({ questionCount: 4 });

  expect(listTopicViolations({ blueprint })).toEqual([]);
});

test('rejects a topic that lacks a required subject', () => {
  const blueprint = createBlueprintTopic({ subjects: [['Teilzeit']] });

  expect(listTopicViolations({ blueprint })).toEqual(['subject-quota']);
});

test('finds the keyword of a subject inside a compound word', () => {
  const blueprint = createBlueprintTopic({ subjects: [['Verkürz']] });
  const questions = [createChoiceQuestion({ stem: 'Wer beantragt die Ausbildungsverkürzung?' })];

  expect(listTopicViolations({ blueprint, questions })).toEqual([]);
});
