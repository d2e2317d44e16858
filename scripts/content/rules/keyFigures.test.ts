import { createKeyFigure } from '../testing/courseFactories';
import { createText } from '../testing/createText';
import { listChapterViolations } from '../testing/violatedRules';

const keyFigure = createKeyFigure();

test.each([
  ['key-figure-label-length', { label: 'x'.repeat(51) }],
  ['key-figure-answer-length', { answer: 'x'.repeat(33) }],
  ['key-figure-note-length', { note: createText(21) }],
  ['citation-grammar', { legalRef: 'BBiG § 20' }],
  ['duplicate-id', { id: keyFigure.id }],
  ['equal-question', { question: keyFigure.question }],
])('reports %s', (rule, overrides) => {
  const keyFigures = [keyFigure, createKeyFigure({ id: 'notice-period', ...overrides })];

  expect(listChapterViolations({ keyFigures })).toEqual([rule]);
});
