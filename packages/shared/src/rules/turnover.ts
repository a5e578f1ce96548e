import type { TurnoverKind } from '../contracts/turnover.ts';
import { bookingAt, isLive, type BookingState } from './booking.ts';
import { codeStatus, nextValidMoment, type CodeState } from './codes.ts';
import { isOpenAt, type Schedule } from './hours.ts';

export const TURNOVER_HORIZON_MS = 24 * 3_600_000;
const LAST_CALL_MS = 2 * 3_600_000;

type ArrivingCode = CodeState & { id: string; lastUsedAt: Date | null };

export interface Turnover<Code extends ArrivingCode> {
  booking: BookingState;
  store: Schedule;
  /** The booking's collection codes. */
  codes: Code[];
}

export interface TurnoverRisk<Code> {
  kind: TurnoverKind;
  at: Date;
  code: Code | null;
}

const isStanding = (code: ArrivingCode): boolean => code.usesLeft === null && code.validTo === null;

/** Someone is still expected. An open-ended reusable code stops counting a day after it starts. */
function isAwaited(code: ArrivingCode, now: Date): boolean {
  if (codeStatus(code, now) !== 'active' || code.lastUsedAt !== null) return false;
  return !isStanding(code) || now.getTime() - code.validFrom.getTime() < TURNOVER_HORIZON_MS;
}

/** What could leave a collector of this booking without keys in the next day. */
export function turnoverRisks<Code extends ArrivingCode>(
  { booking, store, codes }: Turnover<Code>,
  now: Date,
): TurnoverRisk<Code>[] {
  if (!isLive(bookingAt(booking, now))) return [];
  const isSoon = (at: Date) => at.getTime() - now.getTime() <= TURNOVER_HORIZON_MS;
  const risks: TurnoverRisk<Code>[] = [];

  for (const code of codes.filter((candidate) => isAwaited(candidate, now))) {
    const at = nextValidMoment(code, store.timezone, code.validFrom);
    if (!isSoon(at)) continue;
    const planEndsFirst =
      booking.planEndsAt !== null && (booking.planEndsAt <= at || booking.planEndsAt <= now);
    if (booking.stoppedAt !== null || planEndsFirst) {
      risks.push({ kind: 'codes_stopped', at, code });
    } else if (booking.status !== 'stored') {
      risks.push({ kind: 'keys_not_in_store', at, code });
    }
    if (at > now && !isOpenAt(store, at)) risks.push({ kind: 'store_closed_at_arrival', at, code });
  }

  if (booking.status === 'reserved' && isSoon(booking.expiresAt)) {
    risks.push({ kind: 'reservation_expiring', at: booking.expiresAt, code: null });
  }
  return risks;
}

/**
 * The moment that names the notice owed for a risk, each of which is sent once; null a day after
 * the arrival. Keys are usually out on the day before a guest, so that is told again in the last
 * two hours, and whenever the keys leave after that.
 */
export function noticeFor(
  { kind, at, code }: TurnoverRisk<ArrivingCode>,
  keysLeftAt: Date | null,
  now: Date,
): Date | null {
  if (now.getTime() - at.getTime() > TURNOVER_HORIZON_MS) return null;
  const lastCall = new Date(at.getTime() - LAST_CALL_MS);
  if (kind !== 'keys_not_in_store' || !code || isStanding(code) || now < lastCall) return at;
  return keysLeftAt && keysLeftAt > lastCall ? keysLeftAt : lastCall;
}
