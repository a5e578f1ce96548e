import { once } from 'node:events';
import http, {
  type IncomingHttpHeaders,
  type RequestListener,
  type ServerResponse,
} from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { INestApplication } from '@nestjs/common';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { OutboundClient } from '../src/infra/outbound/outbound-client.ts';

export interface Received {
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export type Mock = Awaited<ReturnType<typeof startMock>>;

/** Stands in for a calendar host or a webhook receiver. Set `respond` to change its answer. */
export async function startMock(tls?: { key: string; cert: string }) {
  const listener: RequestListener = async (request, response) => {
    const received = { path: request.url!, headers: request.headers, body: await text(request) };
    mock.received.push(received);
    mock.respond(response, received);
  };
  const server = tls ? https.createServer(tls, listener) : http.createServer(listener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const mock = {
    url: `${tls ? 'https' : 'http'}://127.0.0.1:${(server.address() as AddressInfo).port}`,
    received: [] as Received[],
    connections: 0,
    respond: ((response) => response.end()) as (response: ServerResponse, to: Received) => unknown,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  server.on('connection', () => (mock.connections += 1));
  return mock;
}

const LOOPBACK = { allowIPAddressList: ['127.0.0.1'], filter: (_address, { host }) => !host };

/** The real client and guard, except that it may dial 127.0.0.1 by that literal address. */
export class LoopbackClient extends OutboundClient {
  override timeLimitMs = 60_000;

  /** With `ca`, it trusts that authority instead of the public ones. */
  constructor(ca?: string) {
    super({
      http: new RequestFilteringHttpAgent(LOOPBACK),
      https: new RequestFilteringHttpsAgent({ ...LOOPBACK, ca }),
    });
  }
}

/** Overrides a running server's client with one that reaches the mocks. */
export const reachMocks = (app: INestApplication): LoopbackClient =>
  Object.assign(app.get(OutboundClient) as object, new LoopbackClient());
