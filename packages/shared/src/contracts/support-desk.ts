import { z } from 'zod';
import { defineCall } from './call.ts';
import { CODE_CHANNELS, CODE_KINDS, CODE_STATUSES } from './codes.ts';
import { REFUSAL_CAUSES } from './counter.ts';
import {
  done,
  email,
  id,
  instant,
  line,
  optionalLine,
  pageOf,
  paging,
  sixDigits,
} from './fields.ts';
import { BOOKING_STATUSES, PLANS } from './vocabulary.ts';

const access = ['support'] as const;
const reason = line(300);

export const deskStore = z.object({
  id,
  name: z.string(),
  address: z.string(),
  lockedUntil: instant.nullable(),
});
export type DeskStore = z.infer<typeof deskStore>;

/** Times carry the store's offset. */
export const deskCode = z.object({
  id,
  kind: z.enum(CODE_KINDS),
  /** Only the last two digits show. */
  maskedCode: z.string(),
  /** This is the code, phone or email that was looked up. */
  matches: z.boolean(),
  status: z.enum(CODE_STATUSES),
  recipientName: z.string(),
  recipientPhone: z.string().nullable(),
  recipientEmail: z.string().nullable(),
  validFrom: instant,
  validTo: instant.nullable(),
  /** Why the store would turn this collector away now. */
  refusal: z.enum(REFUSAL_CAUSES).nullable(),
  canLetIn: z.boolean(),
});
export type DeskCode = z.infer<typeof deskCode>;

export const deskBooking = z.object({
  id,
  status: z.enum(BOOKING_STATUSES),
  plan: z.enum(PLANS),
  slot: z.number(),
  keyDescription: z.string(),
  ownerName: z.string().nullable(),
  /** The owner lets support act for them. */
  helpAllowed: z.boolean(),
  store: deskStore,
  codes: z.array(deskCode),
});
export type DeskBooking = z.infer<typeof deskBooking>;

export const findDeskStores = defineCall({
  method: 'GET',
  path: '/support/stores',
  summary: 'Stores by name or address; with no text, those that are locked now',
  access,
  input: z.object({ q: optionalLine(100).default('') }),
  output: pageOf(deskStore),
});

export const lookUpBookings = defineCall({
  method: 'POST',
  path: '/support/lookups',
  summary:
    'Find bookings by one of: code and store, phone, email, booking, a thread’s `codeId`. Every call is logged',
  access,
  input: z
    .object({
      code: sixDigits.optional(),
      storeId: id.optional(),
      phone: line(32).optional(),
      email: email.optional(),
      bookingId: id.optional(),
      codeId: id.optional(),
    })
    .refine(({ code, storeId }) => !code || storeId, {
      path: ['storeId'],
      message: 'validation:required',
    })
    .refine(
      ({ code, phone, email, bookingId, codeId }) =>
        [code, phone, email, bookingId, codeId].filter(Boolean).length === 1,
      'validation:invalid',
    ),
  output: pageOf(deskBooking),
});

export const resendPass = defineCall({
  method: 'POST',
  path: '/support/codes/:id/resend',
  summary: 'Send a pass again, only to its recorded phone or email',
  access,
  input: z.object({ id, channel: z.enum(CODE_CHANNELS), reason }),
  output: done,
});

export const helpCollector = defineCall({
  method: 'POST',
  path: '/support/codes/:id/let-in',
  summary: "Let a collector in on the owner's behalf, where the owner has allowed it",
  access,
  input: z.object({ id, reason }),
  output: done,
});

export const liftLock = defineCall({
  method: 'POST',
  path: '/support/stores/:id/unlock',
  summary: "Lift a store's lock on typed codes; the owner of `bookingId` sees it in Activity",
  access,
  input: z.object({ id, bookingId: id.optional(), reason }),
  output: done,
});

export const recordLoss = defineCall({
  method: 'POST',
  path: '/support/bookings/:id/loss',
  summary: 'Record that a store has lost the keys, which ends the booking',
  access,
  input: z.object({ id, reason }),
  output: done,
});

export const supportLogEntry = z.object({
  id,
  at: instant,
  agentName: z.string(),
  act: z.enum(['look_up', 'resend', 'let_in', 'unlock', 'loss']),
  /** What was searched for, masked; or the reason given. */
  detail: z.string(),
  storeName: z.string().nullable(),
  bookingIds: z.array(id),
});
export type SupportLogEntry = z.infer<typeof supportLogEntry>;

export const listSupportLog = defineCall({
  method: 'GET',
  path: '/admin/support-log',
  summary: 'Every look-up and act of the support agents, newest first',
  access: ['admin'],
  input: z.object({
    q: optionalLine(100).default('').describe('Words of the agent, store or detail.'),
    ...paging,
  }),
  output: pageOf(supportLogEntry),
});
