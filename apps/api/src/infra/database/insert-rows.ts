import { createHash } from 'node:crypto';
import type { Statement } from '@latchway/db/engine';
import { getTableColumns, getTableName } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

const statements = new Map<string, Statement>();

/**
 * Arguments for `Database.query` that insert any number of rows, in order, with one prepared
 * statement. Every row must have the first row's fields. `suffix` is SQL such as `returning id`.
 */
export function insertRows<Table extends PgTable>(
  table: Table,
  rows: readonly Table['$inferInsert'][],
  suffix = '',
): [Statement, [string]] {
  const fields = Object.keys(rows[0]!);
  const shape = `${getTableName(table)} ${fields.join()} ${suffix}`;
  if (!statements.has(shape)) statements.set(shape, build(table, fields, suffix));
  return [statements.get(shape)!, [JSON.stringify(rows)]];
}

function build(table: PgTable, fields: string[], suffix: string): Statement {
  const columns: Record<string, PgColumn> = getTableColumns(table);
  const names = fields.map((field) => `"${columns[field]!.name}"`);
  const types = fields.map((field) => `"${field}" ${columns[field]!.getSQLType()}`);
  const text = `insert into "${getTableName(table)}" (${names.join()})
    select * from json_to_recordset($1::text::json) as given(${types.join()}) ${suffix}`;
  return { name: createHash('sha1').update(text).digest('hex'), text };
}
