import { textSchema } from './question';
import * as z from './zod';

export const packMetadataSchema = z.object({
  version: z.int().check(z.positive()),
  questionCount: z.int().check(z.positive()),
  byteSize: z.int().check(z.positive()),
  /** SHA-256 of the pack file, in lower-case hexadecimal. */
  checksum: z.string().check(z.regex(/^[0-9a-f]{64}$/)),
});

/** Reply of `GET /pack/free/meta`. */
export const packCatalogSchema = z.object({ free: packMetadataSchema, full: packMetadataSchema });

/** Reply of `POST /purchase/verify` and `POST /purchase/restore`. */
export const purchaseReplySchema = z.discriminatedUnion('fullUnlocked', [
  z.object({ fullUnlocked: z.literal(true), orderId: textSchema, restoreCode: textSchema }),
  z.object({ fullUnlocked: z.literal(false), orderId: textSchema, restoreCode: z.null() }),
]);

export type PackMetadata = z.infer<typeof packMetadataSchema>;
export type PackCatalog = z.infer<typeof packCatalogSchema>;
export type PurchaseReply = z.infer<typeof purchaseReplySchema>;
