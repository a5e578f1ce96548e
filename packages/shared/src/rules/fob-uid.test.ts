import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fobUid, normaliseFobUid } from './fob-uid.ts';

describe('normaliseFobUid', () => {
  it.each([
    ['04:a2:24:b2:c3:5e:80', '04A224B2C35E80'],
    [' 04 A2 24 B2 C3 5E 80\n', '04A224B2C35E80'],
    ['0a-1b-2c-3d', '0A1B2C3D'],
    ['04123456789E12', '04123456789E12'],
    ['E0:04:01:50:12:34:56:78', 'E004015012345678'],
    ['78:56:34:12:50:01:04:E0', 'E004015012345678'],
    ['012E4CD3A1B2C3E0', '012E4CD3A1B2C3E0'],
  ])('reads %j as %s', (text, uid) => {
    expect(normaliseFobUid(text)).toBe(uid);
    expect(fobUid.parse(text)).toBe(uid);
  });

  it.each(['', '0A1B', '4.12346E+12', 'front door', '0A1B2C\uFB00', 'A'.repeat(22)])(
    'refuses %j',
    (text) => {
      expect(normaliseFobUid(text)).toBeNull();
      expect(fobUid.safeParse(text).error?.issues[0]?.message).toBe('validation:fobUid');
    },
  );

  it('gives every spelling of a UID one answer, which it then leaves alone', () => {
    fc.assert(
      fc.property(
        fc.uint8Array({ minLength: 4, maxLength: 10 }),
        fc.constantFrom(':', '-', ' '),
        (bytes, separator) => {
          const pairs = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0'));
          const uid = normaliseFobUid(pairs.join('').toUpperCase())!;
          expect(normaliseFobUid(pairs.join(separator))).toBe(uid);
          expect(normaliseFobUid(uid)).toBe(uid);
        },
      ),
      { seed: 15693 },
    );
  });
});
