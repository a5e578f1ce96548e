import type { RequestStatus } from '@latchway/shared/contracts/store-requests';
import { doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { stores } from './stores.ts';
import { createdAt, fullAccess, hasRole, isMe, primaryId } from './tenancy.ts';
import { users } from './users.ts';

export const storeRequests = pgTable(
  'store_requests',
  {
    id: primaryId(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    address: text('address').notNull(),
    lat: doublePrecision('lat').notNull(),
    lng: doublePrecision('lng').notNull(),
    /** The town around it, by which admins see requests grouped. */
    area: text('area').notNull(),
    country: text('country'),
    expectedVolume: integer('expected_volume').notNull(),
    status: text('status').$type<RequestStatus>().notNull().default('open'),
    note: text('note').notNull().default(''),
    storeId: uuid('store_id').references(() => stores.id),
    createdAt: createdAt(),
  },
  (table) => [
    index('store_requests_by_user').on(table.userId),
    index('store_requests_by_status').on(table.status),
    fullAccess('own', isMe()),
    fullAccess('admin', hasRole('admin')),
  ],
);
