import type { QueryConfig } from 'pg';

export type Statement = QueryConfig & { rowMode?: 'array' };

export interface Result<Row = Record<string, unknown>> {
  rows: Row[];
  rowCount: number | null;
}

/** One session. Statements run in the order given, and may be sent without waiting. */
export interface Connection {
  query(statement: Statement, values?: unknown[]): Promise<Result>;
  /** Runs several statements that take no values, and gives all their rows. */
  script(text: string): Promise<Result>;
  release(isBroken?: boolean): void;
}

export interface Subscriber {
  onMessage(payload: string): void;
  /** Messages may have been missed. */
  onGap(): void;
}

/** PostgreSQL as a server or embedded; everything above this line of code is the same for both. */
export interface Engine {
  readonly isEmbedded: boolean;
  connect(): Promise<Connection>;
  listen(channel: string, subscriber: Subscriber): Promise<void>;
  close(): Promise<void>;
}

export async function withConnection<T>(
  engine: Engine,
  work: (connection: Connection) => Promise<T>,
): Promise<T> {
  const connection = await engine.connect();
  try {
    return await work(connection);
  } finally {
    connection.release();
  }
}
