import { compact } from 'es-toolkit/array/compact';

import { findEntries, STEM_SEPARATOR, type IndexEntry, type SearchIndex } from './searchIndex';
import { getStem, isFillerWord, splitWords } from './words';

/** What a match counts, relative to one of the whole word. */
const SYNONYM_FACTOR = 0.8;
const PREFIX_FACTOR = 0.7;
const RELATED_WORD_FACTOR = 0.5;
const SPLIT_COMPOUND_FACTOR = 0.3;

const MIN_PREFIX_LENGTH = 2;
/** Hundreds of words start with `au`. The first in the index are those of the glossary. */
const MAX_SHORT_PREFIX_ENTRY_COUNT = 40;
const MIN_COMPOUND_PART_LENGTH = 4;
/** A shorter stem is in the middle of many words by chance. */
const MIN_INFIX_LENGTH = 6;
/** A compound in fewer documents than this also matches by its parts. */
const RARE_COMPOUND_DOCUMENT_COUNT = 5;

export interface WordMatch {
  /** The score of each document; 0 if it does not match. */
  scores: Float32Array;
  /** The documents with a score. */
  documentIndexes: number[];
  /** The words to highlight. */
  entries: IndexEntry[];
  /** Whether the word names a document, and so probably is the subject of the query. */
  isName?: boolean;
}

export function createEmptyMatch(index: SearchIndex): WordMatch {
  return { scores: new Float32Array(index.documents.length), documentIndexes: [], entries: [] };
}

export function raiseScore(match: WordMatch, documentIndex: number, score: number): void {
  const oldScore = match.scores[documentIndex] ?? 0;
  if (score <= oldScore) return;
  if (oldScore === 0) match.documentIndexes.push(documentIndex);
  match.scores[documentIndex] = score;
}

/** Returns the entries of `word`, of the compounds that contain it and, for `-ung`, of its verb. */
function findRelatedEntries(index: SearchIndex, word: string): IndexEntry[] {
  const stem = getStem(word);
  const exactEntries = compact([index.entriesByStem.get(stem)]);
  if (/\d/.test(word) || stem.length < MIN_PREFIX_LENGTH) return exactEntries;
  if (stem.length < MIN_COMPOUND_PART_LENGTH) {
    return [
      ...exactEntries,
      ...findEntries(index, STEM_SEPARATOR + stem).slice(0, MAX_SHORT_PREFIX_ENTRY_COUNT),
    ];
  }
  const entries = findEntries(index, stem).filter(
    (entry) =>
      stem.length >= MIN_INFIX_LENGTH || entry.stem.startsWith(stem) || entry.stem.endsWith(stem),
  );
  const verbEntry =
    stem.endsWith('ung') && index.entriesByStem.get(getStem(stem.replace(/ung$/, '')));
  return verbEntry ? [...entries, verbEntry] : entries;
}

function matchStem(index: SearchIndex, word: string): WordMatch {
  const stem = getStem(word);
  const match = { ...createEmptyMatch(index), entries: findRelatedEntries(index, word) };
  for (const { stem: entryStem, documentIndexes, weights } of match.entries) {
    const partFactor = entryStem.startsWith(stem) ? PREFIX_FACTOR : RELATED_WORD_FACTOR;
    const factor = entryStem === stem ? 1 : partFactor;
    for (let position = 0; position < weights.length; position++) {
      raiseScore(match, documentIndexes[position] ?? 0, (weights[position] ?? 0) * factor);
    }
  }
  return match;
}

/** Adds the documents that contain all of `words` to `match`. */
function addAlternative(
  index: SearchIndex,
  match: WordMatch,
  words: string[],
  factor: number,
): void {
  const partMatches = words.map((word) => matchStem(index, word));
  for (const documentIndex of partMatches[0]?.documentIndexes ?? []) {
    let product = 1;
    for (const { scores } of partMatches) product *= scores[documentIndex] ?? 0;
    const geometricMean = product ** (1 / words.length);
    raiseScore(match, documentIndex, geometricMean * factor);
  }
  for (const { entries } of partMatches) match.entries.push(...entries);
}

/** Returns the words of the glossary term that has `stem` as an alias, or none. */
function findSynonym(index: SearchIndex, stem: string): string[] {
  const term = index.documentsByName
    .get(stem)
    ?.map((documentIndex) => index.documents[documentIndex])
    .find((document) => document?.kind === 'term');
  if (!term || getStem(term.title) === stem) return [];
  return splitWords(term.title).filter((word) => !isFillerWord(word));
}

/** Returns the two words of the content that `stem` consists of, or none. */
function splitCompound({ entriesByStem }: SearchIndex, stem: string): string[] {
  for (let end = stem.length - MIN_COMPOUND_PART_LENGTH; end >= MIN_COMPOUND_PART_LENGTH; end--) {
    const [head, tail] = [stem.slice(0, end), stem.slice(end)];
    if (entriesByStem.has(tail) && entriesByStem.has(getStem(head))) return [head, tail];
  }
  return [];
}

/** Matches `word` itself, and either the term that it is an alias of or its parts. */
export function matchWord(index: SearchIndex, word: string): WordMatch {
  const stem = getStem(word);
  const match = matchStem(index, word);
  match.isName = index.documentsByName.has(stem);
  if (match.isName) {
    addAlternative(index, match, findSynonym(index, stem), SYNONYM_FACTOR);
  } else if (match.documentIndexes.length < RARE_COMPOUND_DOCUMENT_COUNT) {
    addAlternative(index, match, splitCompound(index, stem), SPLIT_COMPOUND_FACTOR);
  }
  return match;
}
