import type { Answer } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import { parseGermanNumber } from './germanNumber';
import { normalizeText } from './text';

function normalizeUnits(text: string): string {
  return normalizeText(text)
    .replace(/euro?$/, '€')
    .replace(/prozent$/, '%');
}

/** Returns the word or sign after the gap, such as "€" or "Monate"; empty if there is none. */
function getGapUnit({ stem, gaps }: Question, gapIndex: number): string {
  const [, textAfterGap = ''] = stem.split(`{{${gaps[gapIndex]?.id}}}`);
  const [unit = ''] = /^(€|%|[a-z]+)/.exec(normalizeText(textAfterGap)) ?? [];
  return normalizeUnits(unit);
}

/** Returns the key's value if the gap takes a typed number, otherwise null. */
export function getExpectedNumber(question: Question, gapIndex: number): number | null {
  if (question.gaps[gapIndex]?.choices) return null;
  return parseGermanNumber(question.correct[gapIndex] ?? '');
}

/** The input may repeat the gap's own unit. Any other unit would change the value. */
export function getEnteredNumber(
  question: Question,
  answer: Answer,
  gapIndex: number,
): number | null {
  const text = normalizeUnits(answer[gapIndex] ?? '');
  const unit = getGapUnit(question, gapIndex);
  return parseGermanNumber(text.endsWith(unit) ? text.slice(0, text.length - unit.length) : text);
}

export function hasInvalidNumber(question: Question, answer: Answer, gapIndex: number): boolean {
  return (
    Boolean(answer[gapIndex]?.trim()) &&
    getExpectedNumber(question, gapIndex) !== null &&
    getEnteredNumber(question, answer, gapIndex) === null
  );
}
