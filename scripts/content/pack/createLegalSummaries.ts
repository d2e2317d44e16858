import { formatSectionCitation } from '../../../src/domain/content/legalReference';
import type { LegalSummary } from '../../../src/schemas/pack';
import { getCitedSectionKeys } from '../source/citations';
import type { LegalFile } from '../source/schemas';

const LAWS_BY_RELEVANCE = ['BBiG', 'AEVO', 'JArbSchG', 'BetrVG'];
const collator = new Intl.Collator('de', { numeric: true });

function getRelevanceRank(law: string): number {
  const index = LAWS_BY_RELEVANCE.indexOf(law);
  return index === -1 ? LAWS_BY_RELEVANCE.length : index;
}

function compareSummaries(a: LegalSummary, b: LegalSummary): number {
  return (
    getRelevanceRank(a.law) - getRelevanceRank(b.law) ||
    collator.compare(a.law, b.law) ||
    collator.compare(a.section, b.section)
  );
}

/** Returns the summaries of the sections in `citations`, in display order. */
export function createLegalSummaries(laws: LegalFile[], citations: string[]): LegalSummary[] {
  const citedKeys = getCitedSectionKeys(citations);
  return laws
    .flatMap(({ law, title, sections }) =>
      sections.map((section) => ({ law, lawTitle: title, ...section })),
    )
    .filter((summary) => citedKeys.has(formatSectionCitation(summary)))
    .sort(compareSummaries);
}
