import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { everyDay, openingHours, type OpeningHours } from '../contracts/hours.ts';
import { closedDuring, isOpenAt, openingStateAt, type Schedule } from './hours.ts';

const london = (hours: OpeningHours, open24h = false): Schedule => ({
  timezone: 'Europe/London',
  open24h,
  hours,
});
const stateAt = (schedule: Schedule, at: string) => openingStateAt(schedule, new Date(at));
const CHRISTMAS = [{ from: '2027-12-25', to: '2027-12-26' }];

describe('opening hours', () => {
  it('closes for lunch on a split day', () => {
    const shop = london(
      everyDay({ open: '15:00', close: '23:00' }, { open: '09:00', close: '13:00' }),
    );
    expect(stateAt(shop, '2027-01-06T12:59Z').closesAt).toBe('2027-01-06T13:00:00+00:00');
    expect(stateAt(shop, '2027-01-06T13:00Z')).toEqual({
      open: false,
      closesAt: null,
      opensAt: '2027-01-06T15:00:00+00:00',
    });
  });

  it("counts the small hours as Friday's night", () => {
    const bar = london(
      openingHours.parse({ weekly: { fri: [{ open: '18:00', close: '02:00' }] } }),
    );
    expect(stateAt(bar, '2027-01-09T01:00Z').closesAt).toBe('2027-01-09T02:00:00+00:00');
    expect(isOpenAt(bar, new Date('2027-01-08T01:00Z'))).toBe(false);
    expect(stateAt(bar, '2027-01-09T02:00Z').opensAt).toBe('2027-01-15T18:00:00+00:00');
  });

  it('joins periods that meet at midnight', () => {
    const weekly = {
      mon: [{ open: '08:00', close: '24:00' }],
      tue: [{ open: '00:00', close: '03:00' }],
    };
    expect(stateAt(london(openingHours.parse({ weekly })), '2027-01-04T22:00Z').closesAt).toBe(
      '2027-01-05T03:00:00+00:00',
    );
  });

  it('closes a 24-hour store for its holidays only', () => {
    const shop = london({ ...everyDay(), closures: CHRISTMAS }, true);
    expect(stateAt(shop, '2027-06-01T03:00Z')).toEqual({
      open: true,
      closesAt: null,
      opensAt: null,
    });
    expect(stateAt(shop, '2027-12-24T20:00Z').closesAt).toBe('2027-12-25T00:00:00+00:00');
    expect(stateAt(shop, '2027-12-25T01:00Z').opensAt).toBe('2027-12-27T00:00:00+00:00');
  });

  it('follows the clocks when they change', () => {
    const bar = london(everyDay({ open: '20:00', close: '01:30' }));
    expect(stateAt(bar, '2027-03-28T00:00Z').closesAt).toBe('2027-03-28T02:30:00+01:00');
    expect(stateAt(bar, '2027-10-31T00:45Z').closesAt).toBe('2027-10-31T01:30:00+00:00');
  });

  it('finds the end of a seasonal closure, and no opening where there are no hours', () => {
    const closures = [{ from: '2027-01-01', to: '2027-04-30' }];
    const kiosk = london({ ...everyDay({ open: '09:00', close: '17:00' }), closures });
    expect(stateAt(kiosk, '2027-01-06T10:00Z').opensAt).toBe('2027-05-01T09:00:00+01:00');
    expect(stateAt(london(everyDay()), '2027-01-06T10:00Z').opensAt).toBeNull();
  });

  it('says how much of a window is closed', () => {
    const shop = london(everyDay({ open: '09:00', close: '17:00' }));
    const during = (from: string, to: string) =>
      closedDuring(shop, new Date(`2027-01-06T${from}Z`), new Date(`2027-01-06T${to}Z`));
    expect(during('09:00', '17:00')).toBe('never');
    expect(during('16:00', '18:00')).toBe('partly');
    expect(during('01:00', '09:00')).toBe('always');
  });

  it('changes state exactly when it says it will, over clock changes', () => {
    const time = fc
      .integer({ min: 0, max: 47 })
      .map((half) => `${String(half >> 1).padStart(2, '0')}:${half % 2 ? '30' : '00'}`);
    const day = fc.array(fc.record({ open: time, close: time }), { maxLength: 3 });
    const weekly = fc.record({
      mon: day,
      tue: day,
      wed: day,
      thu: day,
      fri: day,
      sat: day,
      sun: day,
    });
    const change = fc.constantFrom(
      ['Europe/London', '2027-03-28T01:00Z'],
      ['Europe/London', '2027-10-31T01:00Z'],
      ['America/Santiago', '2027-04-04T03:00Z'],
      ['Australia/Sydney', '2027-10-02T16:00Z'],
    );
    fc.assert(
      fc.property(
        weekly,
        change,
        fc.integer({ min: -2000, max: 2000 }),
        (weekly, [timezone, changeAt], minutes) => {
          const schedule = { timezone, open24h: false, hours: { weekly, closures: [] } };
          const now = new Date(Date.parse(changeAt) + minutes * 60_000);
          const { open, closesAt, opensAt } = openingStateAt(schedule, now);
          expect(isOpenAt(schedule, now)).toBe(open);
          const next = closesAt ?? opensAt;
          if (!next) return;
          expect(isOpenAt(schedule, new Date(next))).toBe(!open);
          expect(isOpenAt(schedule, new Date(Date.parse(next) - 1))).toBe(open);
          expect(closedDuring(schedule, now, new Date(next))).toBe(open ? 'never' : 'always');
        },
      ),
      { seed: 7, numRuns: 1000 },
    );
  }, 60_000);
});
