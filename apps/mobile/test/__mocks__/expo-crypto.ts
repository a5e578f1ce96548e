import { createHash, randomFillSync, type BinaryToTextEncoding } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };
export const CryptoEncoding = { BASE64: 'base64', HEX: 'hex' };
export const getRandomValues = (bytes: Uint8Array) => randomFillSync(bytes);

export const digestStringAsync = async (
  algorithm: string,
  text: string,
  options?: { encoding: BinaryToTextEncoding },
) =>
  createHash(algorithm)
    .update(text)
    .digest(options?.encoding ?? 'hex');
