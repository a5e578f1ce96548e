import type { ContactKind } from '@latchway/shared/contracts/vocabulary';
import { sql } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAt, primaryId, tenantAccess, tenantId } from './tenancy.ts';

export const contacts = pgTable(
  'contacts',
  {
    id: primaryId(),
    /** Always an office. */
    tenantId: tenantId(),
    name: text('name').notNull(),
    kind: text('kind').$type<ContactKind>().notNull(),
    /** E.164. */
    phone: text('phone'),
    email: text('email'),
    createdAt: createdAt(),
    searchText: text('search_text').generatedAlwaysAs(
      sql`search_fold(' ' || name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, ''))`,
    ),
  },
  (table) => [
    index('contacts_by_name').on(table.tenantId, sql`lower(name)`, table.id),
    index('contacts_search')
      .using('gin', table.tenantId, table.searchText.op('gin_trgm_ops'))
      .with({ gin_pending_list_limit: 128 }),
    tenantAccess(),
  ],
);
