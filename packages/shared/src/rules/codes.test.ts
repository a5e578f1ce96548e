import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { everyDay } from '../contracts/hours.ts';
import { codeFault, windowWarnings, type CodeState } from './codes.ts';

const LONDON = 'Europe/London';
const at = (text: string) => new Date(text);
const code = (state: Partial<CodeState> = {}): CodeState => ({
  status: 'active',
  usesLeft: 1,
  validFrom: at('2027-01-01T00:00Z'),
  validTo: null,
  dailyEarliest: null,
  letInUntil: null,
  ...state,
});

describe('codeFault', () => {
  const fromTwo = code({ dailyEarliest: '14:00' });

  it('follows the store’s clock on the day that it changes', () => {
    expect(codeFault(fromTwo, LONDON, at('2027-03-28T12:59Z'))).toEqual({
      code: 'code_too_early',
      from: at('2027-03-28T13:00Z'),
    });
    expect(codeFault(fromTwo, LONDON, at('2027-03-28T13:00Z'))).toBeNull();
  });

  it('refuses a night arrival again each day', () => {
    expect(codeFault(fromTwo, LONDON, at('2027-02-02T01:00Z'))?.code).toBe('code_too_early');
  });

  it('stays valid through a repeated hour', () => {
    const early = code({ dailyEarliest: '01:30' });
    expect(codeFault(early, LONDON, at('2027-10-31T00:29Z'))?.code).toBe('code_too_early');
    expect(codeFault(early, LONDON, at('2027-10-31T01:10Z'))).toBeNull();
  });

  it('lets the owner waive times and use, but never a revocation', () => {
    const letInUntil = at('2027-02-02T01:30Z');
    const now = at('2027-02-02T01:00Z');
    expect(codeFault({ ...fromTwo, letInUntil }, LONDON, now)).toBeNull();
    expect(codeFault(code({ status: 'used', usesLeft: 0, letInUntil }), LONDON, now)).toBeNull();
    expect(codeFault(code({ status: 'revoked', letInUntil }), LONDON, now)).not.toBeNull();
    expect(codeFault({ ...fromTwo, letInUntil }, LONDON, letInUntil)).not.toBeNull();
  });

  it('agrees with the written rule, read from Intl', () => {
    const moment = fc
      .integer({ min: 0, max: 400 * 24 * 60 })
      .map((minutes) => new Date(Date.UTC(2027, 0) + minutes * 60_000));
    const zone = fc.constantFrom(LONDON, 'Asia/Kathmandu', 'America/Los_Angeles');
    const codes = fc.record({
      status: fc.constantFrom('active', 'active', 'used', 'revoked', 'expired'),
      usesLeft: fc.constantFrom(null, 0, 1),
      validFrom: moment,
      validTo: fc.option(moment),
      dailyEarliest: fc.constantFrom(null, '00:00', '09:15', '14:00', '23:59'),
      letInUntil: fc.constant(null),
    });
    fc.assert(
      fc.property(codes, zone, moment, (state, timeZone, now) => {
        const local = now.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
        const valid =
          state.status === 'active' &&
          state.validFrom <= now &&
          (state.validTo === null || now <= state.validTo) &&
          local >= (state.dailyEarliest ?? '00:00') &&
          state.usesLeft !== 0;
        expect(codeFault(state, timeZone, now) === null).toBe(valid);
      }),
      { seed: 2027, numRuns: 1500 },
    );
  });
});

describe('windows', () => {
  const now = at('2027-02-01T09:00Z');
  const window = (from: string, to: string, dailyEarliest: string | null = null) => ({
    validFrom: at(`2027-02-${from}Z`),
    validTo: at(`2027-02-${to}Z`),
    dailyEarliest,
  });

  it('warns of a closed store, a daily earliest time and the plan’s end', () => {
    const hours = everyDay({ open: '07:00', close: '23:00' });
    const store = { timezone: LONDON, open24h: false, hours };
    const kinds = (times: ReturnType<typeof window>, planEndsAt: Date | null = null) =>
      windowWarnings(times, { store, planEndsAt }, now).map(({ kind }) => kind);

    expect(kinds(window('03T15:00', '05T11:00'))).toEqual([]);
    expect(kinds(window('03T01:00', '05T11:00'))).toEqual(['closed_at_start']);
    expect(kinds(window('01T07:00', '01T08:00'))).toEqual(['never_works']);
    expect(kinds(window('03T09:00', '03T11:00', '14:00'))).toEqual(['never_works']);
    expect(kinds(window('03T01:00', '03T05:00'))).toEqual(['closed_throughout']);
    expect(kinds(window('03T15:00', '05T11:00', '14:00'))).toEqual(['refuses_night_arrival']);
    expect(kinds(window('03T15:00', '05T11:00'), at('2027-02-04T00:00Z'))).toEqual([
      'outlasts_plan',
    ]);
  });
});
