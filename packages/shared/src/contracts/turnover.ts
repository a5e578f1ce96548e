import { z } from 'zod';
import { KEY_OWNERS } from './bookings.ts';
import { defineCall } from './call.ts';
import { id, instant, nothing, pageOf } from './fields.ts';

/** Most pressing first. */
export const TURNOVER_KINDS = [
  'codes_stopped',
  'keys_not_in_store',
  'store_closed_at_arrival',
  'reservation_expiring',
] as const;
export type TurnoverKind = (typeof TURNOVER_KINDS)[number];

export const turnoverWarning = z.object({
  kind: z.enum(TURNOVER_KINDS),
  bookingId: id,
  codeId: id.nullable(),
  keyLabel: z.string(),
  storeName: z.string(),
  recipientName: z.string().nullable(),
  /** The arrival, or the end of the reservation, with the store's offset. */
  at: instant,
  timezone: z.string(),
});
export type TurnoverWarning = z.infer<typeof turnoverWarning>;

export const listTurnoverWarnings = defineCall({
  method: 'GET',
  path: '/turnover-warnings',
  summary: 'What could leave a collector without keys in the next day, soonest first',
  access: KEY_OWNERS,
  apiKeys: true,
  input: nothing,
  output: pageOf(turnoverWarning),
});
