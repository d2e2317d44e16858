let wordIndex = 0;

/** Returns words of equal length that no other call returns, so no duplicate or cue rule applies. */
export function createText(wordCount: number): string {
  return Array.from({ length: wordCount }, () => `w${String(wordIndex++).padStart(6, '0')}`).join(
    ' ',
  );
}

export function createTexts(textCount: number, wordCount = 4): string[] {
  return Array.from({ length: textCount }, () => createText(wordCount));
}
