import { z } from 'zod';
import { defineCall } from './call.ts';
import { byId, done, id, nothing, optionalLine, pageOf, paging, queryFlag } from './fields.ts';
import { store } from './stores.ts';
import { STORE_STATUSES } from './vocabulary.ts';

export const listAllStores = defineCall({
  method: 'GET',
  path: '/admin/stores',
  summary: 'Every store, by name',
  access: ['admin'],
  input: z.object({
    ...paging,
    q: optionalLine(100).optional(),
    status: z.enum(STORE_STATUSES).optional(),
    nearlyFull: queryFlag.default(false),
  }),
  output: pageOf(store),
});

export const countryOccupancy = z.object({
  country: z.string(),
  stores: z.number(),
  nearlyFull: z.number(),
  capacity: z.number(),
  used: z.number(),
});
export type CountryOccupancy = z.infer<typeof countryOccupancy>;

export const getOccupancy = defineCall({
  method: 'GET',
  path: '/admin/occupancy',
  summary: 'Spots in use by country, fullest first, leaving out closed stores',
  access: ['admin'],
  input: nothing,
  output: pageOf(countryOccupancy),
});

export const STORE_COLUMNS = [
  'name',
  'kind',
  'address',
  'country',
  'lat',
  'lng',
  'capacity',
  'hours',
  'accessNotes',
  'partnerEmail',
] as const;
export type StoreColumn = (typeof STORE_COLUMNS)[number];
export const MOST_IMPORTED_STORES = 1000;

export const importStores = defineCall({
  method: 'POST',
  path: '/admin/stores/import',
  summary: 'Open stores from spreadsheet rows, in which every cell is text',
  access: ['admin'],
  input: z.object({
    rows: z
      .array(
        z.object({
          row: z.number().int().min(1).max(10_000_000),
          values: z.partialRecord(z.enum(STORE_COLUMNS), z.string().max(2000)),
        }),
      )
      .min(1)
      .max(MOST_IMPORTED_STORES),
    /** Only say what would happen. */
    preview: z.boolean().default(false),
  }),
  output: z.object({
    created: z.number(),
    errors: z.array(z.object({ row: z.number(), reason: z.string() })),
  }),
});

export const TEAM_ROLES = ['support', 'admin'] as const;

export const person = z.object({ id, name: z.string(), email: z.string() });
export type Person = z.infer<typeof person>;

export const listPartners = defineCall({
  method: 'GET',
  path: '/stores/:id/partners',
  summary: 'Who works a store’s counter',
  access: ['admin'],
  input: byId,
  output: pageOf(person),
});

export const removePartner = defineCall({
  method: 'DELETE',
  path: '/stores/:id/partners/:userId',
  summary: 'Take someone off a store’s counter',
  access: ['admin'],
  input: z.object({ id, userId: id }),
  output: done,
});

export const listTeam = defineCall({
  method: 'GET',
  path: '/admin/team/:role',
  summary: 'The operator’s support agents or admins',
  access: ['admin'],
  input: z.object({ role: z.enum(TEAM_ROLES) }),
  output: pageOf(person),
});

export const removeFromTeam = defineCall({
  method: 'DELETE',
  path: '/admin/team/:role/:userId',
  summary: 'Take the support or admin role from someone else',
  access: ['admin'],
  input: z.object({ role: z.enum(TEAM_ROLES), userId: id }),
  output: done,
});
