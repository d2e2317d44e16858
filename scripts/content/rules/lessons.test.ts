import {
  createLesson,
  createList,
  createPage,
  createPages,
  createTable,
} from '../testing/courseFactories';
import { createText } from '../testing/createText';
import { listChapterViolations, listLessonViolations } from '../testing/violatedRules';

function createCitations(length: number): string[] {
  return Array.from({ length }, (_, index) => `§ ${index + 1} BBiG`);
}

function createTablePages(length: number) {
  return Array.from({ length }, () => createPage(createTable()));
}

test.each([
  ['title-length', { title: 'x'.repeat(35) }],
  ['page-count', { pages: [...createPages(), ...createTablePages(4)] }],
  ['lesson-length', { pages: createTablePages(3) }],
  ['page-length', { pages: createPages(createList(126)) }],
  ['block-count', { pages: createPages(...Array(4).fill(createTable())) }],
  [
    'citation-count',
    { pages: [...createPages(), { ...createPage(createTable()), legalRefs: createCitations(5) }] },
  ],
  [
    'missing-diagram',
    { pages: [100, 100, 100].map((wordCount) => createPage(createList(wordCount))) },
  ],
  ['advanced-length', { advanced: { legalRefs: createCitations(8), blocks: [createList(301)] } }],
  ['citation-grammar', { advanced: { legalRefs: ['§20 BBiG'], blocks: [createTable()] } }],
  ['sentence-length', { pages: createPages({ kind: 'paragraph', text: createText(31) }) }],
])('reports %s', (rule, overrides) => {
  expect(listLessonViolations(overrides)).toEqual([rule]);
});

test.each([
  ['lesson-count', [createLesson()]],
  ['duplicate-id', [createLesson(), createLesson()]],
  ['id-format', [createLesson(), createLesson({ id: 'notice' })]],
])('reports %s in a chapter', (rule, lessons) => {
  expect(listChapterViolations({ lessons })).toEqual([rule]);
});
