import { expect, test } from 'vitest';
import { findExistingRows } from './existing-rows.ts';

/** `Garage/A/3` has fob A and hook 3. */
const parse = (list: string) =>
  list.split(' ').map((text) => {
    const [identity = '', fobUid, hook] = text.split('/');
    return { identity, fobUid: fobUid || null, hook: hook || null, text };
  });

test.each([
  ['a key accounts for one row', 'Garage Garage Shed', 'Garage', 'Garage Shed'],
  ['the hook says which', 'Garage//2 Garage//3', 'Garage//3', 'Garage//2'],
  ['a key may have changed hooks', 'Garage//2', 'Garage//9', ''],
  ['the fob says which', 'Garage Garage/A', 'Garage/A', 'Garage'],
  ['another fob is another key', 'Garage/B', 'Garage/A', 'Garage/B'],
  ['a key may have gained a fob', 'Garage', 'Garage/A', ''],
  ['so may a row', 'Garage/A', 'Garage', ''],
])('%s', (_, inFile, saved, expectedNew) => {
  const rows = parse(inFile);
  const existing = findExistingRows(rows, parse(saved));
  expect(
    rows
      .filter((row) => !existing.has(row))
      .map(({ text }) => text)
      .join(' '),
  ).toBe(expectedNew);
});
