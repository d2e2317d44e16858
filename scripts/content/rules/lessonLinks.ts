import { createError, type Finding, type SourceLocation } from '../finding';
import { type Content, listQuestions, type QuestionContext } from '../source/content';
import {
  listChapterIds,
  listKeyFigures,
  listLessonQuestions,
  listLessons,
  listTerms,
  PRACTICAL_EXAM_ID,
} from '../source/course';
import { checkRange } from './checkRange';
import { findDuplicateTexts } from './findDuplicates';

const LESSONS_PER_QUESTION = { min: 1, max: 3 };

interface LessonLink {
  lessonId: string;
  location: SourceLocation;
}

function listUnresolvedLinks(content: Content): LessonLink[] {
  const lessonIds = new Set(listLessons(content).map(({ id }) => id));
  return [
    ...listQuestions(content).flatMap(({ question, location }) =>
      question.lessons.map((lessonId) => ({ lessonId, location })),
    ),
    ...[...listTerms(content), ...listKeyFigures(content)].map(({ lesson, locate }) => ({
      lessonId: lesson,
      location: locate('lesson'),
    })),
  ].filter(({ lessonId }) => !lessonIds.has(lessonId));
}

/** A link is external if its prefix is the ID of a chapter that `content` has not loaded. */
function isExternal({ lessonId }: LessonLink, { blueprint, chapters }: Content): boolean {
  return listChapterIds(blueprint).some(
    (id) => lessonId.startsWith(`${id}-`) && !chapters.some(({ chapter }) => chapter === id),
  );
}

function createLinkError({ lessonId, location }: LessonLink): Finding {
  return createError('unknown-lesson', location, `Lesson "${lessonId}" does not exist`);
}

export function checkInternalLessonLinks(content: Content): Finding[] {
  return listUnresolvedLinks(content)
    .filter((link) => !isExternal(link, content))
    .map(createLinkError);
}

export function checkExternalLessonLinks(content: Content): Finding[] {
  return listUnresolvedLinks(content)
    .filter((link) => isExternal(link, content))
    .map(createLinkError);
}

export function checkQuestionLessons({ question, location }: QuestionContext): Finding[] {
  return [
    ...checkRange({
      rule: 'question-lesson-count',
      location,
      label: 'Item count of `lessons`',
      actual: question.lessons.length,
      expected: LESSONS_PER_QUESTION,
    }),
    ...findDuplicateTexts(question.lessons).map((id) =>
      createError('duplicate-lesson-link', location, `"${id}" occurs more than once`),
    ),
  ];
}

export function checkLessonQuestionCounts(content: Content): Finding[] {
  return listLessons(content)
    .filter(({ chapterId }) => chapterId !== PRACTICAL_EXAM_ID)
    .flatMap(({ id, locate }) =>
      checkRange({
        rule: 'lesson-question-quota',
        location: locate(),
        label: 'Count of questions that name the lesson',
        actual: listLessonQuestions(content, id).length,
        expected: { min: content.blueprint.minQuestionsPerLesson },
      }),
    );
}
