import { sumBy } from 'es-toolkit/math/sumBy';

import type { SearchDocument } from './documents';
import { rankDocuments } from './ranking';
import { getNameKeys, type SearchIndex } from './searchIndex';
import { correctTypo } from './typos';
import { createEmptyMatch, matchWord, raiseScore, type WordMatch } from './wordMatch';
import { cleanQuery, isFillerWord, splitWords } from './words';

export const MAX_QUERY_LENGTH = 100;
const MIN_QUERY_LENGTH = 2;

export interface SearchOutcome {
  results: SearchDocument[];
  /** What was searched instead, if a word matched nothing and was corrected or left out. */
  correctedQuery: string | null;
  /** The sections that the query cites. */
  citations: string[];
  /** Whether `spelling`, a word of a result, is a match. */
  isMatch(spelling: string): boolean;
}

export function isSearchable(query: string): boolean {
  return query.trim().length >= MIN_QUERY_LENGTH;
}

function matchCitations(index: SearchIndex, citations: string[]): WordMatch {
  const match = createEmptyMatch(index);
  for (const citation of citations) {
    for (const documentIndex of index.documentsByCitation.get(citation) ?? []) {
      raiseScore(match, documentIndex, 1);
    }
  }
  return match;
}

/** Returns the match of `word` or else of its correction, or nothing. */
function matchOrCorrectWord(
  index: SearchIndex,
  word: string,
): { word: string; match: WordMatch }[] {
  const match = matchWord(index, word);
  if (match.documentIndexes.length > 0) return [{ word, match }];
  const correction = correctTypo(index, word);
  if (correction === undefined) return [];
  return [{ word: correction.spelling, match: matchWord(index, correction.stem) }];
}

/** Sorts by `wordMatches`, so that `Urlaub § 19` starts with the § 19 that is about Urlaub. */
function findCitedSections(
  index: SearchIndex,
  citationMatch: WordMatch,
  wordMatches: WordMatch[],
): number[] {
  const getScore = (documentIndex: number): number =>
    sumBy(wordMatches, ({ scores }) => scores[documentIndex] ?? 0);
  return citationMatch.documentIndexes
    .filter((documentIndex) => index.documents[documentIndex]?.kind === 'section')
    .sort((left, right) => getScore(right) - getScore(left) || left - right);
}

/** Lists each document once, and of each lesson only the first of its pages in `documentIndexes`. */
function listResults({ documents }: SearchIndex, documentIndexes: number[]): SearchDocument[] {
  const results = new Map<number | string, SearchDocument>();
  documentIndexes.forEach((documentIndex) => {
    const document = documents[documentIndex];
    const key = document?.kind === 'lesson' ? document.id : documentIndex;
    if (document && !results.has(key)) results.set(key, document);
  });
  return [...results.values()];
}

/** Searches for the first `MAX_QUERY_LENGTH` characters of `query`. */
export function searchDocuments(index: SearchIndex, query: string): SearchOutcome {
  const { citations, remainingText } = index.parseCitations(
    cleanQuery(query.slice(0, MAX_QUERY_LENGTH)),
  );
  const typedWords = splitWords(remainingText);
  // A single letter is mostly a word that is still being typed.
  const keywords = typedWords.filter((word) => !isFillerWord(word) && !/^\D$/.test(word));
  // A filler word on its own can be the start of a keyword, as "aus" is.
  const words =
    keywords.length > 0 || citations.length > 0 ? [...new Set(keywords)] : typedWords.slice(-1);

  const wordMatches = words.flatMap((word) => matchOrCorrectWord(index, word));
  const matchedText = wordMatches.map(({ word }) => word).join(' ');
  const isCorrected = matchedText !== words.join(' ');
  const matches = wordMatches.map(({ match }) => match);

  const citationMatch = matchCitations(index, citations);
  const citedSections = findCitedSections(index, citationMatch, matches);
  const isCitationUnknown = citations.length > 0 && citationMatch.documentIndexes.length === 0;
  const searchedText = [...(isCitationUnknown ? [] : citations), matchedText].join(' ').trim();

  const namedDocuments = getNameKeys(isCorrected ? splitWords(matchedText) : typedWords).flatMap(
    (key) => index.documentsByName.get(key) ?? [],
  );
  const rankedIndexes = rankDocuments(index, [citationMatch, ...matches]);
  const results = listResults(index, [...citedSections, ...namedDocuments, ...rankedIndexes]);
  const matchedEntries = new Set(matches.flatMap(({ entries }) => entries));
  return {
    results,
    correctedQuery: (isCorrected || isCitationUnknown) && results.length > 0 ? searchedText : null,
    citations,
    isMatch: (spelling) =>
      index.entriesBySpelling.get(spelling)?.some((entry) => matchedEntries.has(entry)) ?? false,
  };
}
