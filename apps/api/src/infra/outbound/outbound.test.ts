import http from 'node:http';
import https from 'node:https';
import { Socket, type LookupFunction, type TcpNetConnectOpts } from 'node:net';
import { gzipSync } from 'node:zlib';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { newAuthority } from '../../../test/certificates.ts';
import { LoopbackClient, startMock, type Mock } from '../../../test/loopback.ts';
import { DAY } from '../clock.ts';
import { isRefusedAddress, OutboundAgents } from './outbound-agents.ts';
import { OutboundClient } from './outbound-client.ts';

const PRIVATE = ['127.0.0.1', '10.1.2.3', '172.16.0.9', '192.168.1.1', '169.254.10.20', '0.0.0.0'];
const PRIVATE_V6 = ['::1', '::ffff:10.1.2.3', 'fd00::1', 'fe80::1'];

afterEach(() => vi.restoreAllMocks());

// Node's own dialling and the resolver are replaced, so nothing here can open a connection.
describe.each([
  ['http', http.Agent],
  ['https', https.Agent],
] as const)('the %s guard', (protocol, Base) => {
  function verdict(host: string, resolvesTo: string[] = []): Promise<unknown> {
    const lookup: LookupFunction = (_name, _options, answer) =>
      answer(
        null,
        resolvesTo.map((address) => ({ address, family: address.includes(':') ? 6 : 4 })),
      );
    return new Promise((resolve) => {
      const report = (error: Error | null) =>
        resolve(error ? isRefusedAddress(error) && 'refused' : 'allowed');
      vi.spyOn(Base.prototype, 'createConnection').mockImplementation((options) => {
        (options as TcpNetConnectOpts).lookup!(host, { all: true }, report);
        return new Socket();
      });
      new OutboundAgents()[protocol].createConnection({ host, lookup }, report);
    });
  }

  it.each([...PRIVATE, ...PRIVATE_V6])('refuses %s, literally or by DNS', async (address) => {
    expect(await verdict(address)).toBe('refused');
    expect(await verdict('feed.example', [address])).toBe('refused');
    expect(await verdict('feed.example', ['93.184.215.14', address])).toBe('refused');
  });

  it('allows a name that resolves to a public address', async () => {
    expect(await verdict('feed.example', ['93.184.215.14'])).toBe('allowed');
  });
});

describe('the client', () => {
  let mock: Mock;
  beforeEach(async () => {
    mock = await startMock();
    return () => mock.close();
  });
  const byName = ({ url }: Mock) => url.replace('127.0.0.1', 'localhost');

  it('never reaches a loopback server', async () => {
    const client = new OutboundClient(new OutboundAgents());
    for (const url of [mock.url, byName(mock)]) {
      expect(await client.download(url, 100)).toEqual({ failure: 'private_address' });
      expect(await client.postJson(url, '{}', {})).toEqual({ failure: 'private_address' });
    }
    expect(mock.connections).toBe(0);
  });

  it('checks where a redirect leads', async () => {
    const inside = await startMock();
    mock.respond = (response) => response.writeHead(302, { location: byName(inside) }).end();
    const result = await new LoopbackClient().download(mock.url, 100);
    inside.close();
    expect(result).toEqual({ failure: 'private_address' });
    expect(inside.connections).toBe(0);
  });

  it('follows a redirect for a download, but not for a post', async () => {
    mock.respond = (response, { path }) =>
      path === '/' ? response.writeHead(307, { location: '/moved' }).end() : response.end('here');
    const client = new LoopbackClient();
    expect(await client.download(mock.url, 100)).toEqual({ status: 200, text: 'here' });
    expect(await client.postJson(mock.url, '{}', {})).toEqual({ status: 307 });
  });

  it('measures a body after decompressing it', async () => {
    mock.respond = (response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync('x'.repeat(50_000)));
    expect(await new LoopbackClient().download(mock.url, 1_000)).toEqual({ failure: 'too_large' });
  });

  it('gives up on a body that never ends', async () => {
    mock.respond = (response) => response.write('BEGIN:VCALENDAR');
    const client = new LoopbackClient();
    client.timeLimitMs = 300;
    expect(await client.download(mock.url, 1_000)).toEqual({ failure: 'timed_out' });
  });
});

describe('over TLS', () => {
  const { ca, issue } = newAuthority();
  async function serve(tls?: Parameters<typeof startMock>[0]): Promise<Mock> {
    const mock = await startMock(tls);
    onTestFinished(() => mock.close());
    return mock;
  }

  it('downloads, also after a redirect from plain HTTP, and posts the exact bytes', async () => {
    const [plain, secure] = [await serve(), await serve(issue())];
    plain.respond = (response) => response.writeHead(301, { location: secure.url }).end();
    secure.respond = (response) => response.end('Réservé');
    const client = new LoopbackClient(ca);
    for (const { url } of [secure, plain])
      expect(await client.download(url, 100)).toEqual({ status: 200, text: 'Réservé' });
    expect(await client.postJson(secure.url, '{ "a": "é" }', {})).toEqual({ status: 200 });
    expect(secure.received.at(-1)!.body).toBe('{ "a": "é" }');
  });

  it.each([
    ['from an unknown authority', undefined, {}],
    ['for another address', ca, { ip: '127.0.0.2' }],
    ['that has expired', ca, { endsInMs: -DAY }],
  ])('sends nothing to a server with a certificate %s', async (_name, trusted, flaw) => {
    const mock = await serve(issue(flaw));
    const answer = await new LoopbackClient(trusted).postJson(mock.url, '{}', {});
    expect(answer).toEqual({ failure: 'unreachable' });
    expect(mock).toMatchObject({ connections: 1, received: [] });
  });

  it('never reaches a loopback server', async () => {
    const mock = await serve(issue());
    const answer = await new OutboundClient(new OutboundAgents()).download(mock.url, 100);
    expect(answer).toEqual({ failure: 'private_address' });
    expect(mock.connections).toBe(0);
  });
});
