import { lockerDevices } from '@latchway/db/schema/counter';
import { stores } from '@latchway/db/schema/stores';
import { LOCKER_TOKEN_PREFIX, type LockerDevice } from '@latchway/shared/contracts/lockers';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock, MINUTE } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { Credentials, type Caller } from '../../infra/http/caller.ts';
import { found, Refusal } from '../../infra/http/refusal.ts';
import { hashToken, newToken } from '../../infra/security/tokens.ts';

const MOST_DEVICES = 20;
/** "Last seen" is this coarse, so that a busy locker doesn't write on every call. */
const SEEN_GRAIN = 5 * MINUTE;

const toDevice = (row: typeof lockerDevices.$inferSelect): LockerDevice => ({
  id: row.id,
  storeId: row.storeId,
  name: row.name,
  createdAt: row.createdAt.toISOString(),
  lastSeenAt: row.lastSeenAt?.toISOString() ?? null,
});

@Injectable()
export class LockersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    credentials: Credentials,
  ) {
    credentials.accept(LOCKER_TOKEN_PREFIX, (token) => this.identify(token));
  }

  async create(storeId: string, name: string): Promise<LockerDevice & { token: string }> {
    if ((await this.kindOf(storeId)) !== 'locker')
      throw new Refusal(409, 'not_a_locker', 'lockers:notALocker');
    if ((await this.list(storeId)).length >= MOST_DEVICES) {
      throw new Refusal(409, 'too_many_devices', 'lockers:tooMany', { limit: MOST_DEVICES });
    }
    const token = newToken(LOCKER_TOKEN_PREFIX);
    const rows = await this.db.orm
      .insert(lockerDevices)
      .values({ storeId, name, tokenHash: hashToken(token), createdAt: this.clock.now() })
      .returning();
    return { ...toDevice(found(rows)), token };
  }

  async list(storeId: string): Promise<LockerDevice[]> {
    const rows = await this.db.orm
      .select()
      .from(lockerDevices)
      .where(eq(lockerDevices.storeId, storeId))
      .orderBy(lockerDevices.createdAt);
    return rows.map(toDevice);
  }

  async revoke(id: string): Promise<void> {
    found(await this.db.orm.delete(lockerDevices).where(eq(lockerDevices.id, id)).returning());
  }

  private async kindOf(storeId: string) {
    return found(
      await this.db.orm.select({ kind: stores.kind }).from(stores).where(eq(stores.id, storeId)),
    ).kind;
  }

  private async identify(token: string): Promise<Caller | undefined> {
    const [device] = await this.db.orm
      .select()
      .from(lockerDevices)
      .where(eq(lockerDevices.tokenHash, hashToken(token)));
    if (!device) return undefined;
    if (!device.lastSeenAt || device.lastSeenAt < this.clock.after(-SEEN_GRAIN)) {
      await this.db.orm
        .update(lockerDevices)
        .set({ lastSeenAt: this.clock.now() })
        .where(eq(lockerDevices.id, device.id));
    }
    return {
      userId: device.id,
      name: device.name,
      roles: ['locker'],
      storeIds: [device.storeId],
      tenantIds: [],
      orgId: null,
      language: 'en',
      credential: { kind: 'device', id: device.id },
    };
  }
}
