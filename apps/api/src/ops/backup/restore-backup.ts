import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import type { Connection, Engine } from '@latchway/db/engine';
import { applyMigrations, inTransaction, readMigrations } from '@latchway/db/migrate';
import split from 'split2';
import { batchStart, END, header, listTables } from './format.ts';

type NextLine = () => Promise<string>;

/**
 * Rebuilds the schema as it was at the backup, loads the rows, then migrates them to this release.
 * All or nothing. Gives the number of rows.
 */
export function restoreBackup(engine: Engine, file: string): Promise<number> {
  return inTransaction(engine, async (connection) => {
    if ((await listTables(connection)).length > 0) {
      throw new Error('Restore needs a new database or DATA_DIR, on which no server has started.');
    }
    const damaged = new Error(
      `${file} is damaged, or is not a Latchway backup. Nothing was restored.`,
    );
    return pipeline(
      createReadStream(file),
      createGunzip(),
      split(),
      async (source: AsyncIterable<string>) => {
        const lines = source[Symbol.asyncIterator]();
        const rows = await load(
          connection,
          async () => (await lines.next()).value ?? Promise.reject(damaged),
        );
        // Reading to the end makes gzip verify its checksum.
        if (!(await lines.next()).done) throw damaged;
        return rows;
      },
    ).catch((error: NodeJS.ErrnoException) => {
      throw error.code?.startsWith('Z_') || ['SyntaxError', 'ZodError'].includes(error.name)
        ? damaged
        : error;
    });
  });
}

async function load(connection: Connection, nextLine: NextLine): Promise<number> {
  const { migrations } = header.parse(JSON.parse(await nextLine()));
  if (migrations > readMigrations().length) {
    throw new Error('This backup was made by a newer release. Upgrade Latchway to restore it.');
  }
  await applyMigrations(connection, migrations);
  const rows = await withoutKeysOrTriggers(connection, () => insertBatches(connection, nextLine));
  await resumeSequences(connection);
  await applyMigrations(connection);
  await connection.script('analyze');
  return rows;
}

async function insertBatches(connection: Connection, nextLine: NextLine): Promise<number> {
  const tables = await listTables(connection);
  let count = 0;
  for (let line = await nextLine(); line !== END; line = await nextLine()) {
    const start = batchStart.parse(JSON.parse(line));
    const table = tables.find(({ name }) => name === start.table);
    if (!table) throw new SyntaxError('Unknown table');
    const { name, columns } = table;
    const text = `insert into ${name} (${columns}) overriding system value
      select ${columns} from json_populate_recordset(null::${name}, $1::text::json)`;
    count += (await connection.query({ text }, [await nextLine()])).rowCount ?? 0;
  }
  return count;
}

/** Tables then load in any order, and what triggers derive is not derived a second time. */
async function withoutKeysOrTriggers<T>(
  connection: Connection,
  work: () => Promise<T>,
): Promise<T> {
  const { rows } = await connection.script(`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as restore
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
    union all
    select format('alter table %s disable trigger %I', tgrelid::regclass, tgname),
      format('alter table %s enable trigger %I', tgrelid::regclass, tgname)
    from pg_trigger where not tgisinternal`);
  await connection.script(rows.map(({ remove }) => remove).join(';'));
  const result = await work();
  await connection.script(rows.map(({ restore }) => restore).join(';'));
  return result;
}

async function resumeSequences(connection: Connection): Promise<void> {
  const { rows } = await connection.script(`
    select format('select setval(%L, max(%I)) from %I', sequence, column_name, table_name) as resume
    from information_schema.columns,
      pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) as sequence
    where table_schema = 'public' and sequence is not null`);
  await connection.script(rows.map(({ resume }) => resume).join(';'));
}
