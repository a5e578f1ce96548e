import { z } from 'zod';
import { defineCall } from './call.ts';
import { collectionCode } from './codes.ts';
import { byId, done, email, id, instant, line, optionalLine, pageOf, paging } from './fields.ts';
import { clockTime } from './hours.ts';
import { LANGUAGES } from './vocabulary.ts';

const access = ['host', 'manager', 'staff'] as const;

export const CALENDAR_PLATFORMS = ['airbnb', 'vrbo', 'booking', 'calendar'] as const;
export type CalendarPlatform = (typeof CALENDAR_PLATFORMS)[number];

export const CHANNEL_PROVIDERS = ['hostaway', 'hospitable', 'smoobu'] as const;
export type ChannelProvider = (typeof CHANNEL_PROVIDERS)[number];

export const STAY_SOURCES = [...CALENDAR_PLATFORMS, ...CHANNEL_PROVIDERS, 'api'] as const;
export type StaySource = (typeof STAY_SOURCES)[number];

/** `unconfirmed` is a calendar entry that may be a stay or a block; `dismissed` was a block. */
export const STAY_STATUSES = ['unconfirmed', 'confirmed', 'cancelled', 'dismissed'] as const;
export type StayStatus = (typeof STAY_STATUSES)[number];

/** Where a stay has got to, and so what the host must do, if anything. */
export const STAY_STEPS = [
  'confirm',
  'needs_booking',
  'share',
  'scheduled',
  'sent',
  'undelivered',
  'collected',
  'code_revoked',
  'cancelled',
  'blocked',
] as const;
export type StayStep = (typeof STAY_STEPS)[number];

export const stayMoment = z
  .union([z.iso.date(), z.iso.datetime({ local: true, offset: true })], 'validation:date')
  .refine((text) => text.length <= 40 && text >= '2000' && text < '2200', 'validation:date')
  .meta({
    description: 'A day, a time at the property (`2040-06-04T16:00`), or a time with its offset.',
    examples: ['2040-06-04'],
  });

export const languageTag = z
  .string()
  .max(35)
  .regex(/^[A-Za-z]{2,3}(?:[-_][A-Za-z\d]+)*$/, 'validation:invalid')
  .meta({ description: 'A language that has no translation gets English.', examples: ['pt-BR'] });

export const stay = z.object({
  id,
  propertyId: id,
  propertyName: z.string(),
  timezone: z.string(),
  status: z.enum(STAY_STATUSES),
  step: z.enum(STAY_STEPS),
  sources: z.array(z.enum(STAY_SOURCES)),
  /** With the property's offset, as are the other times. */
  checkIn: instant,
  checkOut: instant,
  guestName: z.string().nullable(),
  guestEmail: z.string().nullable(),
  guestPhone: z.string().nullable(),
  guestLanguage: z.enum(LANGUAGES).nullable(),
  /** Of the pass: the guest's, or the best guess at it. */
  language: z.enum(LANGUAGES),
  tellAt: instant,
  toldAt: instant.nullable(),
  /** The key that guests collect, if the property has one. */
  keyId: id.nullable(),
  code: collectionCode
    .pick({
      id: true,
      bookingId: true,
      code: true,
      passUrl: true,
      shareText: true,
      deliveries: true,
    })
    .nullable(),
});
export type Stay = z.infer<typeof stay>;

export const listStays = defineCall({
  method: 'GET',
  path: '/stays',
  summary: 'Stays that have not ended, soonest first; with `propertyId`, its blocked dates too',
  access,
  apiKeys: true,
  input: z.object({ propertyId: id.optional(), ...paging }),
  output: pageOf(stay),
});

export const decideStay = defineCall({
  method: 'POST',
  path: '/stays/:id/decision',
  summary: 'Say whether an unclear calendar entry is a stay or a block',
  access,
  apiKeys: true,
  input: byId.extend({ isStay: z.boolean() }),
  output: stay,
});

export const stayGuest = z.object({
  guestName: optionalLine(80).nullish(),
  guestEmail: email.or(z.literal('')).nullish(),
  guestPhone: optionalLine(32).nullish(),
  guestLanguage: languageTag.nullish(),
});

