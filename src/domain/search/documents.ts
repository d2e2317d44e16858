import type {
  Block,
  GlossaryTerm,
  KeyFigure,
  LessonOutline,
  LessonSection,
} from '../../schemas/course';
import type { LawOutline, Topic } from '../../schemas/pack';
import type { Field, Question } from '../../schemas/question';
import { findChapter, findLesson, type Catalog } from '../content/catalog';
import { formatSectionCitation } from '../content/legalReference';
import { getStemPreview } from '../question/presentation';

/** One thing that the search can find. Each page of a lesson is a document. */
export interface SearchDocument {
  kind: 'term' | 'keyFigure' | 'lesson' | 'topic' | 'section' | 'question';
  /** Unique within `kind`, except that a lesson's pages share it. A section's ID is its citation. */
  id: string;
  title: string;
  /** What the document is called. A match here ranks highest. */
  names: string[];
  /** What it belongs to or asks, for example its lesson's title. */
  context: string[];
  /** Its paragraphs, from which the excerpt is taken. */
  body: string[];
  citations: string[];
  field?: Field | null;
  isLocked?: boolean;
  page?: { pageIndex: number; isAdvancedOpen: boolean };
}

function getBlockTexts(block: Block): string[] {
  switch (block.kind) {
    case 'paragraph':
    case 'callout':
      return [block.text.text];
    case 'list':
      return block.items.map(({ text }) => text);
    case 'table':
      return [...block.rows.map((row) => row.map(({ text }) => text)), block.columns].map((cells) =>
        cells.filter(Boolean).join(' · '),
      );
    default:
      return [...block.items.map(({ label, text }) => `${label}: ${text.text}`), block.title ?? ''];
  }
}

function createTermDocument({ id, term, aliases, definition }: GlossaryTerm): SearchDocument {
  return {
    kind: 'term',
    id,
    title: term,
    names: [term, ...aliases],
    context: [],
    body: [definition],
    citations: [],
  };
}

function createKeyFigureDocument(keyFigure: KeyFigure): SearchDocument {
  const { id, label, question, answer, note, legalRef } = keyFigure;
  return {
    kind: 'keyFigure',
    id,
    title: label,
    names: [label, question],
    context: [answer],
    body: note === null ? [] : [note],
    citations: [legalRef],
  };
}

function createLessonDocuments(catalog: Catalog, outline: LessonOutline): SearchDocument[] {
  const chapter = findChapter(catalog, outline.chapterId);
  const lesson = findLesson(catalog, outline.id);
  const lessonDocument: SearchDocument = {
    kind: 'lesson',
    id: outline.id,
    title: outline.title,
    names: [outline.title],
    context: [],
    body: chapter ? [chapter.title] : [],
    citations: [],
    field: chapter?.field,
  };
  if (!lesson) return [{ ...lessonDocument, isLocked: true }];

  const createPageDocument = (
    section: LessonSection,
    pageIndex: number,
    names: string[],
  ): SearchDocument => ({
    ...lessonDocument,
    title: names[0] ?? lesson.title,
    names,
    context: [lesson.title],
    body: section.blocks.flatMap(getBlockTexts),
    citations: section.legalRefs,
    page: { pageIndex, isAdvancedOpen: section === lesson.advanced },
  });
  const { pages, advanced } = lesson;
  return [
    ...pages.map((page, index) =>
      createPageDocument(page, index, index === 0 ? [page.title, lesson.title] : [page.title]),
    ),
    ...(advanced ? [createPageDocument(advanced, pages.length - 1, [])] : []),
  ];
}

function createTopicDocument({ id, title, field, summary }: Topic): SearchDocument {
  return {
    kind: 'topic',
    id,
    title,
    names: [title],
    context: [],
    body: summary,
    citations: [],
    field,
    isLocked: summary.length === 0,
  };
}

function createSectionDocuments(catalog: Catalog, outline: LawOutline): SearchDocument[] {
  const { law } = outline;
  const summariesBySection = new Map(
    catalog.legalSummaries
      .filter((legalSummary) => legalSummary.law === law)
      .map(({ section, summary }) => [section, summary]),
  );
  return outline.sections.map(({ section, title }) => {
    const citation = formatSectionCitation({ section, law });
    const summary = summariesBySection.get(section);
    return {
      kind: 'section',
      id: citation,
      title,
      names: [title],
      context: [citation, outline.title],
      body: [summary ?? outline.title],
      citations: [citation],
      isLocked: summary === undefined,
    };
  });
}

function createQuestionDocument(question: Question): SearchDocument {
  const title = getStemPreview(question);
  return {
    kind: 'question',
    id: question.id,
    title,
    names: [],
    context: [title],
    body: [
      question.scenario ?? '',
      ...(question.type === 'CLOZE' ? question.correct : question.options.map(({ text }) => text)),
      question.takeaway ?? '',
      question.explanation,
    ],
    citations: question.legalRefs,
    field: question.field,
  };
}

/** Yields the documents one by one. Results with equal scores keep this order. */
export function* generateDocuments(catalog: Catalog): Generator<SearchDocument> {
  for (const term of catalog.glossary) yield createTermDocument(term);
  for (const keyFigure of catalog.keyFigures) yield createKeyFigureDocument(keyFigure);
  for (const law of catalog.laws) yield* createSectionDocuments(catalog, law);
  for (const outline of catalog.lessonOutlinesById.values()) {
    yield* createLessonDocuments(catalog, outline);
  }
  for (const topic of catalog.topics) yield createTopicDocument(topic);
  for (const question of catalog.questions) yield createQuestionDocument(question);
}
