import { parseLegalReference } from '../../../src/domain/content/legalReference';
import { createError, type Finding } from '../finding';
import { checkCitationGrammar } from '../rules/citations';
import { listCitationLists, listInlineCitationLists } from '../source/citations';
import { type Content, getLawFileName } from '../source/content';
import type { Statutes } from './loadStatutes';
import type { Section } from './parseStatute';

interface Violation {
  rule: string;
  cause: string;
}

/** Matches `(weggefallen)`, `(2) (weggefallen)`, `(2) - (4) (weggefallen)` and a lone dash. */
const REPEALED_TEXT =
  /^(?:\(\d+[a-z]?\)|bis|und|u\.|[-,\s])*(?:\(?(?:weggefallen|aufgehoben)\)?|-)$/;

function isSectionRepealed({ title, text }: Section): boolean {
  return text === '' || REPEALED_TEXT.test(text) || REPEALED_TEXT.test(title);
}

/** Finds a violation in the `Nr.` part of `citation`, within the text of its section or Absatz. */
function findListItemViolation(citation: string, text: string): Violation | null {
  const number = / Nr\. (\w+)/.exec(citation)?.[1];
  if (number === undefined) return null;
  if (!text.includes(` ${number}. `)) {
    return { rule: 'missing-list-item', cause: `Nr. ${number} does not exist` };
  }
  if (text.includes(` ${number}. (weggefallen)`)) {
    return { rule: 'repealed-list-item', cause: `Nr. ${number} is repealed` };
  }
  return null;
}

function findParagraphViolation(
  citation: string,
  section: Section,
  number: string,
): Violation | null {
  const text = section.paragraphs.get(number);
  if (text === undefined) {
    const existingNumbers = [...section.paragraphs.keys()].join(', ') || 'none';
    return {
      rule: 'missing-paragraph',
      cause: `Abs. ${number} does not exist (existing: ${existingNumbers})`,
    };
  }
  if (REPEALED_TEXT.test(text))
    return { rule: 'repealed-paragraph', cause: `Abs. ${number} is repealed` };
  return findListItemViolation(citation, text);
}

function findViolation(citation: string, statutes: Statutes): Violation | null {
  const reference = parseLegalReference(citation);
  if (!reference) return null;

  const fileName = getLawFileName(reference.law);
  const sections = statutes.get(fileName);
  if (!sections) return { rule: 'missing-statute', cause: `${fileName}.xml does not exist` };

  const section = sections.find(({ label }) => label === reference.section);
  if (!section) {
    return {
      rule: 'missing-section',
      cause: `${reference.section} does not exist or is in a repealed range`,
    };
  }
  if (isSectionRepealed(section)) {
    return { rule: 'repealed-section', cause: `${reference.section} is repealed` };
  }
  return reference.paragraph === null
    ? findListItemViolation(citation, section.text)
    : findParagraphViolation(citation, section, reference.paragraph);
}

function hasStatute(citation: string, statutes: Statutes): boolean {
  const reference = parseLegalReference(citation);
  return reference !== null && statutes.has(getLawFileName(reference.law));
}

/** Checks that each cited provision is in force. The XML does not number a `Satz`. */
export function checkCitedProvisions(content: Content, statutes: Statutes): Finding[] {
  // Running text can name a law that has no file, or continue with an ordinary noun.
  const inlineLists = listInlineCitationLists(content).map(({ citations, location }) => ({
    citations: citations.filter((citation) => hasStatute(citation, statutes)),
    location,
  }));
  return [...listCitationLists(content), ...inlineLists].flatMap((list) => [
    ...checkCitationGrammar(list),
    ...list.citations.flatMap((citation) => {
      const violation = findViolation(citation, statutes);
      if (!violation) return [];
      return createError(violation.rule, list.location, `"${citation}": ${violation.cause}`);
    }),
  ]);
}
