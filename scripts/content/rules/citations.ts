import { parseLegalReference } from '../../../src/domain/content/legalReference';
import { createError, createWarning, type Finding } from '../finding';
import { type CitationList, getCitedSectionKeys } from '../source/citations';
import type { QuestionContext } from '../source/content';
import { checkRange } from './checkRange';
import { findDuplicateTexts } from './findDuplicates';

const CITATION_COUNT = { min: 1, max: 4 };
const CITATION_GRAMMAR =
  '"§ <n>[ Abs. <n>][ Satz <n>][ Nr. <n>] <law>" or "Art. <n>[ Abs. <n>] GG"';

function isWellFormed(citation: string): boolean {
  const reference = parseLegalReference(citation);
  if (!reference) return false;
  return reference.section.startsWith(reference.law === 'GG' ? 'Art.' : '§');
}

export function checkCitationGrammar({ citations, location }: CitationList): Finding[] {
  return citations
    .filter((citation) => !isWellFormed(citation))
    .map((citation) =>
      createError('citation-grammar', location, `"${citation}" does not match ${CITATION_GRAMMAR}`),
    );
}

export function checkCitationCount({ question, location }: QuestionContext): Finding[] {
  return checkRange({
    rule: 'citation-count',
    location,
    label: 'Citation count',
    actual: question.legalRefs.length,
    expected: CITATION_COUNT,
  });
}

export function checkDuplicateCitations({ citations, location }: CitationList): Finding[] {
  return findDuplicateTexts(citations).map((citation) =>
    createError('duplicate-citation', location, `"${citation}" occurs more than once`),
  );
}

/** A question that cites only § 3 AEVO is purely pedagogical and names its topic's competence. */
export function checkCompetence({ question, topic, location }: QuestionContext): Finding[] {
  const { competence } = topic.blueprint;
  const sectionKeys = getCitedSectionKeys(question.legalRefs);
  const isPedagogical = sectionKeys.size === 1 && sectionKeys.has('§ 3 AEVO');
  if (!competence || !isPedagogical || question.legalRefs.includes(competence)) return [];
  return [createWarning('competence', location, `Expected the topic's competence "${competence}"`)];
}
