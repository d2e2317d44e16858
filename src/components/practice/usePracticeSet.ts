import { useStore } from 'zustand';

import { useProgress, useStores } from '../../hooks/useStores';
import type { PracticeSet } from '../../schemas/progress';

/** Returns the stored or temporary set `setId`, or null once it has ended. */
export function usePracticeSet(setId: string): PracticeSet | null {
  const storedSet = useProgress(({ practiceSet }) =>
    practiceSet?.id === setId ? practiceSet : null,
  );
  const temporarySet = useStore(useStores().practice, ({ temporarySets }) =>
    temporarySets.find(({ id }) => id === setId),
  );
  return temporarySet ?? storedSet;
}
