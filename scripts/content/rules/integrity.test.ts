import {
  createChoiceQuestion,
  createClozeQuestion,
  createOrderQuestion,
} from '../testing/factories';
import { listQuestionViolations } from '../testing/violatedRules';

test('rejects two questions with the same ID', () => {
  const questions = [
    createChoiceQuestion({ id: 'probation-07' }),
    createOrderQuestion({ id: 'probation-07' }),
  ];

  expect(listQuestionViolations(...questions)).toEqual(['duplicate-id']);
});

test('rejects an undefined scenario key', () => {
  const question = createChoiceQuestion({ scenario: 'bakery' });

  expect(listQuestionViolations(question)).toEqual(['unknown-scenario']);
});

test.each(['{{months}}', '{{form}} {{months}}', '{{months}} {{form}} {{extra}}'])(
  'rejects the markers %s for the gaps months and form',
  (markers) => {
    const question = createClozeQuestion({ stem: `Ergänzen Sie.\n${markers}` });

    expect(listQuestionViolations(question)).toEqual(['gap-markers']);
  },
);

test('rejects two gaps with the same ID', () => {
  const question = createClozeQuestion({
    stem: 'Ergänzen Sie.\n{{months}} bis {{months}}',
    gaps: [
      { id: 'months', answer: '1' },
      { id: 'months', answer: '4' },
    ],
  });

  expect(listQuestionViolations(question)).toEqual(['duplicate-gap-id']);
});

test('rejects a gap answer that is not among its choices', () => {
  const question = createClozeQuestion({
    gaps: [
      { id: 'months', answer: '4', choices: ['1', '2', '3'] },
      { id: 'form', answer: 'schriftlich' },
    ],
  });

  expect(listQuestionViolations(question)).toEqual(['gap-answer']);
});
