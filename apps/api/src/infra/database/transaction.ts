import type { Connection, Engine, Result, Statement } from '@latchway/db/engine';
import { enterScopeSql, SYSTEM, type AnyScope } from './scope.ts';

/**
 * Takes a connection at its first statement, and sends `begin` and each change of scope just
 * ahead of the statement that needs it, so neither costs a round trip.
 */
export class Transaction {
  isOpen = true;
  readonly signals = new Set<string>();
  readonly afterCommit: (() => void)[] = [];
  private readonly engine: Engine;
  private connecting: Promise<Connection> | undefined;
  private scope: AnyScope | undefined;
  private hasBegun = false;
  private failure: unknown;

  constructor(engine: Engine) {
    this.engine = engine;
  }

  async query(scope: AnyScope, statement: Statement, values?: unknown[]): Promise<Result> {
    const connection = await (this.connecting ??= this.engine.connect());
    if (!this.isOpen) throw new Error('A statement was sent after its transaction ended');
    const prelude = this.preludeFor(scope);
    try {
      const [, result] = await Promise.all([
        prelude && connection.script(prelude),
        connection.query(statement, values),
      ]);
      return result;
    } catch (error) {
      // Statements sent behind a failed one fail too, and must not hide its cause.
      throw (this.failure ??= error);
    }
  }

  async savepoint<T>(scope: AnyScope, work: () => Promise<T>): Promise<T> {
    await this.query(scope, { text: 'savepoint attempt' });
    const connection = await this.connecting!;
    try {
      const result = await work();
      await connection.script('release savepoint attempt');
      return result;
    } catch (error) {
      await connection.script('rollback to savepoint attempt; release savepoint attempt');
      this.failure = this.scope = undefined;
      throw error;
    }
  }

  async commit(closingSql: string): Promise<void> {
    // PostgreSQL answers `commit` after a swallowed error by quietly rolling back.
    if (this.failure) throw this.failure;
    if (closingSql) this.connecting ??= this.engine.connect();
    await this.end(this.hasBegun ? `${closingSql}commit` : closingSql);
  }

  async rollBack(): Promise<void> {
    if (this.isOpen) await this.end('rollback').catch(() => {});
  }

  private async end(script: string): Promise<void> {
    this.isOpen = false;
    const connection = await this.connecting;
    try {
      await connection?.script(script);
    } catch (error) {
      connection?.release(true);
      throw error;
    }
    connection?.release();
  }

  private preludeFor(scope: AnyScope): string {
    const wasBegun = this.hasBegun;
    const isInScope = this.scope === scope;
    this.hasBegun = true;
    this.scope = scope;
    if (wasBegun) return isInScope ? '' : enterScopeSql(scope);
    return scope === SYSTEM ? 'begin' : `begin; ${enterScopeSql(scope)}`;
  }
}
