import * as fc from 'fast-check';

import { createUserConcept, rateExaminerCards } from '../../../test/practicalExamFixture';
import { fullPack } from '../../../test/realPacks';
import { EXAM_FORMATS, LEARNING_DOMAINS, TRAINING_METHODS } from '../../schemas/practicalExam';
import { createSeededRandom } from '../../utils/random';
import { drawConversation, sortExaminerQuestions, type DrawContext } from './conversation';

const { examinerQuestions } = fullPack;

function createContext(overrides: Partial<DrawContext> = {}): DrawContext {
  return {
    concept: createUserConcept(),
    cardStates: {},
    today: '2027-01-08',
    random: createSeededRandom('seed'),
    ...overrides,
  };
}

const drawArbitrary = fc
  .record({
    seed: fc.string(),
    format: fc.constantFrom(...EXAM_FORMATS),
    method: fc.constantFrom(...TRAINING_METHODS),
    learningDomain: fc.constantFrom(...LEARNING_DOMAINS),
  })
  .map(({ seed, ...choices }) => {
    const concept = createUserConcept(choices);
    const context = createContext({ concept, random: createSeededRandom(seed) });
    return { concept, questions: drawConversation(examinerQuestions, context) };
  });

test('a conversation has ten different questions', () => {
  fc.assert(
    fc.property(drawArbitrary, ({ questions }) => {
      expect(new Set(questions).size).toBe(10);
    }),
  );
});

test("the first question is on the Konzept's method", () => {
  fc.assert(
    fc.property(drawArbitrary, ({ concept, questions }) => {
      expect(questions[0]!.methods).toContain(concept.method);
    }),
  );
});

test("one of the first four questions is on the Konzept's Lernbereich", () => {
  fc.assert(
    fc.property(drawArbitrary, ({ concept, questions }) => {
      const domains = questions.slice(0, 4).flatMap(({ learningDomains }) => learningDomains);
      expect(domains).toContain(concept.learningDomain);
    }),
  );
});

test.each([
  ['method', 'methods'],
  ['learningDomain', 'learningDomains'],
  ['format', 'formats'],
])('no question assumes another %s', (fieldName, listName) => {
  fc.assert(
    fc.property(drawArbitrary, ({ concept, questions }) => {
      const restrictedQuestions = questions.filter((question) => question[listName].length > 0);
      expect(
        restrictedQuestions.filter((question) => !question[listName].includes(concept[fieldName])),
      ).toEqual([]);
    }),
  );
});

describe('without a Konzept', () => {
  const questions = drawConversation(examinerQuestions, createContext({ concept: undefined }));

  test('every question is general', () => {
    expect(
      questions.flatMap(({ methods, learningDomains, formats }) => [
        ...methods,
        ...learningDomains,
        ...formats,
      ]),
    ).toEqual([]);
  });

  test('each question has another subject', () => {
    expect(new Set(questions.map(({ subject }) => subject)).size).toBe(10);
  });

  test('the next conversation repeats no known question', () => {
    const { cardStates } = rateExaminerCards(questions, new Date('2027-01-08T10:00:00'));
    const nextQuestions = drawConversation(
      examinerQuestions,
      createContext({ concept: undefined, cardStates }),
    );

    expect(nextQuestions.filter((question) => questions.includes(question))).toEqual([]);
  });
});

test('a subject starts with the questions that fit the Konzept', () => {
  const onOtherMethod = examinerQuestions.find(
    ({ methods }) => methods[0] === 'appraisal-meeting',
  )!;
  const onOwnMethod = examinerQuestions.find(({ methods }) => methods[0] === 'four-step')!;

  expect(
    sortExaminerQuestions([onOtherMethod, onOwnMethod], createContext({ random: () => 0 })),
  ).toEqual([onOwnMethod, onOtherMethod]);
});
