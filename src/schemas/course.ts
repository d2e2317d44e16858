import { fieldSchema, textSchema } from './question';
import { richTextSchema } from './richText';
import * as z from './zod';

export const CALLOUT_TONES = ['remember', 'trap', 'example'] as const;

/** In display order. */
export const KEY_FIGURE_GROUPS = [
  'working-time',
  'leave',
  'deadlines',
  'pay',
  'co-determination',
  'exam',
] as const;

const diagramItemSchema = z.object({ label: textSchema, text: richTextSchema });
const diagramShape = { title: z.nullable(textSchema), items: z.array(diagramItemSchema) };
const axisSchema = z.nullable(z.tuple([textSchema, textSchema]));

const timelineItemSchema = z.extend(diagramItemSchema, {
  /** The item's duration. Either every item of a timeline has one, or none. */
  minutes: z.nullable(z.int().check(z.nonnegative())),
  highlight: z.boolean(),
});

const blockSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('paragraph'), text: richTextSchema }),
  z.object({ kind: z.literal('list'), items: z.array(richTextSchema) }),
  z.object({ kind: z.literal('callout'), tone: z.enum(CALLOUT_TONES), text: richTextSchema }),
  z.object({
    kind: z.literal('table'),
    /** The headers. The first can be empty. */
    columns: z.array(z.string()),
    rows: z.array(z.array(richTextSchema)),
  }),
  z.object({ kind: z.literal('steps'), ...diagramShape }),
  z.object({ kind: z.literal('cycle'), ...diagramShape }),
  // The first item is the top.
  z.object({ kind: z.literal('pyramid'), ...diagramShape }),
  // The items are top left, top right, bottom left and bottom right.
  z.object({ kind: z.literal('matrix'), ...diagramShape, columns: axisSchema, rows: axisSchema }),
  z.object({ kind: z.literal('timeline'), ...diagramShape, items: z.array(timelineItemSchema) }),
]);

const lessonSectionSchema = z.object({
  blocks: z.array(blockSchema),
  legalRefs: z.array(textSchema),
});

const lessonPageSchema = z.extend(lessonSectionSchema, { title: textSchema });

/** The part of a lesson that both tiers have, so that a locked lesson can be listed. */
export const lessonOutlineSchema = z.object({
  id: textSchema,
  chapterId: textSchema,
  title: textSchema,
  readingMinutes: z.int().check(z.positive()),
});

export const lessonSchema = z.extend(lessonOutlineSchema, {
  pages: z.array(lessonPageSchema).check(z.minLength(1)),
  /** "Für Fortgeschrittene", collapsed under the last page. */
  advanced: z.nullable(lessonSectionSchema),
});

export const chapterSchema = z.object({
  /** A topic ID, `primer` or `exam-technique`. */
  id: textSchema,
  title: textSchema,
  /** Null unless the chapter is a topic. */
  field: z.nullable(fieldSchema),
  lessons: z.array(lessonOutlineSchema),
});

export const glossaryTermSchema = z.object({
  id: textSchema,
  term: textSchema,
  aliases: z.array(textSchema),
  definition: textSchema,
  lessonId: textSchema,
});

export const keyFigureSchema = z.object({
  id: textSchema,
  group: z.enum(KEY_FIGURE_GROUPS),
  /** Names the figure in a table, whereas `question` is the front of its card. */
  label: textSchema,
  question: textSchema,
  answer: textSchema,
  note: z.nullable(textSchema),
  legalRef: textSchema,
  lessonId: textSchema,
});

export type Block = z.infer<typeof blockSchema>;
export type BlockOfKind<Kind extends Block['kind']> = Extract<Block, { kind: Kind }>;
export type DiagramItem = z.infer<typeof diagramItemSchema>;
export type LessonSection = z.infer<typeof lessonSectionSchema>;
export type LessonPage = z.infer<typeof lessonPageSchema>;
export type LessonOutline = z.infer<typeof lessonOutlineSchema>;
export type Lesson = z.infer<typeof lessonSchema>;
export type Chapter = z.infer<typeof chapterSchema>;
export type GlossaryTerm = z.infer<typeof glossaryTermSchema>;
export type KeyFigure = z.infer<typeof keyFigureSchema>;
export type KeyFigureGroup = KeyFigure['group'];
