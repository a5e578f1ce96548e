import { createHash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

export const newToken = (prefix = ''): string => prefix + randomBytes(24).toString('base64url');

export const newSixDigits = (): string => String(randomInt(1_000_000)).padStart(6, '0');

/** For long random tokens. Guessable values need `Secrets.sign`. */
export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

export const isSameSecret = (given: string, expected: string): boolean =>
  timingSafeEqual(Buffer.from(hashToken(given)), Buffer.from(hashToken(expected)));
