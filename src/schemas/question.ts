import * as z from 'zod/mini';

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

const questionShapeSchema = z.object({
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
  points: z.int().check(z.gte(1), z.lte(4)),
  explanation: textSchema,
  legalRefs: z.array(textSchema),
  difficulty: z.enum(['NORMAL', 'HARD']),
  free: z.boolean(),
});

export type Question = z.infer<typeof questionShapeSchema>;
export type Field = Question['field'];
export type QuestionType = Question['type'];
export type Option = z.infer<typeof optionSchema>;

function isSolvable({ type, options, correct, gaps, stem }: Question): boolean {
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

export const questionSchema = questionShapeSchema.check(
  z.refine(isSolvable, '`correct` does not match the options or gaps'),
);
