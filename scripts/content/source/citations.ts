import {
  formatSectionCitation,
  parseLegalReference,
} from '../../../src/domain/content/legalReference';
import type { SourceLocation } from '../finding';
import { stripEmphasis } from '../text/emphasis';
import { type Content, listQuestions } from './content';
import { listKeyFigures, listLessons, listSections } from './course';
import { listTexts } from './listTexts';

export interface CitationList {
  citations: string[];
  location: SourceLocation;
}

const INLINE_CITATION =
  /(?<!§)§ \d+[a-z]?(?: Abs\. \d+[a-z]?)?(?: Satz \d+)?(?: Nr\. \d+[a-z]?)? (?:SGB [IVX]+|[A-Z][A-Za-z]+)/g;

/** Lists the `legalRefs` of all content. */
export function listCitationLists(content: Content): CitationList[] {
  const citingItems = [...listLessons(content).flatMap(listSections), ...content.examinerQuestions];
  return [
    ...listQuestions(content).map(({ question, location }) => ({
      citations: question.legalRefs,
      location,
    })),
    ...citingItems.map(({ legalRefs, locate }) => ({
      citations: legalRefs,
      location: locate('legalRefs'),
    })),
    ...listKeyFigures(content).map(({ legalRef, locate }) => ({
      citations: [legalRef],
      location: locate('legalRef'),
    })),
  ];
}

/** Lists the complete citations within running text. */
export function listInlineCitationLists(content: Content): CitationList[] {
  return listTexts(content).map(({ text, location }) => ({
    citations: stripEmphasis(text).match(INLINE_CITATION) ?? [],
    location,
  }));
}

/** Returns a key such as `§ 22 BBiG` for each well-formed entry of `citations`. */
export function getCitedSectionKeys(citations: string[]): Set<string> {
  const references = citations.flatMap((citation) => parseLegalReference(citation) ?? []);
  return new Set(references.map(formatSectionCitation));
}
