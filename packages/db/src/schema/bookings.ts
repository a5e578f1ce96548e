import type { CodeKind, CodeStatus, RecipientType } from '@latchway/shared/contracts/codes';
import type { TurnoverKind } from '@latchway/shared/contracts/turnover';
import type { BookingStatus, Language, Plan } from '@latchway/shared/contracts/vocabulary';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { keys } from './keys.ts';
import { payments } from './plans.ts';
import { stores } from './stores.ts';
import { createdAt, moment, primaryId, tenantAccess, tenantId } from './tenancy.ts';

export const bookings = pgTable(
  'bookings',
  {
    id: primaryId(),
    tenantId: tenantId(),
    keyId: uuid('key_id')
      .notNull()
      .references(() => keys.id, { onDelete: 'cascade' }),
    storeId: uuid('store_id')
      .notNull()
      .references(() => stores.id),
    /** Who booked and pays. No foreign key, since an office's booking outlives them. */
    userId: uuid('user_id').notNull(),
    plan: text('plan').$type<Plan>().notNull(),
    /** A single use's payment. */
    paymentId: uuid('payment_id').references(() => payments.id),
    status: text('status').$type<BookingStatus>().notNull(),
    slot: integer('slot').notNull(),
    reservedAt: moment('reserved_at').notNull(),
    expiresAt: moment('expires_at').notNull(),
    /** A copy of the plan's end, so that the counter needs no join. Null while it renews. */
    planEndsAt: moment('plan_ends_at'),
    /** When the owner cancelled with the keys still in the store. */
    stoppedAt: moment('stopped_at'),
    /** Null while the booking is live, which is exactly while it holds its slot. */
    endedAt: moment('ended_at'),
    /** The collection code that took the keys, while they are out. */
    heldByCodeId: uuid('held_by_code_id'),
    /** Whether its codes were off when its collectors were last told. */
    codesWithdrawn: boolean('codes_withdrawn').notNull().default(false),
  },
  (table) => [
    uniqueIndex('bookings_one_live_a_key')
      .on(table.keyId)
      .where(sql`ended_at is null`),
    uniqueIndex('bookings_one_live_a_slot')
      .on(table.storeId, table.slot)
      .where(sql`ended_at is null`),
    index('bookings_by_tenant').on(table.tenantId, table.reservedAt, table.id),
    index('bookings_by_key').on(table.keyId),
    index('bookings_live_by_user')
      .on(table.userId)
      .where(sql`ended_at is null`),
    index('bookings_to_lapse')
      .on(sql`least(case when status = 'reserved' then expires_at end, plan_ends_at)`)
      .where(sql`ended_at is null and status <> 'stored'`),
    index('bookings_by_plan_end')
      .on(table.codesWithdrawn, table.planEndsAt)
      .where(sql`status = 'stored' and stopped_at is null`),
    check('bookings_stored_keys_hold_a_slot', sql`status <> 'stored' or ended_at is null`),
    tenantAccess(),
  ],
);

/** Every kind of code in one table, so that a counter resolves any entry with one query. */
export const storeCodes = pgTable(
  'store_codes',
  {
    id: primaryId(),
    tenantId: tenantId(),
    bookingId: uuid('booking_id')
      .notNull()
      .references(() => bookings.id, { onDelete: 'cascade' }),
    storeId: uuid('store_id').notNull(),
    kind: text('kind').$type<CodeKind>().notNull(),
    code: text('code').notNull(),
    /** What the QR code holds, and the last part of a collection code's pass link. */
    token: text('token').notNull().unique(),
    status: text('status').$type<CodeStatus>().notNull().default('active'),
    recipientType: text('recipient_type').$type<RecipientType>().notNull().default('other'),
    /** On a return code, who took the keys; empty on drop and retrieval codes. */
    recipientName: text('recipient_name').notNull().default(''),
    recipientPhone: text('recipient_phone'),
    recipientEmail: text('recipient_email'),
    /** The addresses that it went to, kept here because messages are forgotten sooner. */
    sentTo: text('sent_to')
      .array()
      .notNull()
      .default(sql`'{}'`),
    /** Whether its collector last heard that it no longer works. */
    isWithdrawn: boolean('is_withdrawn').notNull().default(false),
    language: text('language').$type<Language>().notNull().default('en'),
    reusable: boolean('reusable').notNull().default(false),
    usesLeft: integer('uses_left'),
    validFrom: moment('valid_from').notNull(),
    validTo: moment('valid_to'),
    dailyEarliest: text('daily_earliest'),
    letInUntil: moment('let_in_until'),
    /** On a return code, the collection code that took the keys. */
    issuedForCodeId: uuid('issued_for_code_id'),
    lastUsedAt: moment('last_used_at'),
    retiredAt: moment('retired_at'),
    /** True while the code is live or resting; afterwards the store may issue its digits again. */
    holdsDigits: boolean('holds_digits').notNull().default(true),
    createdAt: createdAt(),
  },
  (table) => [
    uniqueIndex('store_codes_unique_digits')
      .on(table.storeId, table.code)
      .where(sql`holds_digits`),
    index('store_codes_by_booking').on(table.bookingId, table.kind, table.createdAt),
    index('store_codes_by_phone')
      .on(table.recipientPhone)
      .where(sql`recipient_phone is not null`),
    index('store_codes_by_email')
      .on(table.recipientEmail)
      .where(sql`recipient_email is not null`),
    index('store_codes_resting')
      .on(table.retiredAt)
      .where(sql`holds_digits and retired_at is not null`),
    tenantAccess(),
  ],
);

/** Each warning is sent once; moving the arrival makes it a new one. */
export const sentTurnoverWarnings = pgTable(
  'sent_turnover_warnings',
  {
    bookingId: uuid('booking_id')
      .notNull()
      .references(() => bookings.id, { onDelete: 'cascade' }),
    /** The code that it concerns, or else the booking. */
    aboutId: uuid('about_id').notNull(),
    kind: text('kind').$type<TurnoverKind>().notNull(),
    at: moment('at').notNull(),
  },
  (table) => [
    primaryKey({
      name: 'sent_turnover_warnings_pk',
      columns: [table.bookingId, table.aboutId, table.kind, table.at],
    }),
  ],
).enableRLS();
