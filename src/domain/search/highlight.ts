import { maxBy } from 'es-toolkit/array/maxBy';

import type { Mark, RichText } from '../../schemas/richText';
import { formatSectionCitation, parseLegalReference } from '../content/legalReference';
import type { SearchDocument } from './documents';
import type { SearchOutcome } from './search';
import { HYPHENATED_WORDS_PATTERN } from './words';

type MatchPredicate = SearchOutcome['isMatch'];

/** What the query changes in the display of a result. */
export interface Highlights {
  title: RichText;
  excerpt: RichText | undefined;
  /** A term's other names, if one of them matches. */
  aliases: RichText | undefined;
  citation: string | undefined;
}

/** The most characters before an excerpt's first match, which must show in its first two lines. */
const MAX_LEAD_LENGTH = 40;

/** Marks whole words, so that their hyphenation stays intact. */
export function highlightMatches(text: string, isMatch: MatchPredicate): RichText {
  const marks: Mark[] = [];
  for (const { 0: spelling, index: start } of text.matchAll(HYPHENATED_WORDS_PATTERN)) {
    if (isMatch(spelling)) marks.push({ start, end: start + spelling.length });
  }
  return { text, marks };
}

/** Returns the first of `paragraphs` with the most matches, from shortly before its first match. */
export function createExcerpt(paragraphs: string[], isMatch: MatchPredicate): RichText | undefined {
  const paragraph = maxBy(
    paragraphs.map((text) => highlightMatches(text.replaceAll('\n\n', ' '), isMatch)),
    ({ marks }) => marks.length,
  );
  if (!paragraph?.text) return undefined;
  const matchStart = paragraph.marks[0]?.start ?? 0;
  if (matchStart <= MAX_LEAD_LENGTH) return paragraph;
  const lead = paragraph.text
    .slice(matchStart - MAX_LEAD_LENGTH, matchStart)
    .replace(/^\S*\s?/, '');
  return highlightMatches(`… ${lead}${paragraph.text.slice(matchStart)}`, isMatch);
}

/** Returns the first citation of `document` that is within one of `queriedCitations`. */
export function findMatchingCitation(
  document: SearchDocument,
  queriedCitations: string[],
): string | undefined {
  return document.citations.find((citation) => {
    const reference = parseLegalReference(citation);
    return (
      reference !== null &&
      (queriedCitations.includes(reference.section) ||
        queriedCitations.includes(formatSectionCitation(reference)))
    );
  });
}

export function createHighlights(
  result: SearchDocument,
  { isMatch, citations }: SearchOutcome,
): Highlights {
  const { kind, title, names, body } = result;
  const aliases = highlightMatches(kind === 'term' ? names.slice(1).join(', ') : '', isMatch);
  return {
    title: highlightMatches(title, isMatch),
    // A definition is the answer itself, so it is shown whole.
    excerpt:
      kind === 'term' ? highlightMatches(body.join(' '), isMatch) : createExcerpt(body, isMatch),
    aliases: aliases.marks.length > 0 ? aliases : undefined,
    citation: findMatchingCitation(result, citations),
  };
}
