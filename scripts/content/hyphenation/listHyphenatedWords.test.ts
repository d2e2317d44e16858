import * as fc from 'fast-check';

import { createHyphenator, SOFT_HYPHEN } from '../../../src/domain/content/hyphenation';
import { fullPack } from '../../../test/realPacks';
import { createVocabulary } from './compounds';
import { listHyphenatedWords } from './listHyphenatedWords';

function hyphenateText(text: string, knownWords = ''): string {
  const hyphenatedWords = listHyphenatedWords(text, createVocabulary(knownWords));
  return createHyphenator(hyphenatedWords)(text).replaceAll(SOFT_HYPHEN, '-');
}

test('hyphenates only words of at least 12 letters', () => {
  expect(hyphenateText('Beurteilung der Vereinbarung')).toBe('Beurteilung der Ver-ein-ba-rung');
});

test.each([
  ['Netto-personal-bedarf', 'netto Personal Bedarf'],
  ['Ausbildung-suchende', 'Ausbildung Ausbildungs- suchend'],
  ['Input-ori-en-tierte', 'Input'],
  ['Berufs-bildungs-gesetz', 'Beruf Bildung Gesetz'],
  ['Grob-lernziel', 'grob Lernziel'],
])('hyphenates %s between its words', (expected, knownWords) => {
  expect(hyphenateText(expected.replaceAll('-', ''), knownWords)).toBe(expected);
});

test.each([
  ['Transport-konzept', 'Tran Sport Transport Konzept'],
  ['Schwei-ßer-schein', 'Schweiß erschein'],
])('ignores the accidental words in %s', (expected, knownWords) => {
  expect(hyphenateText(expected.replaceAll('-', ''), knownWords)).toBe(expected);
});

test('omits the breaks around a stray letter in an unknown compound', () => {
  expect(hyphenateText('Nettopersonalbedarf')).toBe('Nettoper-so-nal-be-darf');
});

test('the hyphenator finds every listed word', () => {
  const wordArbitrary = fc.stringMatching(/^[A-ZÄÖÜa-z][a-zäöüß]{11,20}$/);
  fc.assert(
    fc.property(fc.array(wordArbitrary), (words) => {
      const hyphenatedWords = listHyphenatedWords(words.join(' '), createVocabulary(''));
      const expected = hyphenatedWords.join(' ');

      expect(createHyphenator(hyphenatedWords)(expected.replaceAll(SOFT_HYPHEN, ''))).toBe(
        expected,
      );
    }),
  );
});

test('no word of the full pack has a fragment of one letter or without a vowel', () => {
  const isStray = (fragment) => fragment.length < 2 || !/[aeiouyäöü]/i.test(fragment);

  expect(fullPack.hyphenatedWords.filter((word) => word.split(SOFT_HYPHEN).some(isStray))).toEqual(
    [],
  );
});
