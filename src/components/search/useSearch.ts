import { delay } from 'es-toolkit/promise/delay';
import { useEffect, useMemo, useState } from 'react';

import { memoizeByCatalog, type Catalog } from '../../domain/content/catalog';
import { isSearchable, searchDocuments, type SearchOutcome } from '../../domain/search/search';
import { buildIndexInSteps, type SearchIndex } from '../../domain/search/searchIndex';
import { useCatalog } from '../../hooks/useStores';

/** Indexing pauses after this time, which leaves half of a frame for a keystroke. */
const TIME_SLICE_MS = 8;

async function buildIndexInTimeSlices(catalog: Catalog): Promise<SearchIndex> {
  const steps = buildIndexInSteps(catalog);
  let step = steps.next();
  while (!step.done) {
    await delay(0);
    const deadline = performance.now() + TIME_SLICE_MS;
    while (!step.done && performance.now() < deadline) step = steps.next();
  }
  return step.value;
}

const loadIndex = memoizeByCatalog(buildIndexInTimeSlices);

/** Returns null until the index is ready. A catalog is indexed once, when it is first searched. */
function useSearchIndex(): SearchIndex | null {
  const catalog = useCatalog();
  const [loaded, setLoaded] = useState<{ catalog: Catalog; index: SearchIndex } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void loadIndex(catalog).then((index) => {
      if (isCurrent) setLoaded({ catalog, index });
    });
    return () => {
      isCurrent = false;
    };
  }, [catalog]);

  return loaded?.catalog === catalog ? loaded.index : null;
}

/** Returns null while `query` is too short or the index is not ready. */
export function useSearch(query: string): SearchOutcome | null {
  const index = useSearchIndex();
  return useMemo(
    () => (index && isSearchable(query) ? searchDocuments(index, query) : null),
    [index, query],
  );
}
