/** Adds a zero-width space after each inner `/` and `@`, where a long identifier can then wrap. */
export function insertBreakPoints(identifier: string): string {
  return identifier.replace(/\w[/@]/g, '$&\u200b');
}
