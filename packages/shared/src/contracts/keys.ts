import { z } from 'zod';
import { fobUid } from '../rules/fob-uid.ts';
import { defineCall } from './call.ts';
import {
  byId,
  done,
  id,
  instant,
  line,
  optionalLine,
  pageOf,
  paging,
  queryFlag,
} from './fields.ts';
import { KEY_HOLDER_ROLES as access, keyFields } from './key-fields.ts';
import { HOLDER_TYPES, KEY_STATUSES } from './vocabulary.ts';

export const key = z.object({
  id,
  propertyId: id,
  propertyName: z.string(),
  propertyAddress: z.string(),
  /** Null for a personal key. */
  orgId: id.nullable(),
  label: z.string(),
  /** What the bunch looks like; the one thing about a key that a shop sees. */
  description: z.string(),
  tags: z.array(z.string()),
  hook: z.string().nullable(),
  fobUid: z.string().nullable(),
  fobKind: z.enum(['branded', 'standard']).nullable(),
  status: z.enum(KEY_STATUSES),
  holderType: z.enum(HOLDER_TYPES).nullable(),
  holderId: id.nullable(),
  holderName: z.string().nullable(),
  dueAt: instant.nullable(),
  movedAt: instant.nullable(),
  remindersSent: z.number(),
  /** Set once three reminders have gone unanswered. */
  flaggedAt: instant.nullable(),
  /** The alarm note itself comes only from its own call. */
  proFields: z.object({
    ownerReference: z.string().nullable(),
    keyCount: z.number().nullable(),
    hasAlarmNote: z.boolean(),
  }),
  createdAt: instant,
});
export type Key = z.infer<typeof key>;

export const KEY_SORTS = ['due', 'label', 'moved'] as const;
export type KeySort = (typeof KEY_SORTS)[number];

export const keyFilters = z.object({
  /** Every word must be in the label, tags, hook, holder, owner reference, fob UID or property. */
  q: optionalLine(100).optional(),
  status: z.enum(KEY_STATUSES).optional(),
  overdue: queryFlag.optional(),
  hasFob: queryFlag.optional(),
  propertyId: id.optional(),
  holderId: id.optional(),
  tag: line(40).optional(),
  /** `due` (the default) puts the longest overdue first, and keys with no due time last by label. */
  sort: z.enum(KEY_SORTS).optional(),
});
export type KeyFilters = z.infer<typeof keyFilters>;

const editable = z.object({
  label: keyFields.label,
  propertyId: z.uuid('validation:required'),
  description: keyFields.description.optional(),
  tags: keyFields.tags.optional(),
  hook: keyFields.hook.nullish(),
  /** For members of a Pro office. A field left out stays as it is; null or `''` clears it. */
  proFields: z
    .object({
      ownerReference: keyFields.ownerReference.nullish(),
      keyCount: keyFields.keyCount.nullish(),
      alarmNote: keyFields.alarmNote.nullish(),
    })
    .optional(),
});

export const listKeys = defineCall({
  method: 'GET',
  path: '/keys',
  summary: 'Search, filter and sort keys',
  access,
  apiKeys: true,
  input: keyFilters.extend(paging),
  output: pageOf(key),
});

export const getKey = defineCall({
  method: 'GET',
  path: '/keys/:id',
  summary: 'One key',
  access,
  apiKeys: true,
  input: byId,
  output: key,
});

export const createKey = defineCall({
  method: 'POST',
  path: '/keys',
  summary: 'Add a key. It is the office’s or personal like its property, unless `personal` says.',
  access,
  apiKeys: true,
  input: editable.extend({
    fobUid: fobUid.nullish(),
    /** Where this differs from the property, the key goes to a copy of it on the other side. */
    personal: z.boolean().optional(),
  }),
  output: key,
});

export const updateKey = defineCall({
  method: 'PATCH',
  path: '/keys/:id',
  summary: 'Change a key',
  access,
  apiKeys: true,
  input: editable.partial().extend({
    id,
    /** Moves a key that is at rest between you and the office. Taking the office's needs a manager. */
    personal: z.boolean().optional(),
  }),
  output: key,
});

export const deleteKey = defineCall({
  method: 'DELETE',
  path: '/keys/:id',
  summary: 'Delete a key that has no live booking; its log stays. An office’s key needs a manager.',
  access,
  apiKeys: true,
  input: byId,
  output: done,
});

export const revealAlarmNote = defineCall({
  method: 'POST',
  path: '/keys/:id/alarm-note/reveal',
  summary: 'Read the alarm note, which is written in the key’s log',
  access,
  input: byId,
  output: z.object({ alarmNote: z.string() }),
});

export const MAX_BULK_KEYS = 200;

export const tagKeys = defineCall({
  method: 'POST',
  path: '/key-tags',
  summary: 'Add one tag to many keys, or with `remove` take it off',
  access,
  apiKeys: true,
  input: z.object({
    keyIds: z.array(id).min(1).max(MAX_BULK_KEYS),
    tag: line(40),
    remove: z.boolean().optional(),
  }),
  output: z.object({ changed: z.number() }),
});
