import { z } from 'zod';
import { KEY_OWNERS } from './bookings.ts';
import { defineCall } from './call.ts';
import { byId, email, id, instant, line, pageOf, paging } from './fields.ts';
import { clockTime } from './hours.ts';
import { delivery } from './delivery.ts';
import { LANGUAGES } from './vocabulary.ts';

export const CODE_KINDS = ['drop', 'collection', 'return', 'retrieval'] as const;
export type CodeKind = (typeof CODE_KINDS)[number];

export const CODE_STATUSES = ['active', 'used', 'revoked', 'expired'] as const;
export type CodeStatus = (typeof CODE_STATUSES)[number];

export const RECIPIENT_TYPES = ['guest', 'cleaner', 'contractor', 'other'] as const;
export type RecipientType = (typeof RECIPIENT_TYPES)[number];

export const CODE_CHANNELS = ['sms', 'email'] as const;
export type CodeChannel = (typeof CODE_CHANNELS)[number];

/** With no offset, a time is the store's wall clock. */
export const storeTime = z
  .union(
    [
      z.iso.datetime({ local: true, offset: true }),
      z.iso.datetime({ offset: true, precision: -1 }),
    ],
    'validation:dateTime',
  )
  .refine((text) => text >= '1970' && text < '3000', 'validation:date');

/** Times carry the store's offset. */
export const collectionCode = z.object({
  id,
  bookingId: id,
  code: z.string(),
  passUrl: z.string(),
  recipientType: z.enum(RECIPIENT_TYPES),
  recipientName: z.string(),
  recipientPhone: z.string().nullable(),
  recipientEmail: z.string().nullable(),
  language: z.enum(LANGUAGES),
  reusable: z.boolean(),
  validFrom: instant,
  validTo: instant.nullable(),
  dailyEarliest: z.string().nullable(),
  timezone: z.string(),
  usesLeft: z.number().nullable(),
  status: z.enum(CODE_STATUSES),
  /** All that the recipient needs, in their language, for sharing by any other means. */
  shareText: z.string(),
  /** The latest message on each channel. A held or failed one says why. */
  deliveries: z.array(delivery),
});
export type CollectionCode = z.infer<typeof collectionCode>;

export const codeWindow = z.object({
  validFrom: storeTime.nullish(),
  validTo: storeTime.nullish(),
  dailyEarliest: clockTime.nullish(),
});
export type CodeWindowInput = z.infer<typeof codeWindow>;

export const codeFields = z.object({
  recipientType: z.enum(RECIPIENT_TYPES).optional(),
  recipientName: line(80),
  recipientPhone: line(32).nullish(),
  recipientEmail: email.nullish(),
  /** Null takes it from the phone number's country. Left out, it is English. */
  language: z.enum(LANGUAGES).nullish(),
  reusable: z.boolean(),
  ...codeWindow.shape,
});
export type CodeFields = z.infer<typeof codeFields>;

const forOwners = { access: KEY_OWNERS, apiKeys: true } as const;

export const createCollectionCode = defineCall({
  method: 'POST',
  path: '/collection-codes',
  summary:
    'Make a collection code and send it to the phone and email given, unless `send` is false',
  ...forOwners,
  input: codeFields.extend({ bookingId: id, send: z.boolean().default(true) }),
  output: collectionCode,
});

export const listCollectionCodes = defineCall({
  method: 'GET',
  path: '/collection-codes',
  summary: 'The collection codes of a booking, newest first',
  ...forOwners,
  input: z.object({ bookingId: id, ...paging }),
  output: pageOf(collectionCode),
});

export const getCollectionCode = defineCall({
  method: 'GET',
  path: '/collection-codes/:id',
  summary: 'One collection code',
  ...forOwners,
  input: byId,
  output: collectionCode,
});

export const updateCollectionCode = defineCall({
  method: 'PATCH',
  path: '/collection-codes/:id',
  summary: 'Change a collection code; its digits and pass link stay the same',
  ...forOwners,
  input: codeFields.partial().extend({ id }),
  output: collectionCode,
});

export const revokeCollectionCode = defineCall({
  method: 'POST',
  path: '/collection-codes/:id/revoke',
  summary: 'Stop a collection code for good',
  ...forOwners,
  input: byId,
  output: collectionCode,
});

export const sendCollectionCode = defineCall({
  method: 'POST',
  path: '/collection-codes/:id/send',
  summary: 'Send a collection code to its recorded phone or email',
  ...forOwners,
  input: z.object({ id, channel: z.enum(CODE_CHANNELS) }),
  output: collectionCode,
});

export const WINDOW_WARNINGS = [
  'never_works',
  'refuses_night_arrival',
  'closed_at_start',
  'closed_throughout',
  'outlasts_plan',
] as const;

export const windowWarning = z.object({
  kind: z.enum(WINDOW_WARNINGS),
  /** When the store next opens, or when the plan ends. */
  at: instant.nullable(),
});
export type WindowWarning = z.infer<typeof windowWarning>;

export const checkCodeWindow = defineCall({
  method: 'GET',
  path: '/bookings/:id/code-warnings',
  summary: 'What could turn a collector away during these times',
  ...forOwners,
  input: codeWindow.extend({ id }),
  output: z.object({ warnings: z.array(windowWarning) }),
});
