import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PracticeFilter } from '../domain/practice/practice';
import { FIELDS } from '../schemas/question';

/** The choices of the practice setup; they last until the app closes. */
export function createFilterStore(): StoreApi<PracticeFilter> {
  return createStore<PracticeFilter>(() => ({
    fields: [...FIELDS],
    mode: 'all',
    order: 'random',
    size: null,
  }));
}
