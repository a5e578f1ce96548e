import { expect, it } from 'vitest';
import { everyDay } from '../contracts/hours.ts';
import type { BookingState } from './booking.ts';
import type { CodeState } from './codes.ts';
import { turnoverRisks } from './turnover.ts';

const hour = (n: number) => new Date(Date.UTC(2027, 1, 1) + n * 3_600_000);
const store = {
  timezone: 'UTC',
  open24h: false,
  hours: everyDay({ open: '07:00', close: '23:00' }),
};

function risksAt(now: number, booking: Partial<BookingState>, code: Partial<CodeState> = {}) {
  return turnoverRisks(
    {
      store,
      booking: {
        plan: 'weekly',
        status: 'stored',
        expiresAt: hour(72),
        planEndsAt: null,
        stoppedAt: null,
        endedAt: null,
        ...booking,
      },
      codes: [
        {
          id: 'guest',
          status: 'active',
          usesLeft: 1,
          validFrom: hour(39),
          validTo: null,
          dailyEarliest: null,
          letInUntil: null,
          lastUsedAt: null,
          ...code,
        },
      ],
    },
    hour(now),
  ).map(({ kind }) => kind);
}

it('warns a day before an arrival if the keys are not in the store', () => {
  expect(risksAt(14, { status: 'collected' })).toEqual([]);
  expect(risksAt(15, { status: 'collected' })).toEqual(['keys_not_in_store']);
  expect(risksAt(15, { status: 'stored' })).toEqual([]);
  expect(risksAt(15, { status: 'collected' }, { status: 'revoked' })).toEqual([]);
});

it('warns of a 01:00 arrival at a store that shuts at night', () => {
  expect(risksAt(10, {}, { validFrom: hour(25) })).toEqual(['store_closed_at_arrival']);
});

it('warns when codes will have stopped by the arrival', () => {
  expect(risksAt(20, { planEndsAt: hour(30) })).toEqual(['codes_stopped']);
  expect(risksAt(20, { planEndsAt: hour(60) })).toEqual([]);
});

it('warns in the last day of a reservation, and not after it', () => {
  const later = { validFrom: hour(400) };
  expect(risksAt(48, { status: 'reserved' }, later)).toEqual(['reservation_expiring']);
  expect(risksAt(72, { status: 'reserved' }, later)).toEqual([]);
});

it('does not nag about a cleaner’s standing code', () => {
  expect(risksAt(100, { status: 'collected' }, { usesLeft: null })).toEqual([]);
});
