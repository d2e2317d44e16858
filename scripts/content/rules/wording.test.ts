import { createText, createTexts } from '../testing/createText';
import { createChoiceQuestion, createOptions, createOrderQuestion } from '../testing/factories';
import { listQuestionViolations } from '../testing/violatedRules';

test.each(['Antwort B', 'Option (3)', 'die letzte Aussage', 'die beiden ersten Antworten'])(
  'rejects the position reference "%s"',
  (phrase) => {
    const question = createChoiceQuestion({ explanation: `${createText(25)} ${phrase}` });

    expect(listQuestionViolations(question)).toEqual(['position-reference']);
  },
);

test.each(['die Antwort fällt knapp aus', 'die erste Abmahnung', 'seine erste Antwort'])(
  'accepts the phrase "%s"',
  (phrase) => {
    const question = createChoiceQuestion({ explanation: `${createText(25)} ${phrase}` });

    expect(listQuestionViolations(question)).toEqual([]);
  },
);

test('accepts a position reference in NUMBERS', () => {
  const question = createChoiceQuestion({
    type: 'NUMBERS',
    options: createOptions(createTexts(5), 2),
    explanation: `${createText(25)} Aussage 3`,
  });

  expect(listQuestionViolations(question)).toEqual([]);
});

test.each(['Keine der genannten Stellen', 'Alle Antworten sind richtig.'])(
  'rejects the option "%s"',
  (text) => {
    const question = createChoiceQuestion({
      type: 'NUMBERS',
      options: createOptions([text, ...createTexts(4)], 2),
    });

    expect(listQuestionViolations(question)).toEqual(['catch-all-option']);
  },
);

test.each(['Zuerst begrüßen', 'Das Ergebnis abschließend bewerten'])(
  'rejects the item "%s"',
  (item) => {
    const question = createOrderQuestion({ items: [item, ...createTexts(3)] });

    expect(listQuestionViolations(question)).toEqual(['sequence-hint']);
  },
);

test.each(['Welche zwei Aussagen treffen zu?', 'Tragen Sie die Ziffern ein.'])(
  'rejects the stem "%s"',
  (stem) => {
    const question = createChoiceQuestion({
      type: 'NUMBERS',
      options: createOptions(createTexts(5), 2),
      stem,
    });

    expect(listQuestionViolations(question)).toEqual(['answer-instruction']);
  },
);
