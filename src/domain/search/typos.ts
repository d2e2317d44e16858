import { maxBy } from 'es-toolkit/array/maxBy';

import { findEntries, STEM_SEPARATOR, type IndexEntry, type SearchIndex } from './searchIndex';
import { getStem } from './words';

/** The shortest stem in which one typo is corrected, and the shortest for two. */
const MIN_STEM_LENGTHS = [5, 11];
const SUFFIX_LENGTH = 4;

/** An edit inserts, deletes or replaces a letter, or swaps two adjacent ones. */
function isWithinEditDistance(left: string, right: string, maxDistance: number): boolean {
  if (left === right) return true;
  if (maxDistance === 0 || Math.abs(left.length - right.length) > maxDistance) return false;
  let start = 0;
  while (left[start] === right[start]) start++;
  const matchesAfter = (leftCount: number, rightCount: number): boolean =>
    isWithinEditDistance(
      left.slice(start + leftCount),
      right.slice(start + rightCount),
      maxDistance - 1,
    );
  const isSwap = left[start] === right[start + 1] && left[start + 1] === right[start];
  return (
    matchesAfter(1, 1) || matchesAfter(1, 0) || matchesAfter(0, 1) || (isSwap && matchesAfter(2, 2))
  );
}

/** Returns the entries that start or end like `stem`, since comparing all would take too long. */
function findCandidates(index: SearchIndex, stem: string): IndexEntry[] {
  const prefixLength = Math.ceil(stem.length / 3);
  const swappedPrefix =
    stem.slice(0, prefixLength - 1) + stem.charAt(prefixLength) + stem.charAt(prefixLength - 1);
  return [
    STEM_SEPARATOR + stem.slice(0, prefixLength),
    STEM_SEPARATOR + swappedPrefix,
    stem.slice(-SUFFIX_LENGTH) + STEM_SEPARATOR,
  ].flatMap((text) => findEntries(index, text));
}

/** Returns the entry that is closest to `word`; of several, the commonest. */
export function correctTypo(index: SearchIndex, word: string): IndexEntry | undefined {
  if (/\d/.test(word)) return undefined;
  const stem = getStem(word);
  const candidates = findCandidates(index, stem);
  const maxDistance = MIN_STEM_LENGTHS.filter((length) => stem.length >= length).length;
  for (let distance = 1; distance <= maxDistance; distance++) {
    const entries = candidates.filter((entry) => isWithinEditDistance(stem, entry.stem, distance));
    const commonestEntry = maxBy(entries, (entry) => entry.documentIndexes.length);
    if (commonestEntry) return commonestEntry;
  }
  return undefined;
}
