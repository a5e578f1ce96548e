import type { Language, Role } from '@latchway/shared/contracts/vocabulary';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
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
    hidesChecklist: boolean('hides_checklist').notNull().default(false),
    createdAt: createdAt(),
  },
  (table) => [
    index('users_by_org').on(table.orgId),
    fullAccess('self', isMe('id')),
    readAccess('colleagues', isMyTenant('org_id')),
  ],
);

const userId = () =>
  uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: userId(),
    tokenHash: text('token_hash').notNull().unique(),
    deviceName: text('device_name'),
    createdAt: createdAt(),
    lastSeenAt: moment('last_seen_at').notNull().defaultNow(),
    expiresAt: moment('expires_at').notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId), fullAccess('own', isMe())],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    email: text('email').notNull(),
    /** `sign_in`, or the id of the person who is moving to this address. */
    purpose: text('purpose').notNull(),
    codeHash: text('code_hash').notNull(),
    tries: integer('tries').notNull().default(0),
    expiresAt: moment('expires_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.purpose] })],
).enableRLS();

/** An account at a rental platform that may sign in as the person. */
export const platformLinks = pgTable(
  'platform_links',
  {
    provider: text('provider').notNull(),
    subject: text('subject').notNull(),
    userId: userId(),
    email: text('email'),
    createdAt: createdAt(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index('platform_links_by_user').on(table.userId),
    fullAccess('own', isMe()),
  ],
);
