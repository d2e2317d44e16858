import { uniq } from 'es-toolkit/array/uniq';
import * as fc from 'fast-check';

import { freePack, fullPack } from '../../../test/realPacks';
import { buildSearchIndex } from '../../../test/searchIndex';
import { formatSectionCitation, parseLegalReference } from '../content/legalReference';
import { MAX_QUERY_LENGTH, searchDocuments } from './search';
import { SUGGESTIONS } from './suggestions';

const fullIndex = buildSearchIndex(fullPack);
const freeIndex = buildSearchIndex(freePack);

const findResults = (query, index = fullIndex) => searchDocuments(index, query).results;

/** Names a term by its title, and any other result by its ID. */
const describeResult = ({ kind, id, title }) => `${kind} ${kind === 'term' ? title : id}`;
const describeFirstResult = (query) => findResults(query).slice(0, 1).map(describeResult)[0];

describe.each(
  Object.entries({
    synonyms: [
      ['Berichtsheft', 'term Ausbildungsnachweis'],
      ['Azubi Urlaub', 'lesson pay-and-leave-annual-leave'],
      ['pflichten azubi', 'section § 13 BBiG'],
    ],
    'hyphens and digits': [
      ['4-Stufen-Methode', 'term Vier-Stufen-Methode'],
      ['Vierstufenmethode', 'term Vier-Stufen-Methode'],
      ['Haloeffekt', 'term Halo-Effekt'],
      ['4 ohren modell', 'term Vier-Seiten-Modell'],
    ],
    inflection: [
      ['Kündigungsfristen', 'keyFigure probation-notice-period'],
      ['vollständigen handlung', 'term Vollständige Handlung'],
      ['Ausbilder*innen', 'term Ausbilder'],
    ],
    compounds: [
      ['rahmenplan', 'term Ausbildungsrahmenplan'],
      ['Lern Ziel Kontrolle', 'term Lernerfolgskontrolle'],
      ['probezeitverlängerung', 'section § 20 BBiG'],
    ],
    'umlauts and pasted text': [
      ['Kundigung', 'section § 22 BBiG'],
      ['Kuendigung', 'section § 22 BBiG'],
      ['KÜNDIGUNG'.normalize('NFD'), 'section § 22 BBiG'],
      [' „Kün\u00addigung“? ', 'section § 22 BBiG'],
    ],
    'filler words': [
      ['Wie lange dauert die Probezeit?', 'keyFigure probation-length'],
      ['was ist didaktik', 'term Didaktik'],
      ['Wann endet die Ausbildung', 'section § 21 BBiG'],
    ],
    'incidental words': [['Mindestvergütung 2026', 'term Mindestvergütung']],
    'unfinished words': [
      ['berichtsh', 'term Ausbildungsnachweis'],
      ['Abmahnung p', 'term Abmahnung'],
    ],
    citations: [
      ['Paragraf 22', 'section § 22 BBiG'],
      ['§22 Abs.2 BBiG', 'section § 22 BBiG'],
      ['Art.12 GG', 'section Art. 12 GG'],
      ['§ 2 BBiG', 'section § 2 BBiG'],
      ['§ 3 ArbSchG', 'section § 3 ArbSchG'],
      ['Urlaub § 19', 'section § 19 JArbSchG'],
    ],
  }),
)('%s', (_, cases) => {
  test.each(cases)('"%s" first finds the %s', (query, expected) => {
    expect(describeFirstResult(query)).toBe(expected);
  });

  test('no query counts as a typo', () => {
    const correctedCases = cases.filter(
      ([query]) => searchDocuments(fullIndex, query).correctedQuery,
    );
    expect(correctedCases).toEqual([]);
  });
});

