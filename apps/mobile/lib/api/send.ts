import {
  pathFields,
  sendsBody,
  type Call,
  type OutputOf,
  type RequestOf,
} from '@latchway/shared/contracts/call';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { reportReachable } from '@/lib/connection';
import { endSession, useSession } from '@/lib/session';
import { currentLanguage } from '@/lib/text';
import { ApiError } from './error';
import { serverUrl } from './server-url';

const TIMEOUT_MS = 20_000;
/** After this long, the same input is taken as a new action rather than a retry. */
const RETRY_WINDOW_MS = 15 * 60_000;

export interface SendOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** For callers that keep their own queue across restarts. */
  idempotencyKey?: string;
  /** A credential other than the session's, such as a locker's. Its 401 leaves the session be. */
  token?: string;
}

interface UnsettledWrite {
  key: string;
  triedAt: number;
  answer?: Promise<unknown>;
}

const http = axios.create({ baseURL: `${serverUrl}/v1`, validateStatus: null });
const unsettledWrites = new Map<string, UnsettledWrite>();

/** Makes one call. Rejects with an `ApiError`. */
export function send<C extends Call>(
  call: C,
  input: RequestOf<C>,
  options: SendOptions = {},
): Promise<OutputOf<C>> {
  const needsKey = call.method !== 'GET' && !options.idempotencyKey;
  return (needsKey ? writeOnce : request)(call, input, options) as Promise<OutputOf<C>>;
}

/**
 * A write keeps its key until the server has settled it, so a double tap, or a retry after a lost
 * answer, creates nothing twice.
 */
function writeOnce(call: Call, input: unknown, options: SendOptions): Promise<unknown> {
  for (const [action, { triedAt }] of unsettledWrites) {
    if (Date.now() - triedAt > RETRY_WINDOW_MS) unsettledWrites.delete(action);
  }
  const action = JSON.stringify([useSession.getState().user?.id, call.method, call.path, input]);
  const write = unsettledWrites.get(action) ?? { key: randomUUID(), triedAt: 0 };
  unsettledWrites.set(action, write);
  write.triedAt = Date.now();
  write.answer ??= request(call, input, { ...options, idempotencyKey: write.key }).then(
    (output) => {
      unsettledWrites.delete(action);
      return output;
    },
    (error: unknown) => {
      if (error instanceof ApiError && error.isUnsettled) write.answer = undefined;
      else unsettledWrites.delete(action);
      throw error;
    },
  );
  return write.answer;
}

async function request(call: Call, input: unknown, options: SendOptions): Promise<unknown> {
  const token = options.token ?? useSession.getState().token;
  const { url, rest } = fillPath(call, input as Record<string, unknown>);
  const response = await http
    .request({
      method: call.method,
      url,
      ...(sendsBody(call) ? { data: rest } : { params: rest }),
      paramsSerializer: { indexes: null },
      timeout: options.timeoutMs ?? TIMEOUT_MS,
      signal: options.signal,
      headers: {
        Authorization: token ? `Bearer ${token}` : undefined,
        'Accept-Language': currentLanguage(),
        'Idempotency-Key': options.idempotencyKey,
      },
    })
    .catch((error: unknown) => {
      if (axios.isCancel(error)) throw error;
      reportReachable(false);
      throw ApiError.noConnection();
    });

  if (response.status < 300 && typeof response.data === 'object') {
    reportReachable(true);
    return response.data;
  }
  const error = ApiError.fromAnswer(response.status, response.data);
  reportReachable(error.status !== 0);
  if (error.status === 401 && token) endSession(token);
  throw error;
}

function fillPath(call: Call, input: Record<string, unknown>) {
  const rest = { ...input };
  let url = call.path;
  for (const field of pathFields(call)) {
    url = url.replace(`:${field}`, encodeURIComponent(String(rest[field])));
    delete rest[field];
  }
  return { url, rest };
}
