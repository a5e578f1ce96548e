import type { InvitedRole } from '@latchway/shared/contracts/invitations';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { orgs } from './orgs.ts';
import { stores } from './stores.ts';
import { createdAt, moment, primaryId } from './tenancy.ts';
import { users } from './users.ts';

/** The id is the link's token. It shows the offer; only the address's owner can take it up. */
export const invitations = pgTable(
  'invitations',
  {
    id: primaryId(),
    email: text('email').notNull(),
    role: text('role').$type<InvitedRole>().notNull(),
    orgId: uuid('org_id').references(() => orgs.id, { onDelete: 'cascade' }),
    storeId: uuid('store_id').references(() => stores.id, { onDelete: 'cascade' }),
    inviterId: uuid('inviter_id').references(() => users.id, { onDelete: 'set null' }),
    status: text('status')
      .$type<'pending' | 'accepted' | 'withdrawn' | 'declined'>()
      .notNull()
      .default('pending'),
    expiresAt: moment('expires_at').notNull(),
    createdAt: createdAt(),
  },
  (table) => [
    index('invitations_by_email').on(table.email),
    index('invitations_by_place').on(table.orgId, table.storeId),
  ],
).enableRLS();
