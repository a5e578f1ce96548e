import { supportLog } from '@latchway/db/schema/support';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import type { Caller } from '../../infra/http/caller.ts';

export type Entry = Pick<
  typeof supportLog.$inferInsert,
  'act' | 'detail' | 'storeId' | 'bookingIds'
>;

/** The operator's record of what agents saw and did. Call it as the system. */
@Injectable()
export class Audit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async note({ userId, name }: Caller, entry: Entry): Promise<void> {
    await this.db.orm
      .insert(supportLog)
      .values({ ...entry, agentId: userId, agentName: name, at: this.clock.now() });
  }
}
