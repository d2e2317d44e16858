/** Whitespace, zero-width characters, the soft hyphen, and hyphen, dash and minus variants. */
const SEPARATORS = /[\s\u200b-\u200f\u2060\u00ad\u2010-\u2015\u2212-]/g;

/**
 * Returns the canonical form of a typed or pasted restore code: upper case, without separators.
 * Codes use Crockford's Base32, which reads O as 0, and I and L as 1.
 */
export function normalizeRestoreCode(input: string): string {
  return input
    .normalize('NFKC')
    .toUpperCase()
    .replace(SEPARATORS, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Returns the form in which order IDs are compared: like a restore code, and without dots. */
export function normalizeOrderId(input: string): string {
  return normalizeRestoreCode(input).replace(/\./g, '');
}
