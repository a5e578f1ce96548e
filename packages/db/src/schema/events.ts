import type { ActorType, KeyEventType } from '@latchway/shared/contracts/vocabulary';
import { sql } from 'drizzle-orm';
import { bigint, index, pgPolicy, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  isMyTenant,
  isMyTenantAsFilter,
  moment,
  primaryId,
  readAccess,
  tenantId,
} from './tenancy.ts';

/** Append-only: no policy allows a change. Names are copies, so the log outlives what it names. */
export const keyEvents = pgTable(
  'key_events',
  {
    id: primaryId(),
    /** Orders the events of one moment, such as the two halves of a transfer. */
    sequence: bigint('sequence', { mode: 'number' }).generatedByDefaultAsIdentity(),
    tenantId: tenantId(),
    keyId: uuid('key_id').notNull(),
    keyLabel: text('key_label').notNull(),
    bookingId: uuid('booking_id'),
    type: text('type').$type<KeyEventType>().notNull(),
    actorType: text('actor_type').$type<ActorType>().notNull(),
    actorId: uuid('actor_id'),
    actorName: text('actor_name').notNull(),
    /** The other side: who took or gave back the key, or the store. */
    partyId: uuid('party_id'),
    partyName: text('party_name'),
    at: moment('at').notNull(),
    note: text('note'),
  },
  (table) => [
    index('key_events_by_tenant').on(table.tenantId, table.at, table.sequence),
    index('key_events_by_key').on(table.keyId, table.at, table.sequence),
    index('key_events_by_type').on(table.tenantId, table.type, table.at, table.sequence),
    index('key_events_by_actor')
      .on(table.actorId, table.tenantId, table.at, table.sequence)
      .where(sql`actor_id is not null`),
    index('key_events_by_party')
      .on(table.partyId, table.tenantId, table.at, table.sequence)
      .where(sql`party_id is not null`),
    index('key_events_by_booking')
      .on(table.bookingId)
      .where(sql`booking_id is not null`),
    readAccess('tenant_reads', isMyTenantAsFilter()),
    pgPolicy('tenant_appends', { for: 'insert', withCheck: isMyTenant() }),
  ],
);