describe('every citation in the pack', () => {
  const getSection = (citation) => formatSectionCitation(parseLegalReference(citation));
  const summarizedSections = new Set(fullPack.legalSummaries.map(formatSectionCitation));
  const citations = uniq([
    ...fullIndex.documents.flatMap((document) => document.citations),
    ...fullPack.examinerQuestions.flatMap((question) => question.legalRefs),
  ]);

  test('is recognised', () => {
    const missedCitations = citations.filter((citation) => {
      const { results, correctedQuery } = searchDocuments(fullIndex, citation);
      return results.length === 0 || correctedQuery !== null;
    });
    expect(missedCitations).toEqual([]);
  });

  test('finds the summary of its own section first', () => {
    const queries = citations.filter((citation) => summarizedSections.has(getSection(citation)));
    expect(queries.length).toBeGreaterThan(600);
    expect(queries.map((query) => findResults(query)[0].id)).toEqual(queries.map(getSection));
  });
});

test('every term and alias finds its definition first', () => {
  const missedNames = fullPack.glossary.flatMap(({ term, aliases }) =>
    [term, ...aliases].filter((name) => describeFirstResult(name) !== `term ${term}`),
  );
  expect(missedNames).toEqual([]);
});

test.each(['§ 2 BBiG', '§ 3 ArbSchG'])('"%s" finds only what cites that section', (query) => {
  const unrelatedResults = findResults(query).filter(
    ({ citations }) =>
      !citations.map(parseLegalReference).map(formatSectionCitation).includes(query),
  );
  expect(unrelatedResults).toEqual([]);
});

test.each([
  ['probezeti', 'Probezeit'],
  ['ulraub', 'Urlaub'],
  ['brichtsheft', 'Berichtsheft'],
  ['Ausbildereignugsverordung', 'Ausbildereignungsverordnung'],
  ['Abmahnung qqqq', 'Abmahnung'],
  ['§ 999 BBiG Abmahnung', 'Abmahnung'],
])('"%s" is searched as "%s"', (query, expected) => {
  const { correctedQuery, results } = searchDocuments(fullIndex, query);
  expect(correctedQuery).toBe(expected);
  expect(results[0]).toBe(findResults(expected)[0]);
});

test.each(['xyz', '.*', '  ', '§ 999 BBiG', 'constructor'])('"%s" finds nothing', (query) => {
  expect(searchDocuments(fullIndex, query)).toMatchObject({ results: [], correctedQuery: null });
});

test('every result of a question mentions its subject', () => {
  const unrelatedResults = findResults('Wie lange dauert die Probezeit?').filter(
    ({ names, context, body }) => !/probezeit/i.test([names, context, body].join()),
  );
  expect(unrelatedResults.map(describeResult)).toEqual([]);
});

test('a lesson result names the page that matches', () => {
  const { id, page } = findResults('Bedürfnispyramide').find(({ kind }) => kind === 'lesson');
  const { pages } = fullPack.lessons.find((lesson) => lesson.id === id);
  expect(pages[page.pageIndex].title).toBe('Die Bedürfnispyramide');
});

test('text beyond the length limit is ignored', () => {
  const query = `${'Berichtsheft'.padEnd(MAX_QUERY_LENGTH)}§ 22 BBiG`;
  expect(describeFirstResult(query)).toBe('term Ausbildungsnachweis');
});

test('no query lists a result twice', () => {
  const part = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('§', '22', '-', ' ', 'BBiG', 'Abs.', 'Probezeit', 'Azubi', 'und'),
  );
  fc.assert(
    fc.property(fc.array(part), (parts) => {
      const results = findResults(parts.join(' ')).map(describeResult);
      expect(new Set(results).size).toBe(results.length);
    }),
  );
});

describe('the free pack', () => {
  test('finds a paid lesson by its title, as locked', () => {
    expect(findResults('4-Stufen-Methode', freeIndex)[0]).toMatchObject({
      id: 'trainer-led-methods-four-steps',
      isLocked: true,
    });
  });

  test('finds a paid section by its citation, as locked', () => {
    expect(findResults('§ 52 HwO', freeIndex)[0]).toMatchObject({ id: '§ 52 HwO', isLocked: true });
  });

  test.each(SUGGESTIONS.flatMap(({ queries }) => queries))(
    'answers the suggestion "%s"',
    (query) => {
      expect(findResults(query, freeIndex)[0].isLocked).toBeFalsy();
    },
  );
});
