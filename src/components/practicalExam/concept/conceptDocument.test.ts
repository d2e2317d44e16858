import * as fc from 'fast-check';

import {
  createEmptyConcept,
  createLongestConcept,
  createUserConcept,
} from '../../../../test/practicalExamFixture';
import { createI18n } from '../../../i18n/createI18n';
import type { UserConcept } from '../../../schemas/practicalExamProgress';
import { createConceptHtml, getConceptFileName } from './conceptDocument';

const { t } = createI18n('de');

function createHtml(concept: UserConcept) {
  return createConceptHtml(concept, '2027-01-08', t);
}

function listTags(concept: UserConcept) {
  return createHtml(concept).match(/<[^>]*>/g);
}

test.each([
  'Sandra Berger',
  '8. Januar 2027',
  'dass ich dieses Konzept selbstständig erstellt habe',
])('the cover has "%s"', (expectedText) => {
  const [cover] = createHtml(createUserConcept()).split('</header>');

  expect(cover).toContain(expectedText);
});

test("no text in any field changes the document's tags", () => {
  const expectedTags = listTags(createLongestConcept('Text'));
  const markupArbitrary = fc.string({
    unit: fc.constantFrom('<', '>', '&', '"', "'", '</td>', '</head>', '<!--', '$&', '\n'),
  });
  fc.assert(
    fc.property(markupArbitrary, (markup) => {
      expect(listTags(createLongestConcept(`x${markup}`))).toEqual(expectedTags);
    }),
  );
});

test('escapes markup characters', () => {
  expect(createHtml(createUserConcept({ safety: `<5 & "a" 'b'` }))).toContain(
    '&lt;5 &amp; &quot;a&quot; &#39;b&#39;',
  );
});

test('keeps line breaks, with at most one blank line in a row', () => {
  expect(createHtml(createUserConcept({ safety: 'a\r\nb\n\n \n\nc\n' }))).toContain(
    '<p>a\nb\n\nc</p>',
  );
});

test('omits the empty steps', () => {
  const html = createHtml(createEmptyConcept({ materials: 'Tuch' }));

  expect(html.match(/<h2>.*<\/h2>/g)).toEqual(['<h2><span>1</span>Material und Sicherheit</h2>']);
});

test.each([
  ['Außenmaße prüfen', 'Konzept-Aussenmasse-pruefen.pdf'],
  ['O\u0308l wechseln', 'Konzept-Oel-wechseln.pdf'],
  ['../Ein-/Ausgang: 50 %?', 'Konzept-Ein-Ausgang-50.pdf'],
  [' 🔧 ', 'Konzept.pdf'],
])('the title "%s" gives the file name %s', (title, expectedFileName) => {
  expect(getConceptFileName(title)).toBe(expectedFileName);
});

test('a line cannot break after a leading hyphen', () => {
  const concept = createUserConcept({ title: 'Warenannahme und -kontrolle' });

  expect(createHtml(concept)).toContain('<h1>Warenannahme und \u2011kontrolle</h1>');
});
