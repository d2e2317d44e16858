import type { LegalSummary, Pack, Topic } from '../../schemas/pack';
import type { Question } from '../../schemas/question';
import { getStemPreview } from '../question/presentation';
import { normalizeText } from '../question/text';

export const MAX_QUERY_LENGTH = 100;

export type SearchResult =
  | { kind: 'topic'; topic: Topic }
  | { kind: 'law'; legalSummary: LegalSummary }
  | { kind: 'question'; question: Question };

export interface SearchEntry {
  result: SearchResult;
  normalizedTitle: string;
  normalizedBody: string;
}

/** Joins `§` to its number, so that `§22` and `§ 22` are the same word. */
function normalizeSearchText(text: string): string {
  return normalizeText(text).replace(/§ /g, '§');
}

function getSearchTexts(result: SearchResult): { title: string; body: (string | null)[] } {
  switch (result.kind) {
    case 'topic':
      return { title: result.topic.title, body: result.topic.summary };
    case 'law': {
      const { section, law, lawTitle, title, summary } = result.legalSummary;
      return { title: `${section} ${law} ${title}`, body: [lawTitle, summary] };
    }
    case 'question': {
      const { type, scenario, options, correct, explanation, legalRefs } = result.question;
      const answerTexts = type === 'CLOZE' ? correct : options.map((option) => option.text);
      return {
        title: getStemPreview(result.question),
        body: [scenario, ...answerTexts, explanation, ...legalRefs],
      };
    }
  }
}

export function listSearchableItems(pack: Pack): SearchResult[] {
  const topics = pack.topics.filter((topic) => topic.summary.length > 0);
  return [
    ...topics.map((topic) => ({ kind: 'topic' as const, topic })),
    ...pack.legalSummaries.map((legalSummary) => ({ kind: 'law' as const, legalSummary })),
    ...pack.questions.map((question) => ({ kind: 'question' as const, question })),
  ];
}

export function createSearchEntry(result: SearchResult): SearchEntry {
  const { title, body } = getSearchTexts(result);
  return {
    result,
    normalizedTitle: normalizeSearchText(title),
    normalizedBody: normalizeSearchText(body.join(' ')),
  };
}

/** Splits `query` into normalised words without surrounding punctuation; `§22bbig` is two. */
export function parseQuery(query: string): string[] {
  return normalizeSearchText(query)
    .replace(/(§\d+)([a-z]{2,})/g, '$1 $2')
    .split(' ')
    .map((word) => word.replace(/^["'„“‚‘»«(]+|["'“”‘’»«),.;:!?]+$/g, ''))
    .filter((word) => word !== '');
}

/** Returns the entries that contain every word of `query`, those that match by title first. */
export function searchEntries(entries: SearchEntry[], query: string): SearchResult[] {
  const words = parseQuery(query);
  if (words.length === 0) return [];
  const titleMatches: SearchResult[] = [];
  const otherMatches: SearchResult[] = [];
  for (const { result, normalizedTitle, normalizedBody } of entries) {
    const remainingWords = words.filter((word) => !normalizedTitle.includes(word));
    if (remainingWords.length === 0) titleMatches.push(result);
    else if (remainingWords.every((word) => normalizedBody.includes(word)))
      otherMatches.push(result);
  }
  return [...titleMatches, ...otherMatches];
}
