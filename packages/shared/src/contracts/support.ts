import { z } from 'zod';
import { defineCall } from './call.ts';
import { done, id, instant, nothing, pageOf, paging, paragraph } from './fields.ts';

export const MESSAGE_LENGTH = 2000;
export const messageBody = paragraph(MESSAGE_LENGTH).min(1, 'validation:required');

export const supportMessage = z.object({
  id,
  author: z.enum(['customer', 'agent']),
  authorName: z.string(),
  body: z.string(),
  createdAt: instant,
});
export type SupportMessage = z.infer<typeof supportMessage>;

export const getSupportLine = defineCall({
  method: 'GET',
  path: '/support/line',
  summary: 'The number to call, at any hour',
  access: 'public',
  input: nothing,
  output: z.object({ phone: z.string() }),
});

export const listMyMessages = defineCall({
  method: 'GET',
  path: '/support/messages',
  summary: 'Your conversation with support, newest first',
  access: 'account',
  input: z.object(paging),
  output: pageOf(supportMessage),
});

export const writeToSupport = defineCall({
  method: 'POST',
  path: '/support/messages',
  summary: 'Write to support; the reply comes in the conversation and by email',
  access: 'account',
  input: z.object({ body: messageBody }),
  output: supportMessage,
});

const consent = z.object({ allowed: z.boolean() });

export const getSupportConsent = defineCall({
  method: 'GET',
  path: '/support/consent',
  summary: 'Whether support may let your collectors in on your behalf',
  access: ['host', 'manager'],
  input: nothing,
  output: consent,
});

export const setSupportConsent = defineCall({
  method: 'PUT',
  path: '/support/consent',
  summary: "Allow or forbid that, for your own keys and, as a manager, your office's",
  access: ['host', 'manager'],
  input: consent,
  output: consent,
});

export const THREAD_STATUSES = ['waiting', 'answered', 'closed'] as const;
export type ThreadStatus = (typeof THREAD_STATUSES)[number];

export const supportThread = z.object({
  id,
  name: z.string(),
  email: z.string().nullable(),
  language: z.string(),
  /** Set when a collector wrote from their pass. */
  codeId: id.nullable(),
  bookingId: id.nullable(),
  status: z.enum(THREAD_STATUSES),
  preview: z.string(),
  updatedAt: instant,
});
export type SupportThread = z.infer<typeof supportThread>;

export const listThreads = defineCall({
  method: 'GET',
  path: '/support/threads',
  summary: 'The inbox, latest first',
  access: ['support'],
  input: z.object({ status: z.enum(THREAD_STATUSES).default('waiting'), ...paging }),
  output: pageOf(supportThread),
});

export const listThreadMessages = defineCall({
  method: 'GET',
  path: '/support/threads/:id/messages',
  summary: 'One conversation, newest first',
  access: ['support'],
  input: z.object({ id, ...paging }),
  output: pageOf(supportMessage),
});

export const replyToThread = defineCall({
  method: 'POST',
  path: '/support/threads/:id/messages',
  summary: 'Reply in the conversation and by email',
  access: ['support'],
  input: z.object({ id, body: messageBody }),
  output: supportMessage,
});

export const closeThread = defineCall({
  method: 'POST',
  path: '/support/threads/:id/close',
  summary: 'Close a conversation; a new message opens it again',
  access: ['support'],
  input: z.object({ id }),
  output: done,
});
