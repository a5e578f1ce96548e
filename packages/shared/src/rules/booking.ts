import type { BookingStatus, Plan } from '../contracts/vocabulary.ts';

export const RESERVATION_HOURS = 72;

export interface BookingState {
  plan: Plan;
  status: BookingStatus;
  /** When a reservation with no drop-off lapses. */
  expiresAt: Date;
  /** When the weekly plan behind the booking runs out; null while it renews. */
  planEndsAt: Date | null;
  /** When the owner cancelled with the keys still in the store. */
  stoppedAt: Date | null;
  /** Null while the booking is live, which is exactly while it holds its slot. */
  endedAt: Date | null;
}

export const BOOKING_MOVES = [
  'drop',
  'collect',
  'collect_for_good',
  'return',
  'retrieve',
  'cancel',
  'restart',
  'have_keys',
  'expire',
  'lose',
] as const;
export type BookingMove = (typeof BOOKING_MOVES)[number];

export const isLive = ({ endedAt }: Pick<BookingState, 'endedAt'>): boolean => endedAt === null;

const planHasEnded = ({ planEndsAt }: BookingState, now: Date): boolean =>
  planEndsAt !== null && planEndsAt <= now;

/** The keys are in the store, but only their owner may take them. */
export const isRetrievalOnly = (booking: BookingState, now: Date): boolean =>
  booking.status === 'stored' && (booking.stoppedAt !== null || planHasEnded(booking, now));

/** Time has ended the booking, whether or not a job has recorded it. Stored keys never lapse. */
export function hasLapsed(booking: BookingState, now: Date): boolean {
  if (!isLive(booking) || booking.status === 'stored') return false;
  return planHasEnded(booking, now) || (booking.status === 'reserved' && booking.expiresAt <= now);
}

/** The booking as it stands at `now`, so that no decision waits for the expiry job. */
export const bookingAt = <Booking extends BookingState>(booking: Booking, now: Date): Booking =>
  hasLapsed(booking, now) ? { ...booking, status: 'expired', endedAt: now } : booking;

export type BookingChange = Partial<Pick<BookingState, 'status' | 'stoppedAt' | 'endedAt'>>;

/** What a move changes, or null where the move is refused. */
export function moveBooking(
  booking: BookingState,
  move: BookingMove,
  now: Date,
): BookingChange | null {
  const end = (status: BookingStatus): BookingChange => ({ status, endedAt: now });
  if (!isLive(booking)) return null;
  if (hasLapsed(booking, now)) return move === 'expire' ? end('expired') : null;

  const collectable = !isRetrievalOnly(booking, now);
  switch (`${booking.status} ${move}` as const) {
    case 'reserved drop':
    case 'collected return':
      return { status: 'stored' };
    case 'reserved cancel':
    case 'collected cancel':
    case 'stored lose':
      return end('cancelled');
    case 'stored collect':
      if (!collectable) return null;
      return booking.plan === 'weekly' ? { status: 'collected' } : end('collected');
    // A closed store takes no returns, so a collection there is the booking's last.
    case 'stored collect_for_good':
      return collectable ? end('collected') : null;
    case 'stored retrieve':
    case 'collected have_keys':
      return end('returned');
    case 'stored cancel':
      return booking.stoppedAt ? null : { stoppedAt: now };
    case 'stored restart':
      return booking.stoppedAt && !planHasEnded(booking, now) ? { stoppedAt: null } : null;
    default:
      return null;
  }
}

export const canMove = (booking: BookingState, move: BookingMove, now: Date): boolean =>
  moveBooking(booking, move, now) !== null;

/** Whether a collection code made now could ever release the keys. */
export const takesCodes = (booking: BookingState, now: Date): boolean =>
  isLive(bookingAt(booking, now)) && !isRetrievalOnly(booking, now);

/** A single use that ends before any drop-off was never used, so its payment becomes credit. */
export const earnsCredit = (booking: BookingState, change: BookingChange): boolean =>
  booking.plan === 'single' && booking.status === 'reserved' && change.endedAt != null;
