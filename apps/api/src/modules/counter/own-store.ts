import type { Database } from '../../infra/database/database.ts';
import type { Caller } from '../../infra/http/caller.ts';
import { notFound } from '../../infra/http/refusal.ts';

/** A counter serves every tenant, so it works outside row security, for the caller's stores only. */
export function atOwnStore<T>(
  db: Database,
  caller: Caller,
  storeId: string,
  work: () => PromiseLike<T>,
): Promise<T> {
  if (!caller.storeIds.includes(storeId.toLowerCase())) throw notFound();
  return db.asSystem(work);
}
