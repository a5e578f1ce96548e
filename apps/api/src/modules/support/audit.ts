import { stores } from '@latchway/db/schema/stores';
import { supportLog } from '@latchway/db/schema/support';
import type { InputOf } from '@latchway/shared/contracts/call';
import { id, instant } from '@latchway/shared/contracts/fields';
import type { listSupportLog } from '@latchway/shared/contracts/support-desk';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { hasWords } from '../../infra/database/listing.ts';
import { readCursor, toPage } from '../../infra/database/paging.ts';
import type { Caller } from '../../infra/http/caller.ts';

export type Entry = Pick<
  typeof supportLog.$inferInsert,
  'act' | 'detail' | 'storeId' | 'bookingIds'
>;

/** The operator's record of what agents saw and did. */
@Injectable()
export class Audit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Call it as the system. */
  async note({ userId, name }: Caller, entry: Entry): Promise<void> {
    await this.db.orm
      .insert(supportLog)
      .values({ ...entry, agentId: userId, agentName: name, at: this.clock.now() });
  }

  async list({ q, cursor, limit }: InputOf<typeof listSupportLog>) {
    const before = readCursor(cursor, z.tuple([instant, id]));
    const text = sql`' ' || search_fold(concat_ws(' ', ${supportLog.agentName}, ${stores.name}, ${supportLog.detail}))`;
    const rows = await this.db.asSystem(() =>
      this.db.orm
        .select({ entry: supportLog, storeName: stores.name })
        .from(supportLog)
        .leftJoin(stores, eq(stores.id, supportLog.storeId))
        .where(
          and(
            ...hasWords(text, q),
            before &&
              sql`(${supportLog.at}, ${supportLog.id}) < (${new Date(before[0])}, ${before[1]})`,
          ),
        )
        .orderBy(desc(supportLog.at), desc(supportLog.id))
        .limit(limit + 1),
    );
    return toPage(
      rows,
      limit,
      ({ entry, storeName }) => ({ ...entry, storeName, at: entry.at.toISOString() }),
      ({ entry }) => [entry.at, entry.id],
    );
  }
}
