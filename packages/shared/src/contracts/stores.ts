import { z } from 'zod';
import { defineCall } from './call.ts';
import {
  byId,
  email,
  id,
  latitude,
  line,
  longitude,
  pageOf,
  paging,
  paragraph,
  queryFlag,
  queryNumber,
} from './fields.ts';
import { openingHours, openingState } from './hours.ts';
import { STORE_KINDS, STORE_STATUSES } from './vocabulary.ts';

export const store = z.object({
  id,
  name: z.string(),
  kind: z.enum(STORE_KINDS),
  status: z.enum(STORE_STATUSES),
  address: z.string(),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
  timezone: z.string(),
  hours: openingHours,
  open24h: z.boolean(),
  opening: openingState,
  /** A locker in the open air, as opposed to one inside a shop. */
  outdoors: z.boolean(),
  accessNotes: z.string(),
  capacity: z.number(),
  used: z.number(),
  /** A fictional store, for trying the app. */
  isSample: z.boolean(),
});
export type Store = z.infer<typeof store>;

export const nearbyStore = store.extend({ distanceM: z.number() });
export type NearbyStore = z.infer<typeof nearbyStore>;

export const findStores = defineCall({
  method: 'GET',
  path: '/stores',
  summary: 'Stores nearest to a point first',
  access: 'public',
  apiKeys: true,
  input: z.object({
    lat: queryNumber(latitude),
    lng: queryNumber(longitude),
    withinM: queryNumber(z.number().min(1)).optional(),
    kind: z.enum(STORE_KINDS).optional(),
    open24h: queryFlag.default(false),
    hasSpace: queryFlag.default(false),
    openNow: queryFlag.default(false),
    /** An arrival time. With no offset it is read on each store's own clock. */
    openAt: z.iso
      .datetime({ local: true, offset: true })
      .refine((text) => text >= '1970' && text < '3000', 'validation:date')
      .optional(),
    cursor: z
      .string()
      .regex(/^\d{1,6}$/)
      .optional(),
    limit: paging.limit.default(20),
  }),
  output: pageOf(nearbyStore),
});

export const getStore = defineCall({
  method: 'GET',
  path: '/stores/:id',
  summary: 'One store',
  access: 'public',
  apiKeys: true,
  input: byId,
  output: store,
});

export const storeFields = z.object({
  name: line(80),
  kind: z.enum(STORE_KINDS),
  address: line(300),
  /** An ISO code, or the country's name. */
  country: line(60),
  lat: latitude,
  lng: longitude,
  capacity: z.number().int().min(0).max(100_000),
  open24h: z.boolean(),
  /** Left out, a store that is not `open24h` opens from 09:00 to 18:00 every day. */
  hours: openingHours.optional(),
  /** Left out, it follows from the position. */
  timezone: line(60).optional(),
  outdoors: z.boolean().optional(),
  accessNotes: paragraph(500).optional(),
});

export const newStore = storeFields.extend({
  /** Whoever signs in with this address works the counter. */
  partnerEmail: email.optional(),
});
export type NewStore = z.infer<typeof newStore>;

export const createStore = defineCall({
  method: 'POST',
  path: '/stores',
  summary: 'Open a store',
  access: ['admin'],
  input: newStore.extend({
    /** Requests that this store answers. Each is marked as opened and its maker is told. */
    requestIds: z.array(id).max(500).optional(),
  }),
  output: store,
});

export const updateStore = defineCall({
  method: 'PATCH',
  path: '/stores/:id',
  summary: 'Change, pause, close or reopen a store',
  access: ['admin'],
  input: storeFields.partial().extend({ id, status: z.enum(STORE_STATUSES).optional() }),
  output: store,
});
