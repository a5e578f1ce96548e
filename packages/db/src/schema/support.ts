import type { ThreadStatus } from '@latchway/shared/contracts/support';
import type { SupportLogEntry } from '@latchway/shared/contracts/support-desk';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { sql } from 'drizzle-orm';
import { bigint, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { storeCodes } from './bookings.ts';
import {
  createdAt,
  fullAccess,
  hasRole,
  isMe,
  moment,
  primaryId,
  tenantAccess,
  tenantId,
} from './tenancy.ts';
import { users } from './users.ts';

/** One conversation for each account, and one for each pass. */
export const supportThreads = pgTable(
  'support_threads',
  {
    id: primaryId(),
    userId: uuid('user_id')
      .unique()
      .references(() => users.id, { onDelete: 'cascade' }),
    codeId: uuid('code_id')
      .unique()
      .references(() => storeCodes.id, { onDelete: 'cascade' }),
    bookingId: uuid('booking_id'),
    name: text('name').notNull(),
    email: text('email'),
    language: text('language').$type<Language>().notNull(),
    status: text('status').$type<ThreadStatus>().notNull(),
    preview: text('preview').notNull(),
    updatedAt: moment('updated_at').notNull(),
  },
  (table) => [
    index('support_threads_inbox').on(table.status, table.updatedAt, table.id),
    check('support_threads_have_one_customer', sql`(user_id is null) <> (code_id is null)`),
    fullAccess('own', isMe()),
    fullAccess('support', hasRole('support')),
  ],
);

export const supportMessages = pgTable(
  'support_messages',
  {
    id: primaryId(),
    sequence: bigint('sequence', { mode: 'number' }).generatedByDefaultAsIdentity(),
    threadId: uuid('thread_id')
      .notNull()
      .references(() => supportThreads.id, { onDelete: 'cascade' }),
    author: text('author').$type<'customer' | 'agent'>().notNull(),
    authorName: text('author_name').notNull(),
    body: text('body').notNull(),
    createdAt: createdAt(),
  },
  (table) => [
    index('support_messages_by_thread').on(table.threadId, table.sequence),
    fullAccess(
      'of_visible_threads',
      sql`exists (select from support_threads where support_threads.id = thread_id)`,
    ),
  ],
);

/** A row means that support may let this tenant's collectors in. */
export const supportConsents = pgTable(
  'support_consents',
  { tenantId: tenantId().primaryKey(), createdAt: createdAt() },
  () => [tenantAccess()],
);

/** Every look-up and act of an agent, for the operator. It holds no whole code, phone or email. */
export const supportLog = pgTable(
  'support_log',
  {
    id: primaryId(),
    agentId: uuid('agent_id').notNull(),
    agentName: text('agent_name').notNull(),
    act: text('act').$type<SupportLogEntry['act']>().notNull(),
    /** What was searched for, masked; or the reason given. */
    detail: text('detail').notNull(),
    storeId: uuid('store_id'),
    bookingIds: uuid('booking_ids').array().notNull(),
    at: moment('at').notNull(),
  },
  (table) => [index('support_log_by_time').on(table.at)],
).enableRLS();
