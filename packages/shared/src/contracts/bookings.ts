import { z } from 'zod';
import { defineCall } from './call.ts';
import { keyEvent } from './events.ts';
import { byId, id, instant, line, pageOf, paging, queryFlag } from './fields.ts';
import { KEY_HOLDER_ROLES } from './key-fields.ts';
import { BOOKING_STATUSES, PLANS, STORE_KINDS, STORE_STATUSES } from './vocabulary.ts';

/** Whoever may hold keys may also book, share and pay for them. */
export const KEY_OWNERS = KEY_HOLDER_ROLES;

export const paymentRef = line(200);

export const bookedStore = z.object({
  id,
  name: z.string(),
  kind: z.enum(STORE_KINDS),
  status: z.enum(STORE_STATUSES),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  timezone: z.string(),
});

export const BOOKING_ACTIONS = ['add_code', 'cancel', 'restart', 'have_keys', 'retrieve'] as const;
export type BookingAction = (typeof BOOKING_ACTIONS)[number];

/** Times carry the store's offset. Each `…Token` is what the QR code of that code holds. */
export const booking = z.object({
  id,
  keyId: id,
  keyLabel: z.string(),
  storeId: id,
  store: bookedStore,
  plan: z.enum(PLANS),
  status: z.enum(BOOKING_STATUSES),
  slot: z.number(),
  /** Whose plan or payment covers it. */
  userId: id,
  /** A live booking holds its slot. */
  live: z.boolean(),
  /** The keys are in the store, but collection codes have stopped. */
  retrievalOnly: z.boolean(),
  dropCode: z.string(),
  dropToken: z.string(),
  /** While weekly keys are out. */
  returnCode: z.string().nullable(),
  returnToken: z.string().nullable(),
  /** Once the owner has asked for it. */
  retrievalCode: z.string().nullable(),
  retrievalToken: z.string().nullable(),
  /** Who last took the keys, while they are out. */
  collectedBy: z.string().nullable(),
  reservedAt: instant,
  expiresAt: instant,
  /** Set when the weekly plan will not renew. */
  planEndsAt: instant.nullable(),
  endedAt: instant.nullable(),
  /** What the owner may do now. */
  actions: z.array(z.enum(BOOKING_ACTIONS)),
});
export type Booking = z.infer<typeof booking>;

const forOwners = { access: KEY_OWNERS, apiKeys: true } as const;

export const createBooking = defineCall({
  method: 'POST',
  path: '/bookings',
  summary: 'Reserve a spot for a key, paying unless a weekly plan or credit covers it',
  ...forOwners,
  input: z.object({
    keyId: id,
    storeId: id,
    plan: z.enum(PLANS),
    paymentRef: paymentRef.nullish(),
  }),
  output: booking,
});

export const listBookings = defineCall({
  method: 'GET',
  path: '/bookings',
  summary: 'Bookings, newest first',
  ...forOwners,
  input: z.object({ keyId: id.optional(), live: queryFlag.optional(), ...paging }),
  output: pageOf(booking),
});

export const getBooking = defineCall({
  method: 'GET',
  path: '/bookings/:id',
  summary: 'One booking with its drop-off, return and retrieval codes',
  ...forOwners,
  input: byId,
  output: booking,
});

const bookingAction = (action: string, summary: string) =>
  defineCall({
    method: 'POST',
    path: `/bookings/:id/${action}`,
    summary,
    ...forOwners,
    input: byId,
    output: booking,
  });

export const cancelBooking = bookingAction(
  'cancel',
  'Cancel a booking; keys in the store stay there for their owner to retrieve',
);
export const restartBooking = bookingAction(
  'restart',
  'Let collection codes work again on a booking cancelled with the keys in the store',
);
export const confirmKeysBack = bookingAction(
  'have-keys',
  'End a booking whose collected keys came straight back to their owner',
);
export const issueRetrievalCode = bookingAction(
  'retrieval-code',
  'Get the free code with which the owner takes the keys out of the store',
);
export const revokeRetrievalCode = bookingAction(
  'retrieval-code/revoke',
  'Stop the retrieval code, which otherwise works for whoever has seen it',
);

export const takeOverBooking = defineCall({
  method: 'POST',
  path: '/bookings/:id/take-over',
  summary: 'Move a colleague’s weekly booking onto the caller’s own plan',
  ...forOwners,
  input: z.object({ id, paymentRef: paymentRef.nullish() }),
  output: booking,
});

export const getBookingTimeline = defineCall({
  method: 'GET',
  path: '/bookings/:id/timeline',
  summary: 'What happened in a booking, newest first, in store time',
  ...forOwners,
  input: z.object({ id, ...paging }),
  output: pageOf(keyEvent),
});
