import { deburr } from 'es-toolkit/string/deburr';

import type { GlossaryTerm } from '../../schemas/course';

/** Makes case, punctuation, spaces and the spelling of umlauts irrelevant. */
function normalizeName(name: string): string {
  return deburr(name.toLowerCase())
    .replace(/([aou])e/g, '$1')
    .replace(/[^a-z0-9]/g, '');
}

/** Returns a function that finds the terms whose name or alias contains a query. */
export function createGlossaryFilter(terms: GlossaryTerm[]): (query: string) => GlossaryTerm[] {
  let names: string[] | undefined;
  return (query) => {
    const normalizedQuery = normalizeName(query);
    if (normalizedQuery === '') return terms;
    names ??= terms.map(({ term, aliases }) => [term, ...aliases].map(normalizeName).join(' '));
    return terms.filter((_, index) => names?.[index]?.includes(normalizedQuery));
  };
}

/** Returns the letter under which the glossary lists `term`, or `#` if it starts with none. */
export function getInitial({ term }: GlossaryTerm): string {
  const initial = deburr(term.charAt(0)).toUpperCase();
  return /[A-Z]/.test(initial) ? initial : '#';
}
