import { LONG_WORD_PATTERN, SOFT_HYPHEN } from '../../../src/domain/content/hyphenation';
import { splitCompound, type Vocabulary } from './compounds';
import { findSyllableBreaks } from './syllables';

/** With its hyphen, such a part is as wide as the longest word that is not hyphenated. */
const MAX_UNBROKEN_PART_LENGTH = 10;
const MIN_EDGE_LENGTH = 3;
/** Matches a gap ID, which the app never shows. */
const CAMEL_CASE = /^[a-z]+[A-Z]/;

function hyphenatePart(part: string): string {
  if (part.length <= MAX_UNBROKEN_PART_LENGTH) return part;
  const offsets = findSyllableBreaks(part)
    .filter(({ isReliable }) => isReliable)
    .map(({ offset }) => offset)
    .filter((offset) => offset >= MIN_EDGE_LENGTH && offset <= part.length - MIN_EDGE_LENGTH);
  return [0, ...offsets].map((start, index) => part.slice(start, offsets[index])).join(SOFT_HYPHEN);
}

/**
 * Returns the distinct long words of `text`, sorted, with soft hyphens. A line breaks at the last
 * soft hyphen that fits, so a compound gets them between its parts, and only a long part within.
 */
export function listHyphenatedWords(text: string, vocabulary: Vocabulary): string[] {
  return [...new Set(text.match(LONG_WORD_PATTERN))]
    .filter((word) => !CAMEL_CASE.test(word))
    .sort()
    .map((word) => splitCompound(word, vocabulary).map(hyphenatePart).join(SOFT_HYPHEN));
}
