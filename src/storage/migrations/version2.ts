import { union } from 'es-toolkit/array/union';

import * as z from '../../schemas/zod';
import type { RawProgress } from './rawProgress';

// These schemas describe version 1, and must not follow the current ones.
const attemptSchema = z.object({
  sessionId: z.string(),
  questionId: z.string(),
  answer: z.array(z.string()),
  correct: z.boolean(),
});
const practiceSetSchema = z.object({
  id: z.string(),
  items: z.array(z.object({ questionId: z.string() })),
});
const practiceMarksSchema = z.object({
  skippedIds: z.array(z.string()),
  sequentialCursor: z.nullable(z.string()),
});
const studyGoalSchema = z.object({ examDate: z.nullable(z.string()), dailyLimit: z.number() });

const DEFAULT_DAILY_LIMIT = 60;
const DEFAULT_DAILY_MINUTES = 30;
const DAILY_MINUTES_OPTIONS = [15, 30, 45, 60, 90, 120, 180] as const;
/** The estimate that version 1 showed to the user. */
const MINUTES_PER_QUESTION = 1.5;

/** `newerIds` is the version 2 value, if it was written while the older one was unreadable. */
function appendIds(newerIds: unknown, olderIds: string[]): unknown[] {
  return union(Array.isArray(newerIds) ? newerIds : [], olderIds);
}

function splitPracticeMarks(progress: RawProgress): RawProgress {
  const { practiceMarks, ...otherValues } = progress;
  if (!z.validate(practiceMarksSchema, practiceMarks)) return progress;
  const { skippedIds, sequentialCursor } = practiceMarks;
  const cursorIds = sequentialCursor ? [sequentialCursor] : [];
  return {
    ...otherValues,
    skippedIds: appendIds(progress.skippedIds, skippedIds),
    sequentialCursorIds: appendIds(progress.sequentialCursorIds, cursorIds),
  };
}

function copyAnswersToPracticeSet(progress: RawProgress): RawProgress {
  const { practiceSet } = progress;
  if (!z.validate(practiceSetSchema, practiceSet)) return progress;
  const setAttempts = progress.attempts
    .filter((attempt) => z.validate(attemptSchema, attempt))
    .filter(({ sessionId }) => sessionId === practiceSet.id);
  const items = practiceSet.items.map((item) => {
    const attempt = setAttempts.find(({ questionId }) => questionId === item.questionId);
    return attempt ? { ...item, answer: attempt.answer, correct: attempt.correct } : item;
  });
  return { ...progress, practiceSet: { ...practiceSet, items } };
}

/** Returns the most minutes that stay within the limit. An unchanged limit gives the new default. */
function convertLimitToMinutes(dailyLimit: number): number {
  if (dailyLimit === DEFAULT_DAILY_LIMIT) return DEFAULT_DAILY_MINUTES;
  const options = DAILY_MINUTES_OPTIONS.filter(
    (minutes) => minutes <= dailyLimit * MINUTES_PER_QUESTION,
  );
  return Math.max(DAILY_MINUTES_OPTIONS[0], ...options);
}

function convertStudyGoal(progress: RawProgress): RawProgress {
  const { studyGoal } = progress;
  if (!z.validate(studyGoalSchema, studyGoal)) return progress;
  return {
    ...progress,
    studyGoal: {
      examDate: studyGoal.examDate,
      practicalExamDate: null,
      hasCourse: null,
      dailyMinutes: convertLimitToMinutes(studyGoal.dailyLimit),
      weekdays: [1, 2, 3, 4, 5, 6, 0],
    },
  };
}

const STEPS = [splitPracticeMarks, copyAnswersToPracticeSet, convertStudyGoal];

export function migrateToVersion2(progress: RawProgress): RawProgress {
  return STEPS.reduce((current, applyStep) => applyStep(current), progress);
}
