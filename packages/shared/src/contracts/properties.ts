import { z } from 'zod';
import { defineCall } from './call.ts';
import {
  byId,
  done,
  id,
  instant,
  latitude,
  longitude,
  optionalLine,
  pageOf,
  paging,
  paragraph,
} from './fields.ts';
import { KEY_HOLDER_ROLES as access, propertyFields } from './key-fields.ts';
import { PRECISIONS } from './vocabulary.ts';

export const property = z.object({
  id,
  ownerId: id,
  /** Null for a personal property. */
  orgId: id.nullable(),
  name: z.string(),
  address: z.string(),
  notes: z.string(),
  /** These four are null while the address can't be located. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  timezone: z.string().nullable(),
  precision: z.enum(PRECISIONS).nullable(),
  keyCount: z.number(),
  createdAt: instant,
});
export type Property = z.infer<typeof property>;

const editable = z.object({
  ...propertyFields,
  notes: paragraph(2000).optional(),
  /** Without a point, the server locates the address. */
  lat: latitude.optional(),
  lng: longitude.optional(),
  /** How closely the given point is known; `exact` by default. */
  precision: z.enum(PRECISIONS).optional(),
});

const isWholePoint = ({ lat, lng }: { lat?: number; lng?: number }) =>
  (lat === undefined) === (lng === undefined);
const HALF_A_POINT = { error: 'validation:required', path: ['lng'] };

export const listProperties = defineCall({
  method: 'GET',
  path: '/properties',
  summary: 'Properties by name; `q` searches name and address',
  access,
  apiKeys: true,
  input: z.object({ q: optionalLine(100).optional(), ...paging }),
  output: pageOf(property),
});

export const getProperty = defineCall({
  method: 'GET',
  path: '/properties/:id',
  summary: 'One property',
  access,
  apiKeys: true,
  input: byId,
  output: property,
});

export const createProperty = defineCall({
  method: 'POST',
  path: '/properties',
  summary: 'Add a property. A member’s property belongs to the office unless `personal`.',
  access,
  apiKeys: true,
  input: editable.extend({ personal: z.boolean().optional() }).refine(isWholePoint, HALF_A_POINT),
  output: property,
});

export const updateProperty = defineCall({
  method: 'PATCH',
  path: '/properties/:id',
  summary: 'Change a property',
  access,
  apiKeys: true,
  input: editable.partial().extend({ id }).refine(isWholePoint, HALF_A_POINT),
  output: property,
});

export const deleteProperty = defineCall({
  method: 'DELETE',
  path: '/properties/:id',
  summary: 'Delete a property that has no keys. An office’s property needs a manager.',
  access,
  apiKeys: true,
  input: byId,
  output: done,
});
