import { createError, createWarning, type Finding } from '../finding';
import { listAnswerTexts, type QuestionContext } from '../source/content';
import { splitSentences } from '../text/sentences';
import { countWords } from '../text/words';
import { checkRange } from './checkRange';
import { findDuplicateTexts } from './findDuplicates';

const OPTION_COUNTS = {
  MC_SINGLE: { min: 4, max: 5 },
  MC_MULTI: { min: 5, max: 6 },
  NUMBERS: { min: 5, max: 8 },
  ORDER: { min: 4, max: 7 },
  CLOZE: { min: 2, max: 5 },
};

const CORRECT_COUNTS = {
  MC_SINGLE: { min: 1, max: 1 },
  MC_MULTI: { min: 2, max: 4 },
  NUMBERS: { min: 2, max: 5 },
};

const MAX_OPTION_WORD_COUNT = 20;
const MAX_ITEM_LENGTH = 100;

export function checkCorrectCount({ question, location }: QuestionContext): Finding[] {
  if (!('options' in question)) return [];
  return checkRange({
    rule: 'correct-count',
    location,
    label: `Correct option count of ${question.type}`,
    actual: question.options.filter((option) => option.correct).length,
    expected: CORRECT_COUNTS[question.type],
  });
}

export function checkOptionCount({ question, location }: QuestionContext): Finding[] {
  return checkRange({
    rule: 'option-count',
    location,
    label: `Option, item or gap count of ${question.type}`,
    actual: listAnswerTexts(question).length,
    expected: OPTION_COUNTS[question.type],
  });
}

export function checkDuplicateOptions({ question, location }: QuestionContext): Finding[] {
  if (question.type === 'CLOZE') return [];
  return findDuplicateTexts(listAnswerTexts(question)).map((text) =>
    createError('duplicate-option', location, `"${text}" occurs more than once`),
  );
}

export function checkOptionLengths({ question, location }: QuestionContext): Finding[] {
  if (!('options' in question)) return [];
  return question.options.flatMap(({ text }, index) => {
    const wordCount = countWords(text);
    if (wordCount <= MAX_OPTION_WORD_COUNT) return [];
    const message = `Option ${index + 1} has ${wordCount} words, expected at most ${MAX_OPTION_WORD_COUNT}`;
    return [createWarning('option-length', location, message)];
  });
}

export function checkItemLengths({ question, location }: QuestionContext): Finding[] {
  if (question.type !== 'ORDER') return [];
  return question.items.flatMap((text, index) => {
    if (text.length <= MAX_ITEM_LENGTH) return [];
    const message = `Item ${index + 1} has ${text.length} characters, expected at most ${MAX_ITEM_LENGTH}`;
    return [createWarning('item-length', location, message)];
  });
}

export function checkRationales({ question, location }: QuestionContext): Finding[] {
  if (!('options' in question)) return [];
  return question.options.flatMap(({ correct, rationale }, index) => {
    const label = `Option ${index + 1}`;
    if (rationale === undefined) {
      return correct
        ? []
        : [createError('missing-rationale', location, `${label} is wrong but has no rationale`)];
    }
    if (correct) {
      return [
        createError('unexpected-rationale', location, `${label} is correct but has a rationale`),
      ];
    }
    const sentenceCount = splitSentences(rationale).length;
    if (sentenceCount === 1) return [];
    const message = `${label} has a rationale of ${sentenceCount} sentences, expected 1`;
    return [createWarning('rationale-length', location, message)];
  });
}
