import fc from 'fast-check';
import { expect, test } from 'vitest';
import office from '../../locales/en/office.json' with { type: 'json' };
import {
  fillChaseTemplate,
  hasUnknownPlaceholder,
  measureSms,
  templateContainsLink,
  withPlainPunctuation,
} from './chase-template.ts';

test('values go in exactly as typed', () => {
  const text = fc.oneof(fc.string(), fc.constantFrom('{key}', '$&', '$1', '{due}'));
  fc.assert(
    fc.property(text, text, text, (name, key, due) => {
      expect(fillChaseTemplate('{name}|{ Key }|{due}', { name, key, due })).toBe(
        `${name}|${key}|${due}`,
      );
    }),
    { seed: 1 },
  );
});

test('a mistyped placeholder is noticed', () => {
  expect(hasUnknownPlaceholder(office.defaultChaseTemplate)).toBe(false);
  expect(['{nmae}', '{{name}}', '{name'].map(hasUnknownPlaceholder)).toEqual([true, true, true]);
});

test.each([
  'https://x',
  'see bit.ly/a',
  'WWW.EXAMPLE.COM',
  'a\u200b.com',
  'ａ．ｃｏｍ',
  '{name}.com',
  'go to 192.0.2.1/pay',
])('%s is a link', (template) => expect(templateContainsLink(template)).toBe(true));

test.each(['By 5 p.m. please, e.g. at 16.30', 'Appelez le 01.23.45.67.89.'])(
  '%s has no link',
  (template) => expect(templateContainsLink(template)).toBe(false),
);

test.each([
  ['a'.repeat(160), 160, 1],
  ['a'.repeat(161), 161, 2],
  ['€'.repeat(81), 162, 2],
  ['’'.repeat(70), 70, 1],
  ['🔑'.repeat(68), 136, 3],
])('counts places and texts (%#)', (text, length, segments) => {
  expect(measureSms(text)).toMatchObject({ length, segments });
});

test('typographic punctuation is made plain, and letters are left alone', () => {
  expect(withPlainPunctuation('King’s “Court” – João…')).toBe(`King's "Court" - João...`);
});
