import type { SourceLocation } from '../finding';

/** Returns the location of the value at `path`, or of its nearest ancestor if it is omitted. */
export type Locator = (...path: PropertyKey[]) => SourceLocation;

/** A source value that knows its position: `lesson.locate('pages', 0)` is its first page. */
export type Located<Value> = Value & { locate: Locator };

export function locateValue<Value extends object>(
  value: Value,
  locateParent: Locator,
  ...valuePath: PropertyKey[]
): Located<Value> {
  return { ...value, locate: (...path) => locateParent(...valuePath, ...path) };
}

/** Returns the items of the list `parent[key]`, each with its own locator. */
export function locateItems<Key extends string, Parent extends Located<Record<Key, object[]>>>(
  parent: Parent,
  key: Key,
): Located<Parent[Key][number]>[] {
  const items: Parent[Key][number][] = parent[key];
  return items.map((item, index) => locateValue(item, parent.locate, key, index));
}
