import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isQuietTime, nextOverdueStep, REMINDER_GAP_MS } from './overdue.ts';
import type { Loan } from './overdue.ts';

const DUE = Date.parse('2027-03-01T12:00:00Z');
const fresh: Loan = { dueAt: DUE, remindersSent: 0, remindedAt: null, flaggedAt: null };

describe('nextOverdueStep', () => {
  it('waits for the due time', () => {
    expect(nextOverdueStep(fresh, DUE - 1)).toBeNull();
    expect(nextOverdueStep(fresh, DUE)).toBe('remind');
    expect(nextOverdueStep({ ...fresh, dueAt: null }, DUE)).toBeNull();
  });

  it('reminds three times a day apart and then flags once, however often it is asked', () => {
    const pauses = fc.array(fc.nat(2 * REMINDER_GAP_MS), { maxLength: 60 });
    fc.assert(
      fc.property(pauses, (randomPauses) => {
        const loan = { ...fresh };
        const steps: string[] = [];
        let now = DUE;
        for (const pause of [...randomPauses, ...Array<number>(5).fill(REMINDER_GAP_MS)]) {
          now += pause;
          const step = nextOverdueStep(loan, now);
          if (!step) continue;
          expect(now - (loan.remindedAt ?? 0)).toBeGreaterThanOrEqual(REMINDER_GAP_MS);
          steps.push(step);
          if (step === 'flag') loan.flaggedAt = now;
          else Object.assign(loan, { remindersSent: loan.remindersSent + 1, remindedAt: now });
        }
        expect(steps).toEqual(['remind', 'remind', 'remind', 'flag']);
      }),
      { seed: 8 },
    );
  });
});

describe('isQuietTime', () => {
  it.each([
    ['21:00', '21:00', '08:00', true],
    ['03:00', '21:00', '08:00', true],
    ['08:00', '21:00', '08:00', false],
    ['13:30', '13:00', '14:00', true],
    ['14:30', '13:00', '14:00', false],
    ['09:00', '09:00', '09:00', false],
  ])('at %s between %s and %s is %s', (time, from, until, quiet) => {
    expect(isQuietTime(time, from, until)).toBe(quiet);
  });
});
