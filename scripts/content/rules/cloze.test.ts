import { createTexts } from '../testing/createText';
import { createClozeQuestion } from '../testing/factories';
import { listQuestionViolations } from '../testing/violatedRules';

test('rejects a gap in the instruction line', () => {
  const question = createClozeQuestion({
    stem: 'Es sind {{months}} Monate.\nDie Form ist {{form}}.',
  });

  expect(listQuestionViolations(question)).toEqual(['cloze-instruction']);
});

test.each(['in Textform', '4,5', '1.000'])('rejects the typed answer %s', (answer) => {
  const question = createClozeQuestion({
    gaps: [
      { id: 'months', answer: '4' },
      { id: 'form', answer },
    ],
  });

  expect(listQuestionViolations(question)).toEqual(['typed-gap']);
});

test('accepts a typed word with an umlaut', () => {
  const question = createClozeQuestion({
    gaps: [
      { id: 'months', answer: '4' },
      { id: 'form', answer: 'mündlich' },
    ],
  });

  expect(listQuestionViolations(question)).toEqual([]);
});

test.each([2, 7])('rejects a dropdown with %i choices', (choiceCount) => {
  const question = createClozeQuestion({
    gaps: [
      { id: 'months', answer: '4' },
      { id: 'form', answer: 'formlos', choices: ['formlos', ...createTexts(choiceCount - 1)] },
    ],
  });

  expect(listQuestionViolations(question)).toEqual(['choice-count']);
});

test('rejects a repeated choice', () => {
  const question = createClozeQuestion({
    gaps: [
      { id: 'months', answer: '4' },
      { id: 'form', answer: 'formlos', choices: ['formlos', 'mündlich', 'mündlich'] },
    ],
  });

  expect(listQuestionViolations(question)).toEqual(['duplicate-choice']);
});

test('reports a choice of 46 characters', () => {
  const question = createClozeQuestion({
    gaps: [
      { id: 'months', answer: '4' },
      { id: 'form', answer: 'formlos', choices: ['formlos', 'mündlich', 'x'.repeat(46)] },
    ],
  });

  expect(listQuestionViolations(question)).toEqual(['choice-length']);
});
