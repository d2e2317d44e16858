import type { Verdict } from '../../domain/forecast/forecast';

/** Each value names both a tone and a colour. */
export const VERDICT_TONES = {
  pass: 'success',
  uncertain: 'warning',
  fail: 'error',
} as const satisfies Record<Verdict, string>;
