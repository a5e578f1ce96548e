import { lockouts } from '@latchway/db/schema/counter';
import { afterWrongTry, UNLOCKED, type Lockout } from '@latchway/shared/rules/lockout';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { Live } from '../../infra/live/live.ts';

const prepareHold = ({ orm }: Database) =>
  orm
    .select()
    .from(lockouts)
    .where(eq(lockouts.storeId, sql.placeholder('storeId')))
    .for('update')
    .prepare('hold_lockout');

/** Keeps each store's count of wrong tries. Call it as the system. */
@Injectable()
export class LockoutsService {
  private readonly holdRow: ReturnType<typeof prepareHold>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: Live,
  ) {
    this.holdRow = prepareHold(db);
  }

  /** Makes other typed codes at this store wait until the transaction ends. */
  async hold(storeId: string): Promise<Lockout> {
    const [row] = await this.holdRow.execute({ storeId });
    if (row) return row;
    await this.db.orm.insert(lockouts).values({ storeId }).onConflictDoNothing();
    return this.hold(storeId);
  }

  async countWrongTry(storeId: string, held: Lockout): Promise<Lockout> {
    const next = afterWrongTry(held, this.clock.now());
    await this.db.orm.update(lockouts).set(next).where(eq(lockouts.storeId, storeId));
    if (next.lockedUntil) this.live.changed(storeId, 'support');
    return next;
  }

  /** False if there was no lock. */
  async lift(storeId: string): Promise<boolean> {
    const lifted = await this.db.orm
      .update(lockouts)
      .set(UNLOCKED)
      .where(and(eq(lockouts.storeId, storeId), gt(lockouts.lockedUntil, this.clock.now())))
      .returning();
    this.live.changed(storeId, 'support');
    return lifted.length > 0;
  }
}
