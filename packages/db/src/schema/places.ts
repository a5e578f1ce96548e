import type { Precision } from '@latchway/shared/contracts/vocabulary';
import { sql } from 'drizzle-orm';
import { doublePrecision, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { readAccess } from './tenancy.ts';

// Both tables hold public data that the operator loads with `ops load-places`.

export const postcodes = pgTable(
  'postcodes',
  {
    code: text('code').notNull(),
    country: text('country').notNull(),
    place: text('place').notNull(),
    lat: doublePrecision('lat').notNull(),
    lng: doublePrecision('lng').notNull(),
    precision: text('precision').$type<Precision>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.code, table.country, table.place] }),
    readAccess('anyone', sql`true`),
  ],
);

export const streetAddresses = pgTable(
  'street_addresses',
  {
    key: text('key').notNull(),
    /** A square of about a kilometre. One address in one square is one row, however many flats. */
    cell: integer('cell').notNull(),
    line: text('line').notNull(),
    lat: doublePrecision('lat').notNull(),
    lng: doublePrecision('lng').notNull(),
  },
  (table) => [primaryKey({ columns: [table.key, table.cell] }), readAccess('anyone', sql`true`)],
);
