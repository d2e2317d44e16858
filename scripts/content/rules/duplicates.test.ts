import { createChapter, createLesson, createPages, createTerm } from '../testing/courseFactories';
import { createText, createTexts } from '../testing/createText';
import { createChoiceQuestion, createOptions, createTopic } from '../testing/factories';
import {
  listQuestionViolations,
  listTopicViolations,
  listViolations,
} from '../testing/violatedRules';

test('rejects a question that differs from another in a name and one option', () => {
  const stem = createText(10);
  const sharedTexts = createTexts(3);
  const original = createChoiceQuestion({
    stem: `Jana ${stem}`,
    options: createOptions([...sharedTexts, createText(4)]),
  });
  const duplicate = createChoiceQuestion({
    id: 'probation-02',
    stem: `Emre ${stem}`,
    options: createOptions([...sharedTexts, createText(4)]),
  });

  expect(listQuestionViolations(original, duplicate)).toEqual(['similar-question']);
});

test('rejects equal options in another order', () => {
  const texts = ['24 Tage', '25 Tage', '27 Tage', '30 Tage'];
  const original = createChoiceQuestion({ options: createOptions(texts) });
  const duplicate = createChoiceQuestion({
    id: 'probation-02',
    options: createOptions(texts.toReversed()),
  });

  expect(listQuestionViolations(original, duplicate)).toEqual(['equal-option-set']);
});

test('rejects a scenario that differs from another in a name', () => {
  const text = createText(25);
  const scenarios = { bakery: `Jana ${text}`, garage: `Emre ${text}` };
  const questions = [
    createChoiceQuestion({ scenario: 'bakery' }),
    createChoiceQuestion({ id: 'probation-02', scenario: 'garage' }),
  ];

  expect(listTopicViolations({ scenarios, questions })).toEqual(['similar-scenario']);
});

test('rejects a sentence that occurs in two explanations', () => {
  const sentence = 'Nach § 22 Abs. 1 gilt z. B. am 1. August keine Frist.';
  const original = createChoiceQuestion({ explanation: `${sentence} Denn ${createText(25)}` });
  const duplicate = createChoiceQuestion({
    id: 'probation-02',
    explanation: `${sentence} Denn ${createText(25)}`,
  });

  expect(listQuestionViolations(original, duplicate)).toEqual(['repeated-sentence']);
});

test('rejects a repeated rationale, however short', () => {
  const options = [
    ...createOptions(createTexts(2)),
    { text: createText(4), rationale: 'Das ist falsch.' },
    { text: createText(4), rationale: 'Das ist falsch.' },
  ];

  expect(listQuestionViolations(createChoiceQuestion({ options }))).toEqual(['repeated-sentence']);
});

test('accepts a repeated formulaic stem', () => {
  const stem = 'Welche der folgenden Aussagen treffen auf diesen Fall zu?';
  const original = createChoiceQuestion({ stem });
  const duplicate = createChoiceQuestion({ id: 'probation-02', stem });

  expect(listQuestionViolations(original, duplicate)).toEqual([]);
});

test('accepts a scenario that serves two questions', () => {
  const scenarios = { bakery: createText(25) };
  const questions = [
    createChoiceQuestion({ scenario: 'bakery' }),
    createChoiceQuestion({ id: 'probation-02', scenario: 'bakery' }),
  ];

  expect(listTopicViolations({ scenarios, questions })).toEqual([]);
});

describe('a sentence of an explanation', () => {
  const sentence = `${createText(25)}.`;
  const question = createChoiceQuestion({ explanation: sentence });
  const topics = [createTopic({ questions: [question] })];

  test('must not occur in a lesson', () => {
    const pages = createPages({ kind: 'paragraph', text: `**${sentence}**` });
    const lessons = [createLesson({ pages }), createLesson({ id: 'probation-notice' })];

    expect(listViolations({ topics, chapters: [createChapter({ lessons })] })).toEqual([
      'repeated-sentence',
    ]);
  });

  test('may be a definition', () => {
    const chapter = createChapter({ glossary: [createTerm({ definition: sentence })] });

    expect(listViolations({ topics, chapters: [chapter] })).toEqual([]);
  });

  test('may be a takeaway', () => {
    expect(listQuestionViolations({ ...question, takeaway: sentence })).toEqual([]);
  });
});
