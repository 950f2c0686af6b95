// The functions of expo-crypto that PKCE needs. The preset's mock of them returns nothing.
import { createHash, randomFillSync } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };
export const CryptoEncoding = { BASE64: 'base64' };

export const getRandomValues = randomFillSync;

export async function digestStringAsync(algorithm: string, text: string) {
  return createHash(algorithm).update(text).digest('base64');
}
