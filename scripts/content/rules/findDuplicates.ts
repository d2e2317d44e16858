/** Pairs each item whose key occurred before with the first item that has this key. */
export function findDuplicates<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): { original: Item; duplicate: Item }[] {
  const originals = new Map<string, Item>();
  const pairs = [];
  for (const item of items) {
    const key = getKey(item);
    const original = originals.get(key);
    if (original === undefined) originals.set(key, item);
    else pairs.push({ original, duplicate: item });
  }
  return pairs;
}

export function findDuplicateTexts(texts: string[]): string[] {
  return findDuplicates(texts, (text) => text.toLowerCase()).map(({ duplicate }) => duplicate);
}
