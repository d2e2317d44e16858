import type * as z from 'zod/mini';

import { InvalidInputError } from '../errors';

/** Parses a request's body or query. The error names the invalid fields, never their values. */
export function parseInput<Output>(schema: z.ZodMiniType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const fieldNames = result.error.issues.map((issue) => issue.path.join('.') || 'body');
    throw new InvalidInputError(`Missing or invalid: ${[...new Set(fieldNames)].join(', ')}`);
  }
  return result.data;
}
