import * as z from 'zod/mini';

import { fieldSchema, QUESTION_TYPES } from '../../../src/schemas/question';
import {
  booleanSchema,
  createOptionalListSchema,
  integerSchema,
  kebabCaseSchema,
  textSchema,
} from './scalarSchemas';

const optionSchema = z.strictObject({
  text: textSchema,
  correct: z.optional(booleanSchema),
  rationale: z.optional(textSchema),
});

const gapSchema = z.strictObject({
  id: z.string().check(z.regex(/^[a-z][A-Za-z0-9]*$/, 'Expected a camelCase identifier')),
  answer: textSchema,
  choices: z.optional(z.array(textSchema)),
});

const commonQuestionShape = {
  id: kebabCaseSchema,
  difficulty: z.enum(['NORMAL', 'HARD']),
  points: integerSchema.check(z.gte(1), z.lte(4)),
  free: z.optional(booleanSchema),
  lessons: createOptionalListSchema(kebabCaseSchema),
  scenario: z.optional(kebabCaseSchema),
  stem: textSchema,
  takeaway: z.optional(textSchema),
  explanation: textSchema,
  legalRefs: z.array(textSchema),
};

const choiceQuestionSchema = z.strictObject({
  ...commonQuestionShape,
  type: z.enum(['MC_SINGLE', 'MC_MULTI', 'NUMBERS']),
  options: z.array(optionSchema),
});

const orderQuestionSchema = z.strictObject({
  ...commonQuestionShape,
  type: z.literal('ORDER'),
  items: z.array(textSchema),
});

const clozeQuestionSchema = z.strictObject({
  ...commonQuestionShape,
  type: z.literal('CLOZE'),
  gaps: z.array(gapSchema),
});

export const topicFileSchema = z.strictObject({
  topic: kebabCaseSchema,
  summary: z.array(textSchema),
  corePoints: createOptionalListSchema(
    z.strictObject({ point: textSchema, questions: z.array(kebabCaseSchema) }),
  ),
  scenarios: z._default(z.record(kebabCaseSchema, textSchema), {}),
  questions: z.array(
    z.discriminatedUnion('type', [choiceQuestionSchema, orderQuestionSchema, clozeQuestionSchema]),
  ),
});

export const legalFileSchema = z.strictObject({
  law: textSchema,
  title: textSchema,
  sections: z.array(
    z.strictObject({
      section: z
        .string()
        .check(z.regex(/^(§|Art\.) \d+[a-z]?$/, 'Expected a section such as "§ 22" or "Art. 12"')),
      title: textSchema,
      summary: textSchema,
    }),
  ),
});

export const packSettingsSchema = z.strictObject({
  version: integerSchema.check(z.positive()),
  legalReferenceDate: z.iso.date(),
});

const blueprintChapterSchema = z.strictObject({ id: kebabCaseSchema, title: textSchema });

const blueprintTopicSchema = z.strictObject({
  id: kebabCaseSchema,
  field: fieldSchema,
  title: textSchema,
  competence: z.optional(textSchema),
  questionCount: integerSchema,
  subjects: z.optional(z.array(z.array(textSchema))),
});

export const blueprintSchema = z.strictObject({
  fields: z.record(
    fieldSchema,
    z.strictObject({ questionCount: integerSchema, freeQuestionCount: integerSchema }),
  ),
  typeCounts: z.record(z.enum(QUESTION_TYPES), integerSchema),
  typeCountTolerance: integerSchema,
  topicCountTolerance: integerSchema,
  minFreeQuestionsPerType: integerSchema,
  minQuestionsWithScenario: integerSchema,
  minQuestionsPerSubject: integerSchema,
  levelCounts: z.array(
    z.strictObject({ level: integerSchema, min: integerSchema, max: integerSchema }),
  ),
  maxNormalMedianWordCount: integerSchema,
  minNormalCorePercentage: integerSchema,
  minGlossaryTerms: integerSchema,
  minKeyFigures: integerSchema,
  minExaminerQuestions: integerSchema,
  minExampleConcepts: integerSchema,
  minQuestionsPerLesson: integerSchema,
  minFreeNormalQuestions: integerSchema,
  minFreeQuestionsInFreeLessons: integerSchema,
  freeLessons: z.array(
    z.strictObject({ chapter: kebabCaseSchema, lessonCount: z.optional(integerSchema) }),
  ),
  starterQuestionCount: integerSchema,
  starterQuestions: z.array(kebabCaseSchema),
  chaptersBeforeTopics: z.array(blueprintChapterSchema),
  chaptersAfterTopics: z.array(blueprintChapterSchema),
  topics: z.array(blueprintTopicSchema),
});

export type SourceOption = z.infer<typeof optionSchema>;
export type SourceGap = z.infer<typeof gapSchema>;
export type ChoiceQuestion = z.infer<typeof choiceQuestionSchema>;
export type OrderQuestion = z.infer<typeof orderQuestionSchema>;
export type ClozeQuestion = z.infer<typeof clozeQuestionSchema>;
export type SourceQuestion = ChoiceQuestion | OrderQuestion | ClozeQuestion;
export type TopicFile = z.infer<typeof topicFileSchema>;
export type LegalFile = z.infer<typeof legalFileSchema>;
export type PackSettings = z.infer<typeof packSettingsSchema>;
export type BlueprintTopic = z.infer<typeof blueprintTopicSchema>;
export type Blueprint = z.infer<typeof blueprintSchema>;
