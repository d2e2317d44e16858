import { createError, type Finding } from '../finding';
import {
  type Content,
  listAnswerTexts,
  listQuestions,
  type QuestionContext,
} from '../source/content';
import { checkRange } from './checkRange';
import { findDuplicates } from './findDuplicates';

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

function checkUniqueIds(contexts: QuestionContext[]): Finding[] {
  return findDuplicates(contexts, ({ question }) => question.id).map(({ original, duplicate }) =>
    createError('duplicate-id', duplicate.location, `ID is already used in ${original.topic.file}`),
  );
}

function checkScenarioKey({ question, topic, location }: QuestionContext): Finding[] {
  if (question.scenario === undefined || Object.hasOwn(topic.scenarios, question.scenario))
    return [];
  const message = `Scenario "${question.scenario}" is not defined in \`scenarios\``;
  return [createError('unknown-scenario', location, message)];
}

function checkCorrectCount({ question, location }: QuestionContext): Finding[] {
  if (!('options' in question)) return [];
  return checkRange({
    rule: 'correct-count',
    location,
    label: `Correct option count of ${question.type}`,
    actual: question.options.filter((option) => option.correct).length,
    expected: CORRECT_COUNTS[question.type],
  });
}

function checkOptionCount({ question, location }: QuestionContext): Finding[] {
  return checkRange({
    rule: 'option-count',
    location,
    label: `Option, item or gap count of ${question.type}`,
    actual: listAnswerTexts(question).length,
    expected: OPTION_COUNTS[question.type],
  });
}

function checkGapMarkers({ question, location }: QuestionContext): Finding[] {
  const gaps = question.type === 'CLOZE' ? question.gaps : [];
  const expected = gaps.map((gap) => `{{${gap.id}}}`).join(' ');
  const actual = (question.stem.match(/\{\{.*?\}\}/g) ?? []).join(' ');
  if (actual === expected) return [];
  return [
    createError(
      'gap-markers',
      location,
      `Stem has the markers [${actual}], expected [${expected}]`,
    ),
  ];
}

function checkGapAnswers({ question, location }: QuestionContext): Finding[] {
  if (question.type !== 'CLOZE') return [];
  return question.gaps
    .filter(({ answer, choices }) => choices && !choices.includes(answer))
    .map(({ id, answer }) =>
      createError(
        'gap-answer',
        location,
        `Answer "${answer}" of gap "${id}" is not in its choices`,
      ),
    );
}

/** The rules without which the app cannot show or score a question. They also stop the build. */
export function checkIntegrity(content: Content): Finding[] {
  const contexts = listQuestions(content);
  return [
    ...checkUniqueIds(contexts),
    ...contexts.flatMap(checkScenarioKey),
    ...contexts.flatMap(checkOptionCount),
    ...contexts.flatMap(checkCorrectCount),
    ...contexts.flatMap(checkGapMarkers),
    ...contexts.flatMap(checkGapAnswers),
  ];
}
