import pg from 'pg';
import type { Connection, Engine, Subscriber } from './engine.ts';

const RELISTEN_DELAY_MS = 500;

// A lost connection fails the statements on it; unheard, its event would also end the process.
const ignore = (): void => {};

/** Statements sent together leave in one write, and wake the server once. */
function batching(client: pg.PoolClient): pg.PoolClient {
  const { stream } = (client as pg.PoolClient & pg.Client).connection;
  if (!stream.writableCorked) {
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
  return client;
}

export class ServerEngine implements Engine {
  readonly isEmbedded = false;
  private readonly settings: pg.PoolConfig & { pipeline: boolean };
  private readonly pool: pg.Pool;
  private readonly listeners = new Set<pg.Client>();
  private isClosed = false;

  constructor(connectionString: string, poolSize = 10) {
    this.settings = {
      connectionString,
      pipeline: true,
      keepAlive: true,
      connectionTimeoutMillis: 10_000,
      // Compiling a plan takes longer than any of these statements does.
      options: '-c TimeZone=UTC -c jit=off',
    };
    this.pool = new pg.Pool({ ...this.settings, max: poolSize, idleTimeoutMillis: 300_000 });
    this.pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  }

  async connect(): Promise<Connection> {
    const client = await this.pool.connect();
    return {
      query: (statement, values) => batching(client).query(statement, values),
      script: async (text) => {
        const results = [await batching(client).query(text)].flat();
        return { rows: results.flatMap(({ rows }) => rows), rowCount: null };
      },
      release: (isBroken) => client.release(isBroken),
    };
  }

  async listen(channel: string, subscriber: Subscriber): Promise<void> {
    const client = new pg.Client(this.settings);
    this.listeners.add(client);
    client.on('error', ignore);
    client.on('notification', ({ payload }) => subscriber.onMessage(payload ?? ''));
    client.once('end', () => {
      this.listeners.delete(client);
      setTimeout(() => {
        if (!this.isClosed) this.listen(channel, subscriber).then(subscriber.onGap, ignore);
      }, RELISTEN_DELAY_MS).unref();
    });
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all([this.pool.end(), ...Array.from(this.listeners, (client) => client.end())]);
  }
}
