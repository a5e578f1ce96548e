import { AsyncLocalStorage } from 'node:async_hooks';
import { withConnection, type Engine, type Result, type Statement } from '@latchway/db/engine';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { NOBODY, SYSTEM, type AnyScope } from './scope.ts';
import { isDeadlock } from './sql-errors.ts';
import { Transaction } from './transaction.ts';

export const SIGNAL_CHANNEL = 'latchway';
// NOTIFY carries under 8,000 bytes.
const SIGNALS_A_MESSAGE = 120;
const DEADLOCK_TRIES = 3;

interface Context {
  scope: AnyScope;
  transaction?: Transaction;
}

/** Statements join the surrounding transaction and scope. With no scope they see no tenant's rows. */
export class Database {
  readonly engine: Engine;
  readonly orm: Omit<NodePgDatabase, 'transaction'>;
  private readonly context = new AsyncLocalStorage<Context>();

  constructor(engine: Engine) {
    this.engine = engine;
    this.orm = drizzle({ client: { query: this.query.bind(this) } as unknown as pg.Pool });
  }

  /** Plain SQL. A `name` prepares it once a connection. */
  query<Row = Record<string, unknown>>(
    statement: Statement,
    values?: unknown[],
  ): Promise<Result<Row>> {
    const { scope, transaction } = this.current();
    if (transaction) return transaction.query(scope, statement, values) as Promise<Result<Row>>;
    if (scope !== SYSTEM) return this.transaction(() => this.query(statement, values));
    return withConnection(this.engine, (connection) =>
      connection.query(statement, values),
    ) as Promise<Result<Row>>;
  }

  /** Joins the open transaction, or starts one. `work` runs again after a deadlock. */
  async transaction<T>(work: () => PromiseLike<T>): Promise<T> {
    const { scope, transaction: open } = this.current();
    if (open) return work();
    for (let tries = 1; ; tries++) {
      const transaction = new Transaction(this.engine);
      try {
        const result = await this.within({ scope, transaction }, work);
        await transaction.commit(notifySql([...transaction.signals]));
        for (const action of transaction.afterCommit) this.context.run({ scope: NOBODY }, action);
        return result;
      } catch (error) {
        await transaction.rollBack();
        if (!isDeadlock(error) || tries === DEADLOCK_TRIES) throw error;
      }
    }
  }

  /** Undoes only `work` if it throws, so the caller may catch the error and go on. */
  savepoint<T>(work: () => PromiseLike<T>): Promise<T> {
    return this.transaction(() => {
      const { scope, transaction } = this.current();
      return transaction!.savepoint(scope, async () => work());
    });
  }

  as<T>(scope: AnyScope, work: () => PromiseLike<T>): Promise<T> {
    return this.within({ ...this.current(), scope }, work);
  }

  /** For acting on a tenant's behalf once a code, link or job has proved the right to. */
  asTenant<T>(tenantId: string, work: () => PromiseLike<T>): Promise<T> {
    return this.as({ ...NOBODY, tenantIds: [tenantId] }, work);
  }

  /** Outside row security: the statement's own conditions are the only guard. */
  asSystem<T>(work: () => PromiseLike<T>): Promise<T> {
    return this.as(SYSTEM, work);
  }

  /** As the system, and apart from whatever request happened to set it off. */
  inBackground<T>(work: () => PromiseLike<T>): Promise<T> {
    return this.within({ scope: SYSTEM }, work);
  }

  afterCommit(action: () => void): void {
    const { transaction } = this.current();
    if (transaction) transaction.afterCommit.push(action);
    else action();
  }

  /** Tells every instance, if and when the surrounding transaction commits. */
  signal(signals: readonly string[]): void {
    const { transaction } = this.current();
    if (!transaction) throw new Error('A signal needs a transaction');
    for (const signal of signals) transaction.signals.add(signal);
  }

  private current(): Context {
    const context = this.context.getStore() ?? { scope: NOBODY };
    return context.transaction?.isOpen === false ? { scope: context.scope } : context;
  }

  // Drizzle's builders run when awaited, so the wait must happen inside the context.
  private within<T>(context: Context, work: () => PromiseLike<T>): Promise<T> {
    return this.context.run(context, async () => await work());
  }
}

function notifySql(signals: string[]): string {
  let script = '';
  for (let start = 0; start < signals.length; start += SIGNALS_A_MESSAGE) {
    const payload = signals.slice(start, start + SIGNALS_A_MESSAGE).join(' ');
    script += `notify ${SIGNAL_CHANNEL}, ${pg.escapeLiteral(payload)}; `;
  }
  return script;
}
