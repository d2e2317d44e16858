const MIN_PARAGRAPH_LENGTH = 160;
/** Matches the space after "… (Abs. 2).", unless the next sentence refers back. */
const SUBSECTION_END = /(?<=\(Abs\.[^()]*\)\.) (?!Dazu|Dabei|Dafür)/;

/** Splits a legal summary between its subsections. Short ones share a paragraph. */
export function splitSummaryParagraphs(summary: string): string[] {
  const paragraphs: string[] = [];
  for (const subsection of summary.split(SUBSECTION_END)) {
    const isLastShort = (paragraphs.at(-1)?.length ?? Infinity) < MIN_PARAGRAPH_LENGTH;
    paragraphs.push(isLastShort ? `${paragraphs.pop()} ${subsection}` : subsection);
  }
  return paragraphs;
}
