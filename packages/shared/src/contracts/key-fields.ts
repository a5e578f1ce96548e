import { z } from 'zod';
import { line, optionalLine, paragraph } from './fields.ts';

export const MAX_TAGS = 20;

/** One set of limits for the key form and for import, so that any key can be exported and read back. */
export const keyFields = {
  label: line(60),
  description: optionalLine(120),
  tags: z.array(line(40)).max(MAX_TAGS),
  hook: optionalLine(20),
  ownerReference: optionalLine(100),
  keyCount: z.number().int().min(1).max(999),
  alarmNote: paragraph(500),
};

export const propertyFields = { name: line(120), address: optionalLine(300) };

/** Everyone who can have properties and keys. */
export const KEY_HOLDER_ROLES = ['host', 'manager', 'staff'] as const;
