import { z } from 'zod';
import { defineCall } from './call.ts';
import { byId, done, id, instant, line, nothing, pageOf } from './fields.ts';
import { CHANNEL_PROVIDERS, RESERVATION_OUTCOMES } from './stays.ts';

const access = ['host', 'manager'] as const;

export const CHANNEL_OUTCOMES = [
  ...RESERVATION_OUTCOMES,
  'unmapped',
  'ignored',
  'unreadable',
  'bad_credentials',
] as const;
export type ChannelOutcome = (typeof CHANNEL_OUTCOMES)[number];

export const channelListing = z.object({
  listingId: z.string(),
  name: z.string().nullable(),
  /** Null until the host links it; its reservations wait meanwhile. */
  propertyId: id.nullable(),
  propertyName: z.string().nullable(),
});
export type ChannelListing = z.infer<typeof channelListing>;

export const channel = z.object({
  id,
  provider: z.enum(CHANNEL_PROVIDERS),
  /** Null for Smoobu, whose address holds the secret and is shown once. */
  url: z.string().nullable(),
  /** True until Hospitable's signing secret has been entered. */
  needsSecret: z.boolean(),
  listings: z.array(channelListing),
  lastDeliveryAt: instant.nullable(),
  lastOutcome: z.enum(CHANNEL_OUTCOMES).nullable(),
  createdAt: instant,
});
export type Channel = z.infer<typeof channel>;

/** What to enter at the channel manager. Shown once. */
export const channelSetup = z.object({
  url: z.string(),
  login: z.string().nullable(),
  password: z.string().nullable(),
});
export type ChannelSetup = z.infer<typeof channelSetup>;

export const listChannels = defineCall({
  method: 'GET',
  path: '/channels',
  summary: 'Connected channel managers and their listings',
  access,
  input: nothing,
  output: pageOf(channel),
});

export const connectChannel = defineCall({
  method: 'POST',
  path: '/channels',
  summary: 'Get an address for a channel manager’s webhooks',
  access,
  input: z.object({ provider: z.enum(CHANNEL_PROVIDERS) }),
  output: channel.extend({ setup: channelSetup }),
});

export const setChannelSecret = defineCall({
  method: 'PUT',
  path: '/channels/:id/secret',
  summary: 'Enter the secret with which Hospitable signs its webhooks',
  access,
  input: byId.extend({ secret: line(200).min(8) }),
  output: done,
});

export const mapListing = defineCall({
  method: 'PUT',
  path: '/channels/:id/listings',
  summary: 'Link a listing to a property, or unlink it',
  access,
  input: byId.extend({ listingId: line(200), propertyId: id.nullable() }),
  output: done,
});

export const disconnectChannel = defineCall({
  method: 'DELETE',
  path: '/channels/:id',
  summary: 'Stop taking a channel manager’s webhooks; codes already made stay valid',
  access,
  input: byId,
  output: done,
});

const received = z.object({ outcome: z.enum(CHANNEL_OUTCOMES) });

export const receiveChannelEvent = defineCall({
  method: 'POST',
  path: '/inbound/:channelId',
  summary: 'Where Hostaway (Basic) and Hospitable (signed) deliver their webhooks',
  access: 'public',
  input: z.object({ channelId: id }),
  output: received,
});

export const receiveChannelEventAtSecretUrl = defineCall({
  method: 'POST',
  path: '/inbound/:channelId/:urlSecret',
  summary: 'Where Smoobu delivers its webhooks',
  access: 'public',
  input: z.object({ channelId: id, urlSecret: z.string().max(100) }),
  output: received,
});
