import { expect, it } from 'vitest';
import { stockFinding } from './stock-take.ts';

const STARTED = 1000;

it.each([
  ['in_office', null, true, 'found'],
  ['reserved', 500, true, 'found'],
  ['in_office', 500, false, 'missing'],
  ['in_office', 1500, false, 'found'],
  ['out', 500, true, 'unexpected'],
  ['lost', 500, true, 'unexpected'],
  ['out', 1500, true, 'away'],
  ['in_store', 500, false, 'away'],
] as const)('a key %s, last moved at %s, seen: %s, is %s', (status, movedAt, seen, finding) => {
  expect(stockFinding({ status, movedAt }, seen, STARTED)).toBe(finding);
});
