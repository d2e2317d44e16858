import { listNgrams } from './words';

interface SimilarPair<Item> {
  earlier: Item;
  later: Item;
  similarity: number;
}

interface IndexEntry<Item> {
  item: Item;
  bigramCount: number;
}

/** Finds the pairs whose sets of word bigrams have a Jaccard index of at least `minSimilarity`. */
export function findSimilarPairs<Item extends { text: string }>(
  items: Item[],
  minSimilarity: number,
): SimilarPair<Item>[] {
  const pairs: SimilarPair<Item>[] = [];
  const entriesByBigram = new Map<string, IndexEntry<Item>[]>();

  for (const item of items) {
    const bigrams = new Set(listNgrams(item.text, 2));
    const entry = { item, bigramCount: bigrams.size };
    const sharedCounts = new Map<IndexEntry<Item>, number>();
    for (const bigram of bigrams) {
      const earlierEntries = entriesByBigram.get(bigram) ?? [];
      for (const earlier of earlierEntries) {
        sharedCounts.set(earlier, (sharedCounts.get(earlier) ?? 0) + 1);
      }
      entriesByBigram.set(bigram, [...earlierEntries, entry]);
    }
    for (const [earlier, sharedCount] of sharedCounts) {
      const similarity = sharedCount / (earlier.bigramCount + bigrams.size - sharedCount);
      if (similarity >= minSimilarity)
        pairs.push({ earlier: earlier.item, later: item, similarity });
    }
  }
  return pairs;
}
