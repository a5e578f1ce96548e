import { fileURLToPath } from 'node:url';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { withConnection, type Connection, type Engine } from './engine.ts';

export const readMigrations = (): MigrationMeta[] =>
  readMigrationFiles({
    migrationsFolder: fileURLToPath(new URL('../migrations', import.meta.url)),
  });

/**
 * Applies the first `count` migrations that are missing, inside the caller's transaction.
 * The lock makes instances that start together take turns.
 */
export async function applyMigrations(connection: Connection, count?: number): Promise<void> {
  const migrations = readMigrations();
  await connection.script(`
    select pg_advisory_xact_lock(hashtext('latchway migrations'));
    create schema if not exists migrations;
    create table if not exists migrations.applied (position int primary key, hash text not null)`);
  const { rows: applied } = await connection.script('select from migrations.applied');
  if (applied.length > migrations.length) {
    throw new Error('This database was written by a newer release. Upgrade Latchway to open it.');
  }
  for (const [position, { sql, hash }] of migrations.slice(0, count).entries()) {
    if (position < applied.length) continue;
    await connection.script(sql.join('\n'));
    await connection.query({ text: 'insert into migrations.applied values ($1, $2)' }, [
      position,
      hash,
    ]);
  }
}

export const inTransaction = <T>(engine: Engine, work: (connection: Connection) => Promise<T>) =>
  withConnection(engine, async (connection) => {
    await connection.script('begin');
    try {
      const result = await work(connection);
      await connection.script('commit');
      return result;
    } catch (error) {
      await connection.script('rollback');
      throw error;
    }
  });

export const migrate = (engine: Engine): Promise<void> => inTransaction(engine, applyMigrations);
