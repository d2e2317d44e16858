import * as z from 'zod/mini';

import { CALLOUT_TONES, KEY_FIGURE_GROUPS } from '../../../src/schemas/course';
import {
  booleanSchema,
  createOptionalListSchema,
  integerSchema,
  kebabCaseSchema,
  textSchema,
} from './scalarSchemas';

const cellSchema = z.string().check(z.trim());
const diagramItemSchema = z.strictObject({ label: textSchema, text: textSchema });
const diagramShape = { title: z.optional(textSchema), items: z.array(diagramItemSchema) };
const axisSchema = z.optional(z.tuple([textSchema, textSchema]));

const timelineItemSchema = z.extend(diagramItemSchema, {
  minutes: z.optional(integerSchema),
  highlight: z.optional(booleanSchema),
});

const blockSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('paragraph'), text: textSchema }),
  z.strictObject({ kind: z.literal('list'), items: z.array(textSchema) }),
  z.strictObject({ kind: z.literal('callout'), tone: z.enum(CALLOUT_TONES), text: textSchema }),
  z.strictObject({
    kind: z.literal('table'),
    columns: z.array(cellSchema),
    rows: z.array(z.array(cellSchema)),
  }),
  z.strictObject({ kind: z.enum(['steps', 'cycle', 'pyramid']), ...diagramShape }),
  z.strictObject({
    kind: z.literal('matrix'),
    ...diagramShape,
    columns: axisSchema,
    rows: axisSchema,
  }),
  z.strictObject({
    kind: z.literal('timeline'),
    ...diagramShape,
    items: z.array(timelineItemSchema),
  }),
]);

const sectionSchema = z.strictObject({
  legalRefs: createOptionalListSchema(textSchema),
  blocks: z.array(blockSchema).check(z.minLength(1)),
});

const pageSchema = z.extend(sectionSchema, { title: textSchema });

const lessonSchema = z.strictObject({
  id: kebabCaseSchema,
  title: textSchema,
  pages: z.array(pageSchema).check(z.minLength(1)),
  advanced: z.optional(sectionSchema),
});

const termSchema = z.strictObject({
  id: kebabCaseSchema,
  term: textSchema,
  aliases: createOptionalListSchema(textSchema),
  definition: textSchema,
  lesson: kebabCaseSchema,
  linked: z._default(booleanSchema, true),
});

const keyFigureSchema = z.strictObject({
  id: kebabCaseSchema,
  group: z.enum(KEY_FIGURE_GROUPS),
  label: textSchema,
  question: textSchema,
  answer: textSchema,
  note: z.optional(textSchema),
  legalRef: textSchema,
  lesson: kebabCaseSchema,
});

export const chapterFileSchema = z.strictObject({
  chapter: kebabCaseSchema,
  lessons: z.array(lessonSchema),
  glossary: createOptionalListSchema(termSchema),
  keyFigures: createOptionalListSchema(keyFigureSchema),
});

export type SourceBlock = z.infer<typeof blockSchema>;
export type SourceTable = Extract<SourceBlock, { kind: 'table' }>;
export type SourceDiagramItem = z.infer<typeof diagramItemSchema>;
export type SourceDiagram = Extract<SourceBlock, { items: SourceDiagramItem[] }>;
/** A page or the advanced part of a lesson. */
export type SourceSection = z.infer<typeof sectionSchema>;
export type SourcePage = z.infer<typeof pageSchema>;
export type SourceLesson = z.infer<typeof lessonSchema>;
export type SourceTerm = z.infer<typeof termSchema>;
export type SourceKeyFigure = z.infer<typeof keyFigureSchema>;
export type ChapterFile = z.infer<typeof chapterFileSchema>;
