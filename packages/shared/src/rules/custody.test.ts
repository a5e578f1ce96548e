import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyTap, createReadFilter } from './custody.ts';
import type { AppliedTap, Custody, Holder, Tap } from './custody.ts';

const HOUR = 3_600_000;
const NOW = Date.parse('2027-03-01T12:00:00Z');
const TERMS = { now: NOW, reminderHours: 24, reserved: false };
const person = (name: string): Holder => ({ type: 'user', id: name, name });
const [ana, ben, cai] = [person('Ana'), person('Ben'), person('Cai')];

const onHook: Custody = {
  status: 'in_office',
  holderType: null,
  holderId: null,
  holderName: null,
  dueAt: null,
  movedAt: null,
};
const tapped = (key: Custody, tap: Tap, terms = TERMS) => applyTap(key, tap, terms) as AppliedTap;
const withAna = tapped(onHook, { holder: ana, at: NOW - HOUR }).custody;

describe('applyTap', () => {
  it('books a key out to the tapper, due a loan period after the tap', () => {
    expect(withAna).toMatchObject({ status: 'out', holderName: 'Ana', dueAt: NOW + 23 * HOUR });
  });

  it('books it in when its holder taps again', () => {
    expect(tapped(withAna, { holder: ana }).custody).toEqual({ ...onHook, movedAt: NOW });
  });

  it('transfers someone else’s key, unless the tapper means to book it in', () => {
    expect(tapped(withAna, { holder: ben })).toMatchObject({
      outcome: 'transfer',
      custody: { holderId: 'Ben' },
      resetsReminders: true,
    });
    expect(tapped(withAna, { holder: ben, intent: 'in' }).custody.status).toBe('in_office');
  });

  it('gives no extra time to a holder who books their own key out again', () => {
    expect(tapped(withAna, { holder: ana, intent: 'out' })).toMatchObject({
      custody: { dueAt: withAna.dueAt },
      resetsReminders: false,
    });
  });

  it('counts a time in the future as now', () => {
    expect(tapped(onHook, { holder: ana, at: NOW + HOUR }).at).toBe(NOW);
  });

  it('leaves the key alone for a tap older than its latest movement', () => {
    expect(tapped(withAna, { holder: ben, at: NOW - 2 * HOUR })).toMatchObject({
      outcome: 'late',
      at: NOW - 2 * HOUR,
      custody: withAna,
    });
  });

  it('refuses a key that is in a store or lost', () => {
    const tap = (status: Custody['status']) =>
      applyTap({ ...onHook, status }, { holder: ana }, TERMS);
    expect(tap('in_store')).toEqual({ refusal: 'key_in_store' });
    expect(tap('lost')).toEqual({ refusal: 'key_lost' });
  });

  it('lets a reserved key go out and come back reserved', () => {
    const terms = { ...TERMS, reserved: true };
    const carried = tapped({ ...onHook, status: 'reserved' }, { holder: ana }, terms);
    expect(carried.outcome).toBe('out');
    expect(tapped(carried.custody, { holder: ana }, terms).custody.status).toBe('reserved');
  });

  it('ends with the holder that the latest tap names, however taps are delayed or repeated', () => {
    const tap = fc.record({
      holder: fc.constantFrom(ana, ben, cai),
      intent: fc.constantFrom('out' as const, 'in' as const),
      at: fc.integer({ min: NOW - 72 * HOUR, max: NOW }),
    });
    const deliveries = fc
      .uniqueArray(tap, { minLength: 1, maxLength: 20, selector: ({ at }) => at })
      .chain((taps) => fc.shuffledSubarray([...taps, ...taps], { minLength: taps.length * 2 }));
    fc.assert(
      fc.property(deliveries, (taps) => {
        const end = taps.reduce((key, next) => tapped(key, next).custody, onHook);
        const latest = taps.reduce((a, b) => (a.at > b.at ? a : b));
        expect(end.holderId).toBe(latest.intent === 'out' ? latest.holder.id : null);
        expect(end.movedAt).toBe(latest.at);
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

describe('createReadFilter', () => {
  it('takes reads of one fob within two seconds of each other as one tap', () => {
    const isNewTap = createReadFilter();
    const reads = [
      ['A', 0],
      ['B', 100],
      ['A', 1500],
      ['A', 3000],
      ['A', 5000],
    ] as const;
    expect(reads.map(([fob, at]) => isNewTap(fob, at))).toEqual([true, true, false, false, true]);
  });
});
