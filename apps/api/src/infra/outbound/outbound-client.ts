import type { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import axios, { type AxiosRequestConfig } from 'axios';
import { isRefusedAddress, OutboundAgents } from './outbound-agents.ts';

export type ConnectionFailure = 'private_address' | 'timed_out' | 'unreachable';

const MAX_REDIRECTS = 3;

/** HTTP to addresses that users supply. A failure is a value, since it is theirs to put right. */
@Injectable()
export class OutboundClient {
  /** For a whole exchange, so that a server that drips bytes can't hold a connection. */
  protected readonly timeLimitMs: number = 15_000;

  constructor(private readonly agents: OutboundAgents) {}

  /** `maxBytes` applies after decompression. */
  download(url: string, maxBytes: number) {
    return this.exchange<{ status: number; text: string } | { failure: 'too_large' }>(
      { url, maxRedirects: MAX_REDIRECTS },
      async (status, body) => {
        const chunks: Buffer[] = [];
        let size = 0;
        for await (const chunk of body as AsyncIterable<Buffer>) {
          size += chunk.length;
          if (size > maxBytes) return { failure: 'too_large' };
          chunks.push(chunk);
        }
        return { status, text: new TextDecoder().decode(Buffer.concat(chunks)) };
      },
    );
  }

  /** Follows no redirect and reads no answer beyond its status. */
  postJson(url: string, json: string, headers: Record<string, string>) {
    const request = {
      url,
      method: 'POST',
      // A buffer, because axios would trim and re-encode a string and so break its signature.
      data: Buffer.from(json),
      headers: { ...headers, 'content-type': 'application/json' },
      maxRedirects: 0,
    };
    return this.exchange(request, async (status) => ({ status }));
  }

  private async exchange<Result>(
    request: AxiosRequestConfig,
    read: (status: number, body: Readable) => Promise<Result>,
  ): Promise<Result | { failure: ConnectionFailure }> {
    const signal = AbortSignal.timeout(this.timeLimitMs);
    try {
      const { status, data } = await axios.request<Readable>({
        ...request,
        headers: { 'user-agent': 'Latchway', ...request.headers },
        adapter: 'http',
        httpAgent: this.agents.http,
        httpsAgent: this.agents.https,
        // With a proxy from the environment, the agents would check the proxy and not the target.
        proxy: false,
        responseType: 'stream',
        validateStatus: null,
        signal,
      });
      return await read(status, data).finally(() => data.destroy());
    } catch (error) {
      if (signal.aborted) return { failure: 'timed_out' };
      const refused = error instanceof Error && isRefusedAddress(error);
      return { failure: refused ? 'private_address' : 'unreachable' };
    }
  }
}
