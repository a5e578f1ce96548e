import { z } from 'zod';
import { defineCall } from './call.ts';
import { byId, id, instant, nothing, optionalLine, pageOf } from './fields.ts';
import { KEY_HOLDER_ROLES as access } from './key-fields.ts';

export const MAX_IMPORT_ROWS = 5000;

/** Loose on purpose: a bad value rejects its own row, with a reason, and not the whole call. */
const cell = z.union([z.string().max(33_000), z.number(), z.boolean()]).nullish();

export const importRow = z.object({
  /** The number to use in errors. By default, the row's place in the list, from 1. */
  row: z.number().int().min(1).optional(),
  label: cell,
  property: cell,
  address: cell,
  fobUid: cell,
  description: cell,
  tags: z.union([cell, z.array(z.string().max(33_000)).max(1000)]),
  hook: cell,
  ownerReference: cell,
  keyCount: cell,
  alarmNote: cell,
});
export type ImportRow = z.infer<typeof importRow>;

const rowError = z.object({ row: z.number(), field: z.string(), reason: z.string() });
export type RowError = z.infer<typeof rowError>;

const rowsToImport = z.object({
  rows: z.array(importRow).max(MAX_IMPORT_ROWS, 'validation:importRows'),
  /** For a host who is also in an office: keep these keys out of the office. */
  personal: z.boolean().optional(),
});

export const pastImport = z.object({
  id,
  fileName: z.string().nullable(),
  created: z.number(),
  createdAt: instant,
  undoneAt: instant.nullable(),
});
export type PastImport = z.infer<typeof pastImport>;

export const checkImport = defineCall({
  method: 'POST',
  path: '/import/check',
  summary:
    'What importing these rows would reject, and which of them are keys already. Changes nothing.',
  access,
  apiKeys: true,
  input: rowsToImport,
  output: z.object({
    errors: z.array(rowError),
    /** Rows that match a key you have by label, property and address, and name no other fob. */
    existingRows: z.array(z.number()),
    checkedAt: instant,
  }),
});

export const importKeys = defineCall({
  method: 'POST',
  path: '/import',
  summary: 'Create a key for each valid row that isn’t one already, and the properties they name',
  access,
  apiKeys: true,
  input: rowsToImport.extend({
    fileName: optionalLine(255).optional(),
    /** Also creates the rows that are keys already. Otherwise each is a row error. */
    allowRepeats: z.boolean().optional(),
    /** From a check whose findings you have acted on. Refused if others have added these keys since. */
    checkedAt: instant.optional(),
    /** Adds to an earlier import of yours, so that a file sent in parts is undone as one. */
    importId: id.nullish(),
  }),
  output: z.object({
    /** Null until the import has created a key. */
    importId: id.nullable(),
    created: z.number(),
    propertiesCreated: z.number(),
    /** New properties whose address couldn't be placed on the map. */
    unlocated: z.number(),
    errors: z.array(rowError),
  }),
});

export const listImports = defineCall({
  method: 'GET',
  path: '/imports',
  summary: 'The latest imports, newest first',
  access,
  apiKeys: true,
  input: nothing,
  output: pageOf(pastImport),
});

export const undoImport = defineCall({
  method: 'POST',
  path: '/imports/:id/undo',
  summary: 'Remove what an import created, provided that none of its keys has been used or edited',
  access,
  apiKeys: true,
  input: byId,
  output: z.object({ removed: z.number() }),
});
