import { createChoiceQuestion, createTopic } from '../testing/factories';
import {
  listPackViolations,
  listQuestionViolations,
  listTopicViolations,
} from '../testing/violatedRules';

test('rejects a topic without core points', () => {
  expect(listTopicViolations({ corePoints: [] })).toEqual(['missing-core-points']);
});

test('rejects a core point that lists an unknown question', () => {
  const corePoints = [{ point: 'Dauer', questions: ['probation-01', 'probation-99'] }];

  expect(listTopicViolations({ corePoints })).toEqual(['unknown-question']);
});

test('rejects a core point with only HARD questions', () => {
  const question = createChoiceQuestion({ difficulty: 'HARD', points: 3 });

  expect(listQuestionViolations(question)).toEqual(['core-point-level']);
});

test('rejects a pack with too few NORMAL questions under a core point', () => {
  const topic = createTopic({
    questions: [createChoiceQuestion(), createChoiceQuestion({ id: 'probation-02' })],
    corePoints: [{ point: 'Dauer', questions: ['probation-01'] }],
  });

  expect(listPackViolations({ topics: [topic] })).toContain('core-quota');
});
