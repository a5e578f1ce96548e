import { z } from 'zod';
import { defineCall } from './call.ts';
import { byId, done, id, instant, line, nothing, pageOf } from './fields.ts';

const access = ['host', 'manager'] as const;

export const API_KEY_SCOPES = ['full', 'read'] as const;
export type ApiKeyScope = (typeof API_KEY_SCOPES)[number];

export const apiKey = z.object({
  id,
  name: z.string(),
  scope: z.enum(API_KEY_SCOPES),
  /** The token's last characters, to tell keys apart. */
  hint: z.string(),
  lastUsedAt: instant.nullable(),
  createdAt: instant,
});
export type ApiKey = z.infer<typeof apiKey>;

export const listApiKeys = defineCall({
  method: 'GET',
  path: '/api-keys',
  summary: 'Your API keys, with their last use',
  access,
  input: nothing,
  output: pageOf(apiKey),
});

export const createApiKey = defineCall({
  method: 'POST',
  path: '/api-keys',
  summary: 'Make an API key; its token is in this answer only',
  access,
  input: z.object({ name: line(60), scope: z.enum(API_KEY_SCOPES).default('full') }),
  output: apiKey.extend({ token: z.string() }),
});

export const revokeApiKey = defineCall({
  method: 'DELETE',
  path: '/api-keys/:id',
  summary: 'Revoke an API key, and the REST hooks made with it',
  access,
  input: byId,
  output: done,
});
