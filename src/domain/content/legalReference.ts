import type { LawOutline } from '../../schemas/pack';

interface LegalReference {
  /** For example `§ 22` or `Art. 12`. */
  section: string;
  /** The number of the Absatz, for example `1a`. */
  paragraph: string | null;
  law: string;
}

const REFERENCE_PATTERN =
  /^((?:§|Art\.) \d+[a-z]?)(?: Abs\. (\d+[a-z]?))?(?: Satz \d+)?(?: Nr\. \d+[a-z]?)? ([A-Z][A-Za-z]+(?: [IVX]+)?)$/;

/** Parses a citation such as `§ 22 Abs. 2 Nr. 2 BBiG`. Returns null if `citation` is malformed. */
export function parseLegalReference(citation: string): LegalReference | null {
  const [, section, paragraph = null, law] = REFERENCE_PATTERN.exec(citation) ?? [];
  return section && law ? { section, paragraph, law } : null;
}

/** Returns the citation of a whole section, for example `§ 22 BBiG`. */
export function formatSectionCitation({
  section,
  law,
}: Pick<LegalReference, 'section' | 'law'>): string {
  return `${section} ${law}`;
}

/** Also finds the title of a locked section. */
export function findSectionTitle(laws: LawOutline[], citation: string): string | undefined {
  const reference = parseLegalReference(citation);
  const outline = laws.find(({ law }) => law === reference?.law);
  return outline?.sections.find(({ section }) => section === reference?.section)?.title;
}
