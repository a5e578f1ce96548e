import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { describe, expect, it } from 'vitest';
import { atLocalTime, isTimeZone, toInstant, toZonedIso, wallClock } from './zone.ts';

const ZONES = [
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Chatham',
  'Africa/Casablanca',
];

/** Moments within a day and a half of a clock change, where mistakes would be. */
const nearAChange = fc
  .tuple(
    fc.constantFrom(...ZONES),
    fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) }),
    fc.integer({ min: -144, max: 144 }),
  )
  .map(([zone, epochMs, quarters]) => {
    const from = Temporal.Instant.fromEpochMilliseconds(epochMs).toZonedDateTimeISO(zone);
    const change = zone === 'Asia/Kathmandu' ? from : (from.getTimeZoneTransition('next') ?? from);
    return { zone, change, minutes: quarters * 15 };
  });

describe('wall-clock time to an instant', () => {
  it('moves a skipped time forward', () => {
    for (const edge of ['start', 'end'] as const) {
      expect(toInstant('2027-03-28T01:30', 'Europe/London', edge)).toEqual(
        new Date('2027-03-28T01:30Z'),
      );
    }
  });

  it('gives a repeated time the earlier start and the later end', () => {
    expect(toInstant('2027-10-31T01:30', 'Europe/London', 'start')).toEqual(
      new Date('2027-10-31T00:30Z'),
    );
    expect(toInstant('2027-10-31T01:30', 'Europe/London', 'end')).toEqual(
      new Date('2027-10-31T01:30Z'),
    );
  });

  it('leaves a time with an offset alone', () => {
    expect(toInstant('2027-06-01T10:00:00-07:00', 'Asia/Tokyo')).toEqual(
      new Date('2027-06-01T17:00Z'),
    );
  });

  it('finds 14:00 on the day the clocks go forward', () => {
    expect(atLocalTime(new Date('2027-03-28T00:10Z'), '14:00', 'Europe/London')).toEqual(
      new Date('2027-03-28T13:00Z'),
    );
  });

  it('agrees with Temporal around clock changes', () => {
    fc.assert(
      fc.property(nearAChange, ({ zone, change, minutes }) => {
        const wall = change.toPlainDateTime().add({ minutes });
        const resolve = (disambiguation: 'compatible' | 'later') =>
          wall.toZonedDateTime(zone, { disambiguation }).epochMilliseconds;
        expect(toInstant(wall.toString(), zone, 'start').getTime()).toBe(resolve('compatible'));
        expect(toInstant(wall.toString(), zone, 'end').getTime()).toBe(resolve('later'));
      }),
      { seed: 28, numRuns: 1000 },
    );
  }, 60_000);
});

describe('an instant in a zone', () => {
  it('carries the offset of that moment', () => {
    const at = new Date('2027-03-28T13:00Z');
    expect(toZonedIso(at, 'Europe/London')).toBe('2027-03-28T14:00:00+01:00');
    expect(toZonedIso(at, 'Asia/Kathmandu')).toBe('2027-03-28T18:45:00+05:45');
    expect(toZonedIso(at, 'America/St_Johns')).toBe('2027-03-28T10:30:00-02:30');
  });

  it('keeps the instant and shows the wall clock', () => {
    fc.assert(
      fc.property(nearAChange, ({ zone, change, minutes }) => {
        const zoned = change.add({ minutes });
        const at = new Date(zoned.epochMilliseconds);
        const { date, time } = wallClock(at, zone);
        expect(new Date(toZonedIso(at, zone))).toEqual(at);
        expect(`${date}T${time}`).toBe(zoned.toPlainDateTime().toString().slice(0, 16));
      }),
      { seed: 29, numRuns: 500 },
    );
  }, 60_000);
});

it('knows a time zone from other text', () => {
  expect(isTimeZone('Europe/Lisbon')).toBe(true);
  expect(isTimeZone('Europe/Atlantis')).toBe(false);
});
