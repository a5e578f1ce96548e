import type { ApiKeyScope } from '@latchway/shared/contracts/api-keys';
import type { ChannelOutcome } from '@latchway/shared/contracts/channels';
import type { ChannelProvider } from '@latchway/shared/contracts/stays';
import type { KeyEventType } from '@latchway/shared/contracts/vocabulary';
import type { DeliveryError } from '@latchway/shared/contracts/webhooks';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { properties } from './properties.ts';
import { guest } from './stays.ts';
import { createdAt, fullAccess, isMe, moment, primaryId } from './tenancy.ts';
import { users } from './users.ts';

// An integration belongs to the person who set it up, and reaches only what they can still reach.
const userId = () =>
  uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const apiKeys = pgTable(
  'api_keys',
  {
    id: primaryId(),
    userId: userId(),
    name: text('name').notNull(),
    scope: text('scope').$type<ApiKeyScope>().notNull(),
    tokenHash: text('token_hash').notNull().unique(),
    hint: text('hint').notNull(),
    lastUsedAt: moment('last_used_at'),
    createdAt: createdAt(),
  },
  (table) => [index('api_keys_by_user').on(table.userId), fullAccess('own', isMe())],
);

export const channels = pgTable(
  'channels',
  {
    id: primaryId(),
    userId: userId(),
    provider: text('provider').$type<ChannelProvider>().notNull(),
    /** Encrypted, not hashed, because checking a signature needs the secret itself. */
    sealedSecret: text('sealed_secret'),
    lastDeliveryAt: moment('last_delivery_at'),
    lastOutcome: text('last_outcome').$type<ChannelOutcome>(),
    createdAt: createdAt(),
  },
  (table) => [index('channels_by_user').on(table.userId), fullAccess('own', isMe())],
);

const channelId = () =>
  uuid('channel_id')
    .notNull()
    .references(() => channels.id, { onDelete: 'cascade' });

const ofMyChannel = () => fullAccess('own', sql`channel_id in (select id from channels)`);

export const channelListings = pgTable(
  'channel_listings',
  {
    channelId: channelId(),
    listingId: text('listing_id').notNull(),
    name: text('name'),
    propertyId: uuid('property_id').references(() => properties.id, { onDelete: 'set null' }),
  },
  (table) => [primaryKey({ columns: [table.channelId, table.listingId] }), ofMyChannel()],
);

/** Reservations of a listing that is not linked to a property yet. */
export const waitingReservations = pgTable(
  'waiting_reservations',
  {
    channelId: channelId(),
    externalId: text('external_id').notNull(),
    listingId: text('listing_id').notNull(),
    status: text('status').$type<'confirmed' | 'unconfirmed' | 'cancelled'>().notNull(),
    arrival: text('arrival').notNull(),
    departure: text('departure').notNull(),
    ...guest(),
    changedAt: moment('changed_at'),
  },
  (table) => [primaryKey({ columns: [table.channelId, table.externalId] }), ofMyChannel()],
);

export const webhookEndpoints = pgTable(
  'webhook_endpoints',
  {
    id: primaryId(),
    userId: userId(),
    /** A REST hook ends with the API key that subscribed it. */
    apiKeyId: uuid('api_key_id').references(() => apiKeys.id, { onDelete: 'cascade' }),
    kind: text('kind').$type<'webhook' | 'rest_hook'>().notNull(),
    url: text('url').notNull(),
    sealedSecret: text('sealed_secret').notNull(),
    eventTypes: text('event_types').array().$type<KeyEventType[]>().notNull(),
    active: boolean('active').notNull().default(true),
    createdAt: createdAt(),
  },
  (table) => [index('webhook_endpoints_by_user').on(table.userId), fullAccess('own', isMe())],
);

export const webhookDeliveries = pgTable(
  'webhook_deliveries',
  {
    id: primaryId(),
    sequence: bigint('sequence', { mode: 'number' }).generatedByDefaultAsIdentity(),
    endpointId: uuid('endpoint_id')
      .notNull()
      .references(() => webhookEndpoints.id, { onDelete: 'cascade' }),
    /** Null for a test ping. */
    eventId: uuid('event_id'),
    type: text('type').notNull(),
    status: text('status').$type<'pending' | 'delivered' | 'failed'>().notNull().default('pending'),
    attempts: integer('attempts').notNull().default(0),
    responseStatus: integer('response_status'),
    error: text('error').$type<DeliveryError>(),
    nextAttemptAt: moment('next_attempt_at'),
    createdAt: createdAt(),
  },
  (table) => [
    index('webhook_deliveries_by_endpoint').on(table.endpointId, table.sequence),
    index('webhook_deliveries_due')
      .on(table.nextAttemptAt)
      .where(sql`status = 'pending'`),
    fullAccess('own', sql`endpoint_id in (select id from webhook_endpoints)`),
  ],
);
