import type { Catalog } from './catalog';

/** At most one of the counts is positive. */
interface MissingQuestionCounts {
  /** Questions that left the catalog's tier. They say nothing about a purchase. */
  withdrawnCount: number;
  /** Questions of another pack, which a restore, a download or an update installs. */
  notInstalledCount: number;
}

/**
 * Counts the `questionIds` that `catalog` lacks. If one of them needs another pack, all count as not
 * installed, because that pack may also hold those that left the free tier.
 */
export function countMissingQuestionIds(
  catalog: Catalog,
  questionIds: string[],
): MissingQuestionCounts {
  const missingIds = questionIds.filter((id) => !catalog.questionsById.has(id));
  const withdrawnIds = new Set(catalog.withdrawnQuestionIds);
  return missingIds.every((id) => withdrawnIds.has(id))
    ? { withdrawnCount: missingIds.length, notInstalledCount: 0 }
    : { withdrawnCount: 0, notInstalledCount: missingIds.length };
}
