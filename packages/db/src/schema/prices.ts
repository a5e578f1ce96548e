import { sql } from 'drizzle-orm';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { fullAccess, hasRole, readAccess } from './tenancy.ts';

/** In whole minor units. */
export const prices = pgTable(
  'prices',
  {
    currency: text('currency').primaryKey(),
    weekly: integer('weekly').notNull(),
    single: integer('single').notNull(),
  },
  () => [readAccess('anyone', sql`true`), fullAccess('admin', hasRole('admin'))],
);
