import { z } from 'zod';
import { fobUid } from '../rules/fob-uid.ts';
import { defineCall } from './call.ts';
import { byId, id, instant, nothing, pageOf } from './fields.ts';
import { KEY_STATUSES } from './vocabulary.ts';

export const MAX_COUNTED_KEYS = 20_000;
export const MAX_UNKNOWN_FOBS = 500;

/** A key as it was recorded when the count ended. */
export const stockLine = z.object({
  keyId: id,
  label: z.string(),
  propertyName: z.string(),
  hook: z.string().nullable(),
  status: z.enum(KEY_STATUSES),
  hasFob: z.boolean(),
});
export type StockLine = z.infer<typeof stockLine>;

export const stockTakeSummary = z.object({
  id,
  /** Null once they have left the office. */
  takenBy: z.string().nullable(),
  startedAt: instant,
  finishedAt: instant,
  foundCount: z.number(),
  missingCount: z.number(),
  unexpectedCount: z.number(),
});
export type StockTakeSummary = z.infer<typeof stockTakeSummary>;

export const stockTake = stockTakeSummary.extend({
  /** Recorded as in the office, but not seen. */
  missing: z.array(stockLine),
  /** Seen, but recorded as somewhere else. */
  unexpected: z.array(stockLine),
  /** Fobs that are on none of the office's keys. */
  unknownFobs: z.array(z.string()),
});
export type StockTake = z.infer<typeof stockTake>;

const access = ['manager', 'staff'] as const;

export const finishStockTake = defineCall({
  method: 'POST',
  path: '/stock-takes',
  summary: 'Compare the keys seen in the cabinet with the records. No key is moved.',
  access,
  input: z.object({
    startedAt: instant,
    keyIds: z.array(id).max(MAX_COUNTED_KEYS),
    /** Fobs that the phone could not match to a key. */
    fobUids: z.array(fobUid).max(MAX_UNKNOWN_FOBS).default([]),
  }),
  output: stockTake,
});

export const listStockTakes = defineCall({
  method: 'GET',
  path: '/stock-takes',
  summary: 'The office’s latest 50 stock-takes',
  access,
  apiKeys: true,
  input: nothing,
  output: pageOf(stockTakeSummary),
});

export const getStockTake = defineCall({
  method: 'GET',
  path: '/stock-takes/:id',
  summary: 'What one stock-take found',
  access,
  apiKeys: true,
  input: byId,
  output: stockTake,
});
