import type { Cryptography } from '@farhail/core';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

export const crypto: Cryptography = {
  randomUuid: randomUUID,
  sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes)),
};
