import { fullPack } from '../../../test/realPacks';
import { createCitationParser } from './citationQuery';
import { splitWords } from './words';

const parseCitations = createCitationParser(fullPack.laws);

test.each([
  ['§22bbig', ['§ 22 BBiG']],
  ['bbig 22', ['§ 22 BBiG']],
  ['BBiG § 22 (2)', ['§ 22 BBiG']],
  ['§ 22 II Nr. 1 BBiG', ['§ 22 BBiG']],
  ['§ 22 Absatz 4 S. 1 BBiG', ['§ 22 BBiG']],
  ['§ 22 Abs.', ['§ 22']],
  ['Paragraph 17 Berufsbildungsgesetz', ['§ 17 BBiG']],
  ['§ 7 a BBiG', ['§ 7a BBiG']],
  ['§53bbbig', ['§ 53b BBiG']],
  ['§ 54a sgb 3', ['§ 54a SGB III']],
  ['§ 3 ArbSchG', ['§ 3 ArbSchG']],
  ['§8jarbschg', ['§ 8 JArbSchG']],
  ['§ 8 JASchG', ['§ 8 JArbSchG']],
  ['§ 12 Grundgesetz', ['Art. 12 GG']],
  ['Artikel 12', ['Art. 12']],
  ['§§ 27 ff. BBiG', ['§ 27 BBiG']],
  ['§§ 20-22 BBiG', ['§ 20 BBiG', '§ 21 BBiG', '§ 22 BBiG']],
  ['§ 13, § 14 BBiG', ['§ 13 BBiG', '§ 14 BBiG']],
  ['§ 15 BBiG i.V.m. § 9 JArbSchG', ['§ 15 BBiG', '§ 9 JArbSchG']],
])('"%s" consists of %j', (query, expected) => {
  const { citations, remainingText } = parseCitations(query);
  expect(citations).toEqual(expected);
  expect(splitWords(remainingText)).toEqual([]);
});

test.each(['BBiG', '40 Stunden', 'JArbSchG 15 Jahre', 'Start 1'])(
  '"%s" is no citation',
  (query) => {
    expect(parseCitations(query)).toEqual({ citations: [], remainingText: query });
  },
);

test('the words around a citation remain', () => {
  const { remainingText } = parseCitations('Frist § 22 BBiG Probezeit');
  expect(splitWords(remainingText)).toEqual(['Frist', 'Probezeit']);
});
