import { z } from 'zod';
import {
  hasUnknownPlaceholder,
  MAX_CHASE_TEMPLATE,
  templateContainsLink,
} from '../rules/chase-template.ts';
import { defineCall } from './call.ts';
import { done, id, line, nothing, pageOf, paragraph } from './fields.ts';

export const OFFICE_ROLES = ['manager', 'staff'] as const;
export type OfficeRole = (typeof OFFICE_ROLES)[number];

const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'validation:time');

/** In the office's time zone; the span may cross midnight. Reminders wait for its end. */
export const quietHours = z
  .object({ from: clockTime, to: clockTime })
  .refine(({ from, to }) => from !== to, { error: 'validation:quietHours', path: ['to'] });

export const office = z.object({
  id,
  name: z.string(),
  isPro: z.boolean(),
  /** ISO 3166-1 alpha-2. National phone numbers and imported addresses are read by it. */
  country: z.string().nullable(),
  timezone: z.string(),
  chaseTemplate: z.string(),
  reminderHours: z.number(),
  quietHours: quietHours.nullable(),
});
export type Office = z.infer<typeof office>;

export const officeSettings = z.object({
  name: line(100),
  country: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'validation:invalid')
    .nullable(),
  timezone: line(64),
  chaseTemplate: paragraph(MAX_CHASE_TEMPLATE)
    .min(1, 'validation:required')
    .refine((text) => !templateContainsLink(text), 'validation:noLinks')
    .refine((text) => !hasUnknownPlaceholder(text), 'validation:placeholders'),
  reminderHours: z.number().int().min(1).max(720),
  quietHours: quietHours.nullable(),
});

export const staffMember = z.object({
  id,
  name: z.string(),
  email: z.string(),
  role: z.enum(OFFICE_ROLES),
  /** How many of the office's keys are out in their name. */
  keysHeld: z.number(),
});
export type StaffMember = z.infer<typeof staffMember>;

export const getOffice = defineCall({
  method: 'GET',
  path: '/office',
  summary: 'The office and its settings',
  access: OFFICE_ROLES,
  apiKeys: true,
  input: nothing,
  output: office,
});

export const updateOffice = defineCall({
  method: 'PATCH',
  path: '/office',
  summary: 'Change the office’s settings',
  access: ['manager'],
  input: officeSettings.partial(),
  output: office,
});

export const getOfficeChoices = defineCall({
  method: 'GET',
  path: '/office/choices',
  summary: 'The countries and time zones that an office can be in',
  access: ['manager'],
  input: nothing,
  output: z.object({
    countries: z.array(z.object({ code: z.string(), name: z.string() })),
    timezones: z.array(z.string()),
  }),
});

export const listStaff = defineCall({
  method: 'GET',
  path: '/office/staff',
  summary: 'Everyone who works in the office, by name',
  access: OFFICE_ROLES,
  apiKeys: true,
  input: nothing,
  output: pageOf(staffMember),
});

export const setStaffRole = defineCall({
  method: 'PATCH',
  path: '/office/staff/:id',
  summary: 'Change a colleague’s role. An office always keeps one manager.',
  access: ['manager'],
  input: z.object({ id, role: z.enum(OFFICE_ROLES) }),
  output: done,
});

export const removeStaff = defineCall({
  method: 'DELETE',
  path: '/office/staff/:id',
  summary: 'Remove a colleague. Keys they hold go to `handOverTo`: a colleague’s id, or `office`.',
  access: ['manager'],
  input: z.object({ id, handOverTo: z.union([id, z.literal('office')]).optional() }),
  output: done,
});
