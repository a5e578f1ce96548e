import { z } from 'zod';
import { defineCall } from './call.ts';
import { keyEvent } from './events.ts';
import { nothing } from './fields.ts';
import { KEY_HOLDER_ROLES } from './key-fields.ts';
import { key } from './keys.ts';
import { KEY_STATUSES } from './vocabulary.ts';

/** Counting stops here, so that a neglected office does not make its Home slow. */
export const MAX_OVERDUE_COUNT = 1000;

export const keyCounts = z.record(z.enum([...KEY_STATUSES, 'overdue']), z.number());
export type KeyCounts = z.infer<typeof keyCounts>;

export const home = z.object({
  counts: keyCounts,
  hasProperties: z.boolean(),
  /** The first few keys of each status: by due time, then by label. */
  keys: z.array(key),
  events: z.array(keyEvent),
});
export type Home = z.infer<typeof home>;

export const getHome = defineCall({
  method: 'GET',
  path: '/home',
  summary: 'Key counts by status, the first keys of each status, and recent events',
  access: KEY_HOLDER_ROLES,
  apiKeys: true,
  input: nothing,
  output: home,
});

export const getKeyCounts = defineCall({
  method: 'GET',
  path: '/key-counts',
  summary: `How many keys have each status, and how many are overdue (up to ${MAX_OVERDUE_COUNT})`,
  access: KEY_HOLDER_ROLES,
  apiKeys: true,
  input: nothing,
  output: keyCounts,
});
