import type { OpeningHours } from '@latchway/shared/contracts/hours';
import type { StoreKind, StoreStatus } from '@latchway/shared/contracts/vocabulary';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAt, fullAccess, hasRole, isMe, primaryId, readAccess } from './tenancy.ts';
import { users } from './users.ts';

const cube = customType<{ data: string }>({ dataType: () => 'cube' });

/** What the operator's searches look through, in the form that `hasWords` takes. */
export const STORE_WORDS = sql`(' ' || search_fold("name" || ' ' || "address"))`;

export const stores = pgTable(
  'stores',
  {
    id: primaryId(),
    name: text('name').notNull(),
    kind: text('kind').$type<StoreKind>().notNull(),
    status: text('status').$type<StoreStatus>().notNull().default('open'),
    address: text('address').notNull(),
    country: text('country').notNull(),
    lat: doublePrecision('lat').notNull(),
    lng: doublePrecision('lng').notNull(),
    /** Straight-line order between unit vectors is great-circle order, poles included. */
    position: cube('position').generatedAlwaysAs(sql`unit_vector(lat, lng)`),
    timezone: text('timezone').notNull(),
    hours: jsonb('hours').$type<OpeningHours>().notNull(),
    open24h: boolean('open_24h').notNull(),
    outdoors: boolean('outdoors').notNull().default(false),
    /** The postcode in its address, and the wider ones that hold it. They sharpen address search. */
    postcodes: text('postcodes')
      .array()
      .notNull()
      .default(sql`'{}'`),
    accessNotes: text('access_notes').notNull().default(''),
    capacity: integer('capacity').notNull(),
    used: integer('used').notNull().default(0),
    isNearlyFull: boolean('is_nearly_full')
      .notNull()
      .generatedAlwaysAs(sql`status <> 'closed' and used >= capacity * 0.8`),
    isSample: boolean('is_sample').notNull().default(false),
    createdAt: createdAt(),
  },
  (table) => [
    index('stores_by_position').using('gist', table.position),
    index('stores_by_postcode').using('gin', table.postcodes),
    index('stores_by_name').on(table.name, table.id),
    index('stores_by_country').on(table.country, table.name, table.id),
    index('stores_not_open')
      .on(table.status, table.name, table.id)
      .where(sql`status <> 'open'`),
    index('stores_nearly_full')
      .on(table.name, table.id)
      .where(sql`is_nearly_full`),
    index('stores_search')
      .using('gin', sql`${STORE_WORDS} gin_trgm_ops`)
      .with({ gin_pending_list_limit: 128 }),
    check('stores_within_capacity', sql`used between 0 and capacity`),
    readAccess('anyone', sql`true`),
    fullAccess('admin', hasRole('admin')),
  ],
);

/**
 * Kept by a trigger on `stores`, leaving out closed ones. A country's counts are the sum of its rows:
 * a writer that finds them all locked adds another, so that bookings never wait for each other.
 */
export const storeCounts = pgTable(
  'store_counts',
  {
    id: primaryId(),
    country: text('country').notNull(),
    stores: integer('stores').notNull(),
    nearlyFull: integer('nearly_full').notNull(),
    capacity: bigint('capacity', { mode: 'number' }).notNull(),
    used: integer('used').notNull(),
  },
  (table) => [
    index('store_counts_by_country').on(table.country),
    fullAccess('admin', hasRole('admin')),
  ],
);

export const storePartners = pgTable(
  'store_partners',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    storeId: uuid('store_id')
      .notNull()
      .references(() => stores.id),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.storeId] }),
    index('store_partners_by_store').on(table.storeId),
    readAccess('own', isMe()),
    fullAccess('admin', hasRole('admin')),
  ],
);
