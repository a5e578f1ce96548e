import type { Connection } from '@latchway/db/engine';
import { z } from 'zod';

// A backup is gzipped JSON lines: a header, batches of rows, and an end mark.

export const header = z.object({
  latchwayBackup: z.literal(1),
  /** How many migrations the rows have been through. */
  migrations: z.number().int().min(1),
});

/** A batch is this line, then a line with an array of the table's rows. */
export const batchStart = z.object({ table: z.string() });

export const END = '{"end":true}';

export interface Table {
  name: string;
  /** Quoted and comma-separated, without those that the database computes. */
  columns: string;
}

export async function listTables(connection: Connection): Promise<Table[]> {
  const { rows } = await connection.script(`
    select quote_ident(relname) as name, string_agg(quote_ident(attname), ', ' order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`);
  return rows as unknown as Table[];
}
