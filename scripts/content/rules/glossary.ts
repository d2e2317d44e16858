import { deburr } from 'es-toolkit/string/deburr';

import { createError, createWarning, type Finding, formatLocation } from '../finding';
import type { Content } from '../source/content';
import { listTerms } from '../source/course';
import type { SourceTerm } from '../source/courseSchemas';
import type { Located } from '../source/located';
import { createTermPattern } from '../text/termPattern';
import { tokenizeText } from '../text/words';
import { checkWordCount } from './checkRange';
import { findDuplicates } from './findDuplicates';

const MAX_DEFINITION_WORD_COUNT = 35;

function createTermId(term: string): string {
  return deburr(tokenizeText(term).join('-').replace(/[äöü]/g, '$&e'));
}

/** Only a warning, because an ID is permanent, whereas the spelling of its term can change. */
function checkTermId({ id, term, locate }: Located<SourceTerm>): Finding[] {
  const expectedId = createTermId(term);
  if (id === expectedId) return [];
  return [createWarning('term-id', locate(), `Expected the ID "${expectedId}" for "${term}"`)];
}

function checkDefinition({ term, definition, locate }: Located<SourceTerm>): Finding[] {
  const location = locate('definition');
  const findings = checkWordCount(
    'definition-length',
    location,
    definition,
    MAX_DEFINITION_WORD_COUNT,
  );
  if (createTermPattern(term).test(definition)) {
    findings.push(createError('circular-definition', location, `Definition contains "${term}"`));
  }
  return findings;
}

function checkUniqueNames(terms: Located<SourceTerm>[]): Finding[] {
  const names = terms.flatMap(({ term, aliases, locate }) => [
    { name: term, location: locate('term') },
    ...aliases.map((name, index) => ({ name, location: locate('aliases', index) })),
  ]);
  return findDuplicates(names, ({ name }) => name.toLowerCase()).map(({ original, duplicate }) => {
    const message = `"${duplicate.name}" is already a term or alias in ${formatLocation(original.location)}`;
    return createError('duplicate-term', duplicate.location, message);
  });
}

export function checkGlossary(content: Content): Finding[] {
  const terms = listTerms(content);
  return [
    ...terms.flatMap(checkTermId),
    ...terms.flatMap(checkDefinition),
    ...checkUniqueNames(terms),
  ];
}
