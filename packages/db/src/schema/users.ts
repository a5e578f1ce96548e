import type { Language, Role } from '@latchway/shared/contracts/vocabulary';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { orgs } from './orgs.ts';
import {
  createdAt,
  fullAccess,
  isMe,
  isMyTenant,
  moment,
  primaryId,
  readAccess,
} from './tenancy.ts';

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    email: text('email').notNull().unique(),
    phone: text('phone'),
    name: text('name').notNull(),
    roles: text('roles')
      .array()
      .$type<Role[]>()
      .notNull()
      .default(sql`'{}'`),
    orgId: uuid('org_id').references(() => orgs.id),
    language: text('language').$type<Language>().notNull().default('en'),
    /** Entries are `<channel>:<notice kind>`, such as `email:collect`. */
    mutedNotices: text('muted_notices')
      .array()
      .notNull()
      .default(sql`'{}'`),
    createdAt: createdAt(),
  },
  (table) => [
    index('users_by_org').on(table.orgId),
    fullAccess('self', isMe('id')),
    readAccess('colleagues', isMyTenant('org_id')),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text('token_hash').notNull().unique(),
    createdAt: createdAt(),
    expiresAt: moment('expires_at').notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId), fullAccess('own', isMe())],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text('email').primaryKey(),
  codeHash: text('code_hash').notNull(),
  tries: integer('tries').notNull().default(0),
  expiresAt: moment('expires_at').notNull(),
}).enableRLS();
