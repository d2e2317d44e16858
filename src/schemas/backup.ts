import * as z from './zod';

export const BACKUP_FORMAT = 'vierfeld-backup';

/** Identifies a backup file of any version, including future ones. */
export const backupHeaderSchema = z.looseObject({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().check(z.positive()),
});

/** The fields that every backup version so far has. The declared values and logs add theirs. */
export const backupCoreSchema = z.object({
  exportedAt: z.iso.datetime(),
  simulations: z.array(z.unknown()),
  attempts: z.array(z.unknown()),
});
