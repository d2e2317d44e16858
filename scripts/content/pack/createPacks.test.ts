import { formatSectionCitation } from '../../../src/domain/content/legalReference';
import type { Question } from '../../../src/schemas/question';
import type { SourceQuestion } from '../source/schemas';
import { createTexts } from '../testing/createText';
import {
  createBlueprintTopic,
  createChoiceQuestion,
  createClozeQuestion,
  createContent,
  createContentWithQuestions,
  createLaw,
  createOptions,
  createOrderQuestion,
  createTopic,
} from '../testing/factories';
import { createPacks } from './createPacks';

function buildQuestion(question: SourceQuestion): Question | undefined {
  return createPacks(createContentWithQuestions(question)).full.questions[0];
}

test.each([
  ['MC_MULTI', ['d', 'e']],
  ['NUMBERS', ['4', '5']],
] as const)('the keys of the last two of five %s options are %j', (type, expectedKeys) => {
  const options = createOptions(createTexts(5), 2).toReversed();

  expect(buildQuestion(createChoiceQuestion({ type, options }))?.correct).toEqual(expectedKeys);
});

test('the key of ORDER is the source sequence', () => {
  expect(buildQuestion(createOrderQuestion())?.correct).toEqual(['a', 'b', 'c', 'd']);
});

test('the key of CLOZE is the answer of each gap', () => {
  expect(buildQuestion(createClozeQuestion())?.correct).toEqual(['4', 'schriftlich']);
});

test('replaces a scenario key with its text', () => {
  const topic = createTopic({
    scenarios: { bakery: 'Sie bilden aus.' },
    questions: [createChoiceQuestion({ scenario: 'bakery' })],
  });

  const pack = createPacks(createContent({ topics: [topic] })).full;

  expect(pack.questions[0]?.scenario).toBe('Sie bilden aus.');
});

test('sorts legal summaries by relevance, law name and section number', () => {
  const expected = ['§ 7 BBiG', '§ 7a BBiG', '§ 20 BBiG', '§ 3 AEVO', '§ 1 AGG', '§ 3 ArbZG'];
  const content = createContent({
    topics: [
      createTopic({ questions: [createChoiceQuestion({ legalRefs: expected.toReversed() })] }),
    ],
    laws: [
      createLaw('ArbZG', ['§ 3']),
      createLaw('AGG', ['§ 1']),
      createLaw('AEVO', ['§ 3']),
      createLaw('BBiG', ['§ 20', '§ 7a', '§ 7']),
    ],
  });

  expect(createPacks(content).full.legalSummaries.map(formatSectionCitation)).toEqual(expected);
});

describe('the free pack', () => {
  const freeTopic = createTopic();
  const paidTopic = createTopic({
    blueprint: createBlueprintTopic({ id: 'assessment', questionCount: 3 }),
    questions: [createChoiceQuestion({ id: 'assessment-01', legalRefs: ['§ 16 BBiG'] })],
  });
  const content = createContent({
    topics: [freeTopic, paidTopic],
    laws: [createLaw('BBiG', ['§ 16', '§ 20'])],
  });
  const pack = createPacks(content).free;

  test('has only the free questions', () => {
    expect(pack.questions.map((question) => question.id)).toEqual(['probation-01']);
  });

  test('lists every topic with its count in the full pack', () => {
    expect(pack.topics).toMatchObject([
      { id: 'probation', fullQuestionCount: 1 },
      { id: 'assessment', fullQuestionCount: 1 },
    ]);
  });

  test('has only the topic summaries of its questions', () => {
    expect(pack.topics.map((topic) => topic.summary)).toEqual([freeTopic.summary, []]);
  });

  test('has only the legal summaries of its questions', () => {
    expect(pack.legalSummaries.map(formatSectionCitation)).toEqual(['§ 20 BBiG']);
  });
});
