import { range } from 'es-toolkit/math/range';
import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';

import type { LawOutline } from '../../schemas/pack';

interface CitationQuery {
  /** Whole sections, with the law if the query names one: `§ 22 BBiG` or `§ 22`. */
  citations: string[];
  /** The query without its citations. */
  remainingText: string;
}

export type CitationParser = (query: string) => CitationQuery;

type NamedLaw = LawOutline & { pattern: RegExp };

/** Other ways to type a part of a law's name. */
const NAME_VARIANTS: Record<string, string> = {
  III: '(?:III|3)',
  VII: '(?:VII|7)',
  IX: '(?:IX|9)',
  ä: '(?:ä|ae?)',
  ö: '(?:ö|oe?)',
  ü: '(?:ü|ue?)',
  ' ': '[ -]*',
  '-': '[ -]*',
};
const NAME_VARIANT_PATTERN = new RegExp(Object.keys(NAME_VARIANTS).join('|'), 'g');

const MARKER = String.raw`(?:[§$]+|\b(?:paragra(?:f|ph)(?:en)?|para?|artikel|art)\.?)`;
/** A detached `f` or `s` is "folgende" or "Satz", and `i` or `v` is an Absatz. */
const NUMBER = String.raw`\d{1,4}(?:[a-z]\b|\s[a-eq]\b)?`;
const NUMBER_LIST = String.raw`${NUMBER}(?:\s*(?:,|und|bis|-|–)\s*${NUMBER})*`;
const SUBDIVISION = String.raw`[\s,]*(?:(?:absatz|abs|satz|s|nummer|nr|ziffer|ziff)(?:\.?\s*\d+(?:[a-z]\b)?|\.?\s*$)|\(\d+[a-z]?\)?|[iv]+\b(?:\s\d\b)?|ff?\b\.?)`;
const SECTIONS = String.raw`\s*(${NUMBER_LIST})(?:${SUBDIVISION})*`;

const MARKED_CITATION_PATTERN = new RegExp(`(${MARKER})${SECTIONS}`, 'gi');
/** What remains of `BBiG 22` without the law. */
const UNMARKED_CITATION_PATTERN = new RegExp(String.raw`^()${SECTIONS}\W*$`, 'gi');

/** Precedes a further citation, as in `§ 15 BBiG und § 9 JArbSchG`. */
const CONJUNCTION_PATTERN = new RegExp(
  String.raw`(?:[,;]|\bund|\bi\.? ?v\.? ?m\.?)\s*(?=${MARKER}\s*\d)`,
  'i',
);

/** Matches `source` as a word or after a section number, and captures the text before it. */
function createLawPattern(source: string): RegExp {
  return new RegExp(`(^|[^a-zäöüß]|\\d[a-z])(?:${source})(?![a-zäöüß])`, 'i');
}

function createNamePattern({ law, title }: LawOutline): RegExp {
  const names = [title, law].map((name) =>
    escapeRegExp(name).replace(NAME_VARIANT_PATTERN, (part) => NAME_VARIANTS[part] ?? part),
  );
  return createLawPattern(`(?:${names.join('|')})(?:es)?`);
}

/** Matches an abbreviation that lacks inner letters, such as `JASchG`, if three remain. */
function createShortenedPattern({ law }: LawOutline): RegExp {
  return createLawPattern(`(?=[a-z]{3})${law.replace(/\B\w\B/g, '$&?')}`);
}

/** Converts `7 a, 20-22` to 7a, 20, 21 and 22. */
function parseNumberList(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/(\d+)(?:bis|-|–)(\d{1,3})/g, (_, first: string, last: string) =>
      [first, ...range(Number(first) + 1, Number(last) + 1)].join(','),
    )
    .split(/,|und|bis|-|–/);
}

function parseSections(text: string, namedLaw: NamedLaw | undefined): CitationQuery {
  const citations: string[] = [];

  function collectCitations(_: string, marker: string, numberList: string): string {
    // A law has either articles or sections, so `§ 12 GG` means `Art. 12 GG`.
    const prefix = /^art/i.test(namedLaw?.sections[0]?.section ?? marker) ? 'Art.' : '§';
    for (const number of parseNumberList(numberList)) {
      citations.push([prefix, number, namedLaw?.law].filter(Boolean).join(' '));
    }
    return ' ';
  }

  const textWithoutLaw = namedLaw
    ? text.replace(namedLaw.pattern, '$1 ').replace(UNMARKED_CITATION_PATTERN, collectCitations)
    : text;
  const remainingText = textWithoutLaw.replace(MARKED_CITATION_PATTERN, collectCitations);
  return { citations, remainingText: citations.length > 0 ? remainingText : text };
}

/** Returns a parser for citations as people type them: `§22 Abs.2 BBiG`, `Paragraf 22`, `bbig 22`. */
export function createCitationParser(laws: LawOutline[]): CitationParser {
  const namedLaws = [createNamePattern, createShortenedPattern].flatMap((createPattern) =>
    laws.map((law) => ({ ...law, pattern: createPattern(law) })),
  );
  const findLaw = (text: string): NamedLaw | undefined =>
    namedLaws.find(({ pattern }) => pattern.test(text));
  return (query) => {
    if (!/\d/.test(query)) return { citations: [], remainingText: query };
    const parts = query
      .split(CONJUNCTION_PATTERN)
      .map((part) => parseSections(part, findLaw(part) ?? findLaw(query)));
    return {
      citations: parts.flatMap(({ citations }) => citations),
      remainingText: parts.map(({ remainingText }) => remainingText).join(' '),
    };
  };
}
