import { markSchema } from './richText';
import * as z from './zod';

/** The four fields of action and the cross-field cases, in exam order. */
export const FIELDS = ['HF1', 'HF2', 'HF3', 'HF4', 'CROSS'] as const;
export const QUESTION_TYPES = ['MC_SINGLE', 'MC_MULTI', 'ORDER', 'NUMBERS', 'CLOZE'] as const;

export const textSchema = z.string().check(z.minLength(1));
export const fieldSchema = z.enum(FIELDS);

const optionSchema = z.object({
  /** A letter for MC and ORDER, the statement's digit for NUMBERS. */
  key: textSchema,
  text: textSchema,
  /** Why the option is wrong; null for a correct option and for ORDER items. */
  rationale: z.nullable(textSchema),
});

const gapSchema = z.object({
  id: textSchema,
  /** The dropdown's entries; null for a typed gap. */
  choices: z.nullable(z.array(textSchema)),
});

const format1ShapeSchema = z.object({
  id: textSchema,
  packVersion: z.int().check(z.positive()),
  field: fieldSchema,
  topic: textSchema,
  type: z.enum(QUESTION_TYPES),
  scenario: z.nullable(textSchema),
  /** For CLOZE, the first line is the instruction and the other lines hold `{{gapId}}` markers. */
  stem: textSchema,
  options: z.array(optionSchema),
  /** Option keys (in sequence for ORDER), or the accepted text per gap for CLOZE. */
  correct: z.array(textSchema).check(z.minLength(1)),
  gaps: z.array(gapSchema),
  /** Also the question's level. */
  points: z.int().check(z.gte(1), z.lte(4)),
  /** A blank line separates paragraphs. */
  explanation: textSchema,
  legalRefs: z.array(textSchema),
  difficulty: z.enum(['NORMAL', 'HARD']),
  free: z.boolean(),
});

const questionShapeSchema = z.extend(format1ShapeSchema, {
  /** Equal for the questions of one case; null if `scenario` is. */
  scenarioId: z.nullable(textSchema),
  /** The one sentence to remember. */
  takeaway: z.nullable(textSchema),
  /** The glossary links in `explanation`. */
  explanationMarks: z.array(markSchema),
  /** The lessons that teach the answer, the main one first. */
  lessonIds: z.array(textSchema),
  /** Whether the question asks a point that every course teaches. */
  core: z.boolean(),
});

export type Format1Question = z.infer<typeof format1ShapeSchema>;
export type Question = z.infer<typeof questionShapeSchema>;
export type Field = Question['field'];
export type QuestionType = Question['type'];
export type Option = z.infer<typeof optionSchema>;

function isSolvable({ type, options, correct, gaps, stem }: Format1Question): boolean {
  if (type === 'CLOZE') {
    return (
      gaps.length === correct.length &&
      gaps.every((gap) => stem.includes(`{{${gap.id}}}`)) &&
      correct.every((text, index) => gaps[index]?.choices?.includes(text) ?? true)
    );
  }
  if (type === 'ORDER' && correct.length !== options.length) return false;
  if (type === 'MC_SINGLE' && correct.length !== 1) return false;
  return correct.every((key) => options.some((option) => option.key === key));
}

const solvableCheck = z.refine<Format1Question>(
  isSolvable,
  '`correct` does not match the options or gaps',
);

export const format1QuestionSchema = format1ShapeSchema.check(solvableCheck);
export const questionSchema = questionShapeSchema.check(solvableCheck);