export const setStayGuest = defineCall({
  method: 'PUT',
  path: '/stays/:id/guest',
  summary: 'Give the guest’s details; the pass is sent at the lead time, or at once if `sendNow`',
  access,
  apiKeys: true,
  input: stayGuest.extend({ id, sendNow: z.boolean().default(false) }),
  output: stay,
});

export const staySettings = z.object({
  checkInTime: clockTime,
  checkOutTime: clockTime,
  /** How long before check-in the guest is sent the pass. */
  leadHours: z.number().int().min(0).max(720),
  /** For guests whose reservation names no language. Null goes by their phone number. */
  language: z.enum(LANGUAGES).nullable(),
  /** The key that guests collect. Null takes whichever key of the property is booked at a store. */
  keyId: id.nullable(),
});
export type StaySettings = z.infer<typeof staySettings>;

export const getStaySettings = defineCall({
  method: 'GET',
  path: '/properties/:id/stay-settings',
  summary: 'A property’s check-in and check-out times, lead time, pass language and guest key',
  access,
  apiKeys: true,
  input: byId,
  output: staySettings,
});

export const updateStaySettings = defineCall({
  method: 'PATCH',
  path: '/properties/:id/stay-settings',
  summary: 'Change them; the codes of upcoming stays follow',
  access,
  apiKeys: true,
  input: staySettings.partial().extend({ id }),
  output: staySettings,
});

export const CALENDAR_ERRORS = [
  'private_address',
  'unreachable',
  'timed_out',
  'too_large',
  'bad_status',
  'not_a_calendar',
] as const;
export type CalendarError = (typeof CALENDAR_ERRORS)[number];

export const calendar = z.object({
  id,
  propertyId: id,
  platform: z.enum(CALENDAR_PLATFORMS),
  /** The rest of the address is a secret and is never sent back. */
  host: z.string(),
  lastSyncedAt: instant.nullable(),
  error: z.enum(CALENDAR_ERRORS).nullable(),
});
export type Calendar = z.infer<typeof calendar>;

export const calendarUrl = z
  .string()
  .trim()
  .max(2000)
  .overwrite((text) => text.replace(/^webcal:/i, 'https:'))
  .pipe(z.url({ protocol: /^https?$/, normalize: true, error: 'validation:url' }));

export const listCalendars = defineCall({
  method: 'GET',
  path: '/calendars',
  summary: 'A property’s calendar feeds, with the last sync and any error',
  access,
  apiKeys: true,
  input: z.object({ propertyId: id }),
  output: pageOf(calendar),
});

export const addCalendar = defineCall({
  method: 'POST',
  path: '/calendars',
  summary: 'Follow a listing’s iCalendar feed; it is read once now and refused if that fails',
  access,
  apiKeys: true,
  input: z.object({ propertyId: id, url: calendarUrl }),
  output: calendar,
});

export const syncCalendar = defineCall({
  method: 'POST',
  path: '/calendars/:id/sync',
  summary: 'Read a feed now',
  access,
  apiKeys: true,
  input: byId,
  output: calendar,
});

export const removeCalendar = defineCall({
  method: 'DELETE',
  path: '/calendars/:id',
  summary: 'Stop following a feed; codes already made stay valid',
  access,
  apiKeys: true,
  input: byId,
  output: done,
});

/** What a delivery did. `stale` came out of order; `repeat` told us nothing new. */
export const RESERVATION_OUTCOMES = ['applied', 'repeat', 'stale'] as const;
export type ReservationOutcome = (typeof RESERVATION_OUTCOMES)[number];

export const putReservation = defineCall({
  method: 'POST',
  path: '/reservations',
  summary: 'Create, change or cancel a reservation from your own system',
  access,
  apiKeys: true,
  input: stayGuest.extend({
    externalId: line(200).describe('Your id for it. Sending it again changes that reservation.'),
    propertyId: id,
    status: z.enum(['confirmed', 'cancelled']).default('confirmed'),
    arrival: stayMoment,
    departure: stayMoment,
    updatedAt: instant
      .nullish()
      .describe(
        'When it last changed in your system, so that a late delivery can’t undo a newer one.',
      ),
  }),
  output: z.object({ outcome: z.enum(RESERVATION_OUTCOMES), stay: stay.nullable() }),
});
