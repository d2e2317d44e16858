import { createFreePack } from '../../../test/packFixture';
import { getCourseParts, selectNearbyChapters } from './courseParts';

test('the parts follow the course order', () => {
  expect(getCourseParts(createFreePack().chapters).map(({ id }) => id)).toEqual([
    'primer',
    'HF1',
    'HF2',
    'HF3',
    'HF4',
    'CROSS',
    'exam-technique',
  ]);
});

test.each([
  ['abcdefgh', 'a', 'abcde'],
  ['abcdefgh', 'e', 'cdefg'],
  ['abcdefgh', 'h', 'defgh'],
  ['abcdef', 'a', 'abcdef'],
])('of the chapters %s, those near %s are %s', (chapterIds, chapterId, expected) => {
  const chapters = [...chapterIds].map((id) => ({ id }));
  expect(selectNearbyChapters(chapters, chapterId).map(({ id }) => id)).toEqual([...expected]);
});
