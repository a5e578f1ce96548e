import type { RefusalCause } from '@latchway/shared/contracts/counter';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bookings, storeCodes } from './bookings.ts';
import { stores } from './stores.ts';
import {
  createdAt,
  fullAccess,
  hasRole,
  moment,
  primaryId,
  tenantAccess,
  tenantId,
} from './tenancy.ts';

const storeId = () => uuid('store_id').references(() => stores.id, { onDelete: 'cascade' });

/** A store's recent wrong tries. Typed codes queue on this row, so parallel guesses all count. */
export const lockouts = pgTable('lockouts', {
  storeId: storeId().primaryKey(),
  wrongTries: moment('wrong_tries')
    .array()
    .notNull()
    .default(sql`'{}'`),
  lockedUntil: moment('locked_until'),
}).enableRLS();

/** The last time that each collection code was turned away. */
export const refusals = pgTable(
  'refusals',
  {
    id: primaryId(),
    tenantId: tenantId(),
    bookingId: uuid('booking_id')
      .notNull()
      .references(() => bookings.id, { onDelete: 'cascade' }),
    codeId: uuid('code_id')
      .notNull()
      .unique()
      .references(() => storeCodes.id, { onDelete: 'cascade' }),
    cause: text('cause').$type<RefusalCause>().notNull(),
    at: moment('at').notNull(),
    dismissedAt: moment('dismissed_at'),
  },
  (table) => [
    index('refusals_by_tenant').on(table.tenantId, table.at),
    index('refusals_by_booking').on(table.bookingId),
    tenantAccess(),
  ],
);

export const lockerDevices = pgTable(
  'locker_devices',
  {
    id: primaryId(),
    storeId: storeId().notNull(),
    name: text('name').notNull(),
    tokenHash: text('token_hash').notNull().unique(),
    lastSeenAt: moment('last_seen_at'),
    createdAt: createdAt(),
  },
  (table) => [
    index('locker_devices_by_store').on(table.storeId),
    fullAccess('admin', hasRole('admin')),
  ],
);
