import { useEffect, useMemo, useState } from 'react';

import {
  createSearchEntry,
  listSearchableItems,
  type SearchEntry,
} from '../../domain/search/search';
import type { Pack } from '../../schemas/pack';

/** Small enough that indexing one batch does not delay a keystroke. */
const BATCH_SIZE = 100;

/** Builds the search index of `pack` in batches. `fraction` reaches 1 when it is complete. */
export function useSearchIndex(pack: Pack): { entries: SearchEntry[]; fraction: number } {
  const items = useMemo(() => listSearchableItems(pack), [pack]);
  const [index, setIndex] = useState({ items, entries: [] as SearchEntry[] });
  if (index.items !== items) setIndex({ items, entries: [] });

  useEffect(() => {
    const indexedCount = index.entries.length;
    if (indexedCount === index.items.length) return;
    const timeoutId = setTimeout(() => {
      const batch = index.items.slice(indexedCount, indexedCount + BATCH_SIZE);
      setIndex({ ...index, entries: [...index.entries, ...batch.map(createSearchEntry)] });
    });
    return () => clearTimeout(timeoutId);
  }, [index]);

  return { entries: index.entries, fraction: index.entries.length / items.length };
}
