import type { Data, JWSTransactionDecodedPayload } from '@apple/app-store-server-library';

import { createAppleSigner } from './appleSigner';

export const APPLICATION_ID = 'de.example.vierfeld';
export const PRODUCT_ID = 'full_version';
export const APPLE_APP_ID = 1234567890;
export const APPLE_ORDER_ID = '2000000123456789';
export const GOOGLE_ORDER_ID = 'GPA.3300-1111-2222-33333';
export const GOOGLE_TOKEN = 'abcdefghijklmnopqrstuvwx.AO-J1Oy_purchase-token';
export const PURCHASE_TIME = Date.parse('2027-01-01T12:00:00Z');
export const DAY_MS = 24 * 60 * 60 * 1000;

export const appleSigner = createAppleSigner();

export function createTransaction(
  overrides: JWSTransactionDecodedPayload = {},
): JWSTransactionDecodedPayload {
  return {
    bundleId: APPLICATION_ID,
    productId: PRODUCT_ID,
    type: 'Non-Consumable',
    environment: 'Production',
    originalTransactionId: APPLE_ORDER_ID,
    transactionId: APPLE_ORDER_ID,
    purchaseDate: PURCHASE_TIME,
    signedDate: PURCHASE_TIME,
    ...overrides,
  };
}

export function signTransaction(overrides: JWSTransactionDecodedPayload = {}): string {
  return appleSigner.signPayload(createTransaction(overrides));
}

export function createNotification(notificationType: string, signedDate: number, data: Data) {
  return {
    notificationType,
    signedDate,
    data: {
      bundleId: APPLICATION_ID,
      appAppleId: APPLE_APP_ID,
      environment: 'Production',
      ...data,
    },
  };
}
