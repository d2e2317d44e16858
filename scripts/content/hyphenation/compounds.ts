import { range } from 'es-toolkit/math/range';

import { tokenizeText } from '../text/words';
import { findSyllableBreaks } from './syllables';

/** The lower-case words of a text, and their stems. */
export interface Vocabulary {
  words: Set<string>;
  stems: Set<string>;
}

const MIN_PART_LENGTH = 4;

/** Removes an inflection, or the linking "s" or "en" of a compound. */
function getStem(word: string): string {
  return word.replace(/(?<=.{4})(?:e[mnrs]?|s)$/, '');
}

export function createVocabulary(text: string): Vocabulary {
  const words = new Set(tokenizeText(text));
  return { words, stems: new Set([...words].map(getStem)) };
}

/** Finds a syllable break between two known stems. The second may begin a further compound. */
function findBoundaryAtBreak(word: string, vocabulary: Vocabulary): number | undefined {
  const isKnown = (part: string): boolean =>
    part.length >= MIN_PART_LENGTH && vocabulary.stems.has(getStem(part));
  return findSyllableBreaks(word).findLast(({ offset }) => {
    if (!isKnown(word.slice(0, offset))) return false;
    const tail = word.slice(offset);
    return isKnown(tail) || findBoundaryAtBreak(tail, vocabulary) !== undefined;
  })?.offset;
}

/**
 * Finds a boundary that the patterns miss ("Gro-blern-ziel"). It needs two exact words. The second
 * must not start with a letter that can be an ending of the first: "Schweiß|erschein", "Tran|sport".
 */
function findBoundaryBetweenWords(word: string, { words }: Vocabulary): number | undefined {
  return range(MIN_PART_LENGTH, word.length - MIN_PART_LENGTH).findLast((offset) => {
    const tail = word.slice(offset);
    return /^[^aeiouäöüs]/.test(tail) && words.has(tail) && words.has(word.slice(0, offset));
  });
}

/** A stray letter indicates a boundary, so a known first word suffices ("In-pu-t-ori-en-tiert"). */
function findBoundaryAtStrayLetter(word: string, { words }: Vocabulary): number | undefined {
  return findSyllableBreaks(word).find(({ offset, isReliable }) => {
    const shorterPartLength = Math.min(offset, word.length - offset);
    return !isReliable && shorterPartLength >= MIN_PART_LENGTH && words.has(word.slice(0, offset));
  })?.offset;
}

/** Splits a German compound into words of `vocabulary`. Returns any other word whole. */
export function splitCompound(word: string, vocabulary: Vocabulary): string[] {
  const lowerCaseWord = word.toLowerCase();
  const offset =
    findBoundaryAtBreak(lowerCaseWord, vocabulary) ??
    findBoundaryBetweenWords(lowerCaseWord, vocabulary) ??
    findBoundaryAtStrayLetter(lowerCaseWord, vocabulary);
  if (offset === undefined) return [word];
  return [word.slice(0, offset), word.slice(offset)].flatMap((part) =>
    splitCompound(part, vocabulary),
  );
}
