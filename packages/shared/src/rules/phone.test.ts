import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toE164 } from './phone.ts';

test.each([
  ['07400 123456', 'GB', '+447400123456'],
  ['+44 (0)7400 123456', null, '+447400123456'],
  ['(+44) 7400 123456', null, '+447400123456'],
  ['0044 7400 123456', null, '+447400123456'],
  ['0011 44 7400 123456', 'AU', '+447400123456'],
  ['\u202a+1 (202) 555-0123\u202c', 'FR', '+12025550123'],
  ['06 12 34 56 78', 'FR', '+33612345678'],
  ['+447700900123', null, '+447700900123'],
  ['+15555550123', null, '+15555550123'],
])('reads %s in %s', (text, country, expected) => {
  expect(toE164(text, country)).toBe(expected);
});

test.each([
  ['07400 123456', null],
  ['07400 123456', 'ZZ'],
  ['12345', 'GB'],
  ['+44 7400 12345', null],
  ['call 07400 123456 later', 'GB'],
  ['+1 202 555 0123 ext. 4', 'US'],
  ['', 'GB'],
])('refuses %s in %s', (text, country) => {
  expect(toE164(text, country)).toBeNull();
});

test('a saved number reads the same in every country', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^07[4-9]\d{8}$/),
      fc.constantFrom('US', 'DE', null),
      (text, country) => {
        const saved = toE164(text, 'GB');
        fc.pre(saved !== null);
        expect(toE164(saved, country)).toBe(saved);
      },
    ),
    { seed: 1 },
  );
});
