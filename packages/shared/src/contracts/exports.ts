import { z } from 'zod';
import { defineCall } from './call.ts';
import { eventFilters } from './events.ts';
import { line } from './fields.ts';
import { KEY_HOLDER_ROLES as access } from './key-fields.ts';
import { keyFilters } from './keys.ts';

export const EXPORT_FORMATS = ['xlsx', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const exportOptions = {
  format: z.enum(EXPORT_FORMATS).default('csv'),
  /** Times are written as this zone's clocks show them, with their offset. */
  timezone: line(64).default('UTC'),
};

export const exportedFile = z.object({
  fileName: z.string(),
  mediaType: z.string(),
  rows: z.number(),
  /** The file's bytes. */
  base64: z.string(),
});
export type ExportedFile = z.infer<typeof exportedFile>;

export const exportKeys = defineCall({
  method: 'GET',
  path: '/exports/keys',
  summary: 'The keys that match the filters, as a spreadsheet that can be imported again',
  access,
  apiKeys: true,
  input: keyFilters.extend(exportOptions),
  output: exportedFile,
});

export const exportEvents = defineCall({
  method: 'GET',
  path: '/exports/events',
  summary: 'The key events that match the filters, as a spreadsheet',
  access,
  apiKeys: true,
  input: eventFilters.extend(exportOptions),
  output: exportedFile,
});
