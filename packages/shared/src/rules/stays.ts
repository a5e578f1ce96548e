import type { CodeStatus, CollectionCode } from '../contracts/codes.ts';
import {
  CALENDAR_PLATFORMS,
  type ReservationOutcome,
  type StaySource,
  type StayStatus,
  type StayStep,
} from '../contracts/stays.ts';
import type { Language } from '../contracts/vocabulary.ts';
import type { StayDates } from './stay-times.ts';

export interface Guest {
  guestName: string | null;
  guestEmail: string | null;
  guestPhone: string | null;
  guestLanguage: Language | null;
}

/** What one source, a feed or a channel manager, says of one stay. */
export interface Reservation extends StayDates, Guest {
  externalId: string;
  status: Exclude<StayStatus, 'dismissed'>;
  /** When it last changed at the source, if the source says. */
  changedAt: Date | null;
}

const FACTS = [
  'status',
  'arrival',
  'departure',
  'guestName',
  'guestEmail',
  'guestPhone',
  'guestLanguage',
] as const;

/** Deliveries repeat and arrive out of order. Only a provably later one undoes a cancellation. */
export function judgeDelivery(
  known: Reservation | undefined,
  sent: Reservation,
): ReservationOutcome {
  if (!known) return 'applied';
  const lead =
    known.changedAt && sent.changedAt ? sent.changedAt.getTime() - known.changedAt.getTime() : 0;
  if (lead < 0) return 'stale';
  if (FACTS.every((fact) => known[fact] === sent[fact])) return 'repeat';
  return known.status === 'cancelled' && sent.status !== 'cancelled' && lead === 0
    ? 'stale'
    : 'applied';
}

export const isFeed = (source: StaySource): boolean =>
  (CALENDAR_PLATFORMS as readonly string[]).includes(source);

export type SourcedReservation = Reservation & { source: StaySource };

const FIRMNESS = { confirmed: 0, unconfirmed: 1, cancelled: 2 };

/** Feeds lag by hours, so a channel manager outranks them; among equals a live report wins. */
const rank = ({ source, status }: SourcedReservation) =>
  (isFeed(source) ? 3 : 0) + FIRMNESS[status];

/** One stay from everything said of it. `isStay` is the host's answer about an unclear entry. */
export function combineReservations(
  reservations: readonly SourcedReservation[],
  isStay: boolean | null,
): (StayDates & Guest & { status: StayStatus }) | null {
  const ranked = [...reservations].sort((a, b) => rank(a) - rank(b));
  const [leading] = ranked;
  if (!leading) return null;
  const firstKnown = <Field extends keyof Guest>(field: Field) =>
    ranked.find((one) => one[field])?.[field] ?? null;
  const decided = leading.status === 'unconfirmed' && isStay !== null;
  return {
    status: decided ? (isStay ? 'confirmed' : 'dismissed') : leading.status,
    arrival: leading.arrival,
    departure: leading.departure,
    guestName: firstKnown('guestName'),
    guestEmail: firstKnown('guestEmail'),
    guestPhone: firstKnown('guestPhone'),
    guestLanguage: firstKnown('guestLanguage'),
  };
}

export interface MatchableStay {
  /** Days at the property. */
  days: StayDates;
  status: StayStatus;
  reservations: readonly { sourceId: string; source: StaySource; missedPolls: number }[];
}

/**
 * The stay that another source has already told us of. A stay that is cancelled, or is vanishing
 * from its feeds, is never joined: its code may be with a guest who is no longer coming.
 */
export function findSameStay<Candidate extends MatchableStay>(
  candidates: readonly Candidate[],
  sent: { days: StayDates; sourceId: string; source: StaySource; status: Reservation['status'] },
): Candidate | undefined {
  const open = candidates.filter(
    ({ status, reservations }) =>
      status !== 'cancelled' &&
      reservations.every(({ sourceId }) => sourceId !== sent.sourceId) &&
      reservations.some(({ missedPolls }) => missedPolls === 0),
  );
  const sameArrival = ({ days }: Candidate) => days.arrival === sent.days.arrival;
  const sameDeparture = ({ days }: Candidate) => days.departure === sent.days.departure;
  // A feed may not have caught up with a stay that was lengthened or cut short.
  const lagging = (stay: Candidate) =>
    sent.status === 'confirmed' &&
    stay.status === 'confirmed' &&
    stay.reservations.every(({ source }) => isFeed(source) !== isFeed(sent.source)) &&
    (sameArrival(stay) || sameDeparture(stay));
  return open.find((stay) => sameArrival(stay) && sameDeparture(stay)) ?? open.find(lagging);
}

export const MISSED_POLLS_TO_CANCEL = 3;

/** Feeds drop past stays too, so only one that went missing before check-in counts as cancelled. */
export function afterMissedPoll(
  { missedPolls, checkIn }: { missedPolls: number; checkIn: Date },
  now: Date,
): { missedPolls: number; cancelled: boolean } {
  const missed = missedPolls > 0 || checkIn > now ? missedPolls + 1 : 0;
  return { missedPolls: missed, cancelled: missed >= MISSED_POLLS_TO_CANCEL };
}

export interface StayCode {
  bookingId: string;
  status: CodeStatus;
  /** Its key has since been filed under another property. */
  keyHasMoved?: boolean;
  /** How the pass's messages fared, where that has been looked up. */
  deliveries?: CollectionCode['deliveries'];
}

/** What must happen to a stay's code. `bookingId` is the booking that can take codes now. */
export function nextCodeMove(
  stay: { status: StayStatus; checkOut: Date; code: StayCode | null },
  bookingId: string | null,
  now: Date,
): 'create' | 'update' | 'replace' | 'revoke' | 'none' {
  const { code } = stay;
  if (stay.status !== 'confirmed') return code?.status === 'active' ? 'revoke' : 'none';
  if (code?.status === 'active') {
    if (bookingId === null) return code.keyHasMoved ? 'revoke' : 'update';
    return bookingId === code.bookingId ? 'update' : 'replace';
  }
  if (bookingId === null || stay.checkOut <= now || code?.status === 'used') return 'none';
  // A code that the host revoked stays revoked; one that ended with its booking is made again.
  return code?.status === 'revoked' && code.bookingId === bookingId ? 'none' : 'create';
}

export function stayStep(
  stay: Guest & { status: StayStatus; code: StayCode | null; toldAt: Date | null },
  bookingId: string | null,
): StayStep {
  if (stay.status === 'unconfirmed') return 'confirm';
  if (stay.status === 'dismissed') return 'blocked';
  if (stay.status === 'cancelled') return 'cancelled';
  if (stay.code?.status === 'used') return 'collected';
  if (stay.code?.bookingId !== bookingId) return 'needs_booking';
  if (stay.code.status !== 'active') return 'code_revoked';
  if (stay.toldAt) {
    const { deliveries = [] } = stay.code;
    const stuck = deliveries.filter(({ status }) => status === 'held' || status === 'failed');
    return stuck.length > 0 && stuck.length === deliveries.length ? 'undelivered' : 'sent';
  }
  return stay.guestEmail || stay.guestPhone ? 'scheduled' : 'share';
}
