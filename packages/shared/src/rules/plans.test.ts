import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  coversNewBookings,
  endWarningDue,
  isLocalPaymentFor,
  isRenewalDue,
  nextPeriodEnd,
  planStatusAt,
  type PlanState,
} from './plans.ts';

const hour = (n: number) => new Date(Date.UTC(2027, 1, 1) + n * 3_600_000);
const renewing: PlanState = { status: 'active', periodEnd: hour(168), cancelAtPeriodEnd: false };
const cancelled = { ...renewing, cancelAtPeriodEnd: true };

it('keeps a cancelled plan active until its period ends', () => {
  expect(planStatusAt(cancelled, hour(167.99))).toBe('active');
  expect(planStatusAt(cancelled, hour(168))).toBe('cancelled');
  expect(isRenewalDue(cancelled, hour(168))).toBe(false);
});

it('does not end a plan whose renewal is merely late', () => {
  expect(coversNewBookings(renewing, hour(900))).toBe(true);
  expect(isRenewalDue(renewing, hour(168))).toBe(true);
});

it('gives a failed renewal three days, without new bookings', () => {
  const pastDue: PlanState = { ...renewing, status: 'past_due' };
  expect(planStatusAt(pastDue, hour(239))).toBe('past_due');
  expect(coversNewBookings(pastDue, hour(169))).toBe(false);
  expect(planStatusAt(pastDue, hour(240))).toBe('cancelled');
});

it('always renews into the coming week', () => {
  expect(nextPeriodEnd(hour(168), hour(169))).toEqual(hour(336));
  fc.assert(
    fc.property(fc.nat(2000), (late) => {
      const end = nextPeriodEnd(hour(0), hour(late));
      expect(end > hour(late) && end <= hour(late + 168)).toBe(true);
    }),
    { seed: 2027 },
  );
});

it('warns once at 72 h and once at 24 h, however often it is asked', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(200)), (checks) => {
      const sent: number[] = [];
      for (const at of [...checks, 100, 150].sort((a, b) => a - b)) {
        const due = endWarningDue(cancelled, sent.at(-1) ?? null, hour(at));
        if (due) sent.push(due);
        expect(endWarningDue(renewing, null, hour(at))).toBeNull();
      }
      expect(sent).toEqual([72, 24]);
    }),
    { seed: 2027 },
  );
});

it('reads a local reference only for its own plan', () => {
  const uuid = '0b5cf7a2-6f0e-4d6a-9a55-0c1de2f3a4b5';
  expect(isLocalPaymentFor('single', `local:single:${uuid}`)).toBe(true);
  expect(isLocalPaymentFor('weekly', `local:single:${uuid}`)).toBe(false);
  expect(isLocalPaymentFor('single', 'local:single:anything')).toBe(false);
});
