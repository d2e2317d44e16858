import type {
  Block,
  DiagramItem,
  Lesson,
  LessonOutline,
  LessonSection,
} from '../../../src/schemas/course';
import { countLessonWords, type LoadedLesson } from '../source/course';
import type {
  SourceBlock,
  SourceDiagram,
  SourceDiagramItem,
  SourceSection,
} from '../source/courseSchemas';
import { parseEmphasis } from '../text/emphasis';
import { createTermLinker, type TermFinder, type TermLinker } from './termLinks';

/** Slower than plain reading, since the reader studies tables and diagrams. */
const WORDS_PER_MINUTE = 120;

function createDiagramItem({ label, text }: SourceDiagramItem): DiagramItem {
  return { label, text: parseEmphasis(text) };
}

function createDiagram(diagram: SourceDiagram): Block {
  const title = diagram.title ?? null;
  if (diagram.kind === 'timeline') {
    const items = diagram.items.map((item) => ({
      ...createDiagramItem(item),
      minutes: item.minutes ?? null,
      highlight: item.highlight ?? false,
    }));
    return { kind: diagram.kind, title, items };
  }
  const items = diagram.items.map(createDiagramItem);
  if (diagram.kind === 'matrix') {
    const { kind, columns = null, rows = null } = diagram;
    return { kind, title, items, columns, rows };
  }
  return { kind: diagram.kind, title, items };
}

/** Tables and diagrams get no links, since their texts are too small a tap target. */
function createBlock(block: SourceBlock, linkTerms: TermLinker): Block {
  switch (block.kind) {
    case 'paragraph':
    case 'callout':
      return { ...block, text: linkTerms(parseEmphasis(block.text)) };
    case 'list':
      return { ...block, items: block.items.map((item) => linkTerms(parseEmphasis(item))) };
    case 'table':
      return { ...block, rows: block.rows.map((cells) => cells.map(parseEmphasis)) };
    default:
      return createDiagram(block);
  }
}

export function createLessonOutline(lesson: LoadedLesson): LessonOutline {
  const { id, chapterId, title } = lesson;
  const readingMinutes = Math.max(1, Math.ceil(countLessonWords(lesson) / WORDS_PER_MINUTE));
  return { id, chapterId, title, readingMinutes };
}

export function createLesson(lesson: LoadedLesson, findTerms: TermFinder): Lesson {
  function createSection({ blocks, legalRefs }: SourceSection): LessonSection {
    const linkTerms = createTermLinker(findTerms, lesson.id);
    return { blocks: blocks.map((block) => createBlock(block, linkTerms)), legalRefs };
  }

  return {
    ...createLessonOutline(lesson),
    pages: lesson.pages.map((page) => ({ title: page.title, ...createSection(page) })),
    advanced: lesson.advanced ? createSection(lesson.advanced) : null,
  };
}
