import type { Plan } from '@latchway/shared/contracts/vocabulary';
import type { PlanStatus } from '@latchway/shared/rules/plans';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, isMe, moment, primaryId, readAccess } from './tenancy.ts';
import { users } from './users.ts';

/** An account's one weekly plan. Taking it up again reuses the row. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    id: primaryId(),
    userId: uuid('user_id')
      .notNull()
      .unique()
      .references(() => users.id, { onDelete: 'cascade' }),
    status: text('status').$type<PlanStatus>().notNull(),
    paymentRef: text('payment_ref').notNull(),
    periodEnd: moment('period_end').notNull(),
    cancelAtPeriodEnd: boolean('cancel_at_period_end').notNull().default(false),
    /** Renewals are charged at this country's price. */
    country: text('country').notNull(),
    /** The last end warning sent, in hours before the end. */
    warnedHours: integer('warned_hours'),
  },
  (table) => [
    index('subscriptions_running')
      .on(table.periodEnd)
      .where(sql`status <> 'cancelled'`),
    readAccess('own', isMe()),
  ],
);

/** Kept when an account goes, so that its references can never be redeemed again. */
export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    userId: uuid('user_id').references(() => users.id, { onDelete: 'set null' }),
    plan: text('plan').$type<Plan>().notNull(),
    paymentRef: text('payment_ref').notNull().unique(),
    amount: integer('amount').notNull(),
    currency: text('currency').notNull(),
    settlement: text('settlement').$type<'paid' | 'invoiced' | 'unpaid'>().notNull(),
    /** Null while the payment is credit. */
    spentAt: moment('spent_at'),
    createdAt: createdAt(),
  },
  (table) => [
    index('payments_by_user').on(table.userId, table.createdAt, table.id),
    index('payments_in_credit')
      .on(table.userId, table.plan)
      .where(sql`spent_at is null`),
    readAccess('own', isMe()),
  ],
);
