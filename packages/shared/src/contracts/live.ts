import { z } from 'zod';
import { defineCall } from './call.ts';
import { id, instant } from './fields.ts';

export const notice = z.object({
  id,
  /** Rises with each notice; the stream resumes from it. */
  sequence: z.number(),
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  /** The app route that the notice opens. */
  link: z.string().nullable(),
  createdAt: instant,
});
export type Notice = z.infer<typeof notice>;

/** Each server-sent event's data. `change` means that cached answers may be out of date. */
export const liveMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready'), sequence: z.number() }),
  z.object({ type: z.literal('change') }),
  z.object({ type: z.literal('notice'), notice }),
]);
export type LiveMessage = z.infer<typeof liveMessage>;

export const openLiveStream = defineCall({
  method: 'GET',
  path: '/live',
  summary: 'Server-sent events: changes, and notices including those missed since `after`',
  access: 'account',
  input: z.object({ after: z.coerce.number<number>().int().min(0).optional() }),
  output: liveMessage,
});
