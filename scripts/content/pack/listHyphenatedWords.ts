import { hyphenateSync } from 'hyphen/de';

import { LONG_WORD_PATTERN } from '../../../src/domain/content/hyphenation';

/** Returns the distinct long words of `text` with soft hyphens, none within 4 letters of an end. */
export function listHyphenatedWords(text: string): string[] {
  return [...new Set(text.match(LONG_WORD_PATTERN))]
    .sort()
    .map((word) => hyphenateSync(word).replace(/(?<=^.{0,4})\u00ad|\u00ad(?=.{0,4}$)/g, ''));
}
