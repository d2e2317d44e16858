import { deburr } from 'es-toolkit/string/deburr';

import type { GlossaryTerm } from '../../schemas/course';

function normalizeName(name: string): string {
  return deburr(name.toLowerCase()).replace(/[^a-z0-9]/g, '');
}

/** Returns the normalised names, with each umlaut once as a plain vowel and once followed by e. */
function joinSpellings({ term, aliases }: GlossaryTerm): string {
  const spellings = [term, ...aliases].flatMap((name) => [name, name.replace(/[äöü]/gi, '$&e')]);
  return [...new Set(spellings)].map(normalizeName).join(' ');
}

/** Returns a function that finds the terms whose name or alias contains a query. */
export function createGlossaryFilter(terms: GlossaryTerm[]): (query: string) => GlossaryTerm[] {
  let names: string[] | undefined;
  return (query) => {
    const normalizedQuery = normalizeName(query);
    if (normalizedQuery === '') return terms;
    names ??= terms.map(joinSpellings);
    return terms.filter((_, index) => names?.[index]?.includes(normalizedQuery));
  };
}

/** Returns the letter under which the glossary lists `term`, or `#` if it starts with none. */
export function getInitial({ term }: GlossaryTerm): string {
  const initial = deburr(term.charAt(0)).toUpperCase();
  return /[A-Z]/.test(initial) ? initial : '#';
}
