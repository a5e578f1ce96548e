import { z } from 'zod';
import { defineCall } from './call.ts';
import { done, id, instant, optionalLine, pageOf } from './fields.ts';

export const REPLY_KINDS = ['returned', 'more_time'] as const;
export type ReplyKind = (typeof REPLY_KINDS)[number];

export const EXTRA_DAYS = [1, 3, 7] as const;
export const MAX_REPLY_NOTE = 200;

/** The form on the page that a chase SMS links to. */
export const replyForm = z
  .object({
    /** The button pressed: the key is back, or how many more days are wanted. */
    answer: z.union([z.literal('returned'), z.coerce.number().pipe(z.literal(EXTRA_DAYS))]),
    note: optionalLine(MAX_REPLY_NOTE).default(''),
  })
  .transform(({ answer, note }) =>
    answer === 'returned'
      ? { kind: answer, days: 0, note }
      : { kind: 'more_time' as const, days: answer, note },
  );
export type ReplyForm = z.output<typeof replyForm>;

export const contactReply = z.object({
  id,
  keyId: id,
  keyLabel: z.string(),
  propertyName: z.string(),
  contactName: z.string(),
  kind: z.enum(REPLY_KINDS),
  /** The due time asked for, with `more_time`. */
  requestedDueAt: instant.nullable(),
  note: z.string(),
  repliedAt: instant,
});
export type ContactReply = z.infer<typeof contactReply>;

export const listContactReplies = defineCall({
  method: 'GET',
  path: '/contact-replies',
  summary: 'Replies to chase messages that wait for a manager, oldest first',
  access: ['manager'],
  input: z.object({ keyId: id.optional() }),
  output: pageOf(contactReply),
});

export const decideContactReply = defineCall({
  method: 'POST',
  path: '/contact-replies/:id/decision',
  summary: 'Confirm a reply, which books the key in or moves its due time, or decline it',
  access: ['manager'],
  input: z.object({ id, confirm: z.boolean() }),
  output: done,
});
