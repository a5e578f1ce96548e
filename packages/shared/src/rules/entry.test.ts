import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CODE_KINDS, CODE_STATUSES } from '../contracts/codes.ts';
import { BOOKING_STATUSES, PLANS, STORE_STATUSES } from '../contracts/vocabulary.ts';
import { codeFault } from './codes.ts';
import { decideEntry, type Entry, type EntrySide } from './entry.ts';

const hour = (n: number) => new Date(Date.UTC(2027, 1, 1) + n * 3_600_000);
const now = hour(10);

function outcome(
  side: EntrySide,
  code: Partial<Entry['code']>,
  booking: Partial<Entry['booking']>,
  storeStatus: Entry['store']['status'] = 'open',
) {
  const entry: Entry = {
    code: {
      id: 'mine',
      kind: 'collection',
      status: 'active',
      reusable: false,
      usesLeft: 1,
      validFrom: hour(0),
      validTo: null,
      dailyEarliest: null,
      letInUntil: null,
      ...code,
    },
    booking: {
      plan: 'weekly',
      status: 'stored',
      expiresAt: hour(72),
      planEndsAt: null,
      stoppedAt: null,
      endedAt: null,
      heldByCodeId: null,
      ...booking,
    },
    store: { timezone: 'UTC', status: storeStatus },
  };
  const decision = decideEntry(entry, side, now);
  return 'action' in decision ? decision.action : decision.refusal.code;
}

const reusable = { reusable: true, usesLeft: null };
const out = { status: 'collected', heldByCodeId: 'another' } as const;

it('reports the code’s own fault before the absence of the keys', () => {
  expect(outcome('release', {}, out)).toBe('keys_not_back');
  expect(outcome('release', { dailyEarliest: '14:00' }, out)).toBe('code_too_early');
  expect(outcome('release', { status: 'used', usesLeft: 0 }, out)).toBe('code_used');
});

it('takes a return on a reusable code, even after its window', () => {
  expect(outcome('drop', { ...reusable, validTo: hour(1) }, out)).toBe('return');
  expect(outcome('drop', { ...reusable, status: 'revoked' }, out)).toBe('code_revoked');
  expect(outcome('any', reusable, { ...out, heldByCodeId: 'mine' })).toBe('return');
  expect(outcome('any', reusable, out)).toBe('keys_not_back');
});

it('refuses a lapsed reservation before any job has run', () => {
  expect(outcome('drop', { kind: 'drop' }, { status: 'reserved' })).toBe('drop');
  expect(outcome('drop', { kind: 'drop' }, { status: 'reserved', expiresAt: now })).toBe(
    'code_expired',
  );
});

it('only hands keys back at a closed store, and only to the owner after the plan', () => {
  expect(outcome('drop', { kind: 'return' }, out, 'closed')).toBe('store_closed');
  expect(outcome('release', {}, {}, 'closed')).toBe('release');
  expect(outcome('release', {}, { planEndsAt: now })).toBe('collections_stopped');
  expect(outcome('release', { kind: 'retrieval' }, { planEndsAt: now })).toBe('retrieve');
});

it('hands keys over only when they are there and the code is a valid one for taking them', () => {
  const moment = fc.nat(20).map(hour);
  const rarely = fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, moment);
  const entries = fc.record({
    code: fc.record({
      id: fc.constant('mine'),
      kind: fc.constantFrom(...CODE_KINDS),
      status: fc.constantFrom('active', ...CODE_STATUSES),
      reusable: fc.boolean(),
      usesLeft: fc.constantFrom(null, 0, 1),
      validFrom: moment,
      validTo: rarely,
      dailyEarliest: fc.constantFrom(null, '09:00', '14:00'),
      letInUntil: rarely,
    }),
    booking: fc.record({
      plan: fc.constantFrom(...PLANS),
      status: fc.constantFrom('stored', ...BOOKING_STATUSES),
      expiresAt: moment,
      planEndsAt: rarely,
      stoppedAt: rarely,
      endedAt: rarely,
      heldByCodeId: fc.constantFrom(null, 'mine'),
    }),
    store: fc.record({ timezone: fc.constant('UTC'), status: fc.constantFrom(...STORE_STATUSES) }),
  });
  let handovers = 0;
  fc.assert(
    fc.property(entries, fc.constantFrom('drop', 'release', 'any'), (entry, side) => {
      const decision = decideEntry(entry, side, now);
      if ('refusal' in decision || decision.action === 'drop' || decision.action === 'return')
        return;
      handovers++;
      expect(side).not.toBe('drop');
      expect(entry.booking).toMatchObject({ status: 'stored', endedAt: null });
      expect(codeFault(entry.code, 'UTC', now)).toBeNull();
      expect(entry.code.kind).toBe(decision.action === 'release' ? 'collection' : 'retrieval');
      if (decision.action === 'release') expect(entry.booking.stoppedAt).toBeNull();
    }),
    { seed: 2027, numRuns: 10_000 },
  );
  expect(handovers).toBeGreaterThan(20);
});
