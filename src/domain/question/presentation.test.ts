import * as fc from 'fast-check';

import { createQuestion } from '../../../test/packFixture';
import { getPrompt, getStemPreview, shuffleQuestion } from './presentation';

const SESSION_IDS = Array.from({ length: 400 }, (_, index) => `session-${index}`);
const getKeys = (question) => question.options.map((option) => option.key);

describe.each(['MC_SINGLE', 'MC_MULTI', 'ORDER', 'CLOZE'])('shuffling %s', (type) => {
  const question = createQuestion({ type });

  test('is stable within a session', () => {
    expect(shuffleQuestion(question, 'session')).toEqual(shuffleQuestion(question, 'session'));
  });

  test('differs between sessions', () => {
    const variants = new Set(
      SESSION_IDS.map((id) => JSON.stringify(shuffleQuestion(question, id))),
    );
    expect(variants.size).toBeGreaterThanOrEqual(6);
  });
});

test('the correct option is about equally often at each index', () => {
  const counts = [0, 0, 0, 0];
  for (const id of SESSION_IDS)
    counts[getKeys(shuffleQuestion(createQuestion(), id)).indexOf('a')] += 1;
  expect(Math.max(...counts) - Math.min(...counts)).toBeLessThan(40);
});

test('an ORDER list never starts solved', () => {
  const question = createQuestion({ type: 'ORDER' });
  fc.assert(
    fc.property(fc.uuid(), (sessionId) => {
      expect(getKeys(shuffleQuestion(question, sessionId))).not.toEqual(question.correct);
    }),
    { numRuns: 500 },
  );
});

test('NUMBERS statements keep their order', () => {
  expect(getKeys(shuffleQuestion(createQuestion({ type: 'NUMBERS' }), 'session'))).toEqual([
    '1',
    '2',
    '3',
    '4',
    '5',
  ]);
});

test('the prompt of a CLOZE question is its first line', () => {
  expect(getPrompt(createQuestion({ type: 'CLOZE', stem: 'Ergänzen Sie.\nEin {{gap}}.' }))).toBe(
    'Ergänzen Sie.',
  );
});

test('a stem preview shows no gap marker', () => {
  expect(getStemPreview(createQuestion({ stem: 'Ergänzen Sie.\nEin {{gap}} Wort' }))).toBe(
    'Ergänzen Sie. Ein … Wort',
  );
});
