import * as fc from 'fast-check';

import type { RichText } from '../../../src/schemas/richText';
import { createTerm } from '../testing/courseFactories';
import { parseEmphasis } from '../text/emphasis';
import { createTermFinder, createTermLinker } from './termLinks';

const TERMS = [
  createTerm({ id: 'probezeit', term: 'Probezeit', lesson: 'first' }),
  createTerm({ id: 'nachweis', term: 'Nachweis', aliases: ['Berichtsheft'], lesson: 'first' }),
  createTerm({ id: 'jav', term: 'JAV', lesson: 'first' }),
  createTerm({ id: 'eignung', term: 'Eignung', lesson: 'first' }),
  createTerm({ id: 'fachliche-eignung', term: 'Fachliche Eignung', lesson: 'second' }),
  createTerm({ id: 'ausbilder', term: 'Ausbilder', lesson: 'first', linked: false }),
  createTerm({ id: 'zeugnis', term: 'Zeugnis', lesson: 'locked' }),
];
const findTerms = createTermFinder(TERMS, new Set(['first', 'second']));

function formatMarks({ text, marks }: RichText): string[] {
  return marks.map(({ start, end, termId }) => `${text.slice(start, end)}>${termId ?? 'emphasis'}`);
}

function listMarks(source: string, ownLessonId?: string): string[] {
  return formatMarks(createTermLinker(findTerms, ownLessonId)(parseEmphasis(source)));
}

test('links an inflected alias to its term', () => {
  expect(listMarks('Prüfe die Berichtshefte.')).toEqual(['Berichtshefte>nachweis']);
});

test('links the longest match', () => {
  expect(listMarks('Ihr fehlt die fachliche Eignung.')).toEqual([
    'fachliche Eignung>fachliche-eignung',
  ]);
});

test('links a term once per text', () => {
  expect(listMarks('Das Berichtsheft ist der Nachweis.')).toEqual(['Berichtsheft>nachweis']);
});

test('links a term once over the texts of a page', () => {
  const linkTerms = createTermLinker(findTerms);
  linkTerms(parseEmphasis('Die Probezeit beginnt.'));

  expect(linkTerms(parseEmphasis('Die Probezeit endet.')).marks).toEqual([]);
});

test('links at most three terms per text', () => {
  expect(listMarks('Probezeit, Nachweis, JAV und Eignung')).toHaveLength(3);
});

test('does not link a term with `linked: false`', () => {
  expect(listMarks('Der Ausbilder hilft.')).toEqual([]);
});

test('does not link a term that the pack lacks', () => {
  expect(listMarks('Das Zeugnis fehlt.')).toEqual([]);
});

test('links neither a term nor a part of it in its own lesson', () => {
  expect(listMarks('Ihr fehlt die fachliche Eignung.', 'second')).toEqual([]);
});

test('a link interrupts the emphasis around it', () => {
  expect(listMarks('Nur **in der Probezeit fristlos** möglich')).toEqual([
    'in der >emphasis',
    'Probezeit>probezeit',
    ' fristlos>emphasis',
  ]);
});

test('marks are sorted, within the text and free of overlaps', () => {
  const tokenArbitrary = fc.constantFrom('**', ' ', ' Probezeit', ' fachliche', ' Eignung', ' JAV');
  fc.assert(
    fc.property(fc.array(tokenArbitrary), (tokens) => {
      const { text, marks } = createTermLinker(findTerms)(parseEmphasis(tokens.join('')));
      const offsets = [0, ...marks.flatMap(({ start, end }) => [start, end]), text.length];

      expect(offsets).toEqual(offsets.toSorted((a, b) => a - b));
    }),
  );
});
