import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { Connection, Engine } from '@latchway/db/engine';
import { inTransaction } from '@latchway/db/migrate';
import { END, listTables } from './format.ts';

const BATCH = 2000;

/** One consistent view of every table, while servers keep running. Gives the number of rows. */
export async function writeBackup(engine: Engine, file: string): Promise<number> {
  const draft = `${file}.partial`;
  const written = { rows: 0 };
  try {
    await inTransaction(engine, async (connection) => {
      await connection.script('set transaction isolation level repeatable read, read only');
      const output = createWriteStream(draft, { mode: 0o600, flush: true });
      await pipeline(lines(connection, written), createGzip({ level: 1 }), output);
    });
    // An earlier backup is replaced only by a whole one.
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
  return written.rows;
}

async function* lines(connection: Connection, written: { rows: number }): AsyncGenerator<string> {
  const tables = await listTables(connection);
  if (tables.length === 0)
    throw new Error('This database is empty. Check DATABASE_URL or DATA_DIR.');
  const { rows: applied } = await connection.script('select from migrations.applied');
  yield `${JSON.stringify({ latchwayBackup: 1, migrations: applied.length })}\n`;

  for (const { name, columns } of tables) {
    await connection.script(
      `declare rest cursor for select row_to_json(t)::text as json from (select ${columns} from ${name}) t`,
    );
    for (;;) {
      const { rows } = await connection.script(`fetch ${BATCH} from rest`);
      if (rows.length === 0) break;
      written.rows += rows.length;
      yield `${JSON.stringify({ table: name })}\n[${rows.map(({ json }) => json).join(',')}]\n`;
    }
    await connection.script('close rest');
  }
  yield `${END}\n`;
}
