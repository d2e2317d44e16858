import { packMetadataSchema } from './api';
import { textSchema } from './question';
import * as z from './zod';

/** Stored only while the full version is unlocked. */
export const entitlementSchema = z.object({
  fullUnlocked: z.literal(true),
  orderId: textSchema,
  restoreCode: textSchema,
  verifiedAt: z.iso.datetime(),
});

/** Points to the installed pack file. Writing this one value is the installation. */
export const installedPackSchema = z.extend(packMetadataSchema, {
  tier: z.literal('FULL'),
  downloadedAt: z.iso.datetime(),
});

export const updateCheckSchema = z.object({
  checkedAt: z.iso.datetime(),
  /** The backend's newest pack. Null if it proved unusable, until the next check. */
  latestPack: z.nullable(packMetadataSchema),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type InstalledPack = z.infer<typeof installedPackSchema>;
export type UpdateCheck = z.infer<typeof updateCheckSchema>;
