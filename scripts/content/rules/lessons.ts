import { convertToWarning, createError, type Finding } from '../finding';
import type { Content } from '../source/content';
import {
  countLessonWords,
  countSectionWords,
  listLessons,
  listSections,
  type LoadedLesson,
} from '../source/course';
import type { SourcePage } from '../source/courseSchemas';
import { listLessonTexts } from '../source/listTexts';
import { type Located, locateItems } from '../source/located';
import { stripEmphasis } from '../text/emphasis';
import { splitSentences } from '../text/sentences';
import { checkBlock, isTableOrDiagram } from './blocks';
import { checkCharacterCount, checkItemCount, checkRange, checkWordCount } from './checkRange';

const LESSONS_PER_TOPIC = { min: 2, max: 4 };
const LESSON_LIMITS = {
  titleLength: 34,
  pageCount: { min: 3, max: 6 },
  wordCount: { min: 250, max: 500 },
};
const PAGE_LIMITS = {
  titleLength: 40,
  blockCount: { max: 4 },
  wordCount: { max: 130 },
  citationCount: { max: 4 },
};
const ADVANCED_LIMITS = { wordCount: { max: 300 }, citationCount: { max: 8 } };
/** Twice the length that a lesson's sentences should have. */
const MAX_SENTENCE_WORD_COUNT = 30;

function checkLessonCounts({ blueprint, chapters }: Content): Finding[] {
  return chapters.flatMap(({ chapter, lessons, locate }) => {
    const isTopic = blueprint.topics.some(({ id }) => id === chapter);
    const expected = isTopic ? LESSONS_PER_TOPIC : { min: 1 };
    return checkItemCount('lesson-count', locate('lessons'), lessons, expected);
  });
}

function checkLessonId({ id, chapterId, locate }: LoadedLesson): Finding[] {
  if (id.startsWith(`${chapterId}-`)) return [];
  return [createError('id-format', locate(), `Expected an ID of the form ${chapterId}-<slug>`)];
}

function checkLessonSize(lesson: LoadedLesson): Finding[] {
  const { title, pages, locate } = lesson;
  return [
    ...checkCharacterCount('title-length', locate('title'), title, LESSON_LIMITS.titleLength),
    ...checkItemCount('page-count', locate(), pages, LESSON_LIMITS.pageCount),
    ...checkRange({
      rule: 'lesson-length',
      location: locate(),
      label: 'Lesson word count',
      actual: countLessonWords(lesson),
      expected: LESSON_LIMITS.wordCount,
    }),
  ];
}

function checkPage(page: Located<SourcePage>): Finding[] {
  const { title, blocks, legalRefs, locate } = page;
  return [
    ...checkCharacterCount('title-length', locate('title'), title, PAGE_LIMITS.titleLength),
    ...checkItemCount('block-count', locate(), blocks, PAGE_LIMITS.blockCount),
    ...checkItemCount('citation-count', locate('legalRefs'), legalRefs, PAGE_LIMITS.citationCount),
    ...checkRange({
      rule: 'page-length',
      location: locate(),
      label: 'Page word count',
      actual: countSectionWords(page),
      expected: PAGE_LIMITS.wordCount,
    }),
  ];
}

function checkAdvancedPart({ advanced, locate }: LoadedLesson): Finding[] {
  if (!advanced) return [];
  const location = locate('advanced');
  return [
    ...checkItemCount(
      'citation-count',
      location,
      advanced.legalRefs,
      ADVANCED_LIMITS.citationCount,
    ),
    ...checkRange({
      rule: 'advanced-length',
      location,
      label: 'Word count of `advanced`',
      actual: countSectionWords(advanced),
      expected: ADVANCED_LIMITS.wordCount,
    }),
  ];
}

function checkTableOrDiagram({ pages, locate }: LoadedLesson): Finding[] {
  if (pages.some(({ blocks }) => blocks.some(isTableOrDiagram))) return [];
  return [createError('missing-diagram', locate(), 'No page has a table or a diagram')];
}

function checkSentenceLengths(lesson: LoadedLesson): Finding[] {
  return listLessonTexts(lesson)
    .flatMap(({ text, location }) =>
      splitSentences(stripEmphasis(text)).flatMap((sentence) =>
        checkWordCount('sentence-length', location, sentence, MAX_SENTENCE_WORD_COUNT),
      ),
    )
    .map(convertToWarning);
}

function checkLesson(lesson: LoadedLesson): Finding[] {
  const blocks = listSections(lesson).flatMap((section) => locateItems(section, 'blocks'));
  return [
    ...checkLessonId(lesson),
    ...checkLessonSize(lesson),
    ...locateItems(lesson, 'pages').flatMap(checkPage),
    ...checkAdvancedPart(lesson),
    ...checkTableOrDiagram(lesson),
    ...blocks.flatMap(checkBlock),
    ...checkSentenceLengths(lesson),
  ];
}

export function checkLessons(content: Content): Finding[] {
  return [...checkLessonCounts(content), ...listLessons(content).flatMap(checkLesson)];
}
