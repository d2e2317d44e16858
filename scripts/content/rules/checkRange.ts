import { createError, type Finding, type SourceLocation } from '../finding';

/** Both bounds are inclusive. */
interface Range {
  min: number;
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
  if (max === undefined) return `at least ${min}`;
  return min === max ? String(min) : `${min} to ${max}`;
}

export function createRange(target: number, tolerance = 0): Range {
  return { min: Math.max(0, target - tolerance), max: target + tolerance };
}

export function checkRange({ rule, location, label, actual, expected }: RangeCheck): Finding[] {
  if (actual >= expected.min && actual <= (expected.max ?? Infinity)) return [];
  return [createError(rule, location, `${label} is ${actual}, expected ${formatRange(expected)}`)];
}
