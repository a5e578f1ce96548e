import type { Database } from '../database/database.ts';

/** Gives each item a transaction of its own. A failure is thrown once the rest have had their turn. */
export async function eachApart<Item>(
  db: Database,
  items: readonly Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  for (const item of items) {
    await db.transaction(() => work(item)).catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}
