import { z } from 'zod';
import { session } from './auth.ts';
import { defineCall } from './call.ts';
import { done, instant, line, nothing, pageOf } from './fields.ts';

const provider = z.string().regex(/^[a-z0-9-]{1,40}$/);

export const loginProvider = z.object({
  id: z.string(),
  name: z.string(),
  /** May be a path on this server. */
  authorizationUrl: z.string(),
  clientId: z.string(),
  scopes: z.array(z.string()),
});
export type LoginProvider = z.infer<typeof loginProvider>;

const grant = z.object({
  provider,
  code: line(4096),
  /** The PKCE code verifier (RFC 7636). */
  verifier: z.string().regex(/^[\w.~-]{43,128}$/),
  /** As given to the provider. The web app's `/auth/callback` by default. */
  redirectUri: line(300).optional(),
});
export type PlatformGrant = z.infer<typeof grant>;

export const platformLink = z.object({
  provider: z.string(),
  email: z.string().nullable(),
  createdAt: instant,
});

export const listLoginProviders = defineCall({
  method: 'GET',
  path: '/auth/providers',
  summary: 'The rental platforms that people can sign in with',
  access: 'public',
  input: nothing,
  output: pageOf(loginProvider),
});

export const signInWithPlatform = defineCall({
  method: 'POST',
  path: '/auth/platform',
  summary: 'Exchange a platform’s authorization code for a session',
  access: 'public',
  input: grant,
  output: session,
});

export const listPlatformLinks = defineCall({
  method: 'GET',
  path: '/me/platforms',
  summary: 'The platform accounts that can sign in as you',
  access: 'account',
  input: nothing,
  output: pageOf(platformLink),
});

export const linkPlatform = defineCall({
  method: 'POST',
  path: '/me/platforms',
  summary: 'Let a platform account sign in as you',
  access: 'account',
  input: grant,
  output: platformLink,
});

export const unlinkPlatform = defineCall({
  method: 'DELETE',
  path: '/me/platforms/:provider',
  summary: 'Stop a platform account from signing in as you',
  access: 'account',
  input: z.object({ provider }),
  output: done,
});
