import type { Precision } from '@latchway/shared/contracts/vocabulary';
import { sql } from 'drizzle-orm';
import { doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, primaryId, tenantAccess, tenantId } from './tenancy.ts';

export const properties = pgTable(
  'properties',
  {
    id: primaryId(),
    tenantId: tenantId(),
    /** Its maker. No foreign key, since an office's property outlives them. */
    ownerId: uuid('owner_id').notNull(),
    name: text('name').notNull(),
    address: text('address').notNull(),
    notes: text('notes').notNull().default(''),
    // These four are null while the address can't be located.
    lat: doublePrecision('lat'),
    lng: doublePrecision('lng'),
    timezone: text('timezone'),
    precision: text('precision').$type<Precision>(),
    createdAt: createdAt(),
    searchText: text('search_text').generatedAlwaysAs(
      sql`search_fold(' ' || name || ' ' || address)`,
    ),
  },
  (table) => [
    index('properties_by_name').on(table.tenantId, table.name, table.id),
    index('properties_search')
      .using('gin', table.tenantId, table.searchText.op('gin_trgm_ops'))
      .with({ gin_pending_list_limit: 128 }),
    tenantAccess(),
  ],
);
