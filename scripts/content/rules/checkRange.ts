import { createError, type Finding, type SourceLocation } from '../finding';
import { countWords } from '../text/words';

/** Both bounds are inclusive. */
interface Range {
  min?: number;
  max?: number;
}

export interface RangeCheck {
  rule: string;
  location: SourceLocation;
  /** Names the value in the message, for example `Option count`. */
  label: string;
  actual: number;
  expected: Range;
}

function formatRange({ min, max }: Range): string {
  if (min === undefined) return `at most ${max}`;
  if (max === undefined) return `at least ${min}`;
  return min === max ? String(min) : `${min} to ${max}`;
}

export function createRange(target: number, tolerance = 0): Range {
  return { min: Math.max(0, target - tolerance), max: target + tolerance };
}

export function checkRange({ rule, location, label, actual, expected }: RangeCheck): Finding[] {
  if (actual >= (expected.min ?? 0) && actual <= (expected.max ?? Infinity)) return [];
  return [createError(rule, location, `${label} is ${actual}, expected ${formatRange(expected)}`)];
}

const EXCERPT_LENGTH = 30;

function formatExcerpt(text: string): string {
  return JSON.stringify(text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text);
}

export function checkCharacterCount(
  rule: string,
  location: SourceLocation,
  text: string,
  max: number,
): Finding[] {
  const label = `Character count of ${formatExcerpt(text)}`;
  return checkRange({ rule, location, label, actual: text.length, expected: { max } });
}

export function checkWordCount(
  rule: string,
  location: SourceLocation,
  text: string,
  max: number,
): Finding[] {
  const label = `Word count of ${formatExcerpt(text)}`;
  return checkRange({ rule, location, label, actual: countWords(text), expected: { max } });
}

export function checkItemCount(
  rule: string,
  location: SourceLocation,
  items: unknown[],
  expected: Range,
): Finding[] {
  return checkRange({ rule, location, label: 'Item count', actual: items.length, expected });
}
