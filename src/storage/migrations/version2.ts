import * as z from 'zod/mini';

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

function splitPracticeMarks(progress: RawProgress): RawProgress {
  const { practiceMarks, ...otherValues } = progress;
  if (!z.validate(practiceMarksSchema, practiceMarks)) return progress;
  const { skippedIds, sequentialCursor } = practiceMarks;
  const sequentialCursorIds = sequentialCursor ? [sequentialCursor] : [];
  return { ...otherValues, skippedIds, sequentialCursorIds };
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

const STEPS = [splitPracticeMarks, copyAnswersToPracticeSet];

export function migrateToVersion2(progress: RawProgress): RawProgress {
  return STEPS.reduce((current, applyStep) => applyStep(current), progress);
}
