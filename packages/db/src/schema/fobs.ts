import type { ReplyKind } from '@latchway/shared/contracts/contact-replies';
import type { TapAnswer } from '@latchway/shared/contracts/fobs';
import type { StockTake } from '@latchway/shared/contracts/stock-take';
import type { TapRefusal } from '@latchway/shared/rules/custody';
import { sql } from 'drizzle-orm';
import { index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { keys } from './keys.ts';
import { fullAccess, isMe, moment, primaryId, tenantAccess, tenantId } from './tenancy.ts';
import { users } from './users.ts';

export type FirstAnswer = TapAnswer | { refusal: TapRefusal; label: string };

/** How each tap was answered, so that sending it again changes nothing. */
export const taps = pgTable(
  'taps',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tapId: text('tap_id').notNull(),
    answer: json('answer').$type<FirstAnswer>().notNull(),
    receivedAt: moment('received_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.tapId] }), fullAccess('own', isMe())],
);

/** The latest reply about each key, from the page that a chase SMS links to. */
export const contactReplies = pgTable(
  'contact_replies',
  {
    id: primaryId(),
    tenantId: tenantId(),
    keyId: uuid('key_id')
      .notNull()
      .unique()
      .references(() => keys.id, { onDelete: 'cascade' }),
    /** The key's `moved_at` then. Once the key moves again, the reply no longer counts. */
    lentAt: moment('lent_at').notNull(),
    kind: text('kind').$type<ReplyKind>().notNull(),
    requestedDueAt: moment('requested_due_at'),
    note: text('note').notNull(),
    repliedAt: moment('replied_at').notNull(),
    decision: text('decision').$type<'confirmed' | 'declined'>(),
  },
  (table) => [
    index('contact_replies_waiting')
      .on(table.tenantId, table.repliedAt)
      .where(sql`decision is null`),
    tenantAccess(),
  ],
);

export const stockTakes = pgTable(
  'stock_takes',
  {
    id: primaryId(),
    tenantId: tenantId(),
    userId: uuid('user_id').references(() => users.id, { onDelete: 'set null' }),
    startedAt: moment('started_at').notNull(),
    finishedAt: moment('finished_at').notNull(),
    foundCount: integer('found_count').notNull(),
    missingCount: integer('missing_count').notNull(),
    unexpectedCount: integer('unexpected_count').notNull(),
    differences: json('differences')
      .$type<Pick<StockTake, 'missing' | 'unexpected' | 'unknownFobs'>>()
      .notNull(),
  },
  (table) => [index('stock_takes_by_tenant').on(table.tenantId, table.finishedAt), tenantAccess()],
);
