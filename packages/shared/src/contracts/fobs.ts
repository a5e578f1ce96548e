import { z } from 'zod';
import { TAP_INTENTS, TAP_OUTCOMES } from '../rules/custody.ts';
import { fobUid } from '../rules/fob-uid.ts';
import { defineCall } from './call.ts';
import { byId, id, instant, line, optionalLine } from './fields.ts';
import { KEY_HOLDER_ROLES } from './key-fields.ts';
import { HOLDER_TYPES, KEY_STATUSES } from './vocabulary.ts';

export const FOB_KINDS = ['branded', 'standard'] as const;
export type FobKind = (typeof FOB_KINDS)[number];

export const MAX_BULK_KEYS = 500;
export const FOB_MAP_SHARDS = 64;

/** A key without its Pro fields: what a tap needs, and all that the fob map keeps on a phone. */
export const fobKey = z.object({
  id,
  propertyId: id,
  propertyName: z.string(),
  orgId: id.nullable(),
  label: z.string(),
  tags: z.array(z.string()),
  hook: z.string().nullable(),
  fobUid: z.string().nullable(),
  status: z.enum(KEY_STATUSES),
  holderType: z.enum(HOLDER_TYPES).nullable(),
  holderId: id.nullable(),
  holderName: z.string().nullable(),
  dueAt: instant.nullable(),
  movedAt: instant.nullable(),
});
export type FobKey = z.infer<typeof fobKey>;

export const tapAnswer = fobKey.extend({
  tap: z.object({
    outcome: z.enum(TAP_OUTCOMES),
    at: instant,
    previousHolderName: z.string().nullable(),
  }),
});
export type TapAnswer = z.infer<typeof tapAnswer>;

const note = optionalLine(300).nullish();
const keyIds = z.array(id).min(1).max(MAX_BULK_KEYS);

const tapFields = {
  id,
  /** Chosen by the sender. Repeating it changes nothing and gives the first answer. */
  tapId: line(100).nullish(),
  /** When it happened, if not now. */
  at: instant.nullish(),
};

export const toggleKey = defineCall({
  method: 'POST',
  path: '/keys/:id/toggle',
  summary: 'A fob tap: book the key out to the caller, or in',
  access: KEY_HOLDER_ROLES,
  apiKeys: true,
  input: z.object({ ...tapFields, intent: z.enum(TAP_INTENTS).nullish() }),
  output: tapAnswer,
});

export const logOutKey = defineCall({
  method: 'POST',
  path: '/keys/:id/log-out',
  summary: 'Log an office key out to a contact, who is chased once it is overdue',
  access: ['manager', 'staff'],
  apiKeys: true,
  input: z.object({ ...tapFields, contactId: id, dueAt: instant, note }),
  output: tapAnswer,
});

export const moveKeys = defineCall({
  method: 'POST',
  path: '/key-moves',
  summary: 'Book many keys in, out to the caller, or out to one contact',
  access: KEY_HOLDER_ROLES,
  apiKeys: true,
  input: z
    .object({
      keyIds,
      intent: z.enum(TAP_INTENTS),
      contactId: id.optional(),
      dueAt: instant.optional(),
      note,
    })
    .refine(({ intent, contactId, dueAt }) => intent === 'out' || !(contactId ?? dueAt), {
      error: 'validation:invalid',
      path: ['intent'],
    }),
  output: z.object({
    moved: z.number(),
    /** Keys that stayed where they were. The others still move. */
    refused: z.array(z.object({ keyId: id, code: z.string(), reason: z.string() })),
  }),
});

export const changeDueTime = defineCall({
  method: 'POST',
  path: '/keys/:id/due',
  summary: 'Give a key that is out a new due time, which restarts its reminders',
  access: KEY_HOLDER_ROLES,
  apiKeys: true,
  input: z.object({ id, dueAt: instant }),
  output: fobKey,
});

export const markKeyLost = defineCall({
  method: 'POST',
  path: '/keys/:id/lost',
  summary: 'Record a key as lost',
  access: KEY_HOLDER_ROLES,
  apiKeys: true,
  input: z.object({ id, note }),
  output: fobKey,
});

export const markKeyFound = defineCall({
  method: 'POST',
  path: '/keys/:id/found',
  summary: 'Record that a lost key is back in the office',
  access: KEY_HOLDER_ROLES,
  apiKeys: true,
  input: z.object({ id, note }),
  output: fobKey,
});

export const enrolFob = defineCall({
  method: 'PUT',
  path: '/keys/:id/fob',
  summary: 'Put a fob on a key, replacing any that it has',
  access: KEY_HOLDER_ROLES,
  apiKeys: true,
  input: z.object({ id, fobUid, fobKind: z.enum(FOB_KINDS).default('standard') }),
  output: fobKey,
});

export const removeFob = defineCall({
  method: 'DELETE',
  path: '/keys/:id/fob',
  summary: 'Take the fob off a key, so that another key can use it',
  access: KEY_HOLDER_ROLES,
  apiKeys: true,
  input: byId,
  output: fobKey,
});

/** The shard of the fob map that holds a key. The database's `key_shard` is the same sum. */
export const shardOf = (keyId: string): number => parseInt(keyId.slice(0, 2), 16) % FOB_MAP_SHARDS;

export const fobMapShard = z.object({
  index: z.number(),
  /** Empty for a shard that has never held a key. */
  version: z.string(),
  keys: z.array(fobKey),
});
export type FobMapShard = z.infer<typeof fobMapShard>;

export const getFobMap = defineCall({
  method: 'GET',
  path: '/fobs/map',
  summary: 'Every key, for offline taps, in 64 shards. Only shards unlike `versions` are sent.',
  access: KEY_HOLDER_ROLES,
  input: z.object({
    /** The versions held, in shard order, joined by dots. */
    versions: z.string().max(2000).default(''),
  }),
  output: z.object({
    shards: z.array(fobMapShard),
    reminderHours: z.number().nullable(),
    now: instant,
  }),
});

export const MAX_PRINTED_TAGS = 120;

export const getTagSheet = defineCall({
  method: 'GET',
  path: '/fobs/tags',
  summary: 'A printable page of QR tags',
  access: KEY_HOLDER_ROLES,
  input: z.object({
    /** Joined by commas. */
    keyIds: z
      .string()
      .max(MAX_PRINTED_TAGS * 40)
      .transform((text) => text.split(','))
      .pipe(z.array(id).max(MAX_PRINTED_TAGS)),
  }),
  output: z.object({ html: z.string() }),
});
