import { boolean, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAt, fullAccess, isMyTenant, primaryId } from './tenancy.ts';

export const orgs = pgTable(
  'orgs',
  {
    id: primaryId(),
    name: text('name').notNull(),
    isPro: boolean('is_pro').notNull().default(true),
    country: text('country'),
    timezone: text('timezone').notNull().default('UTC'),
    /** Null until the office writes its own. */
    chaseTemplate: text('chase_template'),
    reminderHours: integer('reminder_hours').notNull().default(24),
    quietHours: jsonb('quiet_hours').$type<{ from: string; to: string }>(),
    createdAt: createdAt(),
  },
  () => [fullAccess('members', isMyTenant('id'))],
);
