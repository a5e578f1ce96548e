import { z } from 'zod';
import { id, instant } from './fields.ts';

/** How one email or SMS fared. */
export const delivery = z.object({
  id,
  aboutId: id.nullable(),
  channel: z.enum(['email', 'sms']),
  to: z.string(),
  status: z.enum(['waiting', 'sent', 'held', 'failed', 'expired']),
  /** Why it has not been sent. */
  reason: z.string().nullable(),
  createdAt: instant,
});
export type Delivery = z.infer<typeof delivery>;
