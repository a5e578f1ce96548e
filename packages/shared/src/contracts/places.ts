import { z } from 'zod';
import { defineCall } from './call.ts';
import { latitude, line, longitude, pageOf, queryFlag, queryNumber } from './fields.ts';
import { PRECISIONS } from './vocabulary.ts';

export const place = z.object({
  label: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Null far out at sea. */
  country: z.string().nullable(),
  timezone: z.string(),
  precision: z.enum(PRECISIONS),
  /** Under `suggest`, the typed text with its unfinished last name written out. */
  completion: z.string().optional(),
});
export type Place = z.infer<typeof place>;

/** Map links are far longer than addresses. */
export const LONGEST_PLACE_QUERY = 2000;

export const geocode = defineCall({
  method: 'GET',
  path: '/geocode',
  summary: 'Places for an address, postcode, coordinates, Plus Code or map link, best first',
  access: 'public',
  apiKeys: true,
  input: z.object({
    q: line(LONGEST_PLACE_QUERY),
    /** Read the last word as unfinished. */
    suggest: queryFlag.default(false),
    /** Of places that share a name, prefer the one near here. */
    lat: queryNumber(latitude).optional(),
    lng: queryNumber(longitude).optional(),
  }),
  output: pageOf(place),
});
