import type { PurchaseReply } from '../../../src/schemas/api';
import { RateLimitError } from '../errors';
import { hashCredential } from './credentials';

/** Shorter than the app's first retry delay of 15 s, so that each retry is verified anew. */
export const VERIFICATION_TTL_MS = 10_000;

type Verification = () => Promise<PurchaseReply>;

/**
 * Returns a function that runs one verification per token in `VERIFICATION_TTL_MS`. Further calls
 * get the same reply or error, so a repeated token uses no API quota and is never refused for it.
 */
export function createVerificationCache(
  getCurrentTime: () => Date,
): (token: string, runVerification: Verification) => Promise<PurchaseReply> {
  // Insertion order is expiry order.
  const entries = new Map<string, { expiresAtMs: number; reply: Promise<PurchaseReply> }>();

  return function verifyOnce(token, runVerification) {
    const nowMs = getCurrentTime().getTime();
    for (const [key, { expiresAtMs }] of entries) {
      if (expiresAtMs > nowMs) break;
      entries.delete(key);
    }

    const tokenHash = hashCredential(token);
    const entry = entries.get(tokenHash);
    if (entry) {
      return entry.reply;
    }
    const reply = runVerification().catch((error: unknown) => {
      // The failure limit applies to one address, and the buyer may retry from another.
      if (error instanceof RateLimitError) {
        entries.delete(tokenHash);
      }
      throw error;
    });
    entries.set(tokenHash, { expiresAtMs: nowMs + VERIFICATION_TTL_MS, reply });
    return reply;
  };
}
