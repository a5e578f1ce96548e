import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/**
 * The ids of the first `limit` rows of each branch, as an array for `id = any (...)`.
 *
 * PostgreSQL cannot read an index in order across several values of its first column, so
 * `tenant_id in (a, b) order by ...` sorts every row. One branch for each value reads only a page.
 */
export function firstOfEach(
  table: PgTable & { id: PgColumn },
  branches: readonly (SQL | undefined)[],
  order: SQLWrapper[],
  limit: number,
): SQL {
  // A literal limit lets a prepared statement keep one plan.
  const tail = sql`order by ${sql.join(order, sql`, `)} limit ${sql.raw(String(limit))}`;
  const pages = branches.map(
    (where) => sql`(select ${table.id} from ${table} where ${where} ${tail})`,
  );
  return sql`array(${sql.join(pages, sql` union all `)})`;
}

/**
 * One condition for each word of a search, against text that has been through `search_fold` and
 * starts with a space. A word too short to make a trigram must start a word.
 *
 * Row security keeps LIKE away from indexes, so run these as the system with the tenant named.
 */
export const hasWords = (foldedText: SQLWrapper, search: string): SQL[] =>
  search
    .split(/\s+/)
    .filter(Boolean)
    .slice(0, 12)
    .map((word) => {
      // Folding can make a wildcard out of a full-width sign, so it comes before escaping.
      const literal = word.normalize('NFKD').replace(/[\\%_]/g, '\\$&');
      // Phones type a curly apostrophe and spreadsheets hold a straight one, or the reverse.
      const loose = literal.replace(/['’]/g, '_');
      const pattern = /^[a-z\d]{1,2}$/i.test(word) ? `% ${loose}%` : `%${loose}%`;
      return sql`${foldedText} like search_fold(${pattern})`;
    });

interface Prepared<Rows> {
  execute(values: Record<string, unknown>): Promise<Rows>;
}

/** Prepares a query that has a branch for each tenant, once for each number of tenants. */
export function preparedForTenants<Rows>(
  name: string,
  build: (tenantIds: Placeholder[]) => { prepare(name: string): Prepared<Rows> },
) {
  const statements: Prepared<Rows>[] = [];
  return (tenantIds: readonly string[], values: Record<string, unknown> = {}): Promise<Rows> => {
    const count = tenantIds.length;
    statements[count] ??= build(
      tenantIds.map((_, index) => sql.placeholder(String(index))),
    ).prepare(`${name}_${count}`);
    return statements[count].execute({ ...values, ...Object.fromEntries(tenantIds.entries()) });
  };
}
