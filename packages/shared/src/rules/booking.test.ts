import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PLANS, type Plan } from '../contracts/vocabulary.ts';
import {
  BOOKING_MOVES,
  bookingAt,
  canMove,
  earnsCredit,
  isLive,
  isRetrievalOnly,
  moveBooking,
  type BookingState,
} from './booking.ts';

const hour = (n: number) => new Date(Date.UTC(2027, 2, 1) + n * 3_600_000);
const booking = (plan: Plan, state: Partial<BookingState> = {}): BookingState => ({
  plan,
  status: 'reserved',
  expiresAt: hour(72),
  planEndsAt: null,
  stoppedAt: null,
  endedAt: null,
  ...state,
});

/** Each allowed move, as `move>status`, with `!` where it frees the slot. */
const allowed = (state: BookingState, now: Date) =>
  BOOKING_MOVES.flatMap((move) => {
    const change = moveBooking(state, move, now);
    return change ? [`${move}>${change.status ?? state.status}${change.endedAt ? '!' : ''}`] : [];
  }).join(' ');

describe('moves', () => {
  const stored = { status: 'stored' } as const;
  const collected = { status: 'collected' } as const;
  it.each([
    ['reserved', booking('single'), 1, 'drop>stored cancel>cancelled!'],
    ['reserved for 72 h', booking('single'), 72, 'expire>expired!'],
    [
      'stored, weekly',
      booking('weekly', stored),
      500,
      'collect>collected collect_for_good>collected! retrieve>returned! cancel>stored lose>cancelled!',
    ],
    [
      'stored, single',
      booking('single', stored),
      500,
      'collect>collected! collect_for_good>collected! retrieve>returned! cancel>stored lose>cancelled!',
    ],
    [
      'stored and cancelled',
      booking('weekly', { ...stored, stoppedAt: hour(1) }),
      2,
      'retrieve>returned! restart>stored lose>cancelled!',
    ],
    [
      'stored after the plan',
      booking('weekly', { ...stored, planEndsAt: hour(5) }),
      5,
      'retrieve>returned! cancel>stored lose>cancelled!',
    ],
    [
      'collected, weekly',
      booking('weekly', collected),
      500,
      'return>stored cancel>cancelled! have_keys>returned!',
    ],
    [
      'collected after the plan',
      booking('weekly', { ...collected, planEndsAt: hour(5) }),
      5,
      'expire>expired!',
    ],
    ['finished', booking('single', { ...collected, endedAt: hour(3) }), 4, ''],
  ])('from %s', (_, state, at, expected) => {
    expect(allowed(state, hour(at))).toBe(expected);
  });

  it('keeps a reservation until the last millisecond', () => {
    expect(bookingAt(booking('single'), new Date(hour(72).getTime() - 1)).status).toBe('reserved');
    expect(bookingAt(booking('single'), hour(72)).status).toBe('expired');
  });
});

it('never strands keys, revives a booking or gives a single use twice', () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(...BOOKING_MOVES), fc.nat(30)), {
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(fc.constantFrom(...PLANS), fc.option(fc.nat(300)), steps, (plan, end, moves) => {
      let state = booking(plan, { planEndsAt: plan === 'weekly' && end ? hour(end) : null });
      let hours = 0;
      let benefits = 0;
      for (const [move, wait] of moves) {
        const now = hour((hours += wait));
        const change = moveBooking(state, move, now);
        if (!isLive(state)) expect(change).toBeNull();
        if (state.status === 'stored') expect(canMove(state, 'retrieve', now)).toBe(true);
        if (!change) continue;
        if (move.startsWith('collect')) expect(isRetrievalOnly(state, now)).toBe(false);
        if (move.startsWith('collect') || earnsCredit(state, change)) benefits++;
        state = { ...state, ...change };
        if (state.status === 'stored') expect(isLive(state)).toBe(true);
      }
      if (plan === 'single') expect(benefits).toBeLessThanOrEqual(1);
    }),
    { seed: 2027, numRuns: 1000 },
  );
});
