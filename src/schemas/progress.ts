import { fieldSchema, textSchema } from './question';
import * as z from './zod';

const countSchema = z.int().check(z.nonnegative());
const answerSchema = z.array(z.string());
// One check per list is faster than one per ID. `abort` ends the validation of a damaged backup.
export const questionIdsSchema = z
  .array(z.string())
  .check(z.refine((ids) => !ids.includes(''), { abort: true }));

export const attemptSchema = z.object({
  id: textSchema,
  questionId: textSchema,
  /** Copied from the question, so that the log can be replayed without the pack. */
  field: fieldSchema,
  /** The ID of the practice set or simulation. */
  sessionId: textSchema,
  answeredAt: z.iso.datetime(),
  /** The study day on which the question was answered; see `toStudyDate`. */
  localDate: z.iso.date(),
  answer: answerSchema,
  correct: z.boolean(),
  source: z.enum(['PRACTICE', 'SIMULATION']),
  /** The question was opened by itself from a list, which is no session. */
  isLookup: z.optional(z.boolean()),
  /** The question closed a lesson that had just been read. */
  isAfterLesson: z.optional(z.boolean()),
});

const simulationShape = {
  id: textSchema,
  kind: z.enum(['STANDARD', 'SHORT', 'FREE']),
  questionIds: questionIdsSchema.check(z.minLength(1)),
  answers: z.record(z.string(), answerSchema),
  flagged: questionIdsSchema,
  taskIndex: countSchema,
  durationSec: z.int().check(z.positive()),
  remainingSec: countSchema,
  startedAt: z.iso.datetime(),
  /** The last change, pause or resume. Absent in a session that release 1 stored. */
  updatedAt: z.optional(z.iso.datetime()),
};

const openSimulationSchema = z.object({
  ...simulationShape,
  status: z.enum(['IN_PROGRESS', 'PAUSED']),
});

const finishedSimulationSchema = z.object({
  ...simulationShape,
  status: z.enum(['SUBMITTED', 'EXPIRED']),
  /** Orders the history, even if the device's clock was changed. */
  sequenceNumber: countSchema,
  submittedAt: z.iso.datetime(),
  /** The study day of the submission; see `toStudyDate`. */
  localDate: z.iso.date(),
  score: z.number().check(z.gte(0), z.lte(100)),
  grade: z.literal([1, 2, 3, 4, 5, 6]),
  fieldScores: z.array(z.object({ field: fieldSchema, points: countSchema, max: countSchema })),
  correctIds: questionIdsSchema,
  /** The tasks that had no attempt before this simulation. */
  unseenIds: questionIdsSchema,
  /** The NORMAL tasks. Absent in a result that release 1 stored. */
  examLevelIds: z.optional(questionIdsSchema),
  /** Attempts that may be missing from the log; emptied once the log holds them. */
  pendingAttempts: z.array(attemptSchema),
});

export const simulationSchema = z
  .discriminatedUnion('status', [openSimulationSchema, finishedSimulationSchema])
  .check(z.refine((session) => session.taskIndex < session.questionIds.length));

export const practiceSetSchema = z.object({
  id: textSchema,
  /** `sequential` moves the sequential cursors. For `single` and `lesson`, see `isTemporarySet`. */
  kind: z.enum(['standard', 'sequential', 'placement', 'single', 'lesson']),
  items: z.array(
    z.object({
      questionId: textSchema,
      /** Why the daily plan chose the question. */
      reason: z.optional(z.enum(['mistake', 'review', 'new'])),
      /** The answer and its result, once it is checked. */
      answer: z.optional(answerSchema),
      correct: z.optional(z.boolean()),
    }),
  ),
  /** One entry per completed item, so its length is the index of the current item. */
  outcomes: z.array(z.enum(['correct', 'wrong', 'skipped'])),
});

/** Option keys, digits or gap texts. An empty string stands for an unfilled box or gap. */
export type Answer = z.infer<typeof answerSchema>;
export type Attempt = z.infer<typeof attemptSchema>;
export type OpenSimulation = z.infer<typeof openSimulationSchema>;
export type FinishedSimulation = z.infer<typeof finishedSimulationSchema>;
export type SimulationSession = OpenSimulation | FinishedSimulation;
export type SimulationKind = SimulationSession['kind'];
export type Grade = FinishedSimulation['grade'];
export type FieldScore = FinishedSimulation['fieldScores'][number];
export type PracticeSet = z.infer<typeof practiceSetSchema>;
export type PracticeItem = PracticeSet['items'][number];
export type StudyReason = NonNullable<PracticeItem['reason']>;
export type PracticeOutcome = PracticeSet['outcomes'][number];
