import { z } from 'zod';
import { defineCall } from './call.ts';
import { id, instant, line, pageOf, paging } from './fields.ts';
import { KEY_HOLDER_ROLES as access } from './key-fields.ts';
import { ACTOR_TYPES, KEY_EVENT_TYPES } from './vocabulary.ts';

/** Names are as they were at the time. */
export const keyEvent = z.object({
  id,
  keyId: id,
  keyLabel: z.string(),
  /** Unlike the other names, as it is now. Null once the key is deleted. */
  propertyName: z.string().nullable(),
  bookingId: id.nullable(),
  type: z.enum(KEY_EVENT_TYPES),
  actorType: z.enum(ACTOR_TYPES),
  actorId: id.nullable(),
  actorName: z.string(),
  /** The other side: who took or gave back the key, or the store. */
  partyId: id.nullable(),
  partyName: z.string().nullable(),
  at: instant,
  note: z.string().nullable(),
});
export type KeyEvent = z.infer<typeof keyEvent>;

export const eventFilters = z.object({
  keyId: id.optional(),
  bookingId: id.optional(),
  /** A colleague, contact or store, on either side of the event. */
  personId: id.optional(),
  type: z.enum(KEY_EVENT_TYPES).optional(),
  /** From this moment, and before `to`. */
  from: instant.optional(),
  to: instant.optional(),
});
export type EventFilters = z.infer<typeof eventFilters>;

export const listEvents = defineCall({
  method: 'GET',
  path: '/events',
  summary: 'Key events, newest first',
  access,
  apiKeys: true,
  input: eventFilters.extend(paging),
  output: pageOf(keyEvent),
});

export const movementDay = z.object({
  date: z.iso.date(),
  /** Booked out or collected. */
  out: z.number(),
  /** Booked in, dropped off or returned. */
  in: z.number(),
  /** Fell due on this day and still not back. */
  overdue: z.number(),
});
export type MovementDay = z.infer<typeof movementDay>;

export const listMovements = defineCall({
  method: 'GET',
  path: '/movements',
  summary: 'Movements and overdue keys on each of the last 14 days, oldest first',
  access,
  apiKeys: true,
  input: z.object({ timezone: line(64).default('UTC') }),
  output: pageOf(movementDay),
});
