import { createBlueprint, createChoiceQuestion, createTopic } from '../testing/factories';
import { listPackViolations } from '../testing/violatedRules';

test.each([
  ['free-normal-quota', { minFreeNormalQuestions: 2 }],
  ['free-lesson-quota', { minFreeQuestionsInFreeLessons: 1 }],
  ['unknown-chapter', { freeLessons: [{ chapter: 'gardening' }] }],
  [
    'starter-question-count',
    { starterQuestionCount: 2, starterQuestions: ['probation-01', 'probation-01'] },
  ],
  ['starter-question', { starterQuestionCount: 1, starterQuestions: ['probation-99'] }],
])('reports %s', (rule, overrides) => {
  expect(listPackViolations({ blueprint: createBlueprint(overrides) })).toEqual([rule]);
});

test('rejects a free question of level 4', () => {
  const questions = [createChoiceQuestion({ free: true, difficulty: 'HARD', points: 4 })];

  expect(listPackViolations({ topics: [createTopic({ questions })] })).toEqual(['free-level']);
});

test('rejects a free question that no core point lists', () => {
  expect(listPackViolations({ topics: [createTopic({ corePoints: [] })] })).toContain('free-core');
});

test('rejects a free lesson with only paid questions', () => {
  const blueprint = createBlueprint({
    minQuestionsPerLesson: 1,
    freeLessons: [{ chapter: 'probation', lessonCount: 1 }],
  });
  const topics = [createTopic({ questions: [createChoiceQuestion({ free: false })] })];

  expect(listPackViolations({ blueprint, topics })).toContain('free-lesson-question-quota');
});

const hardQuestion = { id: 'probation-02', difficulty: 'HARD', points: 3 };

test.each([
  ['full', [{ ...hardQuestion, free: false }, { free: true }]],
  ['free', [{ free: false }, { ...hardQuestion, free: true }]],
])('rejects a %s pack that opens with a HARD question', (_, overrides) => {
  const blueprint = createBlueprint({ starterQuestionCount: 1 });
  const topics = [createTopic({ questions: overrides.map(createChoiceQuestion) })];

  expect(listPackViolations({ blueprint, topics })).toContain('opening-question');
});
