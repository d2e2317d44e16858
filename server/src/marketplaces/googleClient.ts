import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import * as z from 'zod/mini';

import { InvalidCredentialError, UnavailableError } from '../errors';

/** One verification makes up to four calls, which must fit into the app's 15 s timeout. */
const GOOGLE_TIMEOUT_MS = 3500;
const INVALID_TOKEN_STATUSES = [400, 404, 410];

const errorResponseSchema = z.object({
  response: z.object({
    status: z.number(),
    data: z.object({
      error: z.object({ errors: z.optional(z.array(z.object({ reason: z.string() }))) }),
    }),
  }),
});

export type GooglePurchasesApi = androidpublisher_v3.Resource$Purchases;
export type GooglePurchase = androidpublisher_v3.Schema$ProductPurchase;
export type VoidedPurchasePage = androidpublisher_v3.Schema$VoidedPurchasesListResponse;

type ClientOptions = Omit<androidpublisher_v3.Options, 'version'>;

/** `auth` is required, so that no caller falls back to ambient Google credentials. */
export function createGooglePurchasesApi(
  options: ClientOptions & Required<Pick<ClientOptions, 'auth'>>,
): GooglePurchasesApi {
  return androidpublisher({ version: 'v3', timeout: GOOGLE_TIMEOUT_MS, retry: false, ...options })
    .purchases;
}

export function createServiceAccountAuth(
  email: string,
  key: string,
): InstanceType<typeof auth.JWT> {
  return new auth.JWT({
    email,
    key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: { timeout: GOOGLE_TIMEOUT_MS },
  });
}

/**
 * Converts a failed Google call into an error that is safe to log: the original contains the
 * purchase token. Only Google's own verdict on the token becomes a refusal.
 */
export function convertGoogleError(error: unknown): InvalidCredentialError | UnavailableError {
  const result = errorResponseSchema.safeParse(error);
  if (!result.success) {
    return new UnavailableError('Google Play is unreachable or refused the service account key');
  }
  const { status, data } = result.data.response;
  const reason = data.error.errors?.[0]?.reason ?? 'unknown';
  const message = `Google Play replied with status ${status}, reason ${reason}`;
  // `applicationNotFound` means that the configured package name is wrong, not the token.
  return INVALID_TOKEN_STATUSES.includes(status) && reason !== 'applicationNotFound'
    ? new InvalidCredentialError(message)
    : new UnavailableError(message);
}
