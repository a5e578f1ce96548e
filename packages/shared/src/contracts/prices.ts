import { z } from 'zod';
import { defineCall } from './call.ts';
import { nothing, pageOf } from './fields.ts';

/** In whole minor units: pence, cents, or yen. */
export const price = z.object({ currency: z.string(), weekly: z.number(), single: z.number() });
export type Price = z.infer<typeof price>;

export const listedPrice = price.extend({
  /** The operator has not set this currency yet, so the built-in starting price applies. */
  isDefault: z.boolean(),
});
export type ListedPrice = z.infer<typeof listedPrice>;

const minorUnits = z.number().int().min(1).max(1_000_000_000);
const letterCode = (length: number) =>
  z
    .string()
    .trim()
    .toUpperCase()
    .length(length)
    .regex(/^[A-Z]+$/);

export const getCountryPrice = defineCall({
  method: 'GET',
  path: '/prices/:country',
  summary: 'What the plans cost at stores in a country, in its currency',
  access: 'public',
  apiKeys: true,
  input: z.object({ country: letterCode(2) }),
  output: price,
});

export const listPrices = defineCall({
  method: 'GET',
  path: '/admin/prices',
  summary: 'The price list',
  access: ['admin'],
  input: nothing,
  output: pageOf(listedPrice),
});

export const setPrice = defineCall({
  method: 'PUT',
  path: '/admin/prices/:currency',
  summary: 'Set both plans’ prices in one currency',
  access: ['admin'],
  input: z.object({ currency: letterCode(3), weekly: minorUnits, single: minorUnits }),
  output: listedPrice,
});
