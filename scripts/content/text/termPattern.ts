import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';

/** Latin letters only, because a pattern with `\p{L}` takes milliseconds to compile. */
const WORD_CHARACTER = '[A-Za-zÀ-ž\\d-]';
const ADJECTIVE_ENDINGS = 'e[mnrs]?';
const UMLAUTS: Record<string, string> = { a: 'ä', o: 'ö', u: 'ü' };

/** The first rule whose `suffix` matches a noun replaces that match with its `endings`. */
const DECLENSION_RULES = [
  // Jugendlicher, Ausbildende
  { suffix: /(?<=end|lich|igt|agt)er?$/, endings: ADJECTIVE_ENDINGS },
  { suffix: /(?<=e)$/, endings: '[ns]?' },
  { suffix: /(?<=nis)$/, endings: '(?:se[ns]?)?' },
  { suffix: /(?<=ild|eld|ied)$/, endings: '(?:e?s|ern?)?' },
  // Ausbilder, Mentor, Praktikant
  { suffix: /(?<=[eo]r|[ae]nt)$/, endings: '(?:e|e?[ns]|in|innen)?' },
  { suffix: /(?<=\p{Ll})$/u, endings: '(?:e|e?[ns])?' },
  // IHK
  { suffix: /$/, endings: 's?' },
];

function createNounSource(noun: string): string {
  const rule = DECLENSION_RULES.find(({ suffix }) => suffix.test(noun));
  const source = rule ? noun.replace(rule.suffix, rule.endings) : noun;
  // Vertrag, Verträge
  const pluralStem = noun.replace(
    /[aou](?=u?[b-df-hj-np-tv-zß]+$)/,
    (vowel) => UMLAUTS[vowel] ?? vowel,
  );
  return pluralStem === noun ? source : `(?:${source}|${pluralStem}en?)`;
}

function createAdjectiveSource(word: string): string {
  return word.replace(/(?<=\p{L}{3})e[mnrs]?$/u, ADJECTIVE_ENDINGS);
}

function createTermSource(name: string): string {
  const words = escapeRegExp(name).split(/\s+/);
  const source = words
    .map((word, index) =>
      index === words.length - 1 ? createNounSource(word) : createAdjectiveSource(word),
    )
    .join('\\s');
  // A noun keeps its capital ("Lernen" is not "lernen"), whereas an adjective has either case.
  if (words.length === 1 && /^\p{Lu}/u.test(name)) return source;
  const [initial = ''] = name;
  const variants = [initial.toLowerCase(), initial.toUpperCase()];
  return variants.map((letter) => source.replace(initial, letter)).join('|');
}

/**
 * Matches the glossary term `name` with its usual German endings, but not within a compound:
 * "Zuständige Stelle" matches "zuständigen Stellen", and "JAV" does not match "JAV-Wahl".
 */
export function createTermPattern(name: string): RegExp {
  return new RegExp(
    `(?<!${WORD_CHARACTER})(?:${createTermSource(name)})(?!${WORD_CHARACTER})`,
    'u',
  );
}
