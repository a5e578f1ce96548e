import { imports } from '@latchway/db/schema/imports';
import type { Page } from '@latchway/shared/contracts/fields';
import type { PastImport } from '@latchway/shared/contracts/imports';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { insertRows } from '../../infra/database/insert-rows.ts';
import { onePage } from '../../infra/database/paging.ts';
import type { Caller } from '../../infra/http/caller.ts';
import { found, Refusal } from '../../infra/http/refusal.ts';
import {
  DELETE_KEYS,
  DELETE_UNUSED_PROPERTIES,
  DIGEST_KEYS,
  FIRST_USED_KEY,
  LOCK_TENANT,
} from './imports.queries.ts';

const IMPORTS_LISTED = 10;

type Made = Omit<typeof imports.$inferInsert, 'keysDigest'>;

@Injectable()
export class ImportHistoryService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Gives the import's id, or null while it has created nothing. */
  async record(made: Made, earlierId?: string | null): Promise<string | null> {
    if (earlierId) return this.addTo(earlierId, made);
    if (made.keyIds.length === 0) return null;
    const row = { ...made, keysDigest: await this.digest(made.keyIds) };
    const { rows } = await this.db.query<{ id: string }>(
      ...insertRows(imports, [row], 'returning id'),
    );
    return rows[0]!.id;
  }

  async list(caller: Caller): Promise<Page<PastImport>> {
    const { id, fileName, createdAt, undoneAt } = imports;
    const rows = await this.db.orm
      .select({ id, fileName, createdAt, undoneAt, created: sql<number>`cardinality(key_ids)` })
      .from(imports)
      .where(and(sql`tenant_id = any (${sql.param(caller.tenantIds)}::uuid[])`, visibleTo(caller)))
      .orderBy(desc(createdAt))
      .limit(IMPORTS_LISTED);
    return onePage(
      rows.map((row) => ({
        ...row,
        createdAt: row.createdAt.toISOString(),
        undoneAt: row.undoneAt?.toISOString() ?? null,
      })),
    );
  }

  async undo(caller: Caller, id: string): Promise<{ removed: number }> {
    const { tenantId, keyIds, propertyIds, keysDigest, undoneAt } = found(
      await this.db.orm
        .select()
        .from(imports)
        .where(and(eq(imports.id, id), visibleTo(caller)))
        .for('update'),
    );
    if (undoneAt) throw new Refusal(409, 'import_undone', 'imports:errors.undone');
    await this.db.query(LOCK_TENANT, [tenantId]);

    const digest = await this.digest(keyIds);
    const [used] = (await this.db.query<{ label: string }>(FIRST_USED_KEY, [keyIds])).rows;
    if (used) throw new Refusal(409, 'import_touched', 'imports:errors.used', used);
    if (digest !== keysDigest) throw new Refusal(409, 'import_touched', 'imports:errors.edited');

    await this.db.query(DELETE_KEYS, [keyIds]);
    await this.db.query(DELETE_UNUSED_PROPERTIES, [propertyIds]);
    await this.db.orm.update(imports).set({ undoneAt: this.clock.now() }).where(eq(imports.id, id));
    return { removed: keyIds.length };
  }

  private async addTo(id: string, made: Made): Promise<string> {
    const earlier = found(
      await this.db.orm
        .select()
        .from(imports)
        .where(
          and(
            eq(imports.id, id),
            eq(imports.tenantId, made.tenantId),
            eq(imports.makerId, made.makerId),
          ),
        ),
    );
    if (earlier.undoneAt) throw new Refusal(409, 'import_undone', 'imports:errors.undone');
    const keyIds = [...earlier.keyIds, ...made.keyIds];
    const propertyIds = [...earlier.propertyIds, ...made.propertyIds];
    // An edit between two parts must still stand in the way of an undo.
    const isUntouched = (await this.digest(earlier.keyIds)) === earlier.keysDigest;
    const keysDigest = isUntouched ? await this.digest(keyIds) : earlier.keysDigest;
    await this.db.orm
      .update(imports)
      .set({ keyIds, propertyIds, keysDigest })
      .where(eq(imports.id, id));
    return id;
  }

  private async digest(keyIds: string[]): Promise<string> {
    return (await this.db.query<{ digest: string }>(DIGEST_KEYS, [keyIds])).rows[0]!.digest;
  }
}

/** Staff see and undo their own imports; a manager, everyone's. */
const visibleTo = ({ roles, userId }: Caller): SQL | undefined =>
  roles.includes('manager') ? undefined : eq(imports.makerId, userId);
