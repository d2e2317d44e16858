import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { deburr } from 'es-toolkit/string/deburr';

import type { Mark, RichText } from '../../../src/schemas/richText';
import type { SourceTerm } from '../source/courseSchemas';
import { createTermPattern } from '../text/termPattern';
import { tokenizeText } from '../text/words';

const MAX_LINKS_PER_TEXT = 3;
const WORD = /[\p{L}\d]+/gu;

interface TermMatch {
  start: number;
  end: number;
  term: SourceTerm;
}

/** Returns the occurrences of linkable terms in `text`, in order and without overlaps. */
export type TermFinder = (text: string) => TermMatch[];
export type TermLinker = (richText: RichText) => RichText;

/** Returns a key that all forms of a word share: its first 2 letters, ignoring an umlaut plural. */
function getPrefix(text: string): string {
  return deburr(tokenizeText(text.slice(0, 2)).join(''));
}

/**
 * Finds the linked terms of the lessons `lessonIds`. All `terms` compete for the longest match, so
 * that "Eignung" is not linked within "fachliche Eignung" even if the latter cannot be a link.
 */
export function createTermFinder(terms: SourceTerm[], lessonIds: Set<string>): TermFinder {
  const entries = terms
    .flatMap((term) => [term.term, ...term.aliases].map((name) => ({ name, term })))
    .sort((a, b) => b.name.length - a.name.length)
    .map((entry) => ({ ...entry, stickyPattern: new RegExp(createTermPattern(entry.name), 'uy') }));
  // One pattern of all names would take half a minute on the pack.
  const entriesByPrefix = groupBy(entries, ({ name }) => getPrefix(name));

  function findMatchAt(text: string, word: string, start: number): TermMatch | undefined {
    for (const { term, stickyPattern } of entriesByPrefix[getPrefix(word)] ?? []) {
      stickyPattern.lastIndex = start;
      if (stickyPattern.test(text)) return { start, end: stickyPattern.lastIndex, term };
    }
    return undefined;
  }

  return (text) => {
    const matches: TermMatch[] = [];
    for (const word of text.matchAll(WORD)) {
      if (word.index < (matches.at(-1)?.end ?? 0)) continue;
      const match = findMatchAt(text, word[0], word.index);
      if (match) matches.push(match);
    }
    return matches.filter(({ term }) => term.linked && lessonIds.has(term.lesson));
  };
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
