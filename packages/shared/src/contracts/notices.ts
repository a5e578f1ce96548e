import { z } from 'zod';
import { defineCall } from './call.ts';
import { done, nothing, pageOf, paging } from './fields.ts';
import { notice } from './live.ts';

/**
 * What a person can switch off. Anything not listed, such as a guest turned away or a plan that is
 * ending, always arrives.
 */
export const NOTICE_TOPICS = ['dropOffs', 'collections', 'returns'] as const;
export type NoticeTopic = (typeof NOTICE_TOPICS)[number];

export const NOTICE_CHANNELS = ['push', 'email'] as const;

export const listNotices = defineCall({
  method: 'GET',
  path: '/notices',
  summary: 'Your notices, newest first',
  access: 'account',
  input: z.object(paging),
  output: pageOf(notice.extend({ isRead: z.boolean() })),
});

export const countUnreadNotices = defineCall({
  method: 'GET',
  path: '/notices/unread',
  summary: 'How many notices you haven’t seen, up to 100',
  access: 'account',
  input: nothing,
  output: z.object({ count: z.number() }),
});

export const markNoticesRead = defineCall({
  method: 'POST',
  path: '/notices/read',
  summary: 'Mark your notices as seen, up to a sequence number',
  access: 'account',
  input: z.object({ upTo: z.int().min(0) }),
  output: done,
});

const preferences = z.object({
  topics: z.array(
    z.object({ topic: z.enum(NOTICE_TOPICS), push: z.boolean(), email: z.boolean() }),
  ),
});

export const getNoticePreferences = defineCall({
  method: 'GET',
  path: '/me/notice-preferences',
  summary: 'Which notices reach you, and how',
  access: 'account',
  input: nothing,
  output: preferences,
});

export const setNoticePreference = defineCall({
  method: 'PUT',
  path: '/me/notice-preferences/:topic',
  summary: 'Switch one topic on or off for push or email',
  access: 'account',
  input: z.object({
    topic: z.enum(NOTICE_TOPICS),
    channel: z.enum(NOTICE_CHANNELS),
    isOn: z.boolean(),
  }),
  output: preferences,
});
