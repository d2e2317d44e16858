/** Counts the whitespace-separated tokens that contain a letter or a digit. */
export function countWords(text: string): number {
  return text.split(/\s+/).filter((token) => /[\p{L}\d]/u.test(token)).length;
}

/** Splits `text` into lower-case words without punctuation, for comparing texts. */
export function tokenizeText(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
}

export function normalizeWords(text: string): string {
  return tokenizeText(text).join(' ');
}

/** Returns every run of `wordCount` consecutive words of `text`, normalized. */
export function listNgrams(text: string, wordCount: number): string[] {
  const words = tokenizeText(text);
  const ngrams: string[] = [];
  for (let start = 0; start + wordCount <= words.length; start++) {
    ngrams.push(words.slice(start, start + wordCount).join(' '));
  }
  return ngrams;
}

/** Matches any of the regular expressions as whole words. `\b` would treat umlauts as boundaries. */
export function createWordPattern(alternatives: string[]): RegExp {
  return new RegExp(`(?<![\\p{L}\\d])(?:${alternatives.join('|')})(?![\\p{L}\\d])`, 'iu');
}
