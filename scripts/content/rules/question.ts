import { createError, type Finding } from '../finding';
import { findScenarioText, type QuestionContext } from '../source/content';
import { splitSentences } from '../text/sentences';
import { countWords } from '../text/words';
import { checkRange, checkWordCount } from './checkRange';

const MAX_NORMAL_POINTS = 2;
const EXPLANATION_WORD_COUNT = { min: 25, max: 110 };
const MIN_WORD_COUNT_FOR_PARAGRAPHS = 40;
const MAX_TAKEAWAY_WORD_COUNT = 25;
const SURNAME = /(?<=\b(?:Frau|Herrn?) )\p{Lu}\p{L}+/gu;

export function checkIdFormat({ question, topic, location }: QuestionContext): Finding[] {
  if (new RegExp(`^${topic.blueprint.id}-\\d{2,}$`).test(question.id)) return [];
  return [
    createError('id-format', location, `Expected an ID of the form ${topic.blueprint.id}-NN`),
  ];
}

export function checkPoints({ question, location }: QuestionContext): Finding[] {
  const expected = question.points <= MAX_NORMAL_POINTS ? 'NORMAL' : 'HARD';
  if (expected === question.difficulty) return [];
  const message = `${question.points} points require difficulty ${expected}, got ${question.difficulty}`;
  return [createError('points', location, message)];
}

export function checkExplanationLength({ question, location }: QuestionContext): Finding[] {
  return checkRange({
    rule: 'explanation-length',
    location,
    label: 'Explanation word count',
    actual: countWords(question.explanation),
    expected: EXPLANATION_WORD_COUNT,
  });
}

export function checkExplanationParagraphs({ question, location }: QuestionContext): Finding[] {
  const wordCount = countWords(question.explanation);
  if (wordCount < MIN_WORD_COUNT_FOR_PARAGRAPHS || question.explanation.includes('\n\n')) return [];
  const message = `An explanation of ${wordCount} words needs at least 2 paragraphs, separated by a blank line`;
  return [createError('explanation-paragraphs', location, message)];
}

export function checkTakeaway(context: QuestionContext): Finding[] {
  const { question, location } = context;
  const { takeaway } = question;
  if (takeaway === undefined) {
    return [createError('missing-takeaway', location, 'Question has no `takeaway`')];
  }
  const caseSurnames = new Set([findScenarioText(context), question.stem].join(' ').match(SURNAME));
  return [
    ...checkWordCount('takeaway-length', location, takeaway, MAX_TAKEAWAY_WORD_COUNT),
    ...checkRange({
      rule: 'takeaway-sentences',
      location,
      label: 'Takeaway sentence count',
      actual: splitSentences(takeaway).length,
      expected: { min: 1, max: 1 },
    }),
    ...(takeaway.match(SURNAME) ?? [])
      .filter((name) => caseSurnames.has(name))
      .map((name) =>
        createError('takeaway-name', location, `Takeaway names "${name}" of the case`),
      ),
  ];
}
