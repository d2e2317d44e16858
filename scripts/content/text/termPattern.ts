import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';

const NOUN_ENDING = '(?:e|en|n|s|es|er|ern|se|sen|ses|in|innen)?';
const ADJECTIVE_ENDING = /(?<=\p{L}{3})e[mnrs]?$/u;

function createWordSource(word: string, isLastWord: boolean): string {
  const source = escapeRegExp(word);
  if (!isLastWord) return source.replace(ADJECTIVE_ENDING, 'e[mnrs]?');
  // An abbreviation such as "IHK" takes only the plural "s".
  if (!/\p{Ll}$/u.test(word)) return `${source}s?`;
  // A noun such as "Jugendliche" declines like an adjective.
  return word.endsWith('e') ? `${source}[mnrs]?` : `${source}${NOUN_ENDING}`;
}

/** A noun keeps its capital ("Lernen" is not "lernen"); a leading adjective can have either case. */
function allowEitherInitialCase(source: string): string {
  return source.replace(/^\p{L}/u, (letter) => `[${letter.toLowerCase()}${letter.toUpperCase()}]`);
}

/**
 * Matches the glossary term `name` with its usual German endings, but not as a part of a compound:
 * "Zuständige Stelle" matches "zuständigen Stellen", and "JAV" does not match "JAV-Wahl".
 */
export function createTermPattern(name: string): RegExp {
  const words = name.split(/\s+/);
  const source = words
    .map((word, index) => createWordSource(word, index === words.length - 1))
    .join('\\s');
  const isSingleNoun = words.length === 1 && /^\p{Lu}/u.test(name);
  const casedSource = isSingleNoun ? source : allowEitherInitialCase(source);
  return new RegExp(`(?<![\\p{L}\\d-])${casedSource}(?![\\p{L}\\d-])`, 'gu');
}
