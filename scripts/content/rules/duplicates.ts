import { createError, type Finding, formatLocation, type SourceLocation } from '../finding';
import { type Content, getFilledStem, listAnswerTexts, listQuestions } from '../source/content';
import { listScenarioTexts, listTexts, type SourceText, type TextKind } from '../source/listTexts';
import type { Located } from '../source/located';
import { stripEmphasis } from '../text/emphasis';
import { splitSentences } from '../text/sentences';
import { findSimilarPairs } from '../text/similarity';
import { countWords, normalizeWords } from '../text/words';
import { findDuplicates } from './findDuplicates';

const NEAR_DUPLICATE_SIMILARITY = 0.5;

/**
 * Shorter sentences may repeat: stems are formulaic, whereas every rationale must be specific.
 * The sentences of the other kinds, such as takeaways and definitions, may always repeat.
 */
const MIN_UNIQUE_WORD_COUNTS: Partial<Record<TextKind, number>> = {
  summary: 8,
  scenario: 8,
  stem: 14,
  answer: 8,
  rationale: 1,
  explanation: 8,
  lesson: 8,
};

function checkSimilarity(
  rule: string,
  texts: { text: string; location: SourceLocation }[],
): Finding[] {
  return findSimilarPairs(texts, NEAR_DUPLICATE_SIMILARITY).map(
    ({ earlier, later, similarity }) => {
      const percentage = Math.round(similarity * 100);
      const message = `Shares ${percentage} % of its word pairs with ${formatLocation(earlier.location)}`;
      return createError(rule, later.location, message);
    },
  );
}

export function checkSimilarQuestions(content: Content): Finding[] {
  const texts = listQuestions(content).map(({ question, location }) => ({
    text: [getFilledStem(question), ...listAnswerTexts(question).toSorted()].join(' '),
    location,
  }));
  return checkSimilarity('similar-question', texts);
}

export function checkSimilarScenarios({ topics }: Content): Finding[] {
  return checkSimilarity('similar-scenario', topics.flatMap(listScenarioTexts));
}

export function checkEqualOptionSets(content: Content): Finding[] {
  const contexts = listQuestions(content).filter(({ question }) => question.type !== 'CLOZE');
  const pairs = findDuplicates(contexts, ({ question }) =>
    listAnswerTexts(question).map(normalizeWords).sort().join('\n'),
  );
  return pairs.map(({ original, duplicate }) =>
    createError(
      'equal-option-set',
      duplicate.location,
      `Has the same options as ${original.question.id}`,
    ),
  );
}

function listLongSentences(content: Content): SourceText[] {
  return listTexts(content).flatMap(({ kind, text, location }) =>
    splitSentences(stripEmphasis(text))
      .filter((sentence) => countWords(sentence) >= (MIN_UNIQUE_WORD_COUNTS[kind] ?? Infinity))
      .map((sentence) => ({ kind, text: sentence, location })),
  );
}

/** A lesson may repeat a summary or another lesson, but no sentence of a question. */
function isAllowedRepetition(original: SourceText, duplicate: SourceText): boolean {
  return duplicate.kind === 'lesson' && (original.kind === 'lesson' || original.kind === 'summary');
}

export function checkRepeatedSentences(content: Content): Finding[] {
  return findDuplicates(listLongSentences(content), ({ text }) => normalizeWords(text))
    .filter(({ original, duplicate }) => !isAllowedRepetition(original, duplicate))
    .map(({ original, duplicate }) => {
      const message = `"${duplicate.text}" also occurs in ${formatLocation(original.location)}`;
      return createError('repeated-sentence', duplicate.location, message);
    });
}

/** For key figures and examiner questions, whose questions are too short to compare by similarity. */
export function checkEqualQuestions(items: Located<{ question: string }>[]): Finding[] {
  const pairs = findDuplicates(items, ({ question }) => normalizeWords(question));
  return pairs.map(({ original, duplicate }) => {
    const message = `Has the same question as ${formatLocation(original.locate('question'))}`;
    return createError('equal-question', duplicate.locate('question'), message);
  });
}
