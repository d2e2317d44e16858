import { fullPack } from '../../../test/realPacks';
import { buildSearchIndex } from '../../../test/searchIndex';
import {
  createExcerpt,
  createHighlights,
  findMatchingCitation,
  highlightMatches,
} from './highlight';
import { searchDocuments } from './search';

const index = buildSearchIndex(fullPack);
const getMarkedWords = ({ text, marks }) => marks.map(({ start, end }) => text.slice(start, end));
const isDeadline = (word) => word === 'Frist';

test.each([
  ['kundigung', 'Die Kündigung hat keine Kündigungsfrist.', ['Kündigung', 'Kündigungsfrist']],
  ['Berichtsheft', 'Der Ausbildungsnachweis fehlt.', ['Ausbildungsnachweis']],
  ['Haloeffekt', 'Das ist der Halo-Effekt.', ['Halo-Effekt']],
  ['Was ist die Probezeit', 'Was ist die Probezeit?', ['Probezeit']],
])('"%s" marks its matches in "%s"', (query, text, expected) => {
  const { isMatch } = searchDocuments(index, query);
  expect(getMarkedWords(highlightMatches(text, isMatch))).toEqual(expected);
});

test('an excerpt is the paragraph with the most matches', () => {
  const excerpt = createExcerpt(['Nichts', 'Eine Frist', 'Frist um Frist'], isDeadline);
  expect(excerpt.text).toBe('Frist um Frist');
});

test('without a match, an empty first paragraph gives no excerpt', () => {
  expect(createExcerpt(['', 'Nichts'], isDeadline)).toBeUndefined();
});

test('an excerpt starts at a word shortly before a late match', () => {
  const excerpt = createExcerpt([`${'Einleitung '.repeat(9)}Frist`], isDeadline);
  expect(excerpt.text).toBe('… Einleitung Einleitung Einleitung Frist');
  expect(getMarkedWords(excerpt)).toEqual(['Frist']);
});

test.each(['§ 2', '§ 2 BBiG'])('"%s" matches the citation of an Absatz', (queriedCitation) => {
  const document = { ...index.documents[0], citations: ['§ 22 BBiG', '§ 2 Abs. 3 BBiG'] };
  expect(findMatchingCitation(document, [queriedCitation])).toBe('§ 2 Abs. 3 BBiG');
});

test.each([
  ['Berichtsheft', 'Berichtsheft'],
  ['Ausbildungsnachweis', undefined],
])('a term that "%s" finds shows the aliases %s', (query, expected) => {
  const outcome = searchDocuments(index, query);
  expect(createHighlights(outcome.results[0], outcome).aliases?.text).toBe(expected);
});
