import { parseLegalReference } from '../../../src/domain/legalReference';

/** Identifies a section across laws, for example `§ 22 BBiG`. */
export function getSectionKey({ section, law }: { section: string; law: string }): string {
  return `${section} ${law}`;
}

/** Returns the section keys of the well-formed entries of `citations`. */
export function getCitedSectionKeys(citations: string[]): Set<string> {
  const references = citations.flatMap((citation) => parseLegalReference(citation) ?? []);
  return new Set(references.map(getSectionKey));
}
