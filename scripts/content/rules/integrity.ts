import { createError, type Finding } from '../finding';
import { type Content, listQuestions, type QuestionContext } from '../source/content';
import { findDuplicates } from './findDuplicates';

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

function checkUniqueGapIds({ question, location }: QuestionContext): Finding[] {
  if (question.type !== 'CLOZE') return [];
  return findDuplicates(question.gaps, (gap) => gap.id).map(({ duplicate }) =>
    createError('duplicate-gap-id', location, `Gap ID "${duplicate.id}" occurs more than once`),
  );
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
    ...contexts.flatMap(checkUniqueGapIds),
    ...contexts.flatMap(checkGapMarkers),
    ...contexts.flatMap(checkGapAnswers),
  ];
}
