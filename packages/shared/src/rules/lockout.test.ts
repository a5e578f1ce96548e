import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { afterWrongTry, lockEnd, triesLeft, UNLOCKED } from './lockout.ts';

const minute = (count: number) => new Date(Date.UTC(2027, 0, 6) + count * 60_000);
const afterTriesAt = (...minutes: number[]) => minutes.map(minute).reduce(afterWrongTry, UNLOCKED);

describe('the lockout', () => {
  it('locks for 15 minutes on the fifth wrong try in 10', () => {
    expect(triesLeft(afterTriesAt(0, 1, 2, 3), minute(3))).toBe(1);
    const locked = afterTriesAt(0, 1, 2, 3, 9);
    expect(lockEnd(locked, minute(23.9))).toEqual(minute(24));
    expect(lockEnd(locked, minute(24))).toBeNull();
  });

  it('forgets a try after 10 minutes', () => {
    expect(afterTriesAt(0, 1, 2, 3, 10).lockedUntil).toBeNull();
    expect(afterTriesAt(0, 1, 2, 3, 10, 10.5).lockedUntil).toEqual(minute(25.5));
  });

  it('is not extended by tries during the lock, and starts afresh after it', () => {
    expect(afterTriesAt(0, 0, 0, 0, 0, 5, 14).lockedUntil).toEqual(minute(15));
    expect(triesLeft(afterTriesAt(0, 0, 0, 0, 0, 14, 15), minute(15))).toBe(4);
  });

  it('never answers more than five guesses in any 10 minutes', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 0, max: 5 }), { maxLength: 200, size: 'max' }),
        (gaps) => {
          let lockout = UNLOCKED;
          let now = 0;
          const answered: number[] = [];
          for (const gap of gaps) {
            now += gap;
            if (!lockEnd(lockout, minute(now))) answered.push(now);
            lockout = afterWrongTry(lockout, minute(now));
            expect(answered.filter((at) => now - at < 10).length).toBeLessThanOrEqual(5);
          }
        },
      ),
      { seed: 5 },
    );
  }, 60_000);
});
