import { hyphenateSync } from 'hyphen/de';

interface SyllableBreak {
  offset: number;
  /**
   * False next to a stray letter, which the patterns yield at the boundary of a compound that they
   * do not know: "In-pu-t-ori-en-tiert".
   */
  isReliable: boolean;
}

function isSyllable(fragment = ''): boolean {
  return fragment.length > 1 && /[aeiouyäöü]/i.test(fragment);
}

/** Returns the breaks of `word` according to the TeX hyphenation patterns. */
export function findSyllableBreaks(word: string): SyllableBreak[] {
  const fragments = hyphenateSync(word, { hyphenChar: '-' }).split('-');
  return fragments.slice(0, -1).map((fragment, index) => ({
    offset: fragments.slice(0, index + 1).join('').length,
    isReliable: isSyllable(fragment) && isSyllable(fragments[index + 1]),
  }));
}
