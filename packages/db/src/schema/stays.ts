import type {
  CalendarError,
  CalendarPlatform,
  StaySource,
  StayStatus,
  StayStep,
} from '@latchway/shared/contracts/stays';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { keys } from './keys.ts';
import { properties } from './properties.ts';
import { createdAt, moment, primaryId, tenantAccess, tenantId } from './tenancy.ts';

const propertyId = () =>
  uuid('property_id')
    .notNull()
    .references(() => properties.id, { onDelete: 'cascade' });

export const guest = () => ({
  guestName: text('guest_name'),
  guestEmail: text('guest_email'),
  guestPhone: text('guest_phone'),
  guestLanguage: text('guest_language').$type<Language>(),
});

/** A property's row is also the lock under which its stays change. */
export const staySettings = pgTable(
  'stay_settings',
  {
    propertyId: propertyId().primaryKey(),
    tenantId: tenantId(),
    checkInTime: text('check_in_time').notNull(),
    checkOutTime: text('check_out_time').notNull(),
    leadHours: integer('lead_hours').notNull(),
    language: text('language').$type<Language>(),
    keyId: uuid('key_id').references(() => keys.id, { onDelete: 'set null' }),
  },
  () => [tenantAccess()],
);

/** One guest's visit, worked out from its reservations. */
export const stays = pgTable(
  'stays',
  {
    id: primaryId(),
    tenantId: tenantId(),
    propertyId: propertyId(),
    status: text('status').$type<StayStatus>().notNull(),
    /** The host's answer about an unclear calendar entry. */
    isStay: boolean('is_stay'),
    timezone: text('timezone').notNull(),
    checkIn: moment('check_in').notNull(),
    checkOut: moment('check_out').notNull(),
    ...guest(),
    /** The host typed the guest's details, so no source overwrites them. */
    guestByHost: boolean('guest_by_host').notNull().default(false),
    /** Of the pass, as last worked out. */
    language: text('language').$type<Language>().notNull().default('en'),
    codeId: uuid('code_id'),
    tellAt: moment('tell_at').notNull(),
    toldAt: moment('told_at'),
    /** As last worked out, so that the host hears of each step once. */
    step: text('step').$type<StayStep>(),
    createdAt: createdAt(),
  },
  (table) => [
    index('stays_by_property').on(table.propertyId, table.checkOut),
    index('stays_by_tenant').on(table.tenantId, table.checkOut),
    index('stays_by_step').on(table.step, table.checkOut),
    tenantAccess(),
  ],
);

/** The latest that one source has said of one stay. */
export const reservations = pgTable(
  'reservations',
  {
    id: primaryId(),
    tenantId: tenantId(),
    propertyId: propertyId(),
    /** Null for a cancellation that overtook its booking, kept so that the booking is ignored. */
    stayId: uuid('stay_id').references(() => stays.id, { onDelete: 'cascade' }),
    source: text('source').$type<StaySource>().notNull(),
    /** The calendar or channel; for the reservation call, the property's tenant. */
    sourceId: uuid('source_id').notNull(),
    externalId: text('external_id').notNull(),
    /** A channel manager's listing, so that the reservation follows when it is linked elsewhere. */
    listingId: text('listing_id'),
    status: text('status').$type<Exclude<StayStatus, 'dismissed'>>().notNull(),
    arrival: text('arrival').notNull(),
    departure: text('departure').notNull(),
    ...guest(),
    changedAt: moment('changed_at'),
    missedPolls: integer('missed_polls').notNull().default(0),
    /** Its source was disconnected, so any other source now speaks for the stay. */
    isOrphan: boolean('is_orphan').notNull().default(false),
  },
  (table) => [
    unique('reservations_by_source').on(table.sourceId, table.externalId, table.tenantId),
    index('reservations_by_stay').on(table.stayId),
    index('reservations_by_property').on(table.propertyId),
    tenantAccess(),
  ],
);

export const calendars = pgTable(
  'calendars',
  {
    id: primaryId(),
    tenantId: tenantId(),
    propertyId: propertyId(),
    /** Encrypted: whoever has a feed's address can read it. */
    sealedUrl: text('sealed_url').notNull(),
    urlHash: text('url_hash').notNull(),
    host: text('host').notNull(),
    platform: text('platform').$type<CalendarPlatform>().notNull(),
    lastSyncedAt: moment('last_synced_at'),
    error: text('error').$type<CalendarError>(),
    failedPolls: integer('failed_polls').notNull().default(0),
    nextPollAt: moment('next_poll_at').notNull(),
    createdAt: createdAt(),
  },
  (table) => [
    unique('calendars_once_a_property').on(table.propertyId, table.urlHash),
    index('calendars_to_poll').on(table.nextPollAt),
    tenantAccess(),
  ],
);
