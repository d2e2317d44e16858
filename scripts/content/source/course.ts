import { sumBy } from 'es-toolkit/math/sumBy';

import type { Chapter } from '../../../src/schemas/course';
import { countWords } from '../text/words';
import { listBlockTexts } from './blockTexts';
import type { Content } from './content';
import type { SourceKeyFigure, SourceLesson, SourceSection, SourceTerm } from './courseSchemas';
import { type Located, locateItems, locateValue } from './located';
import type { Blueprint, SourceQuestion } from './schemas';

/** The chapter that has lessons, but is not part of the course for the written exam. */
export const PRACTICAL_EXAM_ID = 'practical-exam';

export function listCourseChapters(blueprint: Blueprint): Omit<Chapter, 'lessons'>[] {
  return [
    ...blueprint.chaptersBeforeTopics.map((chapter) => ({ ...chapter, field: null })),
    ...blueprint.topics.map(({ id, title, field }) => ({ id, title, field })),
    ...blueprint.chaptersAfterTopics.map((chapter) => ({ ...chapter, field: null })),
  ];
}

export function listChapterIds(blueprint: Blueprint): string[] {
  return [...listCourseChapters(blueprint).map(({ id }) => id), PRACTICAL_EXAM_ID];
}

export type LoadedLesson = Located<SourceLesson> & { chapterId: string };

export function listLessons({ chapters }: Content): LoadedLesson[] {
  return chapters.flatMap((file) =>
    locateItems(file, 'lessons').map((lesson) => ({ ...lesson, chapterId: file.chapter })),
  );
}

export function listFreeLessons(content: Content): LoadedLesson[] {
  const freeChapters = content.chapters.flatMap((file) => {
    const entry = content.blueprint.freeLessons.find(({ chapter }) => chapter === file.chapter);
    return entry ? { ...file, lessons: file.lessons.slice(0, entry.lessonCount) } : [];
  });
  return listLessons({ ...content, chapters: freeChapters });
}

export function listTerms({ chapters }: Content): Located<SourceTerm>[] {
  return chapters.flatMap((chapter) => locateItems(chapter, 'glossary'));
}

export function listKeyFigures({ chapters }: Content): Located<SourceKeyFigure>[] {
  return chapters.flatMap((chapter) => locateItems(chapter, 'keyFigures'));
}

/** Returns the pages of `lesson`, followed by its advanced part. */
export function listSections(lesson: Located<SourceLesson>): Located<SourceSection>[] {
  const pages = locateItems(lesson, 'pages');
  if (!lesson.advanced) return pages;
  return [...pages, locateValue(lesson.advanced, lesson.locate, 'advanced')];
}

export function listLessonQuestions({ topics }: Content, lessonId: string): SourceQuestion[] {
  return topics
    .flatMap((topic) => topic.questions)
    .filter((question) => question.lessons.includes(lessonId));
}

export function countSectionWords({ blocks }: SourceSection): number {
  return sumBy(blocks.flatMap(listBlockTexts), ({ text }) => countWords(text));
}

/** Counts the words in the blocks of the pages, without page titles and the advanced part. */
export function countLessonWords({ pages }: SourceLesson): number {
  return sumBy(pages, countSectionWords);
}
