import { z } from 'zod';
import { user } from './auth.ts';
import { defineCall } from './call.ts';
import { byId, done, email, id, instant, line, nothing, pageOf, sixDigits } from './fields.ts';
import { LANGUAGES } from './vocabulary.ts';

export const updateProfile = defineCall({
  method: 'PATCH',
  path: '/me',
  summary: 'Change your name, phone number or the language of your messages',
  access: 'account',
  input: z.object({
    name: line(80).optional(),
    phone: line(30).nullable().optional(),
    language: z.enum(LANGUAGES).optional(),
  }),
  output: user,
});

export const requestEmailChange = defineCall({
  method: 'POST',
  path: '/me/email/request',
  summary: 'Send a confirmation code to a new email address',
  access: 'account',
  input: z.object({ email }),
  output: done,
});

export const confirmEmailChange = defineCall({
  method: 'POST',
  path: '/me/email/confirm',
  summary: 'Move the account to the address that received the code',
  access: 'account',
  input: z.object({ email, code: sixDigits }),
  output: user,
});

export const device = z.object({
  id,
  /** Such as "Chrome, macOS". Null where the client didn't say. */
  name: z.string().nullable(),
  isCurrent: z.boolean(),
  createdAt: instant,
  lastSeenAt: instant,
});
export type Device = z.infer<typeof device>;

export const listDevices = defineCall({
  method: 'GET',
  path: '/me/sessions',
  summary: 'Where you are signed in',
  access: 'account',
  input: nothing,
  output: pageOf(device),
});

export const signOutDevice = defineCall({
  method: 'DELETE',
  path: '/me/sessions/:id',
  summary: 'End one of your sessions',
  access: 'account',
  input: byId,
  output: done,
});

export const signOutOtherDevices = defineCall({
  method: 'DELETE',
  path: '/me/sessions',
  summary: 'End every session but this one',
  access: 'account',
  input: nothing,
  output: done,
});

export const exportMyData = defineCall({
  method: 'GET',
  path: '/me/export',
  summary: 'Everything held about you, without credentials or alarm notes',
  access: 'account',
  input: nothing,
  output: z.object({
    exportedAt: instant,
    profile: user,
    records: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))),
  }),
});

export const DELETION_BLOCKS = [
  'live_booking',
  'held_key',
  'last_manager',
  'unpaid_charge',
] as const;
export type DeletionBlock = (typeof DELETION_BLOCKS)[number];

export const checkDeletion = defineCall({
  method: 'GET',
  path: '/me/deletion',
  summary: 'What stands in the way of deleting your account',
  access: 'account',
  input: nothing,
  output: z.object({
    blocks: z.array(z.object({ code: z.enum(DELETION_BLOCKS), reason: z.string() })),
    /** True for an office's only member, whose office goes with them. */
    closesOffice: z.boolean(),
  }),
});

export const deleteAccount = defineCall({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete your account and personal data',
  access: 'account',
  input: nothing,
  output: done,
});

export const checklist = z.object({
  isDismissed: z.boolean(),
  propertyId: id.nullable(),
  keyId: id.nullable(),
  hasBooking: z.boolean(),
  hasFob: z.boolean(),
  hasMovedKey: z.boolean(),
});
export type Checklist = z.infer<typeof checklist>;

export const getChecklist = defineCall({
  method: 'GET',
  path: '/me/checklist',
  summary: 'How far you have come with the first steps',
  access: 'account',
  input: nothing,
  output: checklist,
});

export const dismissChecklist = defineCall({
  method: 'POST',
  path: '/me/checklist/dismiss',
  summary: 'Hide the first steps',
  access: 'account',
  input: nothing,
  output: done,
});
