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
  },
  (table) => [
    index('contacts_by_name').on(table.tenantId, sql`lower(name)`, table.id),
    tenantAccess(),
  ],
);
