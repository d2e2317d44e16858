import {
  formatSectionCitation,
  parseLegalReference,
} from '../../../src/domain/content/legalReference';

/** Returns a key such as `§ 22 BBiG` for each well-formed entry of `citations`. */
export function getCitedSectionKeys(citations: string[]): Set<string> {
  const references = citations.flatMap((citation) => parseLegalReference(citation) ?? []);
  return new Set(references.map(formatSectionCitation));
}
