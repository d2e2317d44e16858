import { createFreePack, FREE_TOPIC_ID } from '../../../test/packFixture';
import { createCatalog, findChapter } from '../content/catalog';
import {
  findFollowingLesson,
  findNextLesson,
  getPathStatus,
  mergeFinishedLessons,
} from './lessonProgress';

const catalog = createCatalog(createFreePack());
const FINISHED_PRIMER = { 'primer-lesson-0': '2027-01-07', 'primer-lesson-1': '2027-01-08' };

test('the next lesson skips locked ones', () => {
  expect(findNextLesson(catalog, FINISHED_PRIMER, []).id).toBe(`${FREE_TOPIC_ID}-lesson-0`);
});

test('a begun lesson comes before the first unfinished one', () => {
  expect(findNextLesson(catalog, {}, [{ id: 'primer-lesson-1', pageIndex: 1 }]).id).toBe(
    'primer-lesson-1',
  );
});

test('a begun lesson of the practical exam is not the next lesson', () => {
  expect(findNextLesson(catalog, {}, [{ id: 'practical-exam-lesson-0', pageIndex: 1 }]).id).toBe(
    'primer-lesson-0',
  );
});

test('no lesson for the written exam follows one of the practical exam', () => {
  expect(findFollowingLesson(catalog, {}, 'practical-exam-lesson-0')).toBeUndefined();
});

test.each([
  ['primer', undefined, 'finished'],
  ['HF1-topic-0', undefined, 'locked'],
  [FREE_TOPIC_ID, undefined, 'open'],
  [FREE_TOPIC_ID, `${FREE_TOPIC_ID}-lesson-1`, 'current'],
])('chapter %s with the next lesson %s is %s', (chapterId, nextLessonId, expected) => {
  const { lessons } = findChapter(catalog, chapterId);
  expect(getPathStatus(catalog, lessons, FINISHED_PRIMER, nextLessonId)).toBe(expected);
});

test('a merge keeps the earlier date of each finished lesson', () => {
  const device = { a: '2027-01-05', b: '2027-01-01' };
  const incoming = { a: '2027-01-02', b: '2027-01-03', c: '2027-01-04' };
  expect(mergeFinishedLessons(device, incoming)).toEqual({
    a: '2027-01-02',
    b: '2027-01-01',
    c: '2027-01-04',
  });
});
