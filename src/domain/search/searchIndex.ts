import type { Catalog } from '../content/catalog';
import { formatSectionCitation, parseLegalReference } from '../content/legalReference';
import { createCitationParser, type CitationParser } from './citationQuery';
import { generateDocuments, type SearchDocument } from './documents';
import {
  getJoinedStem,
  getStem,
  HYPHENATED_WORDS_PATTERN,
  isFillerWord,
  splitWords,
} from './words';

const BODY_WEIGHT = 1;
const REPETITION_WEIGHT = 0.2;
const CONTEXT_WEIGHT = 2;
/** The words of a name share one of these, on top of `CONTEXT_WEIGHT`, so a short name ranks higher. */
const TITLE_WEIGHT = 4;
const OTHER_NAME_WEIGHT = 2;

export const STEM_SEPARATOR = '\n';

export interface IndexEntry {
  stem: string;
  /** The shortest word with this stem, as the content spells it. */
  spelling: string;
  documentIndexes: number[];
  /** Parallel to `documentIndexes`. */
  weights: number[];
}

/** An inverted index. Its numbers are indexes into `documents`. */
export interface SearchIndex {
  documents: SearchDocument[];
  entriesByStem: Map<string, IndexEntry>;
  /** None for a filler word. A hyphenated word has its parts and its joined form. */
  entriesBySpelling: Map<string, IndexEntry[]>;
  /** All stems between separators, so that one native `indexOf` finds the parts of compounds. */
  vocabulary: string;
  documentsByName: Map<string, number[]>;
  /** Has each section with and without its law: `§ 22 BBiG` and `§ 22`. */
  documentsByCitation: Map<string, number[]>;
  parseCitations: CitationParser;
}

/** Returns the keys of `documentsByName`: `words` written as one, and in any order. */
export function getNameKeys(words: string[]): string[] {
  const stems = words.filter((word) => !isFillerWord(word)).map(getStem);
  return [getJoinedStem(words), stems.sort().join(' ')].filter((key) => key !== '');
}

/** Returns the entries whose stem contains `text`, which `STEM_SEPARATOR` can anchor at either end. */
export function findEntries(index: SearchIndex, text: string): IndexEntry[] {
  const { vocabulary, entriesByStem } = index;
  const entries: IndexEntry[] = [];
  let position = vocabulary.indexOf(text);
  while (position !== -1) {
    const start = vocabulary.lastIndexOf(STEM_SEPARATOR, position) + 1;
    const end = vocabulary.indexOf(STEM_SEPARATOR, start);
    const entry = entriesByStem.get(vocabulary.slice(start, end));
    if (entry) entries.push(entry);
    position = vocabulary.indexOf(text, end);
  }
  return entries;
}

function addEntry(index: SearchIndex, stem: string, spelling: string): IndexEntry {
  const entry = index.entriesByStem.get(stem) ?? {
    stem,
    spelling,
    documentIndexes: [],
    weights: [],
  };
  if (spelling.length < entry.spelling.length) entry.spelling = spelling;
  index.entriesByStem.set(stem, entry);
  return entry;
}

function addSpelling(index: SearchIndex, spelling: string): IndexEntry[] {
  const words = splitWords(spelling);
  const entries = words
    .filter((word) => !isFillerWord(word))
    .map((word) => addEntry(index, getStem(word), word));
  if (words.length > 1) entries.push(addEntry(index, getJoinedStem(words), spelling));
  index.entriesBySpelling.set(spelling, entries);
  return entries;
}

function addText(index: SearchIndex, documentIndex: number, text: string, weight: number): void {
  for (const spelling of text.match(HYPHENATED_WORDS_PATTERN) ?? []) {
    const entries = index.entriesBySpelling.get(spelling) ?? addSpelling(index, spelling);
    for (const { documentIndexes, weights } of entries) {
      const lastIndex = documentIndexes.length - 1;
      if (documentIndexes[lastIndex] === documentIndex) {
        const oldWeight = weights[lastIndex] ?? 0;
        const repeatedWeight = Math.min(oldWeight + REPETITION_WEIGHT, CONTEXT_WEIGHT);
        weights[lastIndex] = Math.max(oldWeight, repeatedWeight, weight);
      } else {
        documentIndexes.push(documentIndex);
        weights.push(weight);
      }
    }
  }
}

function addKeys(map: Map<string, number[]>, keys: string[], documentIndex: number): void {
  for (const key of keys) {
    const documentIndexes = map.get(key) ?? [];
    if (documentIndexes.at(-1) !== documentIndex) documentIndexes.push(documentIndex);
    map.set(key, documentIndexes);
  }
}

function addDocument(index: SearchIndex, document: SearchDocument): void {
  const documentIndex = index.documents.push(document) - 1;
  for (const name of document.names) {
    const words = splitWords(name);
    const keywordCount = words.filter((word) => !isFillerWord(word)).length;
    const nameWeight = name === document.title ? TITLE_WEIGHT : OTHER_NAME_WEIGHT;
    addText(index, documentIndex, name, CONTEXT_WEIGHT + nameWeight / Math.max(keywordCount, 1));
    addKeys(index.documentsByName, getNameKeys(words), documentIndex);
  }
  addText(index, documentIndex, document.context.join(' '), CONTEXT_WEIGHT);
  addText(index, documentIndex, document.body.join(' '), BODY_WEIGHT);
  for (const reference of document.citations.flatMap((text) => parseLegalReference(text) ?? [])) {
    const keys = [formatSectionCitation(reference), reference.section];
    addKeys(index.documentsByCitation, keys, documentIndex);
    addText(index, documentIndex, reference.law, BODY_WEIGHT);
  }
}

/** Builds the index of `catalog`, and yields after each document so that the caller can pause. */
export function* buildIndexInSteps(catalog: Catalog): Generator<void, SearchIndex> {
  const index: SearchIndex = {
    documents: [],
    entriesByStem: new Map(),
    entriesBySpelling: new Map(),
    vocabulary: '',
    documentsByName: new Map(),
    documentsByCitation: new Map(),
    parseCitations: createCitationParser(catalog.laws),
  };
  for (const document of generateDocuments(catalog)) {
    addDocument(index, document);
    yield;
  }
  return { ...index, vocabulary: ['', ...index.entriesByStem.keys(), ''].join(STEM_SEPARATOR) };
}
