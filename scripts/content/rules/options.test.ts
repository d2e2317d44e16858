import { createText, createTexts } from '../testing/createText';
import {
  createChoiceQuestion,
  createClozeQuestion,
  createOptions,
  createOrderQuestion,
} from '../testing/factories';
import { listQuestionViolations } from '../testing/violatedRules';

test.each([
  ['MC_SINGLE', 3, 1],
  ['MC_SINGLE', 6, 1],
  ['MC_MULTI', 4, 2],
  ['MC_MULTI', 7, 2],
  ['NUMBERS', 4, 2],
  ['NUMBERS', 9, 2],
] as const)('rejects %s with %i options', (type, optionCount, correctCount) => {
  const question = createChoiceQuestion({
    type,
    options: createOptions(createTexts(optionCount), correctCount),
  });

  expect(listQuestionViolations(question)).toEqual(['option-count']);
});

test.each([3, 8])('rejects ORDER with %i items', (itemCount) => {
  const question = createOrderQuestion({ items: createTexts(itemCount) });

  expect(listQuestionViolations(question)).toEqual(['option-count']);
});

test('rejects CLOZE with one gap', () => {
  const question = createClozeQuestion({
    stem: 'Ergänzen Sie.\n{{months}}',
    gaps: [{ id: 'months', answer: '4' }],
  });

  expect(listQuestionViolations(question)).toEqual(['option-count']);
});

test.each([
  ['MC_SINGLE', 0],
  ['MC_SINGLE', 2],
  ['MC_MULTI', 1],
  ['MC_MULTI', 5],
  ['NUMBERS', 1],
] as const)('rejects %s with %i correct options', (type, correctCount) => {
  const question = createChoiceQuestion({
    type,
    options: createOptions(createTexts(5), correctCount),
  });

  expect(listQuestionViolations(question)).toEqual(['correct-count']);
});

test('rejects a repeated option', () => {
  const question = createChoiceQuestion({
    options: createOptions(['1 Tag', '2 Std', '3 Std', '3 Std']),
  });

  expect(listQuestionViolations(question)).toEqual(['duplicate-option']);
});

test('reports an option of 21 words', () => {
  const question = createChoiceQuestion({
    type: 'NUMBERS',
    options: createOptions([createText(21), ...createTexts(4)], 2),
  });

  expect(listQuestionViolations(question)).toEqual(['option-length']);
});

test('reports an item of 101 characters', () => {
  const question = createOrderQuestion({ items: ['x'.repeat(101), ...createTexts(3)] });

  expect(listQuestionViolations(question)).toEqual(['item-length']);
});

test('rejects a wrong option without a rationale', () => {
  const question = createChoiceQuestion({
    options: [...createOptions(createTexts(3)), { text: createText(4) }],
  });

  expect(listQuestionViolations(question)).toEqual(['missing-rationale']);
});

test('rejects a correct option with a rationale', () => {
  const question = createChoiceQuestion({
    options: [
      ...createOptions(createTexts(3), 0),
      { text: createText(4), correct: true, rationale: 'Das stimmt.' },
    ],
  });

  expect(listQuestionViolations(question)).toEqual(['unexpected-rationale']);
});

test('reports a rationale of two sentences', () => {
  const question = createChoiceQuestion({
    options: [
      ...createOptions(createTexts(3)),
      { text: createText(4), rationale: 'Das galt früher. Heute nicht.' },
    ],
  });

  expect(listQuestionViolations(question)).toEqual(['rationale-length']);
});
