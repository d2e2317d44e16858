import { preferDevice, type MergeRule } from '../domain/backup/mergeRules';
import * as z from '../schemas/zod';

/** Declares a JSON value that is stored whole under one key. */
export interface StoredValue<T> {
  key: string;
  schema: z.ZodMiniType<T>;
  defaultValue: NoInfer<T>;
  /** Merges in a backup's value, or a stored one that has become readable again. */
  merge: MergeRule<NoInfer<T>>;
  /** Returns the usable part of `json`, which fails `schema`. Without it, the default applies. */
  salvage?(json: unknown): NoInfer<T>;
  /** Returns whether the stored `text` is known to be valid, so that `schema` need not run. */
  isKnownValid?(text: string): boolean | Promise<boolean>;
  /** The key is known to have been written, so its absence counts as a failed read. */
  isRequired?: boolean;
}

/** Creates a `salvage` function that keeps the valid items of an array. */
export function salvageItems<Item>(itemSchema: z.ZodMiniType<Item>): (json: unknown) => Item[] {
  return (json) =>
    (Array.isArray(json) ? json : [])
      .filter((item) => z.validate(itemSchema, item))
      .map((item) => itemSchema.parse(item));
}

/** Declares a value that is null while it is not stored. */
export function declareNullableValue<T>(
  key: string,
  schema: z.ZodMiniType<T>,
): StoredValue<T | null> {
  return { key, schema: z.nullable(schema), defaultValue: null, merge: preferDevice };
}
