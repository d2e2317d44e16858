import * as z from 'zod/mini';

import { attemptSchema, questionIdsSchema, simulationSchema, studyGoalSchema } from './progress';

export const BACKUP_FORMAT = 'vierfeld-backup';
export const BACKUP_VERSION = 1;

export const backupHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: z.iso.datetime(),
  studyGoal: studyGoalSchema,
  bookmarks: questionIdsSchema,
  simulations: z.array(simulationSchema),
  attempts: z.array(attemptSchema),
});

export type Backup = z.infer<typeof backupSchema>;
export type ProgressData = Pick<Backup, 'studyGoal' | 'bookmarks' | 'simulations' | 'attempts'>;
