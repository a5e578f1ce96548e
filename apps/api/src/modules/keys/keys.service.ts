import { keys } from '@latchway/db/schema/keys';
import type { Page } from '@latchway/shared/contracts/fields';
import { MAX_OVERDUE_COUNT, type KeyCounts } from '@latchway/shared/contracts/home';
import type { Key, KeyFilters } from '@latchway/shared/contracts/keys';
import { KEY_STATUSES } from '@latchway/shared/contracts/vocabulary';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { preparedForTenants } from '../../infra/database/listing.ts';
import { readCursor, toPage } from '../../infra/database/paging.ts';
import type { Scope } from '../../infra/database/scope.ts';
import { found } from '../../infra/http/refusal.ts';
import {
  cursorOf,
  keyCursor,
  selectFirstOfEachStatus,
  selectKeyPage,
  selectKeys,
  toKey,
} from './keys.queries.ts';

type Tenants = Pick<Scope, 'tenantIds'>;

const FIRST_OF_A_STATUS = 4;

const COUNT_KEYS = {
  name: 'count_keys',
  text: `select ${KEY_STATUSES.map((status) => `coalesce(sum("${status}"), 0)::int as "${status}"`).join()},
    (select count(*)::int from (
      select from keys where tenant_id = any ($1) and due_at < $2 limit ${MAX_OVERDUE_COUNT}
    ) as late) as overdue
    from key_counts where tenant_id = any ($1)`,
};

/** Reads keys. */
@Injectable()
export class KeysService {
  private readonly selectOne;
  private readonly selectFirst = preparedForTenants('first_keys', (tenantIds) =>
    selectFirstOfEachStatus(this.db, tenantIds, FIRST_OF_A_STATUS),
  );

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {
    this.selectOne = selectKeys(db)
      .where(eq(keys.id, sql.placeholder('id')))
      .prepare('one_key');
  }

  async get(id: string): Promise<Key> {
    return toKey(found(await this.selectOne.execute({ id })));
  }

  async list(
    { tenantIds }: Tenants,
    { cursor, limit, sort = 'due', ...filters }: KeyFilters & { cursor?: string; limit: number },
  ): Promise<Page<Key>> {
    const after = readCursor(cursor, keyCursor);
    const query = selectKeyPage(
      this.db,
      tenantIds,
      { ...filters, sort },
      this.clock.now(),
      limit + 1,
      after,
    );
    const rows = await (filters.q || filters.tag ? this.db.asSystem(() => query) : query);
    return toPage(rows, limit, toKey, (row) => cursorOf(row, sort));
  }

  async firstOfEachStatus({ tenantIds }: Tenants): Promise<Key[]> {
    const rows = await this.selectFirst(tenantIds);
    return KEY_STATUSES.flatMap((status) =>
      rows
        .filter((row) => row.status === status)
        .slice(0, FIRST_OF_A_STATUS)
        .map(toKey),
    );
  }

  async counts({ tenantIds }: Tenants): Promise<KeyCounts> {
    return found((await this.db.query<KeyCounts>(COUNT_KEYS, [tenantIds, this.clock.now()])).rows);
  }
}
