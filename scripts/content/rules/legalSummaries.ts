import { formatSectionCitation } from '../../../src/domain/content/legalReference';
import { createError, type Finding, type SourceLocation } from '../finding';
import { getCitedSectionKeys, listCitationLists } from '../source/citations';
import type { Content } from '../source/content';
import { listLegalSummaryTexts } from '../source/listTexts';
import { countWords } from '../text/words';
import { checkRange } from './checkRange';
import { findDuplicates } from './findDuplicates';

const WORD_COUNT = { min: 30, max: 120 };

function listSummarizedSections({ laws }: Content): { key: string; location: SourceLocation }[] {
  return laws.flatMap(({ law, sections, locate }) =>
    sections.map(({ section }, index) => ({
      key: formatSectionCitation({ section, law }),
      location: { ...locate('sections', index), entry: section },
    })),
  );
}

/** Reports each section once, at its first citation. */
export function checkMissingLegalSummaries(content: Content): Finding[] {
  const findings: Finding[] = [];
  const handledKeys = new Set(listSummarizedSections(content).map(({ key }) => key));
  for (const { citations, location } of listCitationLists(content)) {
    for (const key of getCitedSectionKeys(citations)) {
      if (handledKeys.has(key)) continue;
      handledKeys.add(key);
      findings.push(createError('missing-legal-summary', location, `${key} has no summary`));
    }
  }
  return findings;
}

export function checkUnusedLegalSummaries(content: Content): Finding[] {
  const citations = listCitationLists(content).flatMap((list) => list.citations);
  const citedKeys = getCitedSectionKeys(citations);
  return listSummarizedSections(content)
    .filter(({ key }) => !citedKeys.has(key))
    .map(({ key, location }) =>
      createError('unused-legal-summary', location, `Nothing cites ${key}`),
    );
}

export function checkDuplicateLegalSummaries(content: Content): Finding[] {
  return findDuplicates(listSummarizedSections(content), ({ key }) => key).map(({ duplicate }) =>
    createError(
      'duplicate-legal-summary',
      duplicate.location,
      `${duplicate.key} has more than one summary`,
    ),
  );
}

export function checkLegalSummaryLengths({ laws }: Content): Finding[] {
  return laws.flatMap(listLegalSummaryTexts).flatMap(({ text, location }) =>
    checkRange({
      rule: 'legal-summary-length',
      location,
      label: 'Summary word count',
      actual: countWords(text),
      expected: WORD_COUNT,
    }),
  );
}
