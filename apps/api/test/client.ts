import {
  pathFields,
  sendsBody,
  type Call,
  type OutputOf,
  type RequestOf,
} from '@latchway/shared/contracts/call';
import { chooseMode, verifySignInCode, type User } from '@latchway/shared/contracts/auth';

export class Client {
  user!: User;

  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  /** Any request. `path` is below `/v1`. */
  async http(method: string, path: string, body?: unknown, headers = {}) {
    const response = await fetch(`${this.url}/v1${path}`, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  /** Gives the status and body, whatever they are. */
  attempt<C extends Call>(call: C, input?: RequestOf<C>, headers = {}) {
    const fields = { ...(input as object) };
    let path = call.path;
    for (const name of pathFields(call)) {
      path = path.replace(`:${name}`, () => encodeURIComponent(fields[name]));
      delete fields[name];
    }
    if (sendsBody(call)) return this.http(call.method, path, fields, headers);
    const query = Object.entries(fields).flatMap(([name, values]) =>
      [values ?? []].flat().map((value) => [name, String(value)]),
    );
    return this.http(call.method, `${path}?${new URLSearchParams(query)}`, undefined, headers);
  }

  /** Gives the answer, and throws on a refusal. */
  async call<C extends Call>(call: C, input?: RequestOf<C>, headers = {}): Promise<OutputOf<C>> {
    const { status, body } = await this.attempt(call, input, headers);
    if (status !== 200)
      throw new Error(`${call.method} ${call.path}: ${status} ${JSON.stringify(body)}`);
    return body;
  }

  /** Opens the event stream. `messages` fills as they arrive. */
  async listen(after?: number) {
    const abort = new AbortController();
    const response = await fetch(
      `${this.url}/v1/live${after === undefined ? '' : `?after=${after}`}`,
      {
        headers: { authorization: `Bearer ${this.token}` },
        signal: abort.signal,
      },
    );
    const stream = { messages: [], hasEnded: false, close: () => abort.abort() };
    void (async () => {
      let unread = '';
      for await (const chunk of response.body.pipeThrough(new TextDecoderStream())) {
        const events = (unread + chunk).split('\n\n');
        unread = events.pop();
        stream.messages.push(
          ...events
            .filter((event) => event.startsWith('data: '))
            .map((event) => JSON.parse(event.slice(6))),
        );
      }
    })()
      .catch(() => {})
      .finally(() => (stream.hasEnded = true));
    return stream;
  }
}

/** Signs in with the local code, which makes the account if it is new. */
export async function signIn(url: string, email: string, mode?: 'host' | 'office' | 'both') {
  const { token, user } = await new Client(url).call(verifySignInCode, { email, code: '123456' });
  const client = new Client(url, token);
  client.user = mode ? await client.call(chooseMode, { mode }) : user;
  return client;
}
