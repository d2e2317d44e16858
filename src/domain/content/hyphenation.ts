/** A word of this length can exceed a line on a small phone or at a large font size. */
export const LONG_WORD_PATTERN = /[A-Za-zÄÖÜäöüß]{16,}/g;

export type Hyphenator = (text: string) => string;

/** Returns a function that gives each long word the soft hyphens that it has in `hyphenatedWords`. */
export function createHyphenator(hyphenatedWords: string[]): Hyphenator {
  const hyphenations = new Map(hyphenatedWords.map((word) => [word.replace(/\u00ad/g, ''), word]));
  return (text) => text.replace(LONG_WORD_PATTERN, (word) => hyphenations.get(word) ?? word);
}
