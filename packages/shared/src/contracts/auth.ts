import { z } from 'zod';
import { defineCall } from './call.ts';
import { done, email, id, instant, line, nothing, sixDigits } from './fields.ts';
import { LANGUAGES, ROLES } from './vocabulary.ts';

export const user = z.object({
  id,
  email: z.string(),
  phone: z.string().nullable(),
  name: z.string(),
  /** Empty until the person has chosen a mode or accepted an invitation. */
  roles: z.array(z.enum(ROLES)),
  orgId: id.nullable(),
  /** The stores whose counter this person works. */
  storeIds: z.array(id),
  language: z.enum(LANGUAGES),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

export const session = z.object({ token: z.string(), user });
export type Session = z.infer<typeof session>;

export const MODES = ['host', 'office', 'both'] as const;
export type Mode = (typeof MODES)[number];

/** Undefined for someone who only works a counter or for the operator. */
export function modeOf({ roles, orgId }: User): Mode | undefined {
  if (roles.includes('host')) return orgId ? 'both' : 'host';
  return orgId ? 'office' : undefined;
}

export const requestSignInCode = defineCall({
  method: 'POST',
  path: '/auth/otp/request',
  summary: 'Email a one-time sign-in code',
  access: 'public',
  input: z.object({ email }),
  output: done.extend({
    /** Only in local mode on loopback: the code that always works. */
    localCode: z.string().optional(),
  }),
});

export const verifySignInCode = defineCall({
  method: 'POST',
  path: '/auth/otp/verify',
  summary: 'Exchange the emailed code for a session, creating the account if it is new',
  access: 'public',
  input: z.object({ email, code: sixDigits }),
  output: session,
});

export const signOut = defineCall({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End this session',
  access: 'account',
  input: nothing,
  output: done,
});

export const getMe = defineCall({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in person',
  access: 'account',
  apiKeys: true,
  input: nothing,
  output: user,
});

export const chooseMode = defineCall({
  method: 'POST',
  path: '/me/mode',
  summary: 'Work as a host, as an office, or as both',
  access: 'account',
  input: z.object({
    mode: z.enum(MODES),
    name: line(80).optional(),
    // What a new office is called, and where it is.
    officeName: line(80).optional(),
    country: z
      .string()
      .regex(/^[A-Z]{2}$/)
      .optional(),
    timezone: z.string().max(64).optional(),
  }),
  output: user,
});
