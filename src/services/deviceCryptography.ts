import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { Cryptography } from './services';

export const deviceCryptography: Cryptography = {
  createUuid: randomUUID,
  async calculateSha256(bytes) {
    const digestBytes = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(digestBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
