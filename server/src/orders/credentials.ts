import { createHash, createHmac } from 'node:crypto';

import type { VerifiedPurchase } from '../marketplaces/marketplaceVerifier';

type PurchaseIdentity = Pick<VerifiedPurchase, 'marketplace' | 'purchaseKey'>;

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 16 characters of 5 bits each: 80 bits. */
export const RESTORE_CODE_LENGTH = 16;
const ASSIGNED_ORDER_ID_LENGTH = 12;

export function hashCredential(credential: string): string {
  return createHash('sha256').update(credential).digest('hex');
}

export function hashPurchaseKey({ marketplace, purchaseKey }: PurchaseIdentity): string {
  return hashCredential(`${marketplace}:${purchaseKey}`);
}

/** Returns an HMAC as 32 Base32 characters, one from the low 5 bits of each byte. */
function deriveCharacters(secret: string, purpose: string, purchase: PurchaseIdentity): string {
  const digest = createHmac('sha256', secret)
    .update(`${purpose}:${purchase.marketplace}:${purchase.purchaseKey}`)
    .digest();
  return Array.from(digest, (byte) => CROCKFORD_ALPHABET.charAt(byte % 32)).join('');
}

/** Splits `code` into groups of four characters, joined by hyphens. */
export function formatCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

/** Returns the purchase's restore code in normalized form. */
export function deriveRestoreCode(secret: string, purchase: PurchaseIdentity): string {
  return deriveCharacters(secret, 'restore-code', purchase).slice(0, RESTORE_CODE_LENGTH);
}

/** Returns the order ID for a purchase to which the marketplace gave none. */
export function deriveOrderId(secret: string, purchase: PurchaseIdentity): string {
  const characters = deriveCharacters(secret, 'order-id', purchase);
  return `VF-${formatCode(characters.slice(0, ASSIGNED_ORDER_ID_LENGTH))}`;
}
