import { z } from 'zod';
import { defineCall } from './call.ts';
import { byId, done, id, instant, nothing, pageOf, paging } from './fields.ts';
import { ACTOR_TYPES, KEY_EVENT_TYPES } from './vocabulary.ts';

const access = ['host', 'manager'] as const;

export const webhookUrl = z
  .string()
  .trim()
  .max(2000)
  .pipe(z.url({ protocol: /^https?$/, normalize: true, error: 'validation:url' }));

/** Empty means every type. */
const eventTypes = z.array(z.enum(KEY_EVENT_TYPES)).max(KEY_EVENT_TYPES.length).default([]);

/** A key event as it leaves us. It has no free-text note, so no alarm note or code can travel. */
export const keyEventMessage = z.object({
  /** `key.` and the event's type, such as `key.collect`. */
  type: z.string(),
  timestamp: instant,
  data: z.object({
    id,
    type: z.enum(KEY_EVENT_TYPES),
    keyId: id,
    keyLabel: z.string(),
    propertyId: id.nullable(),
    propertyName: z.string().nullable(),
    bookingId: id.nullable(),
    actorType: z.enum(ACTOR_TYPES),
    actorName: z.string(),
    /** The other side: who took or gave back the key, or the store. */
    partyName: z.string().nullable(),
  }),
});
export type KeyEventMessage = z.infer<typeof keyEventMessage>;

export const webhook = z.object({
  id,
  url: z.string(),
  /** A `rest_hook` was subscribed by an automation platform. */
  kind: z.enum(['webhook', 'rest_hook']),
  eventTypes: z.array(z.enum(KEY_EVENT_TYPES)),
  /** False once the receiver has answered 410. */
  active: z.boolean(),
  createdAt: instant,
});
export type Webhook = z.infer<typeof webhook>;

export const DELIVERY_ERRORS = ['private_address', 'unreachable', 'timed_out'] as const;
export type DeliveryError = (typeof DELIVERY_ERRORS)[number];

export const webhookDelivery = z.object({
  /** The `webhook-id` header. */
  id,
  type: z.string(),
  status: z.enum(['pending', 'delivered', 'failed']),
  attempts: z.number(),
  /** Of the last attempt: the receiver's HTTP status, or why there was none. */
  responseStatus: z.number().nullable(),
  error: z.enum(DELIVERY_ERRORS).nullable(),
  nextAttemptAt: instant.nullable(),
  createdAt: instant,
});
export type WebhookDelivery = z.infer<typeof webhookDelivery>;

export const listWebhooks = defineCall({
  method: 'GET',
  path: '/webhooks',
  summary: 'Your webhook endpoints and REST hooks',
  access,
  input: nothing,
  output: pageOf(
    webhook.extend({
      failing: z.boolean().describe('Its latest delivery was tried and has not arrived.'),
    }),
  ),
});

export const createWebhook = defineCall({
  method: 'POST',
  path: '/webhooks',
  summary: 'Send key events to a URL; the signing secret is in this answer only',
  access,
  input: z.object({ url: webhookUrl, eventTypes }),
  output: webhook.extend({ secret: z.string() }),
});

export const resumeWebhook = defineCall({
  method: 'POST',
  path: '/webhooks/:id/resume',
  summary: 'Switch a disabled endpoint back on',
  access,
  input: byId,
  output: webhook,
});

export const deleteWebhook = defineCall({
  method: 'DELETE',
  path: '/webhooks/:id',
  summary: 'Remove an endpoint and its delivery log',
  access,
  input: byId,
  output: done,
});

export const pingWebhook = defineCall({
  method: 'POST',
  path: '/webhooks/:id/ping',
  summary: 'Send a signed test message now, once',
  access,
  input: byId,
  output: webhookDelivery,
});

export const listWebhookDeliveries = defineCall({
  method: 'GET',
  path: '/webhooks/:id/deliveries',
  summary: 'An endpoint’s delivery log, newest first',
  access,
  input: byId.extend(paging),
  output: pageOf(webhookDelivery),
});

export const subscribeRestHook = defineCall({
  method: 'POST',
  path: '/hooks',
  summary: 'Subscribe an automation platform’s target URL to key events',
  access,
  apiKeys: true,
  input: z.object({ targetUrl: webhookUrl, eventTypes }),
  output: z.object({ id, secret: z.string() }),
});

export const unsubscribeRestHook = defineCall({
  method: 'DELETE',
  path: '/hooks/:id',
  summary: 'End a REST hook',
  access,
  apiKeys: true,
  input: byId,
  output: done,
});

export const listRestHookSamples = defineCall({
  method: 'GET',
  path: '/hooks/samples',
  summary: 'Recent key events, in the shape that hooks receive',
  access,
  apiKeys: true,
  input: z.object({ eventType: z.enum(KEY_EVENT_TYPES).optional() }),
  output: pageOf(keyEventMessage),
});
