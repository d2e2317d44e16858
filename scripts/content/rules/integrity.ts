import { createError, type Finding, formatLocation } from '../finding';
import { type Content, listQuestions, type QuestionContext } from '../source/content';
import { listKeyFigures, listLessons, listTerms } from '../source/course';
import { type Located, locateItems } from '../source/located';
import { findDuplicates } from './findDuplicates';

function checkUniqueIds(items: Located<{ id: string }>[]): Finding[] {
  return findDuplicates(items, ({ id }) => id).map(({ original, duplicate }) => {
    const message = `ID is already used in ${formatLocation(original.locate())}`;
    return createError('duplicate-id', duplicate.locate(), message);
  });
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

/** The rules without which the app cannot show or score the content. They also stop the build. */
export function checkIntegrity(content: Content): Finding[] {
  const contexts = listQuestions(content);
  return [
    ...checkUniqueIds(content.topics.flatMap((topic) => locateItems(topic, 'questions'))),
    ...checkUniqueIds(listLessons(content)),
    ...checkUniqueIds(listTerms(content)),
    ...checkUniqueIds(listKeyFigures(content)),
    ...checkUniqueIds(content.examinerQuestions),
    ...checkUniqueIds(content.exampleConcepts),
    ...contexts.flatMap(checkScenarioKey),
    ...contexts.flatMap(checkUniqueGapIds),
    ...contexts.flatMap(checkGapMarkers),
    ...contexts.flatMap(checkGapAnswers),
  ];
}
