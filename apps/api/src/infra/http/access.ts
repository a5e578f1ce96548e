import type { Call } from '@latchway/shared/contracts/call';
import type { Request } from 'express';
import type { Caller } from './caller.ts';

export function mayCall({ access, apiKeys, method }: Call, { credential, roles }: Caller): boolean {
  if (credential.kind === 'api_key' && (!apiKeys || (credential.isReadOnly && method !== 'GET'))) {
    return false;
  }
  if (typeof access === 'string') return credential.kind !== 'device';
  return access.some((role) => roles.includes(role));
}

export const bearerToken = (request: Request): string | undefined =>
  /^Bearer +([\w-]{1,200})$/i.exec(request.headers.authorization ?? '')?.[1];

const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];

export const isLoopbackUrl = (url: string): boolean =>
  LOOPBACK_NAMES.includes(URL.parse(url)?.hostname ?? '');

/** The headers matter too: a foreign page can make the user's own browser call loopback. */
export const isFromThisMachine = ({ socket, headers }: Request): boolean =>
  /^(::1|(::ffff:)?127\.[\d.]+)$/.test(socket.remoteAddress ?? '') &&
  isLoopbackUrl(`http://${headers.host}`) &&
  (headers.origin === undefined ||
    isLoopbackUrl(headers.origin) ||
    // Our own pages send no referrer, so their forms post with a null origin.
    headers['sec-fetch-site'] === 'same-origin');
