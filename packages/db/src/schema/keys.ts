import type { HolderType, KeyStatus } from '@latchway/shared/contracts/vocabulary';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { orgs } from './orgs.ts';
import { properties } from './properties.ts';
import {
  createdAt,
  fullAccess,
  isMyTenantAsFilter,
  moment,
  primaryId,
  tenantAccess,
  tenantId,
} from './tenancy.ts';

// A query must sort by these very expressions to use their indexes.
export const DUE_ORDER = sql`coalesce(due_at, 'infinity')`;
export const MOVE_ORDER = sql`coalesce(moved_at, '-infinity')`;

export const keys = pgTable(
  'keys',
  {
    id: primaryId(),
    tenantId: tenantId(),
    /** Equal to the tenant for an office's key; null for a personal one. */
    orgId: uuid('org_id').references(() => orgs.id),
    propertyId: uuid('property_id')
      .notNull()
      .references(() => properties.id),
    label: text('label').notNull(),
    /** What the bunch looks like; the one thing about a key that a shop sees. */
    description: text('description').notNull().default(''),
    tags: text('tags')
      .array()
      .notNull()
      .default(sql`'{}'`),
    hook: text('hook'),
    fobUid: text('fob_uid').unique('keys_fob_uid_unique'),
    fobKind: text('fob_kind').$type<'branded' | 'standard'>(),
    status: text('status').$type<KeyStatus>().notNull().default('in_office'),
    holderType: text('holder_type').$type<HolderType>(),
    holderId: uuid('holder_id'),
    holderName: text('holder_name'),
    dueAt: moment('due_at'),
    /** The latest movement; an older tap changes no state. */
    movedAt: moment('moved_at'),
    remindersSent: integer('reminders_sent').notNull().default(0),
    remindedAt: moment('reminded_at'),
    flaggedAt: moment('flagged_at'),
    ownerReference: text('owner_reference'),
    keyCount: integer('key_count'),
    sealedAlarmNote: text('sealed_alarm_note'),
    createdAt: createdAt(),
    // A trigger keeps these two: label and property in natural order, and every searchable word.
    sortLabel: text('sort_label').notNull().default(''),
    searchText: text('search_text').notNull().default(''),
  },
  (table) => [
    index('keys_by_label').on(table.tenantId, table.sortLabel, table.id),
    index('keys_by_status').on(table.tenantId, table.status, DUE_ORDER, table.sortLabel, table.id),
    index('keys_by_urgency').on(table.tenantId, DUE_ORDER, table.sortLabel, table.id),
    index('keys_by_move').on(table.tenantId, MOVE_ORDER, table.id),
    index('keys_by_due')
      .on(table.tenantId, table.dueAt)
      .where(sql`due_at is not null`),
    // Every search reads the whole pending list, so it is kept short.
    index('keys_search')
      .using('gin', table.tenantId, table.searchText.op('gin_trgm_ops'))
      .with({ gin_pending_list_limit: 128 }),
    index('keys_by_property').on(table.propertyId),
    index('keys_by_holder')
      .on(table.holderId)
      .where(sql`holder_id is not null`),
    index('keys_to_chase')
      .on(table.dueAt)
      .where(sql`due_at is not null and flagged_at is null`),
    fullAccess('tenant', isMyTenantAsFilter()),
  ],
);

const tally = (name: string) => integer(name).notNull().default(0);

/**
 * Kept by a trigger on `keys`. A tenant's counts are the sum of its rows: a writer that finds them
 * all locked adds another, so that taps in one office never wait for each other.
 */
export const keyCounts = pgTable(
  'key_counts',
  {
    id: primaryId(),
    tenantId: tenantId(),
    inOffice: tally('in_office'),
    out: tally('out'),
    inStore: tally('in_store'),
    reserved: tally('reserved'),
    lost: tally('lost'),
  },
  (table) => [index('key_counts_by_tenant').on(table.tenantId), tenantAccess()],
);

/**
 * Kept by a trigger on `keys`, which gives a shard of the fob map a new random stamp whenever one of
 * its keys changes. As with the counts, a shard can have several rows.
 */
export const keyStamps = pgTable(
  'key_stamps',
  {
    id: primaryId(),
    tenantId: tenantId(),
    shard: integer('shard').notNull(),
    stamp: uuid('stamp').notNull().defaultRandom(),
  },
  (table) => [index('key_stamps_by_shard').on(table.tenantId, table.shard), tenantAccess()],
);
