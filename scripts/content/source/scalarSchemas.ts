import * as z from 'zod/mini';

// `parseYaml` yields every scalar as a string, so these schemas convert numbers and booleans.
export const textSchema = z.string().check(z.trim(), z.minLength(1, 'Expected a non-empty text'));
export const booleanSchema = z.stringbool({ truthy: ['true'], falsy: ['false'] });
export const integerSchema = z.pipe(
  z.string().check(z.regex(/^\d+$/, 'Expected a non-negative integer')),
  z.transform(Number),
);
export const kebabCaseSchema = z
  .string()
  .check(z.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a kebab-case identifier'));

/** Returns the schema of a list that is empty if its key is omitted. */
export function createOptionalListSchema<Item extends z.ZodMiniType>(
  itemSchema: Item,
): z.ZodMiniDefault<z.ZodMiniArray<Item>> {
  return z._default(z.array(itemSchema), []);
}
