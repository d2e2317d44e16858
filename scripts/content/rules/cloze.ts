import { createError, createWarning, type Finding, type SourceLocation } from '../finding';
import type { QuestionContext } from '../source/content';
import type { SourceGap } from '../source/schemas';
import { checkRange } from './checkRange';
import { findDuplicateTexts } from './findDuplicates';

const CHOICE_COUNT = { min: 3, max: 6 };
const MAX_CHOICE_LENGTH = 45;
const INTEGER_OR_WORD = /^(\d+|\p{L}+)$/u;

function checkTypedGap({ id, answer }: SourceGap, location: SourceLocation): Finding[] {
  if (INTEGER_OR_WORD.test(answer)) return [];
  const message = `Answer "${answer}" of typed gap "${id}" is neither an integer nor a single word`;
  return [createError('typed-gap', location, message)];
}

function checkChoices(gapId: string, choices: string[], location: SourceLocation): Finding[] {
  const longChoices = choices.filter((choice) => choice.length > MAX_CHOICE_LENGTH);
  return [
    ...checkRange({
      rule: 'choice-count',
      location,
      label: `Choice count of gap "${gapId}"`,
      actual: choices.length,
      expected: CHOICE_COUNT,
    }),
    ...findDuplicateTexts(choices).map((choice) =>
      createError('duplicate-choice', location, `Gap "${gapId}" repeats the choice "${choice}"`),
    ),
    ...longChoices.map((choice) =>
      createWarning(
        'choice-length',
        location,
        `Choice "${choice}" of gap "${gapId}" exceeds ${MAX_CHOICE_LENGTH} characters`,
      ),
    ),
  ];
}

export function checkGaps({ question, location }: QuestionContext): Finding[] {
  if (question.type !== 'CLOZE') return [];
  return question.gaps.flatMap((gap) =>
    gap.choices ? checkChoices(gap.id, gap.choices, location) : checkTypedGap(gap, location),
  );
}

export function checkClozeInstruction({ question, location }: QuestionContext): Finding[] {
  const [firstLine = ''] = question.stem.split('\n');
  if (question.type !== 'CLOZE' || !firstLine.includes('{{')) return [];
  const message = 'The first line of the stem is the instruction and must not contain a gap';
  return [createError('cloze-instruction', location, message)];
}
