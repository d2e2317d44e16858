import { memoize } from 'es-toolkit/function/memoize';

import { joinLeadingHyphens } from '../../utils/breakPoints';

/** A word of this length can exceed a table cell, or a line at a large font size. */
export const LONG_WORD_PATTERN = /[A-Za-zÄÖÜäöüß]{12,}/g;
export const SOFT_HYPHEN = '\u00ad';

export type Hyphenator = (text: string) => string;

/** Uses a binary search, because indexing the thousands of words would delay the launch. */
function findHyphenation(hyphenatedWords: string[], word: string): string | undefined {
  let start = 0;
  let end = hyphenatedWords.length;
  while (start < end) {
    const index = Math.floor((start + end) / 2);
    const candidate = hyphenatedWords[index] ?? '';
    const candidateWord = candidate.replaceAll(SOFT_HYPHEN, '');
    if (candidateWord === word) return candidate;
    if (candidateWord < word) start = index + 1;
    else end = index;
  }
  return undefined;
}

/**
 * Returns a function that gives each long word the soft hyphens that it has in the first of
 * `wordLists` that holds it. Each list must be sorted by code unit, ignoring the soft hyphens.
 * The function also keeps a leading hyphen with its word.
 */
export function createHyphenator(...wordLists: string[][]): Hyphenator {
  const hyphenateWord = memoize(
    (word: string) => wordLists.map((words) => findHyphenation(words, word)).find(Boolean) ?? word,
  );
  return (text) =>
    joinLeadingHyphens(text).replace(LONG_WORD_PATTERN, (word) => hyphenateWord(word));
}
