/** Returns a number in [0, 1). */
export type Random = () => number;

/** A deterministic generator: an FNV-1a hash of `seed`, advanced by SplitMix32. */
export function createSeededRandom(seed: string): Random {
  let state = 0x811c9dc5;
  for (let index = 0; index < seed.length; index += 1) {
    state = Math.imul(state ^ seed.charCodeAt(index), 0x01000193);
  }
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let value = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    value = Math.imul(value ^ (value >>> 15), 0x735a2d97);
    return ((value ^ (value >>> 15)) >>> 0) / 2 ** 32;
  };
}

export function shuffleItems<T>(items: readonly T[], random: Random): T[] {
  const entries = items.map((item) => ({ item, sortKey: random() }));
  return entries.sort((left, right) => left.sortKey - right.sortKey).map(({ item }) => item);
}
