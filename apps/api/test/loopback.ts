import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { INestApplication } from '@nestjs/common';
import { RequestFilteringHttpAgent } from 'request-filtering-agent';
import { OutboundAgents } from '../src/infra/outbound/outbound-agents.ts';
import { OutboundClient } from '../src/infra/outbound/outbound-client.ts';

export interface Received {
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export type Mock = Awaited<ReturnType<typeof startMock>>;

/** Stands in for a calendar host or a webhook receiver. Set `respond` to change its answer. */
export async function startMock() {
  const server = createServer(async (request, response) => {
    const received = { path: request.url!, headers: request.headers, body: await text(request) };
    mock.received.push(received);
    mock.respond(response, received);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const mock = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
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

/** The real client and guard, except that it may dial 127.0.0.1 by that literal address. */
export class LoopbackClient extends OutboundClient {
  override timeLimitMs = 60_000;

  constructor() {
    super({
      https: new OutboundAgents().https,
      http: new RequestFilteringHttpAgent({
        allowIPAddressList: ['127.0.0.1'],
        filter: (_address, { host }) => !host,
      }),
    });
  }
}

/** Overrides a running server's client with one that reaches the mocks. */
export const reachMocks = (app: INestApplication): LoopbackClient =>
  Object.assign(app.get(OutboundClient) as object, new LoopbackClient());
