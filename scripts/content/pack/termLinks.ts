import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Mark, RichText } from '../../../src/schemas/richText';
import type { SourceTerm } from '../source/courseSchemas';
import { createTermPattern } from '../text/termPattern';

const MAX_LINKS_PER_TEXT = 3;

interface TermMatch {
  start: number;
  end: number;
  term: SourceTerm;
}

/** Returns the occurrences of linkable terms in `text`, in order and without overlaps. */
export type TermFinder = (text: string) => TermMatch[];
export type TermLinker = (richText: RichText) => RichText;

/**
 * Finds the linked terms of the lessons `lessonIds`. All `terms` compete for the longest match, so
 * that "Eignung" is not linked within "fachliche Eignung" even if the latter cannot be a link.
 */
export function createTermFinder(terms: SourceTerm[], lessonIds: Set<string>): TermFinder {
  const entries = terms
    .flatMap((term) => [term.term, ...term.aliases].map((name) => ({ name, term })))
    .sort((a, b) => b.name.length - a.name.length);
  const pattern = createTermPattern(entries.map(({ name }) => name));
  return (text) =>
    [...text.matchAll(pattern)].flatMap((match) => {
      const term = entries.find((_entry, index) => match[index + 1] !== undefined)?.term;
      if (!term?.linked || !lessonIds.has(term.lesson)) return [];
      return { start: match.index, end: match.index + match[0].length, term };
    });
}

/** Cuts the range of `link` out of the other marks, because marks must not overlap. */
function insertLink(marks: Mark[], link: Mark): Mark[] {
  const remainders = marks.flatMap((mark) => [
    { ...mark, end: Math.min(mark.end, link.start) },
    { ...mark, start: Math.max(mark.start, link.end) },
  ]);
  return sortBy([...remainders.filter(({ start, end }) => start < end), link], ['start']);
}

/**
 * Returns the linker of one page or explanation. Over all its calls it links each term once, and
 * never a term that the lesson `ownLessonId` itself explains.
 */
export function createTermLinker(findTerms: TermFinder, ownLessonId?: string): TermLinker {
  const linkedTermIds = new Set<string>();
  return ({ text, marks }) => {
    const links = uniqBy(findTerms(text), ({ term }) => term.id)
      .filter(({ term }) => term.lesson !== ownLessonId && !linkedTermIds.has(term.id))
      .slice(0, MAX_LINKS_PER_TEXT)
      .map(({ start, end, term }) => ({ start, end, termId: term.id }));
    for (const { termId } of links) linkedTermIds.add(termId);
    return { text, marks: links.reduce(insertLink, marks) };
  };
}
