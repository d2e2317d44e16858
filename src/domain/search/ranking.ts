import type { SearchDocument } from './documents';
import type { SearchIndex } from './searchIndex';
import type { WordMatch } from './wordMatch';

const KIND_FACTORS: Record<SearchDocument['kind'], number> = {
  term: 1.22,
  keyFigure: 1.2,
  lesson: 1.12,
  section: 1.05,
  topic: 1,
  question: 0.7,
};
const LOCKED_FACTOR = 0.8;
const NAME_FACTOR = 1.3;

/** A result covers at least this ratio of what the most complete result covers of the query. */
const MIN_COVERAGE = 0.65;
/** With fewer results than `FEW_RESULT_COUNT`, one word of two is enough. */
const RELAXED_MIN_COVERAGE = 0.4;
const FEW_RESULT_COUNT = 5;
/** Words in fewer documents than this count alike, so that one rare word cannot outweigh the rest. */
const RARE_DOCUMENT_COUNT = 40;
const SCORE_RESOLUTION = 1e6;

interface Candidate {
  index: number;
  score: number;
}

/**
 * Returns the indexes by descending score, then ascending. One number encodes both, because a sort
 * without a comparator runs natively.
 */
function sortCandidates(candidates: Candidate[], documentCount: number): number[] {
  const sortKeys = candidates.map(
    ({ index, score }) => Math.round(SCORE_RESOLUTION / score) * documentCount + index,
  );
  return [...new Float64Array(sortKeys).sort()].map((sortKey) => sortKey % documentCount);
}

/** Sums `matches` per document. A word counts less the more documents contain it. */
function sumMatches(
  documentCount: number,
  matches: WordMatch[],
): { totals: Float32Array; coverages: Float32Array } {
  const totals = new Float32Array(documentCount);
  const coverages = new Float32Array(documentCount);
  for (const { scores, documentIndexes, isName } of matches) {
    const rarity = Math.log(
      1 + documentCount / Math.max(documentIndexes.length, RARE_DOCUMENT_COUNT),
    );
    const importance = isName ? rarity * NAME_FACTOR : rarity;
    documentIndexes.forEach((index) => {
      // The root favours a fair match of every word over a strong match of one.
      totals[index] = (totals[index] ?? 0) + importance * Math.sqrt(scores[index] ?? 0);
      coverages[index] = (coverages[index] ?? 0) + importance;
    });
  }
  return { totals, coverages };
}

/** Returns the indexes of the documents that match enough of the query, best first. */
export function rankDocuments({ documents }: SearchIndex, matches: WordMatch[]): number[] {
  const { totals, coverages } = sumMatches(documents.length, matches);
  const maxCoverage = coverages.reduce((max, coverage) => (coverage > max ? coverage : max), 0);

  function scoreDocuments(minCoverage: number): Candidate[] {
    const candidates: Candidate[] = [];
    documents.forEach((document, index) => {
      const coverage = (coverages[index] ?? 0) / maxCoverage;
      if (coverage >= minCoverage) {
        const factor = KIND_FACTORS[document.kind] * (document.isLocked ? LOCKED_FACTOR : 1);
        candidates.push({ index, score: (totals[index] ?? 0) * Math.sqrt(coverage) * factor });
      }
    });
    return candidates;
  }

  const candidates = scoreDocuments(MIN_COVERAGE);
  const isNarrow = candidates.length < FEW_RESULT_COUNT;
  return sortCandidates(
    isNarrow ? scoreDocuments(RELAXED_MIN_COVERAGE) : candidates,
    documents.length,
  );
}
