import type { Booking, BookingAction } from '@latchway/shared/contracts/bookings';
import type { CodeKind } from '@latchway/shared/contracts/codes';
import {
  bookingAt,
  canMove,
  isLive,
  isRetrievalOnly,
  takesCodes,
} from '@latchway/shared/rules/booking';
import { toZonedIso } from '@latchway/shared/rules/zone';
import type { BookingRecord, CodeRow } from './booking-records.service.ts';

const OWNER_MOVES = [
  'cancel',
  'restart',
  'have_keys',
  'retrieve',
] as const satisfies BookingAction[];

/** `codes` holds the booking's drop code, its active return and retrieval codes, and the one that has the keys. */
export function toBooking(record: BookingRecord, codes: CodeRow[], now: Date): Booking {
  const { key, store } = record;
  const booking = bookingAt(record.booking, now);
  const live = isLive(booking);
  const inStoreTime = (at: Date) => toZonedIso(at, store.timezone);
  const own = (kind: CodeKind) =>
    codes.find((code) => code.bookingId === booking.id && code.kind === kind);
  const drop = own('drop')!;
  const returning = live ? own('return') : undefined;
  const retrieval = live ? own('retrieval') : undefined;
  return {
    ...booking,
    keyLabel: key.label,
    store,
    live,
    retrievalOnly: isRetrievalOnly(booking, now),
    dropCode: drop.code,
    dropToken: drop.token,
    returnCode: returning?.code ?? null,
    returnToken: returning?.token ?? null,
    retrievalCode: retrieval?.code ?? null,
    retrievalToken: retrieval?.token ?? null,
    collectedBy: codes.find(({ id }) => id === booking.heldByCodeId)?.recipientName ?? null,
    reservedAt: inStoreTime(booking.reservedAt),
    expiresAt: inStoreTime(booking.expiresAt),
    planEndsAt: booking.planEndsAt && inStoreTime(booking.planEndsAt),
    endedAt: booking.endedAt && inStoreTime(booking.endedAt),
    actions: [
      ...(takesCodes(booking, now) ? (['add_code'] as const) : []),
      ...OWNER_MOVES.filter((move) => canMove(booking, move, now)),
    ],
  };
}
