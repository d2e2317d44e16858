import { textSchema } from './question';
import * as z from './zod';

export const buildConfigurationSchema = z.object({
  appVersion: textSchema,
  backendUrl: textSchema,
  productId: textSchema,
  marketplaceUrls: z.object({ ios: textSchema, android: textSchema }),
  /** Shown in the imprint and the privacy notice; `email` also receives question reports. */
  operator: z.object({ name: textSchema, address: textSchema, email: textSchema }),
});

export type BuildConfiguration = z.infer<typeof buildConfigurationSchema>;
