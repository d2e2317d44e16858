/** Adds a zero-width space after each inner `/` and `@`, where a long identifier can then wrap. */
export function insertBreakPoints(identifier: string): string {
  return identifier.replace(/\w[/@]/g, '$&\u200b');
}

/**
 * Makes a hyphen that starts a word non-breaking, as in "Berufsaufgabe oder -wechsel". A hyphen at
 * the end of `text` counts too, because its word can be in the next span.
 */
export function joinLeadingHyphens(text: string): string {
  return text.replace(/([\s(/„])-(?!\s)/g, '$1\u2011');
}
