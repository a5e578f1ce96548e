import { boolean, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createdAt, moment } from './tenancy.ts';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    caller: text('caller').notNull(),
    key: text('key').notNull(),
    fingerprint: text('fingerprint').notNull(),
    sealedAnswer: text('sealed_answer'),
    createdAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.caller, table.key] })],
).enableRLS();

export const rateWindows = pgTable('rate_windows', {
  key: text('key').primaryKey(),
  count: integer('count').notNull(),
  endsAt: moment('ends_at').notNull(),
}).enableRLS();

/** The one key that encrypts and signs data, itself encrypted once `APP_SECRET` is set. */
export const dataKeys = pgTable('data_keys', {
  name: text('name').primaryKey(),
  value: text('value').notNull(),
  isWrapped: boolean('is_wrapped').notNull(),
}).enableRLS();

export const loadedSamples = pgTable('loaded_samples', {
  name: text('name').primaryKey(),
  isRetired: boolean('is_retired').notNull().default(false),
}).enableRLS();
