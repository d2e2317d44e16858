import type { Locator } from '../source/located';

/** Returns a locator for a value that was not parsed from a file, and so has no lines. */
export function createLocator(file: string): Locator {
  return () => ({ file, line: 1 });
}
