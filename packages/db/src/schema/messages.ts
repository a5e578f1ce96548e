import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  createdAt,
  fullAccess,
  isMe,
  isMyTenant,
  moment,
  primaryId,
  readAccess,
} from './tenancy.ts';
import { users } from './users.ts';

/** Email and SMS. A row commits with the change that caused it, and is delivered afterwards. */
export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    sequence: bigint('sequence', { mode: 'number' }).generatedByDefaultAsIdentity(),
    /** The sender, who may see how it fared. Null for the service's own mail. */
    tenantId: uuid('tenant_id'),
    /** The code, key or invitation that it concerns. */
    aboutId: uuid('about_id'),
    channel: text('channel').$type<'email' | 'sms'>().notNull(),
    to: text('recipient').notNull(),
    /** Encrypted, since it can hold a code. */
    sealedContent: text('sealed_content').notNull(),
    status: text('status').$type<'waiting' | 'sent' | 'held' | 'failed' | 'expired'>().notNull(),
    /** A key in the `delivery` texts. */
    problem: text('problem'),
    attempts: integer('attempts').notNull().default(0),
    nextAttemptAt: moment('next_attempt_at').notNull(),
    expiresAt: moment('expires_at').notNull(),
    createdAt: createdAt(),
  },
  (table) => [
    index('messages_waiting')
      .on(table.channel, table.nextAttemptAt)
      .where(sql`status = 'waiting'`),
    index('messages_by_about')
      .on(table.aboutId)
      .where(sql`about_id is not null`),
    index('messages_by_tenant')
      .on(table.tenantId, table.sequence)
      .where(sql`tenant_id is not null`),
    readAccess('sender', isMyTenant()),
  ],
);

export const notices = pgTable(
  'notices',
  {
    id: primaryId(),
    sequence: bigint('sequence', { mode: 'number' }).generatedByDefaultAsIdentity(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text('kind').notNull(),
    title: text('title').notNull(),
    body: text('body').notNull(),
    link: text('link'),
    isRead: boolean('is_read').notNull().default(false),
    createdAt: createdAt(),
  },
  (table) => [index('notices_by_user').on(table.userId, table.sequence), fullAccess('own', isMe())],
);
