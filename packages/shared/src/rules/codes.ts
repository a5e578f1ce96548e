import type { CodeStatus, WindowWarning } from '../contracts/codes.ts';
import { closedDuring, isOpenAt, openingStateAt, type Schedule } from './hours.ts';
import { atLocalTime, toZonedIso } from './zone.ts';

/** A retired code's digits are not issued again at its store for this long. */
export const CODE_REST_DAYS = 90;
export const LET_IN_MINUTES = 30;

export interface CodeWindow {
  validFrom: Date;
  validTo: Date | null;
  dailyEarliest: string | null;
}

export interface CodeState extends CodeWindow {
  status: CodeStatus;
  /** Null for a reusable code. */
  usesLeft: number | null;
  /** Until then the owner has waived the code's times and its having been used. */
  letInUntil: Date | null;
}

export type CodeFault =
  | { code: 'code_used' | 'code_revoked' | 'code_expired' }
  /** `from` is the first moment at which the code works. */
  | { code: 'code_too_early'; from: Date };

/** A passed `validTo` is never written down, so that the owner can still extend it. */
export const codeStatus = (
  { status, validTo }: Pick<CodeState, 'status' | 'validTo'>,
  now: Date,
): CodeStatus => (status === 'active' && validTo !== null && validTo < now ? 'expired' : status);

/** The first moment from `now` on that is neither before `validFrom` nor before that day's earliest time. */
export function nextValidMoment(window: CodeWindow, timezone: string, now: Date): Date {
  const start = window.validFrom > now ? window.validFrom : now;
  if (window.dailyEarliest === null) return start;
  const earliest = atLocalTime(start, window.dailyEarliest, timezone);
  return earliest > start ? earliest : start;
}

/** What is wrong with the code itself, wherever the keys are. */
export function codeFault(code: CodeState, timezone: string, now: Date): CodeFault | null {
  if (code.status === 'revoked') return { code: 'code_revoked' };
  if (code.status === 'expired') return { code: 'code_expired' };
  if (code.letInUntil !== null && now < code.letInUntil) return null;
  if (code.status === 'used' || code.usesLeft === 0) return { code: 'code_used' };
  if (codeStatus(code, now) === 'expired') return { code: 'code_expired' };
  const from = nextValidMoment(code, timezone, now);
  return from > now ? { code: 'code_too_early', from } : null;
}

/** What is allowed about a window but could still turn its collector away. */
export function windowWarnings(
  window: CodeWindow,
  { store, planEndsAt }: { store: Schedule; planEndsAt: Date | null },
  now: Date,
): WindowWarning[] {
  const start = nextValidMoment(window, store.timezone, now);
  if (window.validTo !== null && window.validTo < start) return [{ kind: 'never_works', at: null }];

  const warnings: WindowWarning[] = [];
  if (window.dailyEarliest !== null && window.dailyEarliest !== '00:00') {
    warnings.push({ kind: 'refuses_night_arrival', at: null });
  }
  if (!isOpenAt(store, start)) {
    const neverOpen = window.validTo && closedDuring(store, start, window.validTo) === 'always';
    warnings.push({
      kind: neverOpen ? 'closed_throughout' : 'closed_at_start',
      at: openingStateAt(store, start).opensAt,
    });
  }
  if (planEndsAt !== null && (window.validTo === null || window.validTo > planEndsAt)) {
    warnings.push({ kind: 'outlasts_plan', at: toZonedIso(planEndsAt, store.timezone) });
  }
  return warnings;
}
