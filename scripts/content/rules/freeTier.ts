import { createError, type Finding } from '../finding';
import {
  type Content,
  isCoreQuestion,
  listQuestions,
  type QuestionContext,
} from '../source/content';
import {
  listChapterIds,
  listFreeLessons,
  listLessonQuestions,
  PRACTICAL_EXAM_ID,
} from '../source/course';
import { locateItems } from '../source/located';
import type { SourceQuestion } from '../source/schemas';
import { checkRange, createRange } from './checkRange';

const MAX_FREE_LEVEL = 3;

function checkFreeQuestion(context: QuestionContext): Finding[] {
  const { question, location } = context;
  const findings = checkRange({
    rule: 'free-level',
    location,
    label: 'Level of a free question',
    actual: question.points,
    expected: { max: MAX_FREE_LEVEL },
  });
  if (!isCoreQuestion(context)) {
    findings.push(createError('free-core', location, 'No core point lists this free question'));
  }
  return findings;
}

function checkFreeChapterIds({ blueprint }: Content): Finding[] {
  return locateItems(blueprint, 'freeLessons')
    .filter(({ chapter }) => !listChapterIds(blueprint).includes(chapter))
    .map(({ chapter, locate }) =>
      createError('unknown-chapter', locate(), `Chapter "${chapter}" is not in the blueprint`),
    );
}

function checkFreeLessons(content: Content, freeQuestions: SourceQuestion[]): Finding[] {
  const { blueprint } = content;
  const lessons = listFreeLessons(content).filter(
    ({ chapterId }) => chapterId !== PRACTICAL_EXAM_ID,
  );
  const taughtQuestions = freeQuestions.filter((question) =>
    lessons.some(({ id }) => question.lessons.includes(id)),
  );
  return [
    ...lessons.flatMap(({ id, locate }) =>
      checkRange({
        rule: 'free-lesson-question-quota',
        location: locate(),
        label: 'Count of free questions that name the free lesson',
        actual: listLessonQuestions(content, id).filter(({ free }) => free).length,
        expected: { min: blueprint.minQuestionsPerLesson },
      }),
    ),
    ...checkRange({
      rule: 'free-lesson-quota',
      location: blueprint.locate('minFreeQuestionsInFreeLessons'),
      label: 'Count of free questions that name a free lesson',
      actual: taughtQuestions.length,
      expected: { min: blueprint.minFreeQuestionsInFreeLessons },
    }),
  ];
}

function checkStarterQuestions({ blueprint }: Content, freeNormalIds: string[]): Finding[] {
  const location = blueprint.locate('starterQuestions');
  return [
    ...checkRange({
      rule: 'starter-question-count',
      location,
      label: 'Count of distinct starter questions',
      actual: new Set(blueprint.starterQuestions).size,
      expected: createRange(blueprint.starterQuestionCount),
    }),
    ...blueprint.starterQuestions
      .filter((id) => !freeNormalIds.includes(id))
      .map((id) =>
        createError('starter-question', location, `"${id}" is not a free NORMAL question`),
      ),
  ];
}

/** Sequential order ignores the starter questions, and begins with the first ones of a pack. */
function checkOpeningQuestions(
  { blueprint }: Content,
  packQuestions: QuestionContext[],
): Finding[] {
  const count = blueprint.starterQuestionCount;
  return packQuestions
    .slice(0, count)
    .filter(({ question }) => question.difficulty === 'HARD')
    .map(({ location }) =>
      createError('opening-question', location, `A HARD question is among a pack's first ${count}`),
    );
}

export function checkFreeTier(content: Content): Finding[] {
  const contexts = listQuestions(content).filter(({ question }) => question.free);
  const questions = contexts.map(({ question }) => question);
  const normalIds = questions
    .filter(({ difficulty }) => difficulty === 'NORMAL')
    .map(({ id }) => id);
  return [
    ...contexts.flatMap(checkFreeQuestion),
    ...checkRange({
      rule: 'free-normal-quota',
      location: content.blueprint.locate('minFreeNormalQuestions'),
      label: 'Free NORMAL question count',
      actual: normalIds.length,
      expected: { min: content.blueprint.minFreeNormalQuestions },
    }),
    ...checkFreeChapterIds(content),
    ...checkFreeLessons(content, questions),
    ...checkStarterQuestions(content, normalIds),
    ...checkOpeningQuestions(content, contexts),
    ...checkOpeningQuestions(content, listQuestions(content)),
  ];
}
