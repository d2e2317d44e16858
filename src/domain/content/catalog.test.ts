import { createFreePack, createFullPack } from '../../../test/packFixture';
import {
  createCatalog,
  findLesson,
  findLessonOutline,
  getCourseLessons,
  getLessonQuestions,
} from './catalog';

const freeCatalog = createCatalog(createFreePack());
const fullCatalog = createCatalog(createFullPack());

const getIds = (items) => items.map(({ id }) => id);

test.each(['HF1-topic-0-lesson-0', 'practical-exam-lesson-1'])(
  'the locked lesson %s has an outline and no body',
  (lessonId) => {
    expect(findLessonOutline(freeCatalog, lessonId)?.id).toBe(lessonId);
    expect(findLesson(freeCatalog, lessonId)).toBeUndefined();
  },
);

test('the course ends before the lessons of the practical exam', () => {
  expect(getCourseLessons(fullCatalog).at(-1)?.chapterId).toBe('exam-technique');
});

test('the questions of a lesson include those that name it second', () => {
  expect(getIds(getLessonQuestions(fullCatalog, 'primer-lesson-0'))).toEqual([
    'HF1-0',
    'HF1-2',
    'HF1-4',
  ]);
});
