import { boolean, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAt, fullAccess, isMyTenant, primaryId } from './tenancy.ts';

export const orgs = pgTable(
  'orgs',
  {
    id: primaryId(),
    name: text('name').notNull(),
    isPro: boolean('is_pro').notNull().default(true),
    /** Null until the office writes its own. */
    chaseTemplate: text('chase_template'),
    reminderHours: integer('reminder_hours').notNull().default(24),
    createdAt: createdAt(),
  },
  () => [fullAccess('members', isMyTenant('id'))],
);
