import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, moment, primaryId, tenantAccess, tenantId } from './tenancy.ts';

/** What each import created, so that it can be undone. */
export const imports = pgTable(
  'imports',
  {
    id: primaryId(),
    tenantId: tenantId(),
    /** No foreign key, since an office's import outlives its maker. */
    makerId: uuid('maker_id').notNull(),
    fileName: text('file_name'),
    keyIds: uuid('key_ids').array().notNull(),
    propertyIds: uuid('property_ids').array().notNull(),
    /** Of the keys as they were created; an edit to any of them changes it. */
    keysDigest: text('keys_digest').notNull(),
    createdAt: createdAt(),
    undoneAt: moment('undone_at'),
  },
  (table) => [index('imports_by_time').on(table.tenantId, table.createdAt), tenantAccess()],
);
