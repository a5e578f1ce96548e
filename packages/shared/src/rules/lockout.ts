const MINUTE_MS = 60_000;

export const WRONG_TRIES_ALLOWED = 5;
export const WRONG_TRY_WINDOW_MS = 10 * MINUTE_MS;
export const LOCK_MS = 15 * MINUTE_MS;

/** One store's guard against guessed six-digit codes. A success leaves it as it is. */
export interface Lockout {
  wrongTries: Date[];
  lockedUntil: Date | null;
}

export const UNLOCKED: Lockout = { wrongTries: [], lockedUntil: null };

/** When the lock ends, or null if entry is open. */
export const lockEnd = ({ lockedUntil }: Pick<Lockout, 'lockedUntil'>, now: Date): Date | null =>
  lockedUntil && lockedUntil > now ? lockedUntil : null;

/** Counts a code that matched nothing. Tries during a lock neither count nor extend it. */
export function afterWrongTry(lockout: Lockout, now: Date): Lockout {
  if (lockEnd(lockout, now)) return lockout;
  const recent = lockout.wrongTries.filter(
    (at) => now.getTime() - at.getTime() < WRONG_TRY_WINDOW_MS,
  );
  const wrongTries = [...recent, now];
  return wrongTries.length < WRONG_TRIES_ALLOWED
    ? { wrongTries, lockedUntil: null }
    : { wrongTries: [], lockedUntil: new Date(now.getTime() + LOCK_MS) };
}

export const triesLeft = (lockout: Lockout, now: Date): number =>
  lockEnd(lockout, now) ? 0 : WRONG_TRIES_ALLOWED - lockout.wrongTries.length;
